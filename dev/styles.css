/* Android's system font, except where a style of the app names a family. */
body,
:is(input, textarea, [dir='auto']):not([class*='fontFamily'], [style*='font-family']) {
  font-family: Roboto, system-ui, sans-serif;
}

.dev-page {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #cfd6e0;
  color: #0b1220;
}
.dev-page iframe {
  width: 412px;
  height: min(892px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  background: #f3f5f8;
  box-shadow: 0 12px 40px #0b122033;
}
.dev-page aside {
  display: grid;
  gap: 10px;
  width: 270px;
  max-height: 100vh;
  overflow: auto;
  font-size: 14px;
}
.dev-page :is(h1, h2, p),
.system-prompt :is(h2, p) {
  margin: 0;
}
.dev-page h2 {
  margin-top: 12px;
  font-size: 12px;
  text-transform: uppercase;
}
.dev-page a {
  display: block;
  color: #1d4ed8;
  font-weight: 600;
}
.dev-page button,
.system-prompt button {
  min-height: 44px;
  padding: 0 16px;
  font: inherit;
  cursor: pointer;
}

.system-prompt {
  width: min(300px, 100vw - 80px);
  padding: 20px;
  border: 2px dashed #5b6b81;
  border-radius: 8px;
}
.system-prompt::backdrop {
  background: #0009;
}
.system-prompt form {
  display: grid;
  gap: 12px;
}
.system-prompt label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  overflow-wrap: anywhere;
}
.system-prompt label:has(:disabled) {
  opacity: 0.5;
}
.system-prompt footer {
  display: flex;
  gap: 8px;
  justify-content: flex-end;
}

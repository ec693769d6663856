import { expect, test } from './support/fixtures';

test('Settings', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  await app.openTab('Settings');
  await app.captureState('key-and-capture', 'Key, capture and privacy');
  for (const sectionName of ['Encryption', 'Privacy', 'Storage', 'About']) {
    await app.scrollToHeading(sectionName);
    await app.captureState(sectionName.toLowerCase(), sectionName);
  }
  for (const [stateName, rowName, expectedText] of [
    ['help-computer', /^Open files on a computer/, 'Bring your key'],
    ['help-storage', /^Where your files are stored/, 'Before you uninstall'],
    ['clear-caches', /^Clear caches/, 'Clear caches?'],
    ['key-actions', /^Your key/, 'Show fingerprint'],
  ] as const) {
    await app.pressButtons(rowName);
    await app.captureState(stateName, expectedText);
    await app.closeOverlay();
  }
  for (const [stateName, actionName, expectedText] of [
    ['fingerprint', 'Show fingerprint', 'Others can compare'],
    ['change-key', 'Change my key', 'Change your key?'],
    ['help-demo-key', 'Demo key instructions', 'How to get one'],
  ] as const) {
    await app.pressButtons(/^Your key/, actionName);
    await app.captureState(stateName, expectedText);
    await app.closeOverlay();
  }
  await app.pressButtons(/^Theme/);
  await app.captureState('theme', 'True black');
  await page.getByRole('radio', { name: 'True black' }).click();
  await app.openTab('Home');
  await app.captureState('true-black', 'Tax 2026');

  expect(app.invalidControls).toEqual([]);
});

test('key rotation', async ({ app, openScenario, keychainPrompt }) => {
  await openScenario('sample');
  await app.openTab('Settings');
  await app.pressButtons(/^Your key/, 'Demo key instructions', 'Use a demo key', 'Confirm');
  await app.captureState('demo-key', 'with no passphrase');
  await app.pressButtons(/^Backup and health/, /use your old key/);
  await app.captureState('old-key-files', 'Home policy');
  await app.pressButtons('Move to my current key');
  await app.captureState('rotation-recipients', 'for other people too');
  await app.pressButtons('Continue');
  await app.captureState('rotation-losses', 'for good');
  await app.pressButtons(/^Skip/);
  await app.captureState('rotation-report', 'Keep your old key');
  await app.pressButtons('Close', 'Back', 'Back', /^Your key/, 'Change my key', 'Choose key');
  await keychainPrompt.getByRole('radio', { name: /^Owner/ }).click();
  await app.pressButtons('Confirm');
  await app.captureState('rotation-offer', 'Move now');

  expect(app.invalidControls).toEqual([]);
});

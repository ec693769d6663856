import { router } from 'expo-router';

import type { BackEventSource } from '@/contexts/BackHandlerContext';

const listeners = new Set<() => boolean>();

function handleKeyDown({ key }: KeyboardEvent): void {
  // An open OpenKeychain prompt handles Escape itself.
  if (key !== 'Escape' || document.querySelector('dialog[open]')) return;
  const isHandled = [...listeners].reverse().some((listener) => listener());
  if (!isHandled && router.canGoBack()) router.back();
}

// A text input stops the propagation of its key events.
window.addEventListener('keydown', handleKeyDown, { capture: true });

/** Makes the Escape key act as Android's Back button. */
export const escapeKeyBackSource: BackEventSource = {
  addEventListener(_eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

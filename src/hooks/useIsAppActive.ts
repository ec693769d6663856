import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False in the background, which `useAppLifecycle` reports to `focusManager`. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

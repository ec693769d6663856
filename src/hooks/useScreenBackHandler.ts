import { useIsFocused } from 'expo-router';

import { useOverlayStore } from '@/store/overlayStore';

import { useBackHandler } from './useBackHandler';

/** Consumes system Back only while no other screen and no overlay covers the calling screen. */
export function useScreenBackHandler(onBack: () => void, isEnabled = true): void {
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore(({ layers }) => layers.length > 0);
  useBackHandler(onBack, isEnabled && isFocused && !hasOverlay);
}

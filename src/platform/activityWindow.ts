import { setBackgroundColorAsync } from 'expo-system-ui';

import type { WindowTheme } from '@/types/adapters';

import { windowModule } from '../../modules/app-storage';
import { mapNativeErrors } from './nativeErrors';

/** Sets or clears FLAG_SECURE on the current activity. Each new activity starts with it set. */
export function setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
  return mapNativeErrors(() => windowModule.setScreenCaptureBlocked(isBlocked), 'unexpected');
}

export function setWindowTheme({ backgroundColor, isDark }: WindowTheme): Promise<void> {
  return mapNativeErrors(async () => {
    await Promise.all([
      setBackgroundColorAsync(backgroundColor),
      windowModule.setNavigationBarDark(isDark),
    ]);
  }, 'unexpected');
}

import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useIsHidden } from '@/contexts/HiddenContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { registerMediaScreen } from '@/store/overlayStore';

interface MediaThemeProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Applies the `media` theme to a screen and, while it is visible, to overlays and the window. */
export function MediaTheme({ isEnabled = true, children }: MediaThemeProps) {
  const themeName = useTheme().name;
  const isActive = !useIsHidden() && isEnabled;
  useFocusEffect(useCallback(() => (isActive ? registerMediaScreen() : undefined), [isActive]));
  return <ThemeProvider preference={isEnabled ? 'media' : themeName}>{children}</ThemeProvider>;
}

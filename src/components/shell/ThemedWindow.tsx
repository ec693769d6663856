import { useEffect } from 'react';

import { THEME_COLORS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useOverlayStore } from '@/store/overlayStore';
import { showErrorToast } from '@/store/toastStore';

/** Without it, the root view and the navigation bar keep the system theme of the launch. */
export function ThemedWindow() {
  const { device } = useServices();
  const theme = useTheme();
  const hasMediaScreen = useOverlayStore((state) => state.mediaScreenCount > 0);
  const colors = hasMediaScreen ? THEME_COLORS.media : theme.colors;
  const isDark = hasMediaScreen || theme.isDark;

  useEffect(() => {
    device.setWindowTheme({ backgroundColor: colors.background, isDark }).catch(showErrorToast);
  }, [device, colors, isDark]);

  return null;
}

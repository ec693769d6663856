import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { showErrorToast } from '@/store/toastStore';

/** Without it, the root view and the navigation bar keep the system theme of the launch. */
export function ThemedWindow() {
  const { device } = useServices();
  const { colors, isDark } = useTheme();

  useEffect(() => {
    device.setWindowTheme({ backgroundColor: colors.background, isDark }).catch(showErrorToast);
  }, [device, colors, isDark]);

  return null;
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** A stack whose screens draw their own headers. */
export function ThemedStack({ children }: { children?: ReactNode }) {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}

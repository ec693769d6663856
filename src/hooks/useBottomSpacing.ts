import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/layout';

/** Distances from the bottom edge of the screen that keep content clear of the navigation bar. */
export function useBottomSpacing() {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = Math.max(bottom + SPACING.xs, SPACING.md);
  return {
    contentPadding: Math.max(bottom + SPACING.sm, SPACING.lg),
    tabBarOffset,
    /** Bottom padding of a list that scrolls under the floating tab bar. */
    tabBarClearance: tabBarOffset + SIZES.tabBar + SPACING.lg,
  };
}

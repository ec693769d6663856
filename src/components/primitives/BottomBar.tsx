import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

/** A row that spans the bottom of the screen. It has no surface in the media theme. */
export function BottomBar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const hasSurface = useTheme().name !== 'media';
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[hasSurface && styles.surface, { paddingBottom: bottom }]}>
      <View {...props} style={[styles.row, style]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: SIZES.border,
  },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
}));

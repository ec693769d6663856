import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

const MARK_SIZE = 24;

interface SelectionMarkProps {
  isSelected: boolean;
  /** Positions the mark in the corner of a thumbnail. */
  isOverImage?: boolean;
}

export function SelectionMark({ isSelected, isOverImage }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isOverImage && styles.overImage,
        isSelected && styles.selected,
        isSelected && !isOverImage && styles.borderless,
      ]}
    >
      {isSelected && <Icon icon={Check} size="xs" tone="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.thickBorder,
    borderColor: colors.mutedText,
    borderRadius: RADII.full,
  },
  overImage: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderColor: colors.onPrimary,
    backgroundColor: colors.markOverlay,
  },
  selected: { backgroundColor: colors.primary },
  borderless: { borderWidth: 0 },
}));

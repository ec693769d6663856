import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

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
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.mutedText,
    borderRadius: RADII.full,
  },
  overImage: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderColor: colors.onPrimary,
    backgroundColor: colors.scrim,
  },
  selected: { backgroundColor: colors.primary },
  borderless: { borderWidth: 0 },
}));

import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { CompactTouchable } from './CompactTouchable';
import { Text } from './Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Divides the available width equally. Segments otherwise fit their labels. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <CompactTouchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            size={SIZES.compactControl - 2 * TRACK_PADDING}
            borderRadius={RADII.button - TRACK_PADDING}
            style={isFullWidth && styles.equalWidth}
            surfaceStyle={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" tone={isSelected ? 'onPrimary' : 'muted'} numberOfLines={1}>
              {option.label}
            </Text>
          </CompactTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  equalWidth: { flex: 1 },
  segment: { paddingHorizontal: SPACING.md },
  selectedSegment: { backgroundColor: colors.primary },
}));

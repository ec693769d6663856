import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the button names: "Increase <label>", "Decrease <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size="xs"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <Text variant="rowTitle" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        size="xs"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xxs,
    height: SIZES.compactControl,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  // The touch targets extend past the visible track.
  button: { marginHorizontal: -SPACING.sm },
  value: { minWidth: SPACING.xxl },
}));

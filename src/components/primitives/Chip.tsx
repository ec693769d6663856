import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTouchable } from './CompactTouchable';
import { Icon } from './Icon';
import { Text } from './Text';
import type { PressHandler } from './types';

interface ChipProps {
  label: string;
  /** Without it the chip is a static label. */
  onPress?: PressHandler;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Keeps the chip distinct over an image. */
  isOutlined?: boolean;
  tone?: Tone;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled,
  isOutlined = isSelected,
  tone = isSelected ? 'primary' : 'default',
  role = 'button',
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const surfaceStyle = [
    styles.surface,
    {
      backgroundColor: colors[container],
      borderColor: colors[isOutlined ? foreground : container],
    },
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} size="xs" tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.shrinkable}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="xs" tone={tone} />}
    </>
  );

  if (!onPress) return <View style={[surfaceStyle, styles.shrinkable]}>{content}</View>;
  return (
    <CompactTouchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      size={SIZES.chip}
      borderRadius={RADII.chip}
      surfaceStyle={surfaceStyle}
      style={styles.shrinkable}
    >
      {content}
    </CompactTouchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md - SIZES.border,
    borderWidth: SIZES.border,
    borderRadius: RADII.chip,
  },
  shrinkable: { flexShrink: 1 },
});

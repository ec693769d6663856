import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTouchable } from './CompactTouchable';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { LabeledAction } from './types';

const VARIANT_TONES = {
  primary: 'onPrimary',
  tonal: 'primary',
  neutral: 'default',
  text: 'primary',
  danger: 'onError',
} satisfies Record<string, Tone>;

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANT_TONES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading,
  isDisabled,
  isCompact,
  accessibilityLabel = label,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const tone = VARIANT_TONES[variant];

  return (
    <CompactTouchable
      {...props}
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      size={isCompact ? SIZES.compactControl : SIZES.button}
      borderRadius={RADII.button}
      surfaceStyle={[
        styles.surface,
        isCompact && styles.compactSurface,
        variant !== 'text' && { backgroundColor: colors[TONES[tone].container] },
      ]}
    >
      {isLoading && <Spinner size="sm" tone={tone} />}
      {icon && !isLoading && <Icon icon={icon} size="sm" tone={tone} />}
      <Text
        variant={isCompact ? 'action' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon icon={trailingIcon} size="sm" tone={tone} />}
    </CompactTouchable>
  );
}

const styles = StyleSheet.create({
  surface: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  compactSurface: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});

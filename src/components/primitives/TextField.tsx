import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { PrivateTextInput, type PrivateTextInputProps } from './PrivateTextInput';
import { Text } from './Text';

interface TextFieldProps extends Omit<PrivateTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  helperText?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  helperText,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <PrivateTextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" tone="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {helperText ? (
        <Text variant="caption" tone="muted">
          {helperText}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    outlineColor: colors.primary,
  },
  focusedFrame: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: SIZES.thickBorder,
    outlineOffset: -SIZES.thickBorder,
  },
  invalidFrame: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontSize: TYPOGRAPHY.menuItem.fontSize,
    fontWeight: TYPOGRAPHY.menuItem.fontWeight,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { ROW_PADDING, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

export interface SheetRowProps extends LabeledAction {
  description?: string;
  icon?: LucideIcon;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Draws a divider above the row. */
  hasDivider?: boolean;
}

export function SheetRow({
  label,
  onPress,
  description,
  icon,
  isSelected,
  isDestructive,
  isDisabled,
  hasDivider,
}: SheetRowProps) {
  const styles = useStyles();
  const tone = isDestructive ? 'error' : 'default';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider]}
    >
      {icon && <Icon icon={icon} size="lg" tone={tone} />}
      <View style={styles.text}>
        <Text variant="menuItem" tone={tone}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} tone="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    // Cancels the sheet's padding, so that the ripple spans its width.
    marginHorizontal: -SPACING.screen,
    paddingHorizontal: SPACING.screen + SPACING.xs,
    paddingVertical: ROW_PADDING.vertical,
  },
  divider: { borderTopWidth: SIZES.border, borderTopColor: colors.border },
  text: { flex: 1 },
}));

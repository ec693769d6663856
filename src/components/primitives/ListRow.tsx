import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ROW_PADDING } from '@/constants/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import type { LabeledAction, PressHandler } from './types';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, so `trailing` must not be interactive; use `iconAction` instead. */
  onPress?: PressHandler;
  /** An icon button at the end of the row, with its own touch target. */
  iconAction?: LabeledAction & { icon: LucideIcon; tone?: Tone };
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  iconAction,
  hasChevron = Boolean(onPress) && !iconAction,
  isDisabled,
  accessibilityLabel,
  trailing,
  ...contentProps
}: ListRowProps) {
  const chevron = hasChevron && <Icon icon={ChevronRight} size="sm" tone="muted" />;
  const content = <RowContent {...contentProps} trailing={trailing ?? chevron} />;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {iconAction && (
        <IconButton
          size="md"
          tone="muted"
          {...iconAction}
          isDisabled={isDisabled}
          style={styles.iconAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  iconAction: { marginLeft: -ROW_PADDING.horizontal },
});

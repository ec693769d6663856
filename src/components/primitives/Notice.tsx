import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '@/constants/colors';
import { RADII, ROW_PADDING, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { STATUS_APPEARANCES } from './statusAppearances';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction, PressHandler } from './types';

/** The action wraps below the text if it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 208;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof STATUS_APPEARANCES;
  icon?: LucideIcon;
  action?: LabeledAction;
  onDismiss?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: NoticeProps) {
  const appearance = STATUS_APPEARANCES[tone];
  const backgroundColor = useTheme().colors[TONES[appearance.tone].container];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }, style]}>
      <Icon icon={icon ?? appearance.icon} tone={appearance.tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text variant="caption">{message}</Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="action" tone={appearance.tone} align="center">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon={X} size="sm" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: ROW_PADDING.horizontal,
    borderRadius: RADII.tile,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexBasis: MIN_TEXT_WIDTH, flexGrow: 1, flexShrink: 1, padding: SPACING.md },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
});

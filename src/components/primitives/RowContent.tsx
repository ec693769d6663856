import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ROW_PADDING, SIZES, SPACING } from '@/constants/layout';

import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: ReactNode;
  subtitle?: string;
  subtitleTone?: Tone;
  /** A third line in the monospace font, such as a fingerprint. */
  detail?: string;
  /** Muted text at the end of the title line. */
  valueText?: string;
  /** Truncates `title` and `subtitle`, which otherwise wrap. */
  numberOfLines?: number;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered below the text. */
  children?: ReactNode;
}

/** The layout that `ListRow` and `SwitchRow` share. */
export function RowContent({
  title,
  subtitle,
  subtitleTone = 'muted',
  detail,
  valueText,
  numberOfLines,
  icon,
  iconTone,
  leading,
  trailing,
  children,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      <View style={styles.flexible}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={numberOfLines} style={styles.flexible}>
            {title}
          </Text>
          {valueText ? (
            <Text variant="caption" tone="muted">
              {valueText}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="monospace" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: ROW_PADDING.horizontal,
    paddingVertical: ROW_PADDING.vertical,
  },
  flexible: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

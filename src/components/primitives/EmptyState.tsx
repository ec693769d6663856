import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MAX_WIDTHS, SPACING } from '@/constants/layout';

import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for the next step, centered in a column. */
  children?: ReactNode;
}

/** Fills the space of content that is absent or failed to load. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  title: { maxWidth: MAX_WIDTHS.headline, marginTop: SPACING.lg },
  message: { maxWidth: MAX_WIDTHS.message, marginTop: SPACING.sm },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xl },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { Text } from '@/components/primitives/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export interface StatusCardContent {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
}

export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  children,
}: StatusCardContent & { children: ReactNode }) {
  return (
    <Card>
      <View accessible style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

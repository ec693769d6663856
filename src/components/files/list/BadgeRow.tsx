import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FileBadge } from '@/components/files/fileBadges';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';

interface BadgeRowProps {
  badges: FileBadge[];
  size: 'xs' | 'sm';
  style?: StyleProp<ViewStyle>;
}

/** Screen readers skip it, because the accessible name of its entry lists the badges. */
export function BadgeRow({ badges, size, style }: BadgeRowProps) {
  if (badges.length === 0) return null;
  return (
    <View aria-hidden style={[styles.row, style]}>
      {badges.map(({ label, icon, tone }) =>
        icon ? (
          <Icon key={label} icon={icon} size={size} tone={tone} />
        ) : (
          <Text key={label} tone={tone} maxFontSizeMultiplier={1} style={styles.label}>
            {label}
          </Text>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
});

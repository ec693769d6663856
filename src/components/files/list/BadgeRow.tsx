import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FileBadge } from '@/components/files/fileBadges';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

interface BadgeRowProps {
  badges: FileBadge[];
  size: 'xs' | 'sm';
  /** Replaces the tone of the badges that report no status. */
  neutralTone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers skip it, because the accessible name of its entry lists the badges. */
export function BadgeRow({ badges, size, neutralTone = 'default', style }: BadgeRowProps) {
  if (badges.length === 0) return null;
  const resolveTone = (tone: Tone) => (tone === 'default' ? neutralTone : tone);
  return (
    <View aria-hidden style={[styles.row, { gap: SPACING[size] }, style]}>
      {badges.map(({ label, icon, tone }) =>
        icon ? (
          <Icon key={label} icon={icon} size={size} tone={resolveTone(tone)} />
        ) : (
          <Text key={label} variant="badge" tone={resolveTone(tone)} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

const TILE_SIZES = {
  small: { length: SIZES.iconTile, borderRadius: RADII.tile, iconSize: 'md' },
  header: { length: SIZES.iconTile, borderRadius: RADII.tile, iconSize: 'lg' },
  medium: { length: 56, borderRadius: RADII.full, iconSize: 'xl' },
  large: { length: 76, borderRadius: RADII.full, iconSize: 'xxl' },
} as const;

interface IconTileProps {
  icon?: LucideIcon;
  /** A letter to show instead of `icon`. */
  initial?: string;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, initial, tone = 'primary', size = 'small' }: IconTileProps) {
  const backgroundColor = useTheme().colors[TONES[tone].container];
  const { length, borderRadius, iconSize } = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: length, height: length, borderRadius, backgroundColor }]}
    >
      {icon ? (
        <Icon icon={icon} size={iconSize} tone={tone} />
      ) : (
        <Text variant="button" tone={tone}>
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

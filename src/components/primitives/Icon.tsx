import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  isFilled?: boolean;
  /** Screen readers skip an icon that has no label. */
  label?: string;
}

export function Icon({ icon: Glyph, size = 'md', tone = 'default', isFilled, label }: IconProps) {
  const color = useTheme().colors[TONES[tone].foreground];
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label}>
      <Glyph size={ICON_SIZES[size]} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

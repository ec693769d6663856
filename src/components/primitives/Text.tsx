import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center';
}

export function Text({ variant = 'body', tone = 'default', align, style, ...props }: TextProps) {
  const color = useTheme().colors[TONES[tone].foreground];
  return (
    <NativeText {...props} style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]} />
  );
}

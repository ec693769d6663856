import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADII, type ICON_SIZES } from '@/constants/layout';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  tone,
  size = 'lg',
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon icon={icon} size={size} tone={tone} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});

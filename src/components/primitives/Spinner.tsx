import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Tone } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';

import { Icon } from './Icon';

interface SpinnerProps {
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  label?: string;
}

export function Spinner({ size = 'md', tone = 'primary', label = 'Loading' }: SpinnerProps) {
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    angle.set(
      withRepeat(withTiming(360, { duration: DURATIONS_MS.loop, easing: Easing.linear }), -1),
    );
  }, [angle]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ width: ICON_SIZES[size], height: ICON_SIZES[size] }, rotationStyle]}
    >
      <Icon icon={LoaderCircle} size={size} tone={tone} />
    </Animated.View>
  );
}

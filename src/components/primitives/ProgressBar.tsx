import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, SIZES } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  value: number;
  max?: number;
}

export function ProgressBar({ label, value, max = 1 }: ProgressBarProps) {
  const styles = useStyles();
  const fraction = max > 0 ? Math.min(1, value / max) : 0;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: DURATIONS_MS.standard }) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.indicator, scaleStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: SIZES.track,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  indicator: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
}));

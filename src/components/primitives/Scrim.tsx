import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';

interface ScrimProps {
  opacity: SharedValue<number>;
  label: string;
  onPress: () => void;
}

export function Scrim({ opacity, label, onPress }: ScrimProps) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.scrim, opacityStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));

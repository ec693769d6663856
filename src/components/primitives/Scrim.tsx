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

  function handlePress() {
    // The second tap of a double tap arrives during the fade-in and must not dismiss the overlay.
    if (opacity.get() === 1) onPress();
  }

  return (
    <Animated.View style={[styles.scrim, opacityStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));

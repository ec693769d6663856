import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/contexts/ThemeContext';

import { Portal } from './Portal';

interface OverlayFrameProps {
  label: string;
  scrimOpacity: SharedValue<number>;
  scrimLabel: string;
  /** Called for Back and for a press on the scrim. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The portal, scrim and keyboard avoidance that `Sheet` and `Dialog` share. */
export function OverlayFrame({
  label,
  scrimOpacity,
  scrimLabel,
  onDismiss,
  style,
  children,
}: OverlayFrameProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));

  function handleScrimPress() {
    // The second tap of a double tap arrives during the fade-in and must not dismiss the overlay.
    if (scrimOpacity.get() === 1) onDismiss();
  }

  return (
    <Portal label={label} onBack={onDismiss}>
      <Animated.View style={[styles.scrim, opacityStyle]}>
        <Pressable
          role="button"
          aria-label={scrimLabel}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center' },
}));

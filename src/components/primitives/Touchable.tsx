import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';

import type { PressHandler } from './types';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'disabled' | 'style' | 'children'
> {
  onPress: PressHandler;
  /** Accessible name. Defaults to the text of `children`. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  onPress,
  label,
  isDisabled,
  role = 'button',
  style,
  children,
  ...props
}: TouchableProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const handlePress = useExclusiveHandler(onPress);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      android_ripple={{ color: colors.pressed, foreground: true }}
      onPress={handlePress}
      style={[styles.target, isDisabled && !props['aria-busy'] && styles.disabled, style]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.pressedLayer} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  pressedLayer: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.pressed,
    pointerEvents: 'none',
  },
}));

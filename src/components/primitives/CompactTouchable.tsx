import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/layout';

import { Touchable, type TouchableProps } from './Touchable';

interface CompactTouchableProps extends TouchableProps {
  /** Minimum width and height of the visible surface. */
  size: number;
  borderRadius: number;
  surfaceStyle?: StyleProp<ViewStyle>;
}

/**
 * A control that is drawn smaller than its touch target. A transparent border extends the target,
 * and an equal negative margin removes that border from the layout.
 */
export function CompactTouchable({
  size,
  borderRadius,
  surfaceStyle,
  style,
  children,
  ...props
}: CompactTouchableProps) {
  const inset = Math.max(0, (SIZES.touchTarget - size) / 2);
  const targetStyle = { borderWidth: inset, margin: -inset, borderRadius: borderRadius + inset };
  return (
    <Touchable {...props} style={[styles.target, targetStyle, style]}>
      <View
        style={[styles.surface, { minWidth: size, minHeight: size, borderRadius }, surfaceStyle]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderColor: 'transparent' },
  surface: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

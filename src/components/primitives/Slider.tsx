import { useEffect, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

const THUMB_SIZE = 20;
const PAN_ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called once, when a drag, a tap or an accessibility action ends. */
  onChange: (value: number) => void;
  /** Called at each step of a drag. */
  onDrag?: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  onDrag,
  formatValue = String,
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const thumbValue = useSharedValue(value);
  const maxThumbOffset = Math.max(1, width - THUMB_SIZE);

  useEffect(() => thumbValue.set(value), [thumbValue, value]);

  function snapValue(rawValue: number): number {
    'worklet';
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    // toFixed removes the floating-point error of a fractional `step`.
    return Math.min(max, Math.max(min, Number(steppedValue.toFixed(6))));
  }

  function getValueAt(x: number): number {
    'worklet';
    return snapValue(min + ((x - THUMB_SIZE / 2) / maxThumbOffset) * (max - min));
  }

  const panGesture = Gesture.Pan()
    .withTestId('slider-pan')
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue === thumbValue.get()) return;
      thumbValue.set(nextValue);
      if (onDrag) scheduleOnRN(onDrag, nextValue);
    })
    .onEnd(() => scheduleOnRN(onChange, thumbValue.get()));
  const tapGesture = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(onChange, getValueAt(x)));

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((thumbValue.get() - min) / (max - min)) * maxThumbOffset }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onChange(snapValue(value + (nativeEvent.actionName === 'increment' ? step : -step)));
  }

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.activeTrack, offsetStyle]} />
        </View>
        <Animated.View style={[styles.thumb, offsetStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins keep the touch target from adding height to a row.
  target: {
    height: SIZES.touchTarget,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  track: {
    height: SIZES.thinTrack,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  activeTrack: {
    width: '100%',
    height: '100%',
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));

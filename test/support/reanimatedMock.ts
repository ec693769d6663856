import { useRef, useState } from 'react';
import { View } from 'react-native';

const doNothing = () => undefined;
const returnArgument = (argument: unknown) => argument;

function createSharedValue(value: unknown) {
  const sharedValue = {
    value,
    get: () => sharedValue.value,
    set(update: unknown) {
      sharedValue.value = typeof update === 'function' ? update(sharedValue.value) : update;
    },
  };
  return sharedValue;
}

/**
 * The part of react-native-reanimated that the app and its libraries use. Animations end at once.
 * The library's own mock imports the real library, which is 300 modules for each test file.
 */
export const reanimatedMock = {
  __esModule: true,
  default: { View, createAnimatedComponent: returnArgument },
  Easing: { out: returnArgument },
  Extrapolation: {},
  ReduceMotion: {},
  cancelAnimation: doNothing,
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  interpolate: doNothing,
  setGestureState: doNothing,
  useAnimatedReaction: doNothing,
  useAnimatedRef: () => useRef(null),
  useAnimatedStyle: (getStyle: () => object) => getStyle(),
  useDerivedValue: (getValue: () => unknown) => createSharedValue(getValue()),
  useEvent: () => doNothing,
  useReducedMotion: () => false,
  useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
  withRepeat: returnArgument,
  withTiming(targetValue: unknown, _config?: object, onEnd?: (isFinished: boolean) => void) {
    onEnd?.(true);
    return targetValue;
  },
};

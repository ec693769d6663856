import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/motion';

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in, follows a drag, and slides it out before it calls `onClose`. */
export function useSheetMotion(onClose: () => void) {
  const [isClosing, setIsClosing] = useState(false);
  const progress = useSharedValue(0);
  const height = useSharedValue(1);

  const finishClosing = useEffectEvent(() => {
    onClose();
    // If `onClose` leaves the sheet mounted, it slides back in.
    setIsClosing(false);
  });

  useEffect(() => {
    if (!isClosing) {
      progress.set(
        withTiming(1, { duration: DURATIONS_MS.standard, easing: Easing.out(Easing.cubic) }),
      );
      return;
    }
    let isMounted = true;
    const notifyClosed = () => {
      if (isMounted) finishClosing();
    };
    progress.set(withTiming(0, { duration: DURATIONS_MS.fast }, () => scheduleOnRN(notifyClosed)));
    return () => {
      isMounted = false;
    };
  }, [isClosing, progress]);

  const requestClose = () => setIsClosing(true);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => progress.set(1 - Math.max(0, translationY) / height.get()))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(requestClose);
      else progress.set(withTiming(1, { duration: DURATIONS_MS.fast }));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));

  const measureSheet = (event: LayoutChangeEvent) => height.set(event.nativeEvent.layout.height);

  return { progress, slideStyle, dragGesture, measureSheet, requestClose };
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getDisplayName } from '@/utils/attachmentNames';

import { getPagingActionProps, type PagingProps } from './pagingActions';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

/** Pages from content that has buttons. Inside `Gallery`, its gesture layer would cover them. */
export function SwipeArea({
  position,
  onMoveToIndex,
  children,
}: PagingProps & { children: ReactNode }) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onMoveToIndex(position.index - Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.area}>
        <View
          accessible
          aria-label={getDisplayName(position.file.name)}
          {...getPagingActionProps({ position, onMoveToIndex })}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });

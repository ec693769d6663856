import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getPagingActionProps, type Paging } from './pagingActions';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

/** Pages from content that has buttons. Inside `Gallery`, its gesture layer would cover them. */
export function SwipeArea({ paging, children }: { paging: Paging; children: ReactNode }) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const index = paging.index - Math.sign(translationX);
      if (index >= 0 && index < paging.itemCount) paging.onMoveToIndex(index);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.area}>
        <View {...getPagingActionProps(paging)} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });

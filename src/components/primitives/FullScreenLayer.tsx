import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEnterProgress } from '@/hooks/useEnterProgress';

import { Portal } from './Portal';

interface FullScreenLayerProps {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** Shows a `Screen` above the routes and the open overlays while it is mounted. */
export function FullScreenLayer({ label, onBack, children }: FullScreenLayerProps) {
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Portal label={label} onBack={onBack}>
      <Animated.View role="dialog" aria-label={label} style={[styles.layer, enterStyle]}>
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });

import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';

/** Animates from 0 to 1 when the component mounts. */
export function useEnterProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS_MS.fast }));
  }, [progress]);
  return progress;
}

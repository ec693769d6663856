import { useContext, useEffect, useEffectEvent } from 'react';

import { BackHandlerContext } from '@/contexts/BackHandlerContext';
import { useIsHidden } from '@/contexts/HiddenContext';

/** Consumes system Back while `isEnabled` and not hidden. The handler enabled last has priority. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const eventSource = useContext(BackHandlerContext);
  const isHidden = useIsHidden();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || isHidden) return;
    const subscription = eventSource.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [eventSource, isEnabled, isHidden]);
}

import { useContext, useEffect, useEffectEvent } from 'react';

import { BackHandlerContext } from '@/contexts/BackHandlerContext';

/** Consumes the system Back action while `isEnabled`. The handler enabled last has priority. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const eventSource = useContext(BackHandlerContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = eventSource.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [eventSource, isEnabled]);
}

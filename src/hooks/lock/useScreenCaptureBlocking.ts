import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import { showErrorToast } from '@/store/toastStore';

/** Applies `blockScreenshots`, also on mount, because each new activity starts with it on. */
export function useScreenCaptureBlocking({ isForced }: { isForced: boolean }): void {
  const { device } = useServices();
  const [blockScreenshots] = useSetting('blockScreenshots');
  const isBlocked = blockScreenshots || isForced;

  useEffect(() => {
    device.setScreenCaptureBlocked(isBlocked).catch(showErrorToast);
  }, [device, isBlocked]);
}

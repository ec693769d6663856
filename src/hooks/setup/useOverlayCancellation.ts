import { useLayoutEffect } from 'react';

import { useOverlayStore } from '@/store/overlayStore';

/**
 * Cancels each overlay that is not persistent while `isEnabled`. Overlays are mounted above the
 * routes, so the route guard does not remove them.
 */
export function useOverlayCancellation(isEnabled: boolean): void {
  const requests = useOverlayStore((state) => state.requests);

  useLayoutEffect(() => {
    if (!isEnabled) return;
    for (const request of requests) {
      if (!request.isPersistent) request.cancelRequest();
    }
  }, [isEnabled, requests]);
}

import { useRef } from 'react';

import { showErrorToast } from '@/store/toastStore';

/**
 * Wraps `handler` so that calls are ignored until the promise that it returned settles.
 * A rejection is shown as an error toast.
 */
export function useExclusiveHandler(handler: (() => unknown) | undefined): () => void {
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    result
      .finally(() => {
        isPendingRef.current = false;
      })
      .catch(showErrorToast);
  };
}

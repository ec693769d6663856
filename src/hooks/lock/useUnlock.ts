import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Prompts by itself only on mount: the PIN screen pauses the app, so prompting on resume loops. */
export function useUnlock() {
  const { appLock } = useServices();
  const { mutate, data, isError } = useMutation({ mutationFn: () => appLock.requestUnlock() });

  useEffect(() => {
    if (appLock.state.getState().isAutomaticLock) mutate();
  }, [appLock, mutate]);

  return { requestUnlock: () => mutate(), result: isError ? 'failed' : data } as const;
}

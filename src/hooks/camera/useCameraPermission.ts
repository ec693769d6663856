import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/store/toastStore';

const QUERY_KEY = ['cameraPermission'];

/** Checks the permission on mount and on resume, because system settings can change it. */
export function useCameraPermission() {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
  });

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }, [camera, queryClient]);

  // Opening Camera already explains the first request.
  useEffect(() => {
    if (data === 'undetermined') requestPermission().catch(showErrorToast);
  }, [data, requestPermission]);

  return { permission: isError ? 'undetermined' : data, requestPermission } as const;
}

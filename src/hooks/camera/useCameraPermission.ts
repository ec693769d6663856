import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

const QUERY_KEY = ['cameraPermission'];

/** Checks the permission on mount and on resume, because system settings can change it. */
export function useCameraPermission() {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }

  return { permission: isError ? 'undetermined' : data, requestPermission } as const;
}

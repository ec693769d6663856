import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/contexts/ServicesContext';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { getStorageUsage } from '@/services/storage/getStorageUsage';

/** Reads again on each focus, because other apps change the free space. */
export function useStorageUsage() {
  const services = useServices();
  return useQuery({
    queryKey: [INDEX_QUERY_KEY, 'storageUsage'],
    queryFn: () => getStorageUsage(services),
    enabled: useIsFocused(),
  });
}

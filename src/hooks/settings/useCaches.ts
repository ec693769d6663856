import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { getCacheSizes } from '@/services/cache/cacheSizes';
import { clearCaches, setCacheEnabled, type CacheSetting } from '@/services/cache/clearCaches';

export function useCaches() {
  const services = useServices();
  const { data: sizes, refetch } = useIndexQuery(['cacheSizes'], getCacheSizes);
  // Plaintext files are not indexed, so no commit announces a change of their size.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return {
    sizes,
    totalBytes: Object.values(sizes ?? {}).reduce((sum, sizeBytes) => sum + sizeBytes, 0),
    setCacheEnabled: (setting: CacheSetting, isEnabled: boolean) =>
      setCacheEnabled(services, setting, isEnabled).finally(refetch),
    clearCaches: () => clearCaches(services).finally(refetch),
  };
}

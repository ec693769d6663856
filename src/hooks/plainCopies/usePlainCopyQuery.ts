import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

/**
 * Reads the plain copies, again on focus and on resume. A purge drops the result at once, so no
 * decrypted text outlives it in memory.
 */
export function usePlainCopyQuery<Result>(
  key: QueryKey,
  queryCopies: (services: Services) => Promise<Result>,
) {
  const services = useServices();
  const plaintextState = services.plaintextStore.state;
  const purgeCount = useStore(plaintextState, (state) => state.purgeCount);
  const query = useQuery({
    queryKey: ['plainCopies', purgeCount, ...key],
    queryFn: () => queryCopies(services),
  });

  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      void refetch();
      return plaintextState.subscribe(() => void refetch());
    }, [plaintextState, refetch]),
  );
  return query;
}

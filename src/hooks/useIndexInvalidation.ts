import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { INDEX_QUERY_KEY } from './useIndexQuery';

const COALESCING_DELAY_MS = 40;
const INDEX_QUERIES = { queryKey: [INDEX_QUERY_KEY] };

/** Refetches the index queries after commits, one round at a time however many commits arrive. */
export function useIndexInvalidation(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let isStale = false;

    function scheduleRefetch() {
      isStale = true;
      timeoutId ??= setTimeout(refetchQueries, COALESCING_DELAY_MS);
    }

    async function refetchQueries() {
      // A fetch that is already running may have read before the commit, so it needs another round.
      isStale = queryClient.isFetching(INDEX_QUERIES) > 0;
      await queryClient.invalidateQueries(INDEX_QUERIES, { cancelRefetch: false });
      timeoutId = undefined;
      if (isStale) scheduleRefetch();
    }

    const removeListener = database.addChangeListener(scheduleRefetch);
    return () => {
      removeListener();
      isStale = false;
      clearTimeout(timeoutId);
    };
  }, [database, queryClient]);
}

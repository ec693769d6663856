import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { INDEX_QUERY_KEY } from './useIndexQuery';

const COALESCING_DELAY_MS = 40;
const INDEX_QUERIES = { queryKey: [INDEX_QUERY_KEY] };

/** A list reads each of its loaded pages again, so this measures the cost of a round. */
function countLoadedPages(queryClient: QueryClient): number {
  const queries = queryClient.getQueriesData<{ pages?: unknown[] }>({
    ...INDEX_QUERIES,
    type: 'active',
  });
  return Math.max(1, ...queries.map(([, data]) => data?.pages?.length ?? 0));
}

/** Refetches the index queries after commits, one round at a time however many commits arrive. */
export function useIndexInvalidation(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let isStale = false;

    function scheduleRefetch(delayMs = COALESCING_DELAY_MS) {
      isStale = true;
      timeoutId ??= setTimeout(refetchQueries, delayMs);
    }

    async function refetchQueries() {
      // A fetch that is already running may have read before the commit, so it needs another round.
      isStale = queryClient.isFetching(INDEX_QUERIES) > 0;
      await queryClient.invalidateQueries(INDEX_QUERIES, { cancelRefetch: false });
      timeoutId = undefined;
      // Without a longer pause, a list that was scrolled far would starve a running batch.
      if (isStale) scheduleRefetch(COALESCING_DELAY_MS * countLoadedPages(queryClient));
    }

    const removeListener = database.addChangeListener(scheduleRefetch);
    return () => {
      removeListener();
      isStale = false;
      clearTimeout(timeoutId);
    };
  }, [database, queryClient]);
}

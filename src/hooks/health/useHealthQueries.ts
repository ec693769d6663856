import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/contexts/ServicesContext';
import { listGroupFiles } from '@/database/health/healthGroups';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { getHealthSummary, listFormerSubkeyIds } from '@/services/health/healthSummary';
import type { HealthEntry, HealthGroup } from '@/types/health';

const PAGE_SIZE = 100;
const FIRST_PAGE: { after?: HealthEntry } = {};

/** A task commits once for each file, so these queries wait for its end instead of slowing it. */
function useFetchCondition() {
  const isFocused = useIsFocused();
  const isMaintenanceRunning = useIsMaintenanceRunning();
  return ({ state }: { state: { data: unknown } }) =>
    state.data === undefined || (isFocused && !isMaintenanceRunning);
}

export function useHealthSummary() {
  const services = useServices();
  return useQuery({
    queryKey: [INDEX_QUERY_KEY, 'healthSummary'],
    queryFn: () => getHealthSummary(services),
    enabled: useFetchCondition(),
  });
}

export function useGroupFiles(group: HealthGroup) {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: [INDEX_QUERY_KEY, 'healthGroup', group],
    queryFn: async ({ pageParam }) => {
      const filter = { group, formerSubkeyIds: await listFormerSubkeyIds(services) };
      return listGroupFiles(services.database, filter, { ...pageParam, limit: PAGE_SIZE });
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? { after: page.at(-1) } : null),
    select: ({ pages }) => pages.flat(),
    enabled: useFetchCondition(),
  });
}

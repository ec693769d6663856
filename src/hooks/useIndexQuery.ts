import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

/** Queries whose key starts with this are fetched again after each database commit. */
export const INDEX_QUERY_KEY = 'index';

/** Reads from the index and stays current. `key` names the query and each value that it uses. */
export function useIndexQuery<Result>(
  key: QueryKey,
  queryIndex: (services: Services) => Promise<Result>,
) {
  const services = useServices();
  return useQuery({ queryKey: [INDEX_QUERY_KEY, ...key], queryFn: () => queryIndex(services) });
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { loadRecipients } from '@/services/keys/recipients';

/**
 * Checks `keyIds` on mount and when the app resumes. It is not an index query, which would send
 * requests to the key manager after every commit.
 */
export function useRecipients(keyIds: readonly string[]) {
  const services = useServices();
  return useQuery({
    queryKey: ['recipients', keyIds],
    queryFn: () => loadRecipients(services, keyIds),
  });
}

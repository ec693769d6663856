import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getLegacyAccess, listVisibleLocations } from '@/services/locations/locationAccess';

export function useVisibleLocations() {
  const services = useServices();
  return useQuery({
    queryKey: ['visibleLocations'],
    queryFn: () => getLegacyAccess(services).then(listVisibleLocations),
  });
}

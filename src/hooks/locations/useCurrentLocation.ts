import { useQuery } from '@tanstack/react-query';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import { getLocationPath } from '@/services/directories/locationRoots';
import { isLegacyLocation, resolveLocation } from '@/services/locations/locationAccess';
import type { StorageLocation } from '@/types/files';

/** Returns the `location` setting, or the default while the app may not use that location. */
export function useCurrentLocation(): StorageLocation {
  const services = useServices();
  const [location] = useSetting('location');
  // It is fetched again on each return to the foreground, so it follows the system settings.
  const { data: resolvedLocation = location } = useQuery({
    queryKey: ['resolvedLocation', location],
    queryFn: () => resolveLocation(services, location),
    enabled: isLegacyLocation(location),
  });
  const existsOnDevice = getLocationPath(services.storagePaths, location) !== null;
  return existsOnDevice ? resolvedLocation : DEFAULT_LOCATION;
}

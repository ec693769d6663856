import { useServices } from '@/contexts/ServicesContext';
import { scanDirectory } from '@/services/scan/scanDirectory';

import { useScan } from './useScan';

export function useDirectoryScan(directoryId: string) {
  const services = useServices();
  return useScan(directoryId, (options) => scanDirectory(services, directoryId, options));
}

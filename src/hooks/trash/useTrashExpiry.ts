import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { scanTrash } from '@/services/trash/scanTrash';

/**
 * Deletes expired items in the background, at launch and whenever the app resumes. A failure is
 * not shown here: the Trash screen repeats the scan and reports it.
 */
export function useTrashExpiry(): void {
  const services = useServices();
  useQuery({
    queryKey: ['trashExpiry'],
    queryFn: () => scanTrash(services).then(() => true),
    notifyOnChangeProps: [],
  });
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { hasFileChanged } from '@/services/verification/fileHashes';
import type { FileEntry } from '@/types/files';

/** Tells the two causes of `invalid` apart: changed bytes and a bad signature. */
export function useHasFileChanged(file: FileEntry): boolean {
  const services = useServices();
  const isInvalid = file.sigStatus === 'invalid';
  const { data } = useQuery({
    queryKey: ['hasFileChanged', file.path, file.sha256, file.modifiedAt],
    queryFn: () => hasFileChanged(services, file),
    enabled: isInvalid,
  });
  return isInvalid && data === true;
}

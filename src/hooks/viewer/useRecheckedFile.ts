import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { findFile } from '@/database/files/fileLookups';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { verifyFile } from '@/services/verification/verifyFile';
import { isSameVersion } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import { waitForState } from '@/utils/waitForState';

/**
 * Returns `openedFile` with the status that it gets once its unknown signer is imported. It is
 * verified on each return to the app, without a prompt; a failure leaves the status as it is.
 */
export function useRecheckedFile(openedFile: FileEntry): FileEntry {
  const services = useServices();
  const { id } = openedFile;
  const { data: indexedFile } = useIndexQuery(['recheckedFile', id], ({ database }) =>
    findFile(database, id),
  );
  const canUpdate = openedFile.sigStatus === 'unknownKey';
  const file =
    canUpdate && indexedFile && isSameVersion(openedFile, indexedFile) ? indexedFile : openedFile;

  async function verifySignature() {
    // A return to the app can lock it, and nothing is decrypted for a hidden screen.
    await waitForState(services.plaintextStore.state, ({ isLocked }) => !isLocked);
    return (await verifyFile(services, id, { allowPrompt: false })).file.sigStatus;
  }

  useQuery({
    queryKey: ['signerRecheck', id],
    queryFn: verifySignature,
    // The caller has just verified the file, so only a return to the app fetches.
    initialData: file.sigStatus,
    staleTime: Infinity,
    refetchOnWindowFocus: file.sigStatus === 'unknownKey' && 'always',
  });
  return file;
}

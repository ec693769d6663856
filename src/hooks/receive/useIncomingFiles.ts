import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsLocked } from '@/hooks/lock/useIsLocked';
import { addPendingFiles, useIncomingFileStore } from '@/store/incomingFileStore';
import { showErrorToast } from '@/store/toastStore';
import type { ExternalFile } from '@/types/documents';

/** Returns the received files to confirm now: none while an import runs. */
export function useIncomingFiles(): ExternalFile[] {
  const { incomingFileSource } = useServices();
  const { pendingFiles, isImporting } = useIncomingFileStore();
  const isLocked = useIsLocked();

  useEffect(() => {
    // Files that arrive now stay in `incomingFileSource` until the unlock.
    if (isLocked) return;
    const collectFiles = () =>
      void incomingFileSource.takeFiles().then(addPendingFiles, showErrorToast);
    // In the other order, a file that arrives between the two calls would go unnoticed.
    const removeListener = incomingFileSource.addListener(collectFiles);
    collectFiles();
    return removeListener;
  }, [incomingFileSource, isLocked]);

  return isImporting ? [] : pendingFiles;
}

import { router } from 'expo-router';

import { getFileHref } from '@/components/files/openFile';
import { copyInFiles } from '@/components/transfer/copyIn';
import type { Services } from '@/services/Services';
import {
  addPendingFiles,
  removePendingFiles,
  setIncomingDirectoryId,
  useIncomingFileStore,
} from '@/store/incomingFileStore';
import type { ExternalFile } from '@/types/documents';
import { hasErrorCode } from '@/utils/errors';

/** Imports the pending `files` that the user confirmed, and opens a single one. */
export async function receiveFiles(
  services: Services,
  files: ExternalFile[],
  directoryId: string,
): Promise<void> {
  useIncomingFileStore.setState({ isImporting: true });
  removePendingFiles(files);
  try {
    const { results, failures } = await copyInFiles(services, files, directoryId);
    // These failures return the app to Setup check, after which the files are offered again.
    const deferredFailures = failures.filter(({ error }) =>
      hasErrorCode(error, 'keyManagerUnavailable', 'keyManagerTimeout'),
    );
    addPendingFiles(deferredFailures.map(({ item }) => item));
    if (deferredFailures.length > 0) setIncomingDirectoryId(directoryId);
    const [result] = results;
    // `openFile` would replace a top screen of the same kind, such as an unsaved note.
    if (files.length === 1 && result?.type === 'file') router.push(getFileHref(result.file));
  } finally {
    useIncomingFileStore.setState({ isImporting: false });
  }
}

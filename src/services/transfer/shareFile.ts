import { readContentType } from '@/services/files/inspectFile';
import { getStagingDirectory } from '@/services/files/staging';
import type { Services } from '@/services/Services';
import { assertNotInvalid } from '@/services/verification/fileContent';
import type { FileEntry } from '@/types/files';
import { GENERIC_MIME_TYPE } from '@/utils/contentTypes';
import { joinPath } from '@/utils/paths';

type Dependencies = Pick<Services, 'cryptoProvider' | 'fileStore' | 'shareSheet' | 'storagePaths'>;

/** Returns the path of a copy that stays until the next launch. */
async function createStagedCopy(dependencies: Dependencies, file: FileEntry): Promise<string> {
  const { cryptoProvider, fileStore } = dependencies;
  const directoryPath = joinPath(getStagingDirectory(dependencies), cryptoProvider.createUuid());
  const path = joinPath(directoryPath, file.name);
  await fileStore.createDirectory(directoryPath);
  await fileStore.copyFileAtomically(file.path, path, {
    temporaryPath: joinPath(directoryPath, '.partial'),
    overwrite: false,
  });
  return path;
}

/**
 * Offers the stored bytes to other apps. The receiver may read them after the user has moved or
 * deleted `file`, so it gets a copy. Plaintext is not copied: no copy of it may stay that long.
 */
export async function shareFile(dependencies: Dependencies, file: FileEntry): Promise<void> {
  const { fileStore, shareSheet } = dependencies;
  assertNotInvalid({ file });
  const path = file.containsPlaintext ? file.path : await createStagedCopy(dependencies, file);
  const mimeType = file.encrypted
    ? GENERIC_MIME_TYPE
    : (await readContentType(fileStore, path, file.name)).mimeType;
  await shareSheet.shareFile(path, mimeType);
}

import { readContentType } from '@/services/files/readContentType';
import { getStagingDirectory } from '@/services/files/staging';
import type { Services, StorageDependencies } from '@/services/Services';
import { assertIntact } from '@/services/verification/assertIntact';
import type { FileEntry } from '@/types/files';
import { GENERIC_MIME_TYPE } from '@/utils/contentTypes';
import { joinPath } from '@/utils/paths';

import { guardExport, type ConfirmPlaintext } from './guardExport';

type Dependencies = StorageDependencies & Pick<Services, 'shareSheet'>;

/** Returns an empty directory that stays until the next launch. */
async function createShareDirectory(dependencies: Dependencies): Promise<string> {
  const { cryptoProvider, fileStore } = dependencies;
  const directoryPath = joinPath(getStagingDirectory(dependencies), cryptoProvider.createUuid());
  await fileStore.createDirectory(directoryPath);
  return directoryPath;
}

async function createStagedCopy(dependencies: Dependencies, file: FileEntry): Promise<string> {
  const path = joinPath(await createShareDirectory(dependencies), file.name);
  await dependencies.fileStore.copyFile(file.path, path);
  return path;
}

/**
 * Offers the stored bytes to other apps. The receiver may read them after the user has moved or
 * deleted `file`, so it gets a copy. Plaintext is not copied: no copy of it may stay that long.
 */
export async function shareFile(
  dependencies: Dependencies,
  file: FileEntry,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<void> {
  const { fileStore, shareSheet } = dependencies;
  const containsPlaintext = await guardExport(fileStore, file, confirmPlaintext);
  await assertIntact(dependencies, file.id);
  const path = containsPlaintext ? file.path : await createStagedCopy(dependencies, file);
  const mimeType = file.encrypted
    ? GENERIC_MIME_TYPE
    : (await readContentType(fileStore, path, file.name)).mimeType;
  await shareSheet.shareFile(path, mimeType);
}

/** Offers the ciphertext in the staging file `path` as `name`, moving it to where it can stay. */
export async function shareStagingFile(
  dependencies: Dependencies,
  { path, name }: Pick<FileEntry, 'path' | 'name'>,
): Promise<void> {
  const { fileStore, shareSheet } = dependencies;
  const sharedPath = joinPath(await createShareDirectory(dependencies), name);
  await fileStore.renamePath(path, sharedPath);
  try {
    await shareSheet.shareFile(sharedPath, GENERIC_MIME_TYPE);
  } catch (error) {
    await fileStore.deletePath(sharedPath);
    throw error;
  }
}

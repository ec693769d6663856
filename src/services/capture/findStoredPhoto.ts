import { findDirectory } from '@/database/directories';
import { findFile, findFilesByName } from '@/database/files/fileLookups';
import type { CaptureJob } from '@/types/capture';
import type { FileEntry } from '@/types/files';
import { hasErrorCode } from '@/utils/errors';
import { parseFileName } from '@/utils/fileNames';
import { joinPath } from '@/utils/paths';

import { reconcileFiles } from '../scan/reconcileFiles';
import type { StorageDependencies } from '../Services';
import { recordVerification } from '../verification/recordVerification';

async function findCiphertextName(
  { database, fileStore }: StorageDependencies,
  { directoryId, innerFileName, ciphertextSha256 }: CaptureJob,
): Promise<string | null> {
  const directory = ciphertextSha256 ? await findDirectory(database, directoryId) : null;
  if (!directory) return null;
  const { stem } = parseFileName(innerFileName);
  try {
    for (const { name, isDirectory } of await fileStore.listDirectory(directory.path)) {
      if (isDirectory || !name.startsWith(stem)) continue;
      const sha256 = await fileStore.computeSha256(joinPath(directory.path, name));
      if (sha256 === ciphertextSha256) return name;
    }
  } catch (error) {
    // An unreadable directory counts as no match: a duplicate is better than a lost photo.
    if (!hasErrorCode(error, 'fileNotFound', 'storageFailed')) throw error;
  }
  return null;
}

/** Finds the file that `job` has already written, and indexes it if its row was not committed. */
export async function findStoredPhoto(
  dependencies: StorageDependencies,
  job: CaptureJob,
): Promise<FileEntry | null> {
  const indexedFile = await findFile(dependencies.database, job.fileId);
  if (indexedFile) return indexedFile;

  const name = await findCiphertextName(dependencies, job);
  if (name === null) return null;
  await reconcileFiles(dependencies, job.directoryId, [name]);
  const [file] = await findFilesByName(dependencies.database, job.directoryId, [name]);
  return file ? recordVerification(dependencies, file, { sha256: job.ciphertextSha256 }) : null;
}

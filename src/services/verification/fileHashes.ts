import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import type { Services } from '../Services';

/** Another app can write to a shared location between the check of a file and its use. */
export async function assertUnchanged(
  fileStore: FileStore,
  { path, sha256 }: Pick<FileEntry, 'path' | 'sha256'>,
): Promise<void> {
  if ((await fileStore.computeSha256(path)) !== sha256) {
    throw new AppError('fileChanged', `file no longer has sha256=${sha256} (path=${path})`);
  }
}

/** True if the stored bytes differ from the ones that the app wrote or first verified. */
export async function hasFileChanged(
  { fileStore }: Pick<Services, 'fileStore'>,
  { path, sha256 }: FileEntry,
): Promise<boolean> {
  return sha256 !== null && (await fileStore.computeSha256(path)) !== sha256;
}

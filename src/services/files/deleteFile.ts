import { findFile } from '@/database/files/fileLookups';
import { buildFileDelete } from '@/database/files/fileWrites';
import { findMissingFile } from '@/database/health/healthGroups';

import { keepScanCurrent } from '../scan/scanState';
import type { StorageDependencies } from '../Services';
import { listNotes, listUnsharedSignatures } from './attachments';

interface DeleteOptions {
  includeNotes: boolean;
  /** Spares a file that has left the trash by the time the storage lock is held. */
  isTrashOnly?: boolean;
}

/**
 * Permanently deletes a file with its signatures and cache entries. A file that is already gone,
 * such as a note that was deleted with its photo, is not an error.
 */
export function deleteFile(
  dependencies: StorageDependencies,
  fileId: string,
  { includeNotes, isTrashOnly }: DeleteOptions,
): Promise<void> {
  const { database, encryptedCache, fileStore, withStorageLock } = dependencies;
  return withStorageLock(async () => {
    const file = await findFile(database, fileId);
    if (!file) {
      // Otherwise an integrity check would offer to bring the file back.
      if (await findMissingFile(database, fileId)) {
        await database.runStatements(buildFileDelete(fileId));
      }
      return;
    }
    if (isTrashOnly && file.trashedAt === null) return;
    const notes = includeNotes ? await listNotes(database, file) : [];
    const members = [file, ...notes, ...(await listUnsharedSignatures(dependencies, file))];
    await keepScanCurrent(dependencies, [file.directoryId], async () => {
      // The disk goes first, so that this frees space even when the index cannot be written.
      for (const { path } of members) await fileStore.deletePath(path);
      await database.runStatements(...members.map(({ id }) => buildFileDelete(id)));
    });
    await encryptedCache.deleteOrphans();
  });
}

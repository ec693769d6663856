import { findFile } from '@/database/files/fileLookups';
import { buildFileDelete } from '@/database/files/fileWrites';

import type { StorageDependencies } from '../Services';
import { listNotes, listUnsharedSignatures } from './attachments';

/**
 * Permanently deletes a file with its signatures and cache entries. A file that is already gone,
 * such as a note that was deleted with its photo, is not an error.
 */
export function deleteFile(
  { database, encryptedCache, fileStore, withStorageLock }: StorageDependencies,
  fileId: string,
  { includeNotes }: { includeNotes: boolean },
): Promise<void> {
  return withStorageLock(async () => {
    const file = await findFile(database, fileId);
    if (!file) return;
    const notes = includeNotes ? await listNotes(database, file) : [];
    for (const member of [file, ...notes, ...(await listUnsharedSignatures(database, file))]) {
      await fileStore.deletePath(member.path);
      await database.runStatements(buildFileDelete(member.id));
    }
    await encryptedCache.deleteOrphans();
  });
}

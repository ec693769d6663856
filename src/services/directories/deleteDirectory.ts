import { deleteDirectoryRow } from '@/database/directories';

import type { StorageDependencies } from '../Services';
import { getSubdirectory } from './getSubdirectory';

/** Permanently deletes a directory with its contents, its note and their cache entries. */
export function deleteDirectory(
  { database, encryptedCache, fileStore, withStorageLock }: StorageDependencies,
  directoryId: string,
): Promise<void> {
  return withStorageLock(async () => {
    const directory = await getSubdirectory(database, directoryId);
    await fileStore.deletePath(directory.path);
    await deleteDirectoryRow(database, directoryId);
    await encryptedCache.deleteOrphans();
  });
}

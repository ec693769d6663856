import { deleteDirectoryRow } from '@/database/directories';
import { findFile } from '@/database/files/fileLookups';
import { findTrashItem } from '@/database/trashItems';

import { deleteFile } from '../files/deleteFile';
import type { StorageDependencies } from '../Services';
import { isDirectoryItem, type SelectionItem } from '../transfer/selectionItems';
import { reconcileTrashItem } from './reconcileTrashItem';
import { getItemOrigin } from './trashLayout';

/** Permanently deletes a trash item with its cache entries. One that was restored meanwhile stays. */
export function deleteTrashItem(
  { database, encryptedCache, fileStore, withStorageLock }: StorageDependencies,
  itemId: string,
): Promise<void> {
  return withStorageLock(async () => {
    const item = await findTrashItem(database, itemId);
    if (!item) return;
    // The disk goes first, so that this frees space even when the index cannot be written.
    await fileStore.deletePath((await getItemOrigin(database, item)).entryPath);
    await deleteDirectoryRow(database, item.id);
    await encryptedCache.deleteOrphans();
  });
}

/** Permanently deletes an entry of the Trash list, with its notes, signatures and cache entries. */
export async function deleteForever(
  dependencies: StorageDependencies,
  entry: SelectionItem,
): Promise<void> {
  if (isDirectoryItem(entry)) return deleteTrashItem(dependencies, entry.id);
  const file = await findFile(dependencies.database, entry.id);
  if (!file?.trashedAt) return;
  await deleteFile(dependencies, file.id, { includeNotes: true, isTrashOnly: true });
  await reconcileTrashItem(dependencies, file.directoryId);
}

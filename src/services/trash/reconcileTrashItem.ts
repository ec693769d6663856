import { deleteDirectoryRow } from '@/database/directories';
import { listDirectoryFiles } from '@/database/files/filePages';
import { buildFileUpdate } from '@/database/files/fileWrites';
import { buildPendingUpdate, findTrashItem, type TrashItem } from '@/database/trashItems';

import { listAttachments } from '../files/attachments';
import { listFilePaths } from '../files/listFilePaths';
import { recoverMoves } from '../files/moveJournal';
import { scanSubtree } from '../scan/scanDirectory';
import type { StorageDependencies } from '../Services';
import { getItemOrigin } from './trashLayout';

/** Deletes an entry directory that holds no file. The caller holds the storage lock. */
export async function deleteEmptyEntry(
  { fileStore }: StorageDependencies,
  entryPath: string,
): Promise<void> {
  const filePaths = await listFilePaths(fileStore, entryPath);
  if (filePaths.length === 0) await fileStore.deletePath(entryPath);
}

/** Removes `item` if the disk has nothing of it. The caller holds the storage lock. */
async function removeEmptyItem(
  dependencies: StorageDependencies,
  item: TrashItem,
): Promise<boolean> {
  const { database, encryptedCache, fileStore } = dependencies;
  if ((await fileStore.getFileStat(item.path))?.isDirectory) {
    if (item.type === 'directory') return false;
    if ((await fileStore.listDirectory(item.path)).length > 0) return false;
  }
  const { entryPath } = await getItemOrigin(database, item);
  await deleteEmptyEntry(dependencies, entryPath);
  await deleteDirectoryRow(database, item.id);
  await encryptedCache.deleteOrphans();
  return true;
}

/** Makes Trash list each file of `item` that is not attached to another one. */
async function completeItem(dependencies: StorageDependencies, item: TrashItem): Promise<void> {
  const { database } = dependencies;
  const files = item.type === 'file' ? await listDirectoryFiles(database, item.id) : [];
  const attachmentIds = new Set<string>();
  for (const file of files) {
    for (const { id } of await listAttachments(dependencies, file)) attachmentIds.add(id);
  }
  await database.runStatements(
    ...files.map(({ id }) =>
      buildFileUpdate(id, { deletedAt: attachmentIds.has(id) ? null : item.trashedAt }),
    ),
    buildPendingUpdate(item.id, false),
  );
}

/** Makes the rows of a pending item agree with the disk. */
export async function reconcileTrashItem(
  dependencies: StorageDependencies,
  itemId: string,
): Promise<void> {
  const { database, withStorageLock } = dependencies;
  const item = await withStorageLock(async () => {
    await recoverMoves(dependencies);
    const indexedItem = await findTrashItem(database, itemId);
    return indexedItem && !(await removeEmptyItem(dependencies, indexedItem)) ? indexedItem : null;
  });
  if (!item) return;
  await scanSubtree(dependencies, item.id);
  await withStorageLock(() => completeItem(dependencies, item));
}

import {
  deleteDirectoryRow,
  findDirectoryByPath,
  getScannedModifiedAtMs,
} from '@/database/directories';
import { findFilesByName } from '@/database/files/fileLookups';
import { listDirectoryFiles } from '@/database/files/filePages';
import { buildFileUpdate } from '@/database/files/fileWrites';
import {
  buildDirectoryTrash,
  buildPendingUpdate,
  findTrashItem,
  type TrashItem,
} from '@/database/trashItems';

import { listAttachments } from '../files/attachments';
import { listFilePaths } from '../files/listFilePaths';
import { matchesStat } from '../files/writeToLocation';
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

async function adoptFileRows(
  { database, fileStore }: StorageDependencies,
  item: TrashItem,
  originalId: string,
): Promise<void> {
  for (const stat of await fileStore.listDirectory(item.path)) {
    if ((await findFilesByName(database, item.id, [stat.name])).length > 0) continue;
    const file = [
      ...(await findFilesByName(database, originalId, [stat.name])),
      ...(await findFilesByName(database, originalId, [stat.name], { isMissing: true })),
    ].find((candidate) => matchesStat(candidate, stat));
    if (file && !(await fileStore.getFileStat(file.path))) {
      await database.runStatements(buildFileUpdate(file.id, { directoryId: item.id }));
    }
  }
}

/**
 * Moves the rows that a crash after the rename left at the original path, so that their recorded
 * hashes and favorites survive. Returns the item, whose ID may have changed.
 */
async function adoptOriginalRows(
  dependencies: StorageDependencies,
  item: TrashItem,
): Promise<TrashItem> {
  const { database, fileStore } = dependencies;
  const { originalPath } = await getItemOrigin(database, item);
  const original = await findDirectoryByPath(database, originalPath);
  if (!original) return item;
  if (item.type === 'file') {
    await adoptFileRows(dependencies, item, original.id);
    return item;
  }
  const hasOwnRows = (await getScannedModifiedAtMs(database, item.id)) !== null;
  if (hasOwnRows || (await fileStore.getFileStat(originalPath))) return item;
  await database.runStatements(
    ...buildDirectoryTrash(original, item),
    buildPendingUpdate(original.id, true),
  );
  return { ...item, id: original.id };
}

/** Makes Trash list each file of `item` that is not attached to another one. */
async function completeItem({ database }: StorageDependencies, item: TrashItem): Promise<void> {
  const files = item.type === 'file' ? await listDirectoryFiles(database, item.id) : [];
  const attachmentIds = new Set<string>();
  for (const file of files) {
    for (const { id } of await listAttachments(database, file)) attachmentIds.add(id);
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
    const indexedItem = await findTrashItem(database, itemId);
    if (!indexedItem || (await removeEmptyItem(dependencies, indexedItem))) return null;
    return adoptOriginalRows(dependencies, indexedItem);
  });
  if (!item) return;
  await scanSubtree(dependencies, item.id);
  await withStorageLock(() => completeItem(dependencies, item));
}

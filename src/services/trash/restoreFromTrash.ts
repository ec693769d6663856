import { MAX_DIRECTORY_DEPTH } from '@/constants/limits';
import { findDirectory, findDirectoryByPath, getDirectory } from '@/database/directories';
import { getFile } from '@/database/files/fileLookups';
import { listDirectoryFiles } from '@/database/files/filePages';
import {
  buildDirectoryRestore,
  buildPendingUpdate,
  findTrashItem,
  type TrashItem,
} from '@/database/trashItems';
import type { DirectoryEntry, FileEntry } from '@/types/files';
import { getNewAttachmentName } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { sanitizeDirectoryName, sanitizeFileName } from '@/utils/nameRules';
import { getParentPath, joinPath } from '@/utils/paths';

import { ensureDirectoryPath } from '../directories/createDirectory';
import { listAttachments, sortTargetsFirst } from '../files/attachments';
import { relocateMembers } from '../files/moveFile';
import { renameDirectoryPath } from '../files/moveJournal';
import { findUnusedDirectoryName, findUnusedFileName, isAnyNameUsed } from '../files/unusedNames';
import { reconcileDirectories } from '../scan/reconcileDirectories';
import type { StorageDependencies } from '../Services';
import { isDirectoryItem, type SelectionItem } from '../transfer/selectionItems';
import { deleteEmptyEntry, reconcileTrashItem } from './reconcileTrashItem';
import { getItemOrigin } from './trashLayout';

/** Returns the directory that `item` was deleted from, which is recreated if it is gone. */
async function ensureOriginalParent(
  dependencies: StorageDependencies,
  item: TrashItem,
): Promise<DirectoryEntry> {
  const { database, fileStore } = dependencies;
  const { originalNames, originalPath } = await getItemOrigin(database, item);
  const path = item.type === 'file' ? originalPath : getParentPath(originalPath);
  const row = await findDirectoryByPath(database, path);
  const indexedParent = row && (await findDirectory(database, row.id));
  if (indexedParent && (await fileStore.getFileStat(path))?.isDirectory) return indexedParent;

  const names = item.type === 'file' ? originalNames : originalNames.slice(0, -1);
  let parent = await getDirectory(database, item.location);
  for (const name of names.slice(0, MAX_DIRECTORY_DEPTH - 1)) {
    // A directory that is on disk but not yet indexed must be reused, not numbered.
    await reconcileDirectories(dependencies, parent.id, await fileStore.listDirectory(parent.path));
    parent = await ensureDirectoryPath(dependencies, parent.id, [name]);
  }
  return parent;
}

async function restoreDirectory(
  dependencies: StorageDependencies,
  directoryId: string,
): Promise<DirectoryEntry> {
  const { database, withStorageLock } = dependencies;
  const item = await findTrashItem(database, directoryId);
  if (!item) return getDirectory(database, directoryId);
  const { id: parentId } = await ensureOriginalParent(dependencies, item);

  return withStorageLock(async () => {
    const parent = await getDirectory(database, parentId);
    const name = await findUnusedDirectoryName(
      dependencies,
      parent,
      sanitizeDirectoryName(item.name),
    );
    const path = joinPath(parent.path, name);
    const statements = buildDirectoryRestore(item, { parentId, name, path });
    await renameDirectoryPath(dependencies, item.path, path, statements);
    await deleteEmptyEntry(dependencies, (await getItemOrigin(database, item)).entryPath);
    return getDirectory(database, item.id);
  });
}

async function restoreFile(dependencies: StorageDependencies, fileId: string): Promise<FileEntry> {
  const { database, withStorageLock } = dependencies;
  const file = await getFile(database, fileId);
  const item = await findTrashItem(database, file.directoryId);
  if (!item) return file;
  const { id: parentId } = await ensureOriginalParent(dependencies, item);

  await withStorageLock(async () => {
    const parent = await getDirectory(database, parentId);
    const attachments = await listAttachments(dependencies, file);
    const requestedName = sanitizeFileName(file.name);
    // Only the names that move are checked, so the file gets back a note that the user had kept.
    const movedNames = [
      requestedName,
      ...attachments.map(({ name }) => getNewAttachmentName(name, file.name, requestedName)),
    ];
    const name = (await isAnyNameUsed(dependencies, parent, movedNames))
      ? await findUnusedFileName(dependencies, parent, requestedName)
      : requestedName;
    await database.runStatements(buildPendingUpdate(item.id, true));
    await relocateMembers(dependencies, file, attachments, parent, name);
  });
  await reconcileTrashItem(dependencies, item.id);
  return getFile(database, fileId);
}

/**
 * Returns an entry of the Trash list, with its notes and signatures, to where it was deleted from.
 * A taken name is numbered. An entry that was restored meanwhile is returned as it is.
 */
export function restoreFromTrash(
  dependencies: StorageDependencies,
  entry: SelectionItem,
): Promise<SelectionItem> {
  return isDirectoryItem(entry)
    ? restoreDirectory(dependencies, entry.id)
    : restoreFile(dependencies, entry.id);
}

/** Puts the latest deletion first, so that a directory returns before what was deleted from it. */
export function sortForRestore(entries: SelectionItem[]): SelectionItem[] {
  const getTimeMs = ({ trashedAt }: SelectionItem) => (trashedAt ? Date.parse(trashedAt) : 0);
  return [...entries].sort((first, second) => getTimeMs(second) - getTimeMs(first));
}

/** Restores all that one deletion moved to the trash. */
export async function undoDeletion(
  dependencies: StorageDependencies,
  item: TrashItem,
): Promise<void> {
  if (item.type === 'directory') {
    await restoreDirectory(dependencies, item.id);
    return;
  }
  const files = await listDirectoryFiles(dependencies.database, item.id);
  if (files.length === 0) throw new AppError('fileNotFound', `trash item is empty (id=${item.id})`);
  for (const { id } of sortTargetsFirst(files)) await restoreFile(dependencies, id);
}

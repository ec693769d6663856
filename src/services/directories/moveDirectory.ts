import {
  buildDirectoryMove,
  deleteDirectoryRow,
  getDirectory,
  listChildDirectories,
  listSubtree,
} from '@/database/directories';
import { findFile } from '@/database/files/fileLookups';
import { listDirectoryFiles } from '@/database/files/filePages';
import type { DirectoryEntry } from '@/types/files';
import { AppError, throwIfCanceled } from '@/utils/errors';
import { assertValidName } from '@/utils/nameRules';
import { getRelativeSegments, isPathWithin, joinPath } from '@/utils/paths';

import { setFavorite } from '../favorites/setFavorite';
import { listAttachments, sortTargetsFirst } from '../files/attachments';
import { relocateMembers } from '../files/moveFile';
import { renameDirectoryPath } from '../files/moveJournal';
import { findUnusedDirectoryName } from '../files/unusedNames';
import { scanSubtree } from '../scan/scanDirectory';
import type { StorageDependencies } from '../Services';
import { assertDepthAllowed, createChildDirectory } from './createDirectory';
import { getSubdirectory } from './getSubdirectory';

async function renameWithinLocation(
  dependencies: StorageDependencies,
  directory: DirectoryEntry,
  parentId: string,
  requestedName: string,
): Promise<DirectoryEntry> {
  const { database } = dependencies;
  const parent = await getDirectory(database, parentId);
  const ownNames = parentId === directory.parentId ? [directory.name] : [];
  const name = await findUnusedDirectoryName(dependencies, parent, requestedName, ownNames);
  const path = joinPath(parent.path, name);
  if (path !== directory.path) {
    const statements = buildDirectoryMove(directory, { parentId, name, path });
    await renameDirectoryPath(dependencies, directory.path, path, statements);
  }
  return getDirectory(database, directory.id);
}

/** After a failure or a cancel, each file is on one side with its notes and signatures. */
async function moveToOtherLocation(
  dependencies: StorageDependencies,
  source: DirectoryEntry,
  parent: DirectoryEntry,
  signal?: AbortSignal,
): Promise<DirectoryEntry> {
  const { database, fileStore, withStorageLock } = dependencies;
  const target = await withStorageLock(() =>
    createChildDirectory(dependencies, parent, source.name),
  );
  if (source.isFavorite) await setFavorite(dependencies, [target], true);
  for (const { id } of sortTargetsFirst(await listDirectoryFiles(database, source.id))) {
    throwIfCanceled(signal);
    await withStorageLock(async () => {
      const file = await findFile(database, id);
      // It has followed its target, or another operation or app has moved or deleted it.
      if (file?.directoryId !== source.id || !(await fileStore.getFileStat(file.path))) return;
      const attachments = await listAttachments(dependencies, file);
      const directory = await getDirectory(database, target.id);
      await relocateMembers(dependencies, file, attachments, directory, file.name);
    });
  }
  for (const child of await listChildDirectories(database, source.id)) {
    await moveToOtherLocation(dependencies, child, target, signal);
  }
  await withStorageLock(async () => {
    // Hidden files, and files that arrived meanwhile, were not moved and must stay.
    if ((await fileStore.listDirectory(source.path)).length > 0) return;
    await fileStore.deletePath(source.path);
    await deleteDirectoryRow(database, source.id);
  });
  return target;
}

/** Refuses, before anything moves, a move that could not finish. */
async function assertMoveAllowed(
  { database }: StorageDependencies,
  directory: DirectoryEntry,
  parent: DirectoryEntry,
): Promise<void> {
  if (isPathWithin(parent.path, directory.path)) {
    throw new AppError('directoryMovedIntoItself', `parent is within directory (id=${parent.id})`);
  }
  const entersSharedLocation = ![directory.location, 'private'].includes(parent.location);
  for (const { id, path } of await listSubtree(database, directory.id)) {
    await assertDepthAllowed(
      database,
      parent,
      getRelativeSegments(path, directory.path).length + 1,
    );
    const files = entersSharedLocation ? await listDirectoryFiles(database, id) : [];
    if (files.some((file) => file.containsPlaintext)) {
      throw new AppError('directoryHasPlaintext', `directory holds plaintext (path=${path})`);
    }
  }
}

export function renameDirectory(
  dependencies: StorageDependencies,
  directoryId: string,
  name: string,
): Promise<DirectoryEntry> {
  return dependencies.withStorageLock(async () => {
    assertValidName(name);
    const directory = await getSubdirectory(dependencies.database, directoryId);
    return renameWithinLocation(dependencies, directory, directory.parentId, name);
  });
}

/** Moves a directory with its contents into `parentId`, in any location. */
export async function moveDirectory(
  dependencies: StorageDependencies,
  directoryId: string,
  parentId: string,
  signal?: AbortSignal,
): Promise<DirectoryEntry> {
  const { database, withStorageLock } = dependencies;
  const directory = await getSubdirectory(database, directoryId);
  const parent = await getDirectory(database, parentId);
  if (directory.parentId === parentId) return directory;

  if (directory.location !== parent.location) {
    await scanSubtree(dependencies, directoryId, signal);
    await assertMoveAllowed(dependencies, directory, parent);
    return moveToOtherLocation(dependencies, directory, parent, signal);
  }
  return withStorageLock(async () => {
    const current = await getDirectory(database, directoryId);
    await assertMoveAllowed(dependencies, current, await getDirectory(database, parentId));
    return renameWithinLocation(dependencies, current, parentId, current.name);
  });
}

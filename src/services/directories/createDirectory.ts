import { MAX_DIRECTORY_DEPTH } from '@/constants/limits';
import type { Database } from '@/database/Database';
import { getDirectory, insertDirectory, listChildDirectories } from '@/database/directories';
import type { DirectoryEntry } from '@/types/files';
import { AppError } from '@/utils/errors';
import { getIsoTime } from '@/utils/getIsoTime';
import { assertValidName, sanitizeDirectoryName } from '@/utils/nameRules';
import { getRelativeSegments, joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { findUnusedDirectoryName } from '../files/unusedNames';
import type { StorageDependencies } from '../Services';

/** Throws unless `levelCount` more levels of directories fit below `parent`. */
export async function assertDepthAllowed(
  database: Database,
  parent: DirectoryEntry,
  levelCount: number,
): Promise<void> {
  const root = await getDirectory(database, parent.location);
  const depth = getRelativeSegments(parent.path, root.path).length + levelCount;
  if (depth > MAX_DIRECTORY_DEPTH) {
    throw new AppError('directoryTooDeep', `depth exceeds ${MAX_DIRECTORY_DEPTH} (depth=${depth})`);
  }
}

/** Creates `requestedName`, numbered if it is taken. The caller holds the storage lock. */
export async function createChildDirectory(
  dependencies: StorageDependencies,
  parent: DirectoryEntry,
  requestedName: string,
): Promise<DirectoryEntry> {
  const { clock, cryptoProvider, database, fileStore } = dependencies;
  await assertDepthAllowed(database, parent, 1);
  const name = await findUnusedDirectoryName(dependencies, parent, requestedName);
  const path = joinPath(parent.path, name);
  await fileStore.createDirectory(path);
  return insertDirectory(database, {
    id: cryptoProvider.createUuid(),
    parentId: parent.id,
    location: parent.location,
    name,
    path,
    createdAt: getIsoTime(clock),
  });
}

/** Creates a directory whose `name` the user typed. A duplicate gets a number. */
export function createDirectory(
  dependencies: StorageDependencies,
  parentId: string,
  name: string,
): Promise<DirectoryEntry> {
  return dependencies.withStorageLock(async () => {
    assertValidName(name);
    const parent = await getDirectory(dependencies.database, parentId);
    return createChildDirectory(dependencies, parent, name);
  });
}

/** Returns the directory at the imported path `names` below `parentId`, creating what is missing. */
export function ensureDirectoryPath(
  dependencies: StorageDependencies,
  parentId: string,
  names: string[],
): Promise<DirectoryEntry> {
  const { database, withStorageLock } = dependencies;
  return withStorageLock(async () => {
    let directory = await getDirectory(database, parentId);
    await assertDepthAllowed(database, directory, names.length);
    for (const name of names.map(sanitizeDirectoryName)) {
      const children = await listChildDirectories(database, directory.id);
      directory =
        children.find((child) => foldCase(child.name) === foldCase(name)) ??
        (await createChildDirectory(dependencies, directory, name));
    }
    return directory;
  });
}

import {
  getDirectory,
  insertDirectory,
  listChildDirectories,
  markDirectoryMissing,
  updateDirectoryPath,
} from '@/database/directories';
import type { DirectoryItem } from '@/types/fileStore';
import { joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { isHiddenName } from '../files/hiddenNames';
import type { StorageDependencies } from '../Services';

/** Updates the subdirectory rows of `parentId` from `listedItems`, which may be out of date. */
export function reconcileDirectories(
  { cryptoProvider, database, fileStore, withStorageLock }: StorageDependencies,
  parentId: string,
  listedItems: DirectoryItem[],
): Promise<void> {
  const listedNames = listedItems
    .filter(({ name, isDirectory }) => isDirectory && !isHiddenName(name))
    .map(({ name }) => name);
  return withStorageLock(async () => {
    const parent = await getDirectory(database, parentId, { includeTrashed: true });
    const children = await listChildDirectories(database, parentId);
    const newNames = new Set(listedNames);
    const unlistedChildren = children.filter((child) => !newNames.delete(child.name));

    for (const child of unlistedChildren) {
      // Shared storage ignores case, so after a case-only rename the old path still exists.
      const name = [...newNames].find((newName) => foldCase(newName) === foldCase(child.name));
      if (!(await fileStore.getFileStat(child.path))?.isDirectory) {
        await markDirectoryMissing(database, child.id);
      } else if (name !== undefined) {
        newNames.delete(name);
        const path = joinPath(parent.path, name);
        await updateDirectoryPath(database, child, { parentId, name, path });
      }
    }

    for (const name of newNames) {
      const path = joinPath(parent.path, name);
      const stat = await fileStore.getFileStat(path);
      if (!stat?.isDirectory) continue;
      await insertDirectory(database, {
        id: cryptoProvider.createUuid(),
        parentId,
        location: parent.location,
        name,
        path,
        createdAt: new Date(stat.modifiedAtMs).toISOString(),
      });
    }
  });
}

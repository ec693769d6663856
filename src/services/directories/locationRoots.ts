import { LOCATION_NAMES } from '@/constants/locations';
import {
  buildDirectoryMove,
  findDirectory,
  insertDirectory,
  markDirectoryMissing,
} from '@/database/directories';
import { buildTrashRelocation, deleteTrashRows } from '@/database/trashItems';
import type { StoragePaths } from '@/types/fileStore';
import { STORAGE_LOCATIONS, type StorageLocation } from '@/types/files';
import { getIsoTime } from '@/utils/getIsoTime';
import { joinPath } from '@/utils/paths';

import type { StorageDependencies } from '../Services';

/** Returns null for a location that this device does not offer. */
export function getLocationPath(
  storagePaths: StoragePaths,
  location: StorageLocation,
): string | null {
  if (location === 'appPublic') return storagePaths.appPublicDirectory;
  if (location === 'private') return joinPath(storagePaths.filesDirectory, 'private');
  return storagePaths.legacyDirectories?.[location] ?? null;
}

/** Gives each location its root row, and follows a root path that Android has changed. */
export async function prepareLocationRoots({
  clock,
  database,
  fileStore,
  storagePaths,
}: StorageDependencies): Promise<void> {
  for (const location of STORAGE_LOCATIONS) {
    const path = getLocationPath(storagePaths, location);
    const root = await findDirectory(database, location);
    if (path === null) {
      // A phone that is upgraded past API 29 loses Download, Pictures and DCIM.
      if (root) {
        await deleteTrashRows(database, location);
        await markDirectoryMissing(database, root.id);
      }
      continue;
    }

    if (location === 'private') await fileStore.createDirectory(path);
    const fields = { parentId: null, name: LOCATION_NAMES[location], path };
    if (!root) {
      const createdAt = getIsoTime(clock);
      await insertDirectory(database, { ...fields, id: location, location, createdAt });
    } else if (root.path !== path) {
      await database.runStatements(
        ...buildDirectoryMove(root, fields),
        buildTrashRelocation(root, path),
      );
    }
  }
}

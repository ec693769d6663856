import { findDirectoryByPath } from '@/database/directories';
import {
  hasTrashRows,
  insertTrashItem,
  listItemsTrashedUntil,
  listPendingTrashItems,
  listTrashItems,
  type TrashItem,
} from '@/database/trashItems';
import type { StorageLocation } from '@/types/files';
import { ignoreFailure } from '@/utils/errors';
import { getRelativeSegments, joinPath } from '@/utils/paths';

import { runBatchOrThrow } from '../batch/runBatch';
import { listAccessibleLocations } from '../locations/locationAccess';
import { deleteTemporaryFiles } from '../scan/scanDirectory';
import type { Services, StorageDependencies } from '../Services';
import { readClockHistory, saveClockHistory } from './clockHistory';
import { deleteTrashItem } from './deleteForever';
import { deleteEmptyEntry, reconcileTrashItem } from './reconcileTrashItem';
import { getExpiryCutoffMs } from './retention';
import { getTrashPath, isEntryName, readTrashItem } from './trashLayout';

type Dependencies = StorageDependencies & Pick<Services, 'device' | 'preferenceStore'>;

function runSteps(steps: (() => Promise<void>)[]): Promise<void> {
  return runBatchOrThrow(steps, (runStep) => runStep());
}

export async function listAllTrashItems(dependencies: Dependencies): Promise<TrashItem[]> {
  const locations = await listAccessibleLocations(dependencies);
  const itemGroups = await Promise.all(
    locations.map((location) => listTrashItems(dependencies.database, location)),
  );
  return itemGroups.flat();
}

/** Gives an entry its pending row. A malformed entry is deleted only if it holds no file. */
function indexEntry(
  dependencies: Dependencies,
  location: StorageLocation,
  entryName: string,
): Promise<void> {
  const { database, withStorageLock } = dependencies;
  return withStorageLock(async () => {
    const item = await readTrashItem(dependencies, location, entryName);
    if (!item) {
      const entryPath = joinPath(await getTrashPath(database, location), entryName);
      await deleteEmptyEntry(dependencies, entryPath);
    } else if (!(await findDirectoryByPath(database, item.path))) {
      await insertTrashItem(database, item);
    }
  });
}

async function scanLocation(dependencies: Dependencies, location: StorageLocation): Promise<void> {
  const { database, fileStore } = dependencies;
  const trashPath = await getTrashPath(database, location);
  const items = await listTrashItems(database, location);
  const hasTrash = (await fileStore.getFileStat(trashPath))?.isDirectory;
  const listedItems = hasTrash ? await fileStore.listDirectory(trashPath) : [];
  await deleteTemporaryFiles(dependencies, trashPath, listedItems);

  const unlistedIds = new Map(
    items.map(({ id, path }) => [getRelativeSegments(path, trashPath)[0], id]),
  );
  const newEntryNames = listedItems
    .filter(({ name, isDirectory }) => isDirectory && isEntryName(name))
    .map(({ name }) => name)
    .filter((name) => !unlistedIds.delete(name));
  await runSteps([
    ...newEntryNames.map((name) => () => indexEntry(dependencies, location, name)),
    ...[...unlistedIds.values()].map((id) => () => reconcileTrashItem(dependencies, id)),
  ]);
}

/**
 * Rebuilds the rows of the trash, finishes interrupted steps and deletes what has expired. Unless
 * `isForced`, it lists only a trash of which the index knows nothing, as after the loss of the
 * database. So at startup its cost does not depend on the number of items.
 */
export async function scanTrash(
  dependencies: Dependencies,
  { isForced = false } = {},
): Promise<void> {
  const { database } = dependencies;
  // Without the storage permission a legacy trash would look empty, and its rows would be dropped.
  const locations = await listAccessibleLocations(dependencies);

  async function processItems(
    items: TrashItem[],
    operation: (dependencies: Dependencies, itemId: string) => Promise<void>,
  ): Promise<void> {
    const accessibleItems = items.filter(({ location }) => locations.includes(location));
    await runBatchOrThrow(accessibleItems, ({ id }) => operation(dependencies, id));
  }

  await runSteps([
    ...locations.map((location) => async () => {
      const isIndexed = await hasTrashRows(database, await getTrashPath(database, location));
      if (isForced || !isIndexed) await scanLocation(dependencies, location);
    }),
    async () => processItems(await listPendingTrashItems(database), reconcileTrashItem),
    async () => {
      const history = await readClockHistory(dependencies);
      const cutoffMs = getExpiryCutoffMs(history);
      // The next reading finds the same jumps, and expiry must free space on a full disk.
      await ignoreFailure(saveClockHistory(dependencies, history, cutoffMs));
      const cutoff = new Date(cutoffMs).toISOString();
      await processItems(await listItemsTrashedUntil(database, cutoff), deleteTrashItem);
    },
  ]);
}

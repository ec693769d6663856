import {
  getDirectory,
  listChildDirectories,
  listUnscannedDirectories,
} from '@/database/directories';
import { buildFileUpdate } from '@/database/files/fileWrites';
import type { DirectoryItem } from '@/types/fileStore';
import { throwIfCanceled } from '@/utils/errors';
import { joinPath } from '@/utils/paths';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { runBatch, runBatchOrThrow } from '../batch/runBatch';
import { isHiddenName } from '../files/hiddenNames';
import { recoverMoves } from '../files/moveJournal';
import { isTemporaryName } from '../files/writeToLocation';
import type { StorageDependencies } from '../Services';
import { compareListing } from './compareListing';
import { reconcileDirectories } from './reconcileDirectories';
import { reconcileFiles } from './reconcileFiles';
import { canSkipScan, recordScan } from './scanState';

// The storage lock is released after each chunk, so a capture never waits for a whole scan.
const CHUNK_SIZE = 100;

/** Writers hold the lock, so a temporary file that exists under it was left by a crash. */
export async function deleteTemporaryFiles(
  { fileStore, withStorageLock }: StorageDependencies,
  directoryPath: string,
  listedItems: DirectoryItem[],
): Promise<void> {
  for (const { name } of listedItems.filter((item) => isTemporaryName(item.name))) {
    await withStorageLock(() => fileStore.deletePath(joinPath(directoryPath, name)));
  }
}

/** Makes the rows of one directory agree with its listing. A failed listing changes no row. */
async function scanEntries(dependencies: StorageDependencies, directoryId: string): Promise<void> {
  const { database, fileStore, withStorageLock } = dependencies;
  // A move that a full disk interrupted must not be indexed as an outside change.
  await withStorageLock(() => recoverMoves(dependencies));
  const { path } = await getDirectory(database, directoryId, { includeTrashed: true });
  const stat = await fileStore.getFileStat(path);
  const items = await fileStore.listDirectory(path);

  await deleteTemporaryFiles(dependencies, path, items);
  await reconcileDirectories(dependencies, directoryId, items);

  const files = items.filter(({ name, isDirectory }) => !isDirectory && !isHiddenName(name));
  const { names, caseChanges } = await compareListing(database, directoryId, files);
  // Shared storage ignores case, so the old name would still be found and the file listed twice.
  for (const { id, listedName } of caseChanges) {
    await withStorageLock(async () => {
      if (!(await fileStore.getFileStat(joinPath(path, listedName)))) return;
      await database.runStatements(buildFileUpdate(id, { name: listedName }));
    });
  }
  await runBatchOrThrow(splitIntoChunks(names, CHUNK_SIZE), (chunk) =>
    reconcileFiles(dependencies, directoryId, chunk),
  );

  if (stat) await recordScan(dependencies, directoryId, stat.modifiedAtMs);
}

/**
 * Reconciles a directory that the user opened, and every directory below it that was never scanned.
 * An unreadable subdirectory is left for when the user opens it, which reports the error.
 */
export async function scanDirectory(
  dependencies: StorageDependencies,
  directoryId: string,
  { isForced = false } = {},
): Promise<void> {
  const { database } = dependencies;
  if (isForced || !(await canSkipScan(dependencies, await getDirectory(database, directoryId)))) {
    await scanEntries(dependencies, directoryId);
  }

  const attemptedIds = new Set([directoryId]);
  for (;;) {
    const directories = await listUnscannedDirectories(database, directoryId);
    const pendingIds = directories.map(({ id }) => id).filter((id) => !attemptedIds.has(id));
    if (pendingIds.length === 0) return;
    pendingIds.forEach((id) => attemptedIds.add(id));
    await runBatch(pendingIds, (id) => scanEntries(dependencies, id));
  }
}

/** Reconciles a directory and all below it, before an operation that must not miss a file. */
export async function scanSubtree(
  dependencies: StorageDependencies,
  directoryId: string,
  signal?: AbortSignal,
): Promise<void> {
  throwIfCanceled(signal);
  await scanEntries(dependencies, directoryId);
  for (const child of await listChildDirectories(dependencies.database, directoryId)) {
    await scanSubtree(dependencies, child.id, signal);
  }
}

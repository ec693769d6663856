import { listChildDirectories } from '@/database/directories';
import { listTopDirectories } from '@/database/health/integrityChecks';
import type { FileEntry } from '@/types/files';
import { AppError, hasErrorCode, throwIfCanceled } from '@/utils/errors';

import { isLocationAccessible } from '../locations/locationAccess';
import { scanDirectory } from '../scan/scanDirectory';
import type { Services, StorageDependencies } from '../Services';
import { scanTrash } from '../trash/scanTrash';
import { isTaskFailure } from './processFiles';

type Dependencies = StorageDependencies & Pick<Services, 'device' | 'preferenceStore'>;

/** Without the storage permission, a file that exists would look as if it had vanished. */
export async function assertAccessible(
  dependencies: Dependencies,
  { location }: FileEntry,
): Promise<void> {
  if (!(await isLocationAccessible(dependencies, location))) {
    throw new AppError('locationInaccessible', `location is not accessible (location=${location})`);
  }
}

/** Resolves to 1 if `scan` cannot read its directory, and otherwise to 0. */
async function countScanFailure(scan: Promise<void>): Promise<number> {
  try {
    await scan;
    return 0;
  } catch (error) {
    if (isTaskFailure(error)) throw error;
    // The files of a vanished top directory are found to be missing one by one.
    return hasErrorCode(error, 'fileNotFound', 'directoryNotFound') ? 0 : 1;
  }
}

/** Unlike `scanSubtree`, it continues past unreadable directories. Returns their count. */
async function scanReadableSubtree(
  dependencies: Dependencies,
  directoryId: string,
  signal: AbortSignal,
): Promise<number> {
  throwIfCanceled(signal);
  let unreadableCount = await countScanFailure(
    scanDirectory(dependencies, directoryId, { isForced: true }),
  );
  for (const { id } of await listChildDirectories(dependencies.database, directoryId)) {
    unreadableCount += await scanReadableSubtree(dependencies, id, signal);
  }
  return unreadableCount;
}

/** Reconciles every accessible location and its trash. Returns the count of unreadable directories. */
export async function scanAllFiles(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<number> {
  let unreadableCount = await countScanFailure(scanTrash(dependencies, { isForced: true }));
  for (const { id, location } of await listTopDirectories(dependencies.database)) {
    if (!(await isLocationAccessible(dependencies, location))) continue;
    unreadableCount += await scanReadableSubtree(dependencies, id, signal);
  }
  return unreadableCount;
}

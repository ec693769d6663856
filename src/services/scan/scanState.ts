import { getScannedModifiedAtMs, setScannedModifiedAtMs } from '@/database/directories';
import { countDirectoryFiles } from '@/database/directoryTotals';
import type { DirectoryEntry } from '@/types/files';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'database' | 'fileStore'>;

// Editing a file in place leaves its directory's modification time unchanged. Only a listing shows
// such an edit, so directories up to this size are always listed. In larger ones, opening the file
// or a forced scan shows it.
const MAX_ALWAYS_LISTED_FILE_COUNT = 500;

/** True for a large directory in which no entry was added, removed or renamed since its scan. */
export async function canSkipScan(
  { database, fileStore }: Dependencies,
  directory: DirectoryEntry,
): Promise<boolean> {
  const fileCount = await countDirectoryFiles(database, directory.id);
  if (fileCount <= MAX_ALWAYS_LISTED_FILE_COUNT) return false;
  const stat = await fileStore.getFileStat(directory.path);
  return stat?.modifiedAtMs === (await getScannedModifiedAtMs(database, directory.id));
}

/** Runs `operation`, which changes the directory and its rows alike, without causing a rescan. */
export async function keepScanCurrent(
  dependencies: Dependencies,
  directory: DirectoryEntry,
  operation: () => Promise<void>,
): Promise<void> {
  const wasCurrent = await canSkipScan(dependencies, directory);
  await operation();
  const stat = wasCurrent ? await dependencies.fileStore.getFileStat(directory.path) : null;
  if (stat) await setScannedModifiedAtMs(dependencies.database, directory.id, stat.modifiedAtMs);
}

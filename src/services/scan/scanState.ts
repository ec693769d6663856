import {
  findDirectory,
  getScannedModifiedAtMs,
  setScannedModifiedAtMs,
} from '@/database/directories';
import { countDirectoryFiles } from '@/database/directoryTotals';
import type { DirectoryEntry } from '@/types/files';
import { ignoreErrorCodes } from '@/utils/errors';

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

/** The time only saves later scans, so a full disk must not keep a directory from being deleted. */
export async function recordScan(
  { database }: Dependencies,
  directoryId: string,
  modifiedAtMs: number,
): Promise<void> {
  if (modifiedAtMs === (await getScannedModifiedAtMs(database, directoryId))) return;
  await ignoreErrorCodes(setScannedModifiedAtMs(database, directoryId, modifiedAtMs), 'diskFull');
}

/** Runs `operation`, which changes directories and their rows alike, without causing a rescan. */
export async function keepScanCurrent(
  dependencies: Dependencies,
  directoryIds: string[],
  operation: () => Promise<void>,
): Promise<void> {
  const currentDirectories: DirectoryEntry[] = [];
  for (const id of new Set(directoryIds)) {
    const directory = await findDirectory(dependencies.database, id);
    if (directory && (await canSkipScan(dependencies, directory))) {
      currentDirectories.push(directory);
    }
  }
  await operation();
  for (const { id, path } of currentDirectories) {
    const stat = await dependencies.fileStore.getFileStat(path);
    if (stat) await recordScan(dependencies, id, stat.modifiedAtMs);
  }
}

import { getDirectory } from '@/database/directories';
import type { Services } from '@/services/Services';
import { AppError } from '@/utils/errors';

type Dependencies = Pick<Services, 'database' | 'fileStore' | 'storagePaths'>;

// A private copy exists until the stored one is complete, and most phones keep both on one partition.
const SIMULTANEOUS_COPY_COUNT = 2;

/** Returns the size of the largest file that fits into `directoryId` by way of private storage. */
export async function getImportCapacityBytes(
  { database, fileStore, storagePaths }: Dependencies,
  directoryId: string,
): Promise<number> {
  const directory = await getDirectory(database, directoryId);
  const freeBytes = Math.min(
    await fileStore.getFreeBytes(storagePaths.cacheDirectory),
    await fileStore.getFreeBytes(directory.path),
  );
  return Math.floor(freeBytes / SIMULTANEOUS_COPY_COUNT);
}

export async function assertImportFits(
  dependencies: Dependencies,
  directoryId: string,
  sizeBytes: number,
): Promise<void> {
  const capacityBytes = await getImportCapacityBytes(dependencies, directoryId);
  if (sizeBytes > capacityBytes) {
    throw new AppError('diskFull', `sizeBytes=${sizeBytes} exceeds capacityBytes=${capacityBytes}`);
  }
}

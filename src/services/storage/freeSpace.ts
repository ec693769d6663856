import { getDirectory } from '@/database/directories';
import type { Services } from '@/services/Services';
import { AppError } from '@/utils/errors';

type Dependencies = Pick<Services, 'database' | 'fileStore' | 'storagePaths'>;

// A private copy exists until the stored one is complete, and most phones keep both on one partition.
const SIMULTANEOUS_COPY_COUNT = 2;

/** Returns the free space for a write that reaches `directoryPath` by way of private storage. */
export async function getWritableBytes(
  { fileStore, storagePaths }: Omit<Dependencies, 'database'>,
  directoryPath: string | null,
): Promise<number> {
  const privateBytes = await fileStore.getFreeBytes(storagePaths.filesDirectory);
  // A missing directory has no figure, and the write creates it again.
  if (directoryPath === null || !(await fileStore.getFileStat(directoryPath))) return privateBytes;
  return Math.min(privateBytes, await fileStore.getFreeBytes(directoryPath));
}

/** Returns the size of the largest file that fits into `directoryId` by way of private storage. */
export async function getMaxFileBytes(
  dependencies: Dependencies,
  directoryId: string,
): Promise<number> {
  const { path } = await getDirectory(dependencies.database, directoryId);
  return Math.floor((await getWritableBytes(dependencies, path)) / SIMULTANEOUS_COPY_COUNT);
}

export async function assertFileFits(
  dependencies: Dependencies,
  directoryId: string,
  sizeBytes: number,
): Promise<void> {
  const capacityBytes = await getMaxFileBytes(dependencies, directoryId);
  if (sizeBytes > capacityBytes) {
    throw new AppError('diskFull', `sizeBytes=${sizeBytes} exceeds capacityBytes=${capacityBytes}`);
  }
}

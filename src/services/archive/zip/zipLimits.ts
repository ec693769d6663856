import { MAX_ZIP_BYTES, MAX_ZIP_ENTRY_COUNT } from '@/constants/archiveLimits';
import { KIB } from '@/constants/limits';
import { AppError } from '@/utils/errors';

/** A CRC over this many bytes takes about 25 ms without a JIT. */
export const CHUNK_BYTES = 256 * KIB;

export function assertZipSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ZIP_BYTES) {
    throw new AppError('zipTooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_ZIP_BYTES}`);
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ZIP_ENTRY_COUNT) {
    throw new AppError(
      'zipTooManyEntries',
      `entryCount=${entryCount} exceeds ${MAX_ZIP_ENTRY_COUNT}`,
    );
  }
}

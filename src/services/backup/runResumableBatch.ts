import type { ErrorCode } from '@/constants/errorMessages';
import { hasErrorCode, OperationCanceled, throwIfCanceled } from '@/utils/errors';

import type { BatchFailure, TaskControl } from '../batch/runBatch';

// After one of these, every remaining item would fail in the same way.
const FATAL_ERROR_CODES: ErrorCode[] = [
  'backupAccessRevoked',
  'backupDriveFull',
  'backupDriveMissing',
  'diskFull',
  'keyManagerTimeout',
  'keyManagerUnavailable',
];

/**
 * Runs `operation` on each item and returns the failures of single items. Unlike `runBatch` it
 * rejects on Cancel and on a fatal error, because running the task again continues it.
 */
export async function runResumableBatch<Item>(
  items: Item[],
  operation: (item: Item) => Promise<unknown>,
  { signal, onProgress }: TaskControl,
): Promise<BatchFailure<Item>[]> {
  const failures: BatchFailure<Item>[] = [];
  for (const [index, item] of items.entries()) {
    onProgress?.({ completedCount: index, totalCount: items.length });
    throwIfCanceled(signal);
    try {
      await operation(item);
    } catch (error) {
      if (error instanceof OperationCanceled || hasErrorCode(error, ...FATAL_ERROR_CODES)) {
        throw error;
      }
      failures.push({ item, error });
    }
  }
  onProgress?.({ completedCount: items.length, totalCount: items.length });
  return failures;
}

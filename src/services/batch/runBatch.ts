import { hasErrorCode, OperationCanceled, throwIfCanceled } from '@/utils/errors';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** How a long operation reports progress and learns that the user canceled it. */
export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export interface BatchFailure<Item> {
  item: Item;
  error: unknown;
}

export interface BatchResult<Item, Result> {
  results: Result[];
  failures: BatchFailure<Item>[];
  isCanceled: boolean;
}

/**
 * Runs `operation` on each item in order. A failure is collected and the rest continue. Cancel, or a
 * canceled prompt, ends the batch and keeps what was done.
 */
export async function runBatch<Item, Result>(
  items: Item[],
  operation: (item: Item) => Promise<Result>,
  { signal, onProgress }: TaskControl = {},
): Promise<BatchResult<Item, Result>> {
  const results: Result[] = [];
  const failures: BatchFailure<Item>[] = [];

  for (const [index, item] of items.entries()) {
    onProgress?.({ completedCount: index, totalCount: items.length });
    try {
      throwIfCanceled(signal);
      results.push(await operation(item));
    } catch (error) {
      if (error instanceof OperationCanceled) return { results, failures, isCanceled: true };
      // Without the key manager, each remaining item would wait for its own timeout.
      if (hasErrorCode(error, 'keyManagerUnavailable', 'keyManagerTimeout')) {
        items
          .slice(index)
          .forEach((remainingItem) => failures.push({ item: remainingItem, error }));
        break;
      }
      failures.push({ item, error });
    }
  }
  onProgress?.({ completedCount: items.length, totalCount: items.length });
  return { results, failures, isCanceled: false };
}

/** Runs `operation` on every item, so that one failure blocks no other, then throws the first. */
export async function runBatchOrThrow<Item>(
  items: Item[],
  operation: (item: Item) => Promise<unknown>,
): Promise<void> {
  const [failure] = (await runBatch(items, operation)).failures;
  if (failure) throw failure.error;
}

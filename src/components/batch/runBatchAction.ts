import { runBatch, type BatchResult } from '@/services/batch/runBatch';
import { showToast } from '@/store/toastStore';
import { getDisplayName } from '@/utils/attachmentNames';

import { isRetryable } from './isRetryable';
import { runWithProgress } from './runWithProgress';
import { showFailures } from './showFailures';

interface BatchAction<Item, Result> {
  /** For example "Moving". */
  progressTitle: string;
  /** For example "moved", which gives "2 of 5 could not be moved". */
  pastParticiple: string;
  items: Item[];
  operation: (item: Item, signal: AbortSignal) => Promise<Result>;
  /** Describes what succeeded. Without it the caller reports success itself. */
  describeResults?: (results: Result[]) => string;
}

/** Names the item of a batch of one. Only the name of a file has an extension to hide. */
function describeFailedItems(items: { name: string }[], failureCount: number): string {
  const [item] = items;
  if (!item || items.length > 1) return `${failureCount} of ${items.length}`;
  return `“${'kind' in item ? getDisplayName(item.name) : item.name}”`;
}

/** Runs a batch with progress and Cancel, then names each failure and offers to retry them. */
export async function runBatchAction<Item extends { name: string }, Result>(
  action: BatchAction<Item, Result>,
): Promise<BatchResult<Item, Result>> {
  const { progressTitle, pastParticiple, items, operation, describeResults } = action;
  const batch = await runWithProgress(progressTitle, (control) =>
    runBatch(items, (item) => operation(item, control.signal), control),
  );
  const { results, failures } = batch;
  const message = results.length > 0 ? describeResults?.(results) : undefined;
  if (failures.length === 0) {
    if (message) showToast({ message, tone: 'success' });
    return batch;
  }

  const title = `${describeFailedItems(items, failures.length)} could not be ${pastParticiple}`;
  const canRetry = failures.some(isRetryable);
  if (!(await showFailures({ title, message, failures, canRetry }))) return batch;
  const retry = await runBatchAction({ ...action, items: failures.map(({ item }) => item) });
  return { ...retry, results: [...results, ...retry.results] };
}

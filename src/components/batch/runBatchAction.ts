import { runBatch, type BatchResult } from '@/services/batch/runBatch';
import { showToast } from '@/store/toastStore';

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

  const subject = items.length === 1 ? 'It' : `${failures.length} of ${items.length}`;
  const title = `${subject} could not be ${pastParticiple}`;
  if (!(await showFailures({ title, message, failures, canRetry: true }))) return batch;
  const retry = await runBatchAction({ ...action, items: failures.map(({ item }) => item) });
  return { ...retry, results: [...results, ...retry.results] };
}

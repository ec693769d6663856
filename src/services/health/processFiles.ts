import type { FileEntry } from '@/types/files';
import { hasErrorCode, OperationCanceled, throwIfCanceled } from '@/utils/errors';

import type { Progress, TaskControl } from '../batch/runBatch';

const PAGE_SIZE = 200;

interface FileTask {
  initialProgress: Progress;
  listPage: (page: { after?: FileEntry; limit: number }) => Promise<FileEntry[]>;
  processFile: (file: FileEntry) => Promise<void>;
}

/** True for a failure that every later file would have too. It ends a task, which can be resumed. */
export function isTaskFailure(error: unknown): boolean {
  return (
    error instanceof OperationCanceled ||
    hasErrorCode(error, 'keyManagerUnavailable', 'diskFull', 'ownerKeyUnusable')
  );
}

/** Processes files in order, with one page of them in memory. Stop rejects with `OperationCanceled`. */
export async function processFiles(
  { initialProgress, listPage, processFile }: FileTask,
  { signal, onProgress }: Required<TaskControl>,
): Promise<void> {
  let { completedCount } = initialProgress;
  onProgress(initialProgress);
  let files = await listPage({ limit: PAGE_SIZE });
  while (files.length > 0) {
    for (const file of files) {
      throwIfCanceled(signal);
      await processFile(file);
      completedCount += 1;
      // Files can be added meanwhile.
      onProgress({
        completedCount,
        totalCount: Math.max(completedCount, initialProgress.totalCount),
      });
    }
    files = await listPage({ after: files.at(-1), limit: PAGE_SIZE });
  }
}

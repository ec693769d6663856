import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { Dialog } from '@/components/primitives/Dialog';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import type { Progress, TaskControl } from '@/services/batch/runBatch';
import { showOverlay } from '@/store/overlayStore';

interface ProgressDialogProps {
  title: string;
  progressStore: StoreApi<Progress>;
  onCancel: () => void;
}

function formatProgress({ completedCount, totalCount }: Progress): string {
  if (totalCount === 0) return 'Getting ready';
  const currentNumber = Math.min(Math.floor(completedCount) + 1, totalCount);
  return `${currentNumber.toLocaleString()} of ${totalCount.toLocaleString()}`;
}

function ProgressDialog({ title, progressStore, onCancel }: ProgressDialogProps) {
  const progress = useStore(progressStore);
  const [isCanceling, setIsCanceling] = useState(false);

  function cancelTask() {
    setIsCanceling(true);
    onCancel();
  }

  return (
    <Dialog
      title={title}
      message={isCanceling ? 'Stopping' : formatProgress(progress)}
      actions={[
        { label: 'Cancel', variant: 'neutral', isDisabled: isCanceling, onPress: cancelTask },
      ]}
    >
      <ProgressBar label={title} value={progress.completedCount} max={progress.totalCount} />
    </Dialog>
  );
}

/** Runs `task` under a dialog with a count, a bar and Cancel. */
export async function runWithProgress<Result>(
  title: string,
  task: (control: Required<TaskControl>) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const progressStore = createStore<Progress>(() => ({ completedCount: 0, totalCount: 0 }));
  let closeDialog: ((result: null) => void) | undefined;
  void showOverlay(
    (close) => {
      closeDialog = close;
      const cancelTask = () => abortController.abort();
      return <ProgressDialog title={title} progressStore={progressStore} onCancel={cancelTask} />;
    },
    { isPersistent: true },
  );

  try {
    return await task({ signal: abortController.signal, onProgress: progressStore.setState });
  } finally {
    closeDialog?.(null);
  }
}

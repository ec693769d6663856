import type { ConfirmLosses, Loss } from '@/services/fileCryptography/losses';
import { showOverlay } from '@/store/overlayStore';
import type { FileEntry } from '@/types/files';
import { OperationCanceled } from '@/utils/errors';

import { LossDialog, type LossAnswer } from './LossDialog';

function showLossDialog(file: FileEntry, losses: Loss[], { isBatch }: { isBatch: boolean }) {
  return showOverlay<LossAnswer>((close) => (
    <LossDialog fileName={file.name} losses={losses} isBatch={isBatch} onClose={close} />
  ));
}

/** Asks about one file. Resolves to true only if the user accepts `losses`. */
export async function confirmLosses(file: FileEntry, losses: Loss[]): Promise<boolean> {
  return (await showLossDialog(file, losses, { isBatch: false })) !== null;
}

/**
 * Returns the confirmation for a batch of `fileCount` files, which Cancel ends. One answer can
 * cover the later files, but only those with the same types of loss.
 */
export function createBatchConfirmation(fileCount: number): ConfirmLosses {
  const answersByLossTypes = new Map<string, LossAnswer>();
  return async (file, losses) => {
    const lossTypes = [...new Set(losses.map(({ type }) => type))].join();
    const answer =
      answersByLossTypes.get(lossTypes) ??
      (await showLossDialog(file, losses, { isBatch: fileCount > 1 }));
    if (!answer) throw new OperationCanceled();
    if (answer.appliesToBatch) answersByLossTypes.set(lossTypes, answer);
    return answer.isAccepted;
  };
}

import { isRetryable } from '@/components/batch/isRetryable';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { showFailures } from '@/components/batch/showFailures';
import { showTaskFailure } from '@/components/batch/showTaskFailure';
import { sendFiles } from '@/services/send/sendFiles';
import type { SendRequest } from '@/services/send/SendRequest';
import { SourceFileError } from '@/services/send/SourceFileError';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';

/** Names the cause of `error` and each file that it is due to. `fileCount` is null if unknown. */
export async function showSendFailure(
  title: string,
  error: unknown,
  fileCount: number | null,
): Promise<void> {
  if (error instanceof SourceFileError) {
    const failures = error.files.map((item) => ({ item, error }));
    const canSendOtherFiles = failures.length !== fileCount && !isRetryable({ error });
    const message = canSendOtherFiles ? 'Select the other files and send again.' : undefined;
    await showFailures({ title, message, failures, canRetry: false });
  } else {
    await showTaskFailure(title, error);
  }
}

/** Sends under a progress dialog and reports the outcome. Resolves to whether it succeeded. */
export async function runSend(services: Services, request: SendRequest): Promise<boolean> {
  const isShared = request.destination === 'shareSheet';
  try {
    const name = await runWithProgress('Encrypting', (control) =>
      sendFiles(services, request, control),
    );
    // Android does not report whether the user completed a share.
    if (!isShared) showToast({ tone: 'success', message: `${name} saved` });
    return true;
  } catch (error) {
    const title = isShared ? 'Nothing was sent' : 'Nothing was saved';
    await showSendFailure(title, error, request.files.length);
    return false;
  }
}

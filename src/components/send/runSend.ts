import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { runWithProgress } from '@/components/batch/runWithProgress';
import { showFailures } from '@/components/batch/showFailures';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { sendFiles } from '@/services/send/sendFiles';
import type { SendRequest } from '@/services/send/SendRequest';
import { SourceFileError } from '@/services/send/SourceFileError';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import { getUserMessage, OperationCanceled } from '@/utils/errors';

/** Names the cause of `error` and each file that it is due to. */
export async function showSendFailure(title: string, error: unknown): Promise<void> {
  if (error instanceof SourceFileError) {
    const failures = error.files.map((item) => ({ item, error }));
    await showFailures({ title, failures, canRetry: false });
  } else if (!(error instanceof OperationCanceled)) {
    const message = getUserMessage(error);
    await showMessageDialog({
      icon: TriangleAlert,
      tone: 'warning',
      title,
      message,
    });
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
    await showSendFailure(isShared ? 'Nothing was sent' : 'Nothing was saved', error);
    return false;
  }
}

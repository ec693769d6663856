import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { getUserMessage, hasErrorCode, OperationCanceled } from '@/utils/errors';

/** Shows the outcome `title` of a task that failed as a whole, with its cause. Ignores a cancel. */
export async function showTaskFailure(title: string, error: unknown): Promise<void> {
  if (error instanceof OperationCanceled) return;
  // The message of `storageFailed` has no next step, because it mostly appears beside a retry button.
  const nextStep = hasErrorCode(error, 'storageFailed') ? ' Try again.' : '';
  const message = getUserMessage(error) + nextStep;
  await showMessageDialog({ icon: TriangleAlert, tone: 'warning', title, message });
}

import Trash from 'lucide-react-native/icons/trash';

import { showConfirmation } from './showConfirmation';

export function confirmDiscard(
  cancelLabel: string,
  message = 'What you have not saved will be lost.',
): Promise<boolean> {
  return showConfirmation({
    icon: Trash,
    tone: 'error',
    title: 'Discard unsaved changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel,
  });
}

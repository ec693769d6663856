import Trash from 'lucide-react-native/icons/trash';

import { showConfirmation } from './showConfirmation';

export function confirmDiscard(cancelLabel: string): Promise<boolean> {
  return showConfirmation({
    icon: Trash,
    tone: 'error',
    title: 'Discard unsaved changes?',
    message: 'What you have not saved will be lost.',
    confirmLabel: 'Discard',
    cancelLabel,
  });
}

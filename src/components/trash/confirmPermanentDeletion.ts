import Trash2 from 'lucide-react-native/icons/trash-2';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';

export function confirmPermanentDeletion(title: string, explanation: string): Promise<boolean> {
  return showConfirmation({
    icon: Trash2,
    tone: 'error',
    title,
    message: `${explanation} This cannot be undone.`,
    confirmLabel: 'Delete forever',
  });
}

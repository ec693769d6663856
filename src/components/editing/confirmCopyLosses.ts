import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import type { Loss } from '@/services/fileCryptography/losses';
import type { FileEntry } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatFingerprint } from '@/utils/format';
import { getSignerName } from '@/utils/keyNames';

function describeCopyLoss(loss: Loss): string {
  switch (loss.type) {
    case 'signature':
      return `The copy will not have the signature of ${getSignerName(loss.keyId, loss.keyRef, 'your old key')}.`;
    case 'unknownRecipient':
      return `The unknown key ${formatFingerprint(loss.keyId)} will not open the copy.`;
    case 'hiddenRecipient':
      return 'The hidden recipient will not be able to open the copy.';
    case 'passphrase':
      return 'The password will not open the copy.';
  }
}

/** Unlike `confirmLosses`, it asks about a new file, so `original` loses nothing. */
export function confirmCopyLosses(original: FileEntry, losses: Loss[]): Promise<boolean> {
  const reassurance = `“${getDisplayName(original.name)}” stays as it is.`;
  return showConfirmation({
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Save the copy anyway?',
    message: [...losses.map(describeCopyLoss), reassurance].join(' '),
    confirmLabel: 'Save anyway',
  });
}

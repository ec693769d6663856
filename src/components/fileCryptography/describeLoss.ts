import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import PenOff from 'lucide-react-native/icons/pen-off';
import UserX from 'lucide-react-native/icons/user-x';

import type { RowContentProps } from '@/components/primitives/RowContent';
import type { Loss } from '@/services/fileCryptography/losses';
import { formatFingerprint } from '@/utils/format';
import { getSignerName } from '@/utils/keyNames';

export function describeLoss(loss: Loss): RowContentProps {
  switch (loss.type) {
    case 'signature':
      return {
        icon: PenOff,
        title: `The signature of ${getSignerName(loss.keyId, loss.keyRef, 'your old key')}`,
        subtitle: 'The file will no longer prove that this key signed it.',
      };
    case 'unknownRecipient':
      return {
        icon: UserX,
        title: 'An unknown recipient',
        subtitle: 'This key will no longer open the file.',
        detail: formatFingerprint(loss.keyId),
      };
    case 'hiddenRecipient':
      return {
        icon: UserX,
        title: 'A hidden recipient',
        subtitle: 'Their key will no longer open the file.',
      };
    case 'passphrase':
      return {
        icon: KeyRound,
        title: 'Its password',
        subtitle: 'Only keys will open the file.',
      };
    case 'surroundingText':
      return {
        icon: FileText,
        title: 'Its unencrypted text',
        subtitle: 'For example, the greeting or footer of an e-mail.',
      };
  }
}

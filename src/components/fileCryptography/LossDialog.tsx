import KeyRound from 'lucide-react-native/icons/key-round';
import PenOff from 'lucide-react-native/icons/pen-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import type { ButtonProps } from '@/components/primitives/Button';
import { Dialog } from '@/components/primitives/Dialog';
import { ListRow } from '@/components/primitives/ListRow';
import type { RowContentProps } from '@/components/primitives/RowContent';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import type { Loss } from '@/services/fileCryptography/losses';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatFingerprint } from '@/utils/format';
import { getSignerName } from '@/utils/keyNames';

export interface LossAnswer {
  isAccepted: boolean;
  appliesToBatch: boolean;
}

interface LossDialogProps {
  fileName: string;
  losses: Loss[];
  /** Adds Skip, and a switch that repeats the answer for later files. */
  isBatch: boolean;
  onClose: (answer: LossAnswer | null) => void;
}

function describeLoss(loss: Loss): RowContentProps {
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
  }
}

export function LossDialog({ fileName, losses, isBatch, onClose }: LossDialogProps) {
  const [appliesToBatch, setAppliesToBatch] = useState(false);
  const cancelDialog = () => onClose(null);
  const skipAction: ButtonProps = {
    label: appliesToBatch ? 'Skip these files' : 'Skip this file',
    variant: 'tonal',
    onPress: () => onClose({ isAccepted: false, appliesToBatch }),
  };

  return (
    <Dialog
      icon={TriangleAlert}
      tone="warning"
      title="Change this file anyway?"
      message={`“${getDisplayName(fileName)}” will lose this for good:`}
      actions={[
        { label: 'Change anyway', onPress: () => onClose({ isAccepted: true, appliesToBatch }) },
        ...(isBatch ? [skipAction] : []),
        { label: 'Cancel', variant: 'neutral', onPress: cancelDialog },
      ]}
      onClose={cancelDialog}
    >
      <RowGroup>
        {losses.map((loss, index) => (
          <ListRow key={index} iconTone="warning" {...describeLoss(loss)} />
        ))}
        {isBatch && (
          <SwitchRow
            title="Same for similar files"
            value={appliesToBatch}
            onChange={setAppliesToBatch}
          />
        )}
      </RowGroup>
    </Dialog>
  );
}

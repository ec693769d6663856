import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { ButtonProps } from '@/components/primitives/Button';
import { Dialog } from '@/components/primitives/Dialog';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import type { Loss } from '@/services/fileCryptography/losses';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatCount } from '@/utils/format';

import { describeLoss } from './describeLoss';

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
      message={`“${getDisplayName(fileName)}” will lose ${formatCount(losses.length, 'thing')} for good:`}
      actions={[
        {
          label: 'Change anyway',
          variant: 'danger',
          onPress: () => onClose({ isAccepted: true, appliesToBatch }),
        },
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

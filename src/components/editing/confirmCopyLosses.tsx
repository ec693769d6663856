import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeLoss } from '@/components/fileCryptography/describeLoss';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import type { Loss } from '@/services/fileCryptography/losses';
import type { FileEntry } from '@/types/files';

/** Unlike `confirmLosses`, it asks about a new file, so the original loses nothing. */
export function confirmCopyLosses(_original: FileEntry, losses: Loss[]): Promise<boolean> {
  return showConfirmation({
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Save the copy anyway?',
    message: 'The original stays as it is. The copy loses:',
    confirmLabel: 'Save anyway',
    children: (
      <RowGroup>
        {losses.map((loss, index) => (
          <ListRow key={index} iconTone="warning" {...describeLoss(loss)} />
        ))}
      </RowGroup>
    ),
  });
}

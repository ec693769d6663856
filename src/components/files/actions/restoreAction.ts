import Undo2 from 'lucide-react-native/icons/undo-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { describeItems } from '@/components/transfer/describeItems';
import { listSelectionItems } from '@/services/transfer/selectionItems';
import { restoreFromTrash, sortForRestore } from '@/services/trash/restoreFromTrash';

import type { FileAction } from './FileAction';

export const restoreAction: FileAction = {
  label: 'Restore',
  icon: Undo2,
  isAvailable: () => true,

  async runAction(services, selection) {
    await runBatchAction({
      progressTitle: 'Restoring',
      pastParticiple: 'restored',
      items: sortForRestore(listSelectionItems(selection)),
      operation: (item) => restoreFromTrash(services, item),
      describeResults: (items) => `${describeItems(items)} restored`,
    });
    return true;
  },
};

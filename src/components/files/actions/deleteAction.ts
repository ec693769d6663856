import Trash2 from 'lucide-react-native/icons/trash-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { confirmDeletion } from '@/components/transfer/confirmDeletion';
import { describeItems } from '@/components/transfer/describeItems';
import { countDeletion } from '@/services/transfer/countDeletion';
import { deleteItem, listSelectionItems } from '@/services/transfer/selectionItems';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const deleteAction: FileAction = {
  label: 'Delete',
  icon: Trash2,
  isDestructive: true,
  isAvailable: (selection) => countEntries(selection) > 0,

  async runAction(services, selection) {
    const items = listSelectionItems(selection);
    const counts = await runWithProgress('Counting files', ({ signal }) =>
      countDeletion(services, selection, signal),
    );
    const options = await confirmDeletion(items, counts);
    if (!options) return false;

    await runBatchAction({
      progressTitle: 'Deleting',
      pastParticiple: 'deleted',
      items,
      operation: (item) => deleteItem(services, item, options),
      describeResults: (deletedItems) => `${describeItems(deletedItems)} deleted`,
    });
    return true;
  },
};

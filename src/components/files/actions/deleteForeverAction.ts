import Trash2 from 'lucide-react-native/icons/trash-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { describeItems } from '@/components/transfer/describeItems';
import { confirmPermanentDeletion } from '@/components/trash/confirmPermanentDeletion';
import { listSelectionItems, type SelectionItem } from '@/services/transfer/selectionItems';
import { deleteForever } from '@/services/trash/deleteForever';

import type { FileAction } from './FileAction';

/** Asks, then runs `deleteItem` on each item. Resolves to false if the user declines. */
export async function runPermanentDeletion(
  items: SelectionItem[],
  explanation: string,
  deleteItem: (item: SelectionItem) => Promise<unknown>,
): Promise<boolean> {
  const title = `Delete ${describeItems(items)} forever?`;
  if (!(await confirmPermanentDeletion(title, explanation))) return false;
  await runBatchAction({
    progressTitle: 'Deleting',
    pastParticiple: 'deleted',
    items,
    operation: (item) => deleteItem(item).then(() => item),
    describeResults: (deletedItems) => `${describeItems(deletedItems)} deleted forever`,
  });
  return true;
}

export const deleteForeverAction: FileAction = {
  label: 'Delete forever',
  icon: Trash2,
  isDestructive: true,
  isAvailable: () => true,
  runAction: (services, selection) =>
    runPermanentDeletion(
      listSelectionItems(selection),
      'Any attached notes and signatures go too.',
      (item) => deleteForever(services, item),
    ),
};

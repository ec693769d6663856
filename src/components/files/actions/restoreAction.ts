import Undo2 from 'lucide-react-native/icons/undo-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { describeItems } from '@/components/transfer/describeItems';
import {
  isDirectoryItem,
  listSelectionItems,
  type SelectionItem,
} from '@/services/transfer/selectionItems';
import { restoreFromTrash, sortForRestore } from '@/services/trash/restoreFromTrash';

import type { FileAction } from './FileAction';

/** Names the directory, which the Trash list does not show, if all of `items` are files in it. */
function describeRestoredItems(items: SelectionItem[]): string {
  const [directoryName, ...otherNames] = new Set(
    items.map((item) => (isDirectoryItem(item) ? null : item.directoryName)),
  );
  const destination = directoryName && otherNames.length === 0 ? ` to ${directoryName}` : '';
  return `${describeItems(items)} restored${destination}`;
}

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
      describeResults: describeRestoredItems,
    });
    return true;
  },
};

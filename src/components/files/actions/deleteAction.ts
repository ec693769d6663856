import Trash2 from 'lucide-react-native/icons/trash-2';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { confirmDeletion } from '@/components/transfer/confirmDeletion';
import { describeItems } from '@/components/transfer/describeItems';
import type { TrashItem } from '@/database/trashItems';
import type { Services } from '@/services/Services';
import { countDeletion } from '@/services/transfer/countDeletion';
import {
  deleteItem,
  isDirectoryItem,
  listSelectionItems,
  type SelectionItem,
} from '@/services/transfer/selectionItems';
import { trashDirectory, trashFile } from '@/services/trash/moveToTrash';
import { undoDeletion } from '@/services/trash/restoreFromTrash';
import { showToast } from '@/store/toastStore';
import { hasErrorCode } from '@/utils/errors';
import { countEntries } from '@/utils/selection';

import { runPermanentDeletion } from './deleteForeverAction';
import type { FileAction } from './FileAction';

interface Deletion {
  item: SelectionItem;
  /** Null for plaintext, and for a note that went with its file. */
  trashItem: TrashItem | null;
}

function reportDeletions(services: Services, deletions: Deletion[]): void {
  const undoableItems = deletions.flatMap(({ item, trashItem }) =>
    trashItem ? [{ name: item.name, item, trashItem }] : [],
  );
  const undoDeletions = () =>
    runBatchAction({
      progressTitle: 'Restoring',
      pastParticiple: 'restored',
      items: undoableItems,
      operation: ({ item, trashItem }) => undoDeletion(services, trashItem).then(() => item),
      describeResults: (items) => `${describeItems(items)} restored`,
    });
  showToast({
    message: `${describeItems(deletions.map(({ item }) => item))} deleted`,
    tone: 'success',
    action: undoableItems.length > 0 ? { label: 'Undo', onPress: undoDeletions } : undefined,
  });
}

export const deleteAction: FileAction = {
  label: 'Delete',
  icon: Trash2,
  isDestructive: true,
  isAvailable: (selection) => countEntries(selection) > 0,

  async runAction(services, selection) {
    const items = listSelectionItems(selection);
    const counts = await runWithProgress('Finding files', ({ signal }) =>
      countDeletion(services, selection, signal),
    );
    const choice = await confirmDeletion(items, counts);
    if (!choice) return false;

    const noteIds = new Set([
      ...selection.files.map(({ id }) => id),
      ...(choice.includeNotes ? counts.unselectedNoteIds : []),
    ]);
    const options = { noteIds, plaintextPaths: counts.plaintextPaths };
    const { results, failures } = await runBatchAction({
      progressTitle: 'Deleting',
      pastParticiple: 'deleted',
      items,
      operation: async (item) => {
        const moveToTrash = isDirectoryItem(item) ? trashDirectory : trashFile;
        return { item, trashItem: await moveToTrash(services, item.id, options) };
      },
    });
    if (results.length > 0) reportDeletions(services, results);

    // The trash needs a little space, and on a full disk deleting is the way to get some.
    const blockedItems = failures
      .filter(({ error }) => hasErrorCode(error, 'diskFull'))
      .map(({ item }) => item);
    if (blockedItems.length > 0) {
      await runPermanentDeletion(blockedItems, 'The storage is too full to use Trash.', (item) =>
        deleteItem(services, item, choice),
      );
    }
    return true;
  },
};

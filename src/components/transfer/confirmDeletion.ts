import Trash2 from 'lucide-react-native/icons/trash-2';

import { showChoiceDialog } from '@/components/primitives/dialogs/showChoiceDialog';
import type { DeletionCounts } from '@/services/transfer/countDeletion';
import { isDirectoryItem, type SelectionItem } from '@/services/transfer/selectionItems';
import { formatCount } from '@/utils/format';

import { describeCounts, describeItems } from './describeItems';

function describeConsequence(items: SelectionItem[], counts: DeletionCounts): string {
  const warning = 'This cannot be undone.';
  const directoryCount = items.filter(isDirectoryItem).length;
  if (directoryCount === 0) return warning;
  const contents = describeCounts(counts.nestedDirectoryCount, counts.nestedFileCount);
  if (contents !== '') return `This includes the ${contents} inside and cannot be undone.`;
  return `${directoryCount === 1 ? 'The folder is' : 'The folders are'} empty. ${warning}`;
}

/** Asks whether to delete `items`, and their notes too. Resolves to null if the user cancels. */
export function confirmDeletion(
  items: SelectionItem[],
  counts: DeletionCounts,
): Promise<{ includeNotes: boolean } | null> {
  const heading = {
    icon: Trash2,
    tone: 'error',
    title: `Delete ${describeItems(items)}?`,
  } as const;
  const consequence = describeConsequence(items, counts);
  const noteCount = counts.unselectedNoteCount;
  if (noteCount === 0) {
    return showChoiceDialog({
      ...heading,
      message: consequence,
      choices: [{ label: 'Delete', variant: 'danger', value: { includeNotes: false } }],
    });
  }

  const notes = noteCount === 1 ? 'note' : formatCount(noteCount, 'note');
  return showChoiceDialog({
    ...heading,
    message: `${consequence}\n\nDelete the attached ${notes} too?`,
    choices: [
      { label: `Delete with ${notes}`, variant: 'danger', value: { includeNotes: true } },
      { label: `Delete, but keep ${notes}`, value: { includeNotes: false } },
    ],
  });
}

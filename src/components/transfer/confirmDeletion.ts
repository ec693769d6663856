import Trash2 from 'lucide-react-native/icons/trash-2';

import { showChoiceDialog } from '@/components/primitives/dialogs/showChoiceDialog';
import { TRASH_RETENTION_DAYS } from '@/constants/trash';
import type { DeletionCounts } from '@/services/transfer/countDeletion';
import { isDirectoryItem, type SelectionItem } from '@/services/transfer/selectionItems';
import { formatCount } from '@/utils/format';

import { describeCounts, describeItems } from './describeItems';

function describeContents(items: SelectionItem[], counts: DeletionCounts): string[] {
  const directoryCount = items.filter(isDirectoryItem).length;
  if (directoryCount === 0) return [];
  const contents = describeCounts(counts.nestedDirectoryCount, counts.nestedFileCount);
  if (contents !== '') {
    return [`Also deletes ${contents} inside the ${directoryCount === 1 ? 'folder' : 'folders'}.`];
  }
  return [`${directoryCount === 1 ? 'The folder is' : 'The folders are'} empty.`];
}

function describeConsequence(items: SelectionItem[], counts: DeletionCounts): string {
  const { plaintextPaths } = counts;
  const sentences = describeContents(items, counts);
  if (items.some(({ path }) => !plaintextPaths.has(path))) {
    const pronoun = items.length === 1 ? 'it' : 'them';
    const object = plaintextPaths.size > 0 ? 'encrypted files' : pronoun;
    sentences.push(`You can restore ${object} from Trash for ${TRASH_RETENTION_DAYS} days.`);
  }
  const details = sentences.join(' ');
  if (plaintextPaths.size === 0) return details;
  const subject = formatCount(plaintextPaths.size, 'file is', 'files are');
  return `${subject} not encrypted and will be deleted permanently.\n\n${details}`.trimEnd();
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
  const noteCount = counts.unselectedNoteIds.length;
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

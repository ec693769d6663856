import Pencil from 'lucide-react-native/icons/pencil';

import { promptName } from '@/components/directories/promptName';
import { renameDirectory } from '@/services/directories/moveDirectory';
import { renameFile } from '@/services/files/moveFile';
import { isDirectoryItem, type SelectionItem } from '@/services/transfer/selectionItems';
import type { FileSelection } from '@/types/files';
import { getDisplayName, getNoteTargetName } from '@/utils/attachmentNames';
import { parseFileName } from '@/utils/fileNames';
import { getSingleDirectory, getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** An attached note is not renamed alone, because its name is what attaches it. */
function findRenamableItem(selection: FileSelection): SelectionItem | null {
  const file = getSingleFile(selection);
  return file?.noteTargetId === null ? file : getSingleDirectory(selection);
}

function getEditableName(item: SelectionItem): string {
  if (isDirectoryItem(item)) return item.name;
  const isOrphanedNote = getNoteTargetName(item.name) !== null;
  return isOrphanedNote ? getDisplayName(item.name) : parseFileName(item.name).stem;
}

export const renameAction: FileAction = {
  label: 'Rename',
  icon: Pencil,
  isAvailable: (selection) => findRenamableItem(selection) !== null,

  async runAction(services, selection) {
    const item = findRenamableItem(selection);
    if (!item) return false;
    const renameItem = isDirectoryItem(item) ? renameDirectory : renameFile;
    const renamedItem = await promptName<SelectionItem>({
      icon: Pencil,
      title: isDirectoryItem(item) ? 'Rename folder' : 'Rename file',
      confirmLabel: 'Rename',
      initialValue: getEditableName(item),
      applyName: (name) => renameItem(services, item.id, name),
    });
    return renamedItem !== null;
  },
};

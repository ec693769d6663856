import FolderInput from 'lucide-react-native/icons/folder-input';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { pickDirectory } from '@/components/directories/pickDirectory';
import { describeItems } from '@/components/transfer/describeItems';
import { DEFAULT_LOCATION } from '@/constants/locations';
import type { Services } from '@/services/Services';
import {
  isDirectoryItem,
  listSelectionItems,
  moveItem,
  type SelectionItem,
} from '@/services/transfer/selectionItems';
import type { DirectoryEntry } from '@/types/files';

import type { FileAction } from './FileAction';

function findCommonParentId(items: SelectionItem[]): string | undefined {
  const [parentId, ...otherParentIds] = new Set(
    items.map((item) => (isDirectoryItem(item) ? item.parentId : item.directoryId)),
  );
  return parentId && otherParentIds.length === 0 ? parentId : undefined;
}

export async function runMove(
  services: Services,
  items: SelectionItem[],
  directory: DirectoryEntry,
): Promise<void> {
  await runBatchAction({
    progressTitle: 'Moving',
    pastParticiple: 'moved',
    items,
    operation: (item, signal) => moveItem(services, item, directory.id, signal),
    describeResults: (movedItems) => `${describeItems(movedItems)} moved to ${directory.name}`,
  });
}

export const moveAction: FileAction = {
  label: 'Move',
  icon: FolderInput,
  isAvailable: ({ directories, files }) =>
    directories.length > 0 || files.some(({ noteTargetId }) => noteTargetId === null),

  async runAction(services, selection) {
    const items = listSelectionItems(selection);
    const parentId = findCommonParentId(items);
    const directory = await pickDirectory({
      title: `Move ${describeItems(items)}`,
      subtitle: 'Choose a folder',
      confirmLabel: 'Move here',
      initialDirectoryId: parentId ?? DEFAULT_LOCATION,
      excludedPaths: selection.directories.map(({ path }) => path),
      disabledId: parentId,
    });
    if (!directory) return false;

    await runMove(services, items, directory);
    return true;
  },
};

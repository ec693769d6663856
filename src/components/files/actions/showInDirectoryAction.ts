import FolderOpen from 'lucide-react-native/icons/folder-open';

import { openDirectory } from '@/components/files/openFile';
import type { FileSelection } from '@/types/files';
import { getSingleDirectory, getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

function findParentId(selection: FileSelection): string | null {
  return getSingleFile(selection)?.directoryId ?? getSingleDirectory(selection)?.parentId ?? null;
}

export const showInDirectoryAction: FileAction = {
  label: 'Show in folder',
  icon: FolderOpen,
  isAvailable: (selection) => findParentId(selection) !== null,
  async runAction(_services, selection) {
    const parentId = findParentId(selection);
    if (parentId) openDirectory(parentId);
    return true;
  },
};

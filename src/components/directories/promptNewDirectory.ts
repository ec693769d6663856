import FolderPlus from 'lucide-react-native/icons/folder-plus';

import { createDirectory } from '@/services/directories/createDirectory';
import type { Services } from '@/services/Services';
import type { DirectoryEntry } from '@/types/files';

import { promptName } from './promptName';

/** Resolves to the created directory, or to null if the user cancels. */
export function promptNewDirectory(
  services: Services,
  parentId: string,
): Promise<DirectoryEntry | null> {
  return promptName({
    icon: FolderPlus,
    title: 'New folder',
    confirmLabel: 'Create',
    applyName: (name) => createDirectory(services, parentId, name),
  });
}

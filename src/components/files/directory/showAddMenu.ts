import Download from 'lucide-react-native/icons/download';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { promptNewDirectory } from '@/components/directories/promptNewDirectory';
import { openNewNote } from '@/components/notes/openNewNote';
import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import type { PressHandler } from '@/components/primitives/types';
import { copyIn } from '@/components/transfer/copyIn';
import type { Services } from '@/services/Services';

export async function showAddMenu(services: Services, directoryId: string): Promise<void> {
  const runCommand = await showOptionSheet<PressHandler>({
    title: 'Add to this folder',
    options: [
      {
        label: 'New folder',
        icon: FolderPlus,
        value: () => promptNewDirectory(services, directoryId),
      },
      { label: 'New note', icon: NotebookPen, value: () => openNewNote(directoryId) },
      { label: 'Copy in', icon: Download, value: () => copyIn(services, directoryId) },
    ],
  });
  await runCommand?.();
}

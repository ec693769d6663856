import Eraser from 'lucide-react-native/icons/eraser';

import type { FileAction } from '@/components/files/actions/FileAction';
import { FILE_ACTIONS } from '@/components/files/actions/fileActions';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import type { Services } from '@/services/Services';
import { deleteRetainedCopies, hasOtherAppCopy } from '@/services/viewer/retainedCopies';
import { showToast } from '@/store/toastStore';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

interface ViewerActionOptions {
  hasDecryptedPhoto: boolean;
  closeViewer: () => void;
}

function createDeletePlainCopyAction(closeViewer: () => void): FileAction {
  return {
    label: 'Delete plain copy',
    icon: Eraser,
    isAvailable: () => true,
    async runAction(services, { files }) {
      for (const { id } of files) await deleteRetainedCopies(services, id);
      // Leaving deletes the copy that is on screen.
      closeViewer();
      showToast({ message: 'Plain copy deleted. The encrypted file stays.', tone: 'success' });
      return true;
    },
  };
}

/** Opens the action sheet, with "Delete plain copy" while a plaintext copy of `file` exists. */
export async function showViewerActions(
  services: Services,
  file: FileEntry,
  { hasDecryptedPhoto, closeViewer }: ViewerActionOptions,
): Promise<boolean> {
  const hasPlainCopy = hasDecryptedPhoto || (await hasOtherAppCopy(services, file.id));
  const rowActions = [
    ...FILE_ACTIONS.rowActions.filter(({ isDestructive }) => !isDestructive),
    ...(hasPlainCopy ? [createDeletePlainCopyAction(closeViewer)] : []),
    ...FILE_ACTIONS.rowActions.filter(({ isDestructive }) => isDestructive),
  ];
  return showActionSheet(services, selectFile(file), { ...FILE_ACTIONS, rowActions });
}

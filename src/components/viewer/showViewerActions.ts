import Eraser from 'lucide-react-native/icons/eraser';

import type { FileAction } from '@/components/files/actions/FileAction';
import { FILE_ACTIONS } from '@/components/files/actions/fileActions';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import type { Services } from '@/services/Services';
import { deleteRetainedCopies, hasOtherAppCopy } from '@/services/viewer/retainedCopies';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import { showToast } from '@/store/toastStore';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

import { openInOtherAppAction } from './openInOtherAppAction';

interface ViewerActionOptions {
  /** Null unless the file has opened. */
  content: ViewerContent | null;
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
  { content, closeViewer }: ViewerActionOptions,
): Promise<boolean> {
  const isDecrypted = file.encrypted && Boolean(content?.plaintextPath);
  const hasPlainCopy = isDecrypted || (await hasOtherAppCopy(services, file.id));
  const rowActions = [
    ...(content?.pageCount ? [openInOtherAppAction] : []),
    ...FILE_ACTIONS.rowActions.filter(({ isDestructive }) => !isDestructive),
    ...(hasPlainCopy ? [createDeletePlainCopyAction(closeViewer)] : []),
    ...FILE_ACTIONS.rowActions.filter(({ isDestructive }) => isDestructive),
  ];
  return showActionSheet(services, selectFile(file), { ...FILE_ACTIONS, rowActions });
}

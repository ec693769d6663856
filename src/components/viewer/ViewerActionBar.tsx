import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { copyOutAction } from '@/components/files/actions/copyOutAction';
import { deleteAction } from '@/components/files/actions/deleteAction';
import type { FileAction } from '@/components/files/actions/FileAction';
import { TRASH_ACTIONS } from '@/components/files/actions/fileActions';
import { noteAction } from '@/components/files/actions/noteAction';
import { reencryptAction } from '@/components/files/actions/reencryptAction';
import { sendAction } from '@/components/files/actions/sendAction';
import { ActionBar } from '@/components/primitives/ActionBar';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { LoadResult } from '@/services/viewer/ContentLoader';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

import { showViewerActions } from './showViewerActions';

const OPENED_FILE_ACTIONS: FileAction[] = [
  sendAction,
  { ...noteAction, label: 'Note' },
  { ...reencryptAction, label: 'Recipients' },
  deleteAction,
];
/** For a file that did not open or is `invalid`, which is never sent or encrypted again. */
const FAILED_FILE_ACTIONS = [copyOutAction, deleteAction];

interface ViewerActionBarProps {
  file: FileEntry;
  result: LoadResult | undefined;
}

export function ViewerActionBar({ file, result }: ViewerActionBarProps) {
  const services = useServices();
  const closeViewer = useCloseScreen();
  const selection = selectFile(file);
  const bindActions = (actions: FileAction[]) =>
    actions
      .filter((action) => action.isAvailable(selection))
      .map((action) => ({ ...action, onPress: () => action.runAction(services, selection) }));

  if (file.trashedAt !== null) return <ActionBar actions={bindActions(TRASH_ACTIONS.barActions)} />;

  const hasFailed = result?.status === 'failed' || file.sigStatus === 'invalid';
  const content = result?.status === 'loaded' ? result : null;
  const moreAction = {
    label: 'More',
    icon: Ellipsis,
    onPress: () => showViewerActions(services, file, { content, closeViewer }),
  };
  const actions = bindActions(hasFailed ? FAILED_FILE_ACTIONS : OPENED_FILE_ACTIONS);
  return <ActionBar actions={[...actions, moreAction]} />;
}

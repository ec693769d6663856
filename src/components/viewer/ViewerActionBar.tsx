import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { copyOutAction } from '@/components/files/actions/copyOutAction';
import { deleteAction } from '@/components/files/actions/deleteAction';
import { noteAction } from '@/components/files/actions/noteAction';
import { reencryptAction } from '@/components/files/actions/reencryptAction';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import type { FileAction } from '@/components/files/actions/FileAction';
import { ActionBar } from '@/components/primitives/ActionBar';
import { useServices } from '@/contexts/ServicesContext';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

const OPENED_FILE_ACTIONS: FileAction[] = [
  copyOutAction,
  { ...noteAction, label: 'Note' },
  { ...reencryptAction, label: 'Recipients' },
  deleteAction,
];
const FAILED_FILE_ACTIONS = [copyOutAction, deleteAction];

export function ViewerActionBar({ file, hasFailed }: { file: FileEntry; hasFailed: boolean }) {
  const services = useServices();
  const selection = selectFile(file);
  const actions = (hasFailed ? FAILED_FILE_ACTIONS : OPENED_FILE_ACTIONS)
    .filter((action) => action.isAvailable(selection))
    .map((action) => ({ ...action, onPress: () => action.runAction(services, selection) }));
  const moreAction = {
    label: 'More',
    icon: Ellipsis,
    onPress: () => showActionSheet(services, selection),
  };
  return <ActionBar actions={[...actions, moreAction]} />;
}

import type { Services } from '@/services/Services';
import { showOverlay } from '@/store/overlayStore';
import type { FileSelection } from '@/types/files';

import { ActionSheet } from './ActionSheet';
import type { FileAction } from './FileAction';
import { FILE_ACTIONS } from './fileActions';

/** Lets the user choose an action and runs it. Resolves to false if the user backed out. */
export async function showActionSheet(
  services: Services,
  selection: FileSelection,
  actionSet = FILE_ACTIONS,
): Promise<boolean> {
  const action = await showOverlay<FileAction>((close) => (
    <ActionSheet actionSet={actionSet} selection={selection} onClose={close} />
  ));
  return action ? action.runAction(services, selection) : false;
}

import { copyOutAction } from './copyOutAction';
import { decryptAction } from './decryptAction';
import { deleteAction } from './deleteAction';
import { deleteForeverAction } from './deleteForeverAction';
import { duplicateAction } from './duplicateAction';
import { editAction } from './editAction';
import { encryptAction } from './encryptAction';
import { favoriteAction, unfavoriteAction } from './favoriteAction';
import type { FileAction } from './FileAction';
import type { FileActionSet } from './FileActionSet';
import { infoAction } from './infoAction';
import { moveAction } from './moveAction';
import { noteAction } from './noteAction';
import { reencryptAction } from './reencryptAction';
import { renameAction } from './renameAction';
import { restoreAction } from './restoreAction';
import { sendAction } from './sendAction';
import { shareAction } from './shareAction';
import { showInDirectoryAction } from './showInDirectoryAction';
import { signAction } from './signAction';
import { unzipAction } from './unzipAction';
import { verifyAction } from './verifyAction';
import { zipAction } from './zipAction';

/** Hides `action` if it would ask its questions and then refuse every selected file. */
function requireValidFile(action: FileAction): FileAction {
  return {
    ...action,
    isAvailable: (selection) =>
      action.isAvailable(selection) &&
      (selection.directories.length > 0 ||
        selection.files.some(({ sigStatus }) => sigStatus !== 'invalid')),
  };
}

/** Every action on stored files and directories, in display order. */
export const FILE_ACTIONS: FileActionSet = {
  barActions: [sendAction, moveAction, zipAction, deleteAction],
  quickActions: [sendAction, noteAction, verifyAction, favoriteAction, unfavoriteAction],
  rowActions: [
    requireValidFile(unzipAction),
    editAction,
    renameAction,
    moveAction,
    requireValidFile(duplicateAction),
    copyOutAction,
    shareAction,
    zipAction,
    requireValidFile(reencryptAction),
    requireValidFile(signAction),
    requireValidFile(encryptAction),
    requireValidFile(decryptAction),
    infoAction,
    deleteAction,
  ],
};

/** For Search and Favorites, whose entries come from any directory. */
export const RESULT_ACTIONS: FileActionSet = {
  ...FILE_ACTIONS,
  rowActions: [showInDirectoryAction, ...FILE_ACTIONS.rowActions],
};

export const TRASH_ACTIONS: FileActionSet = {
  barActions: [restoreAction, deleteForeverAction],
  quickActions: [],
  rowActions: [restoreAction, deleteForeverAction],
};

import { copyOutAction } from './copyOutAction';
import { decryptAction } from './decryptAction';
import { deleteAction } from './deleteAction';
import { deleteForeverAction } from './deleteForeverAction';
import { editAction } from './editAction';
import { encryptAction } from './encryptAction';
import { FAVORITE_TOGGLE_ACTIONS } from './favoriteAction';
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

/** Every action on stored files and directories, in display order. */
export const FILE_ACTIONS: FileActionSet = {
  barActions: [sendAction, moveAction, zipAction, deleteAction],
  quickActions: [sendAction, noteAction, verifyAction, ...FAVORITE_TOGGLE_ACTIONS],
  rowActions: [
    unzipAction,
    editAction,
    renameAction,
    moveAction,
    copyOutAction,
    shareAction,
    zipAction,
    reencryptAction,
    signAction,
    encryptAction,
    decryptAction,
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

import { copyOutAction } from './copyOutAction';
import { decryptAction } from './decryptAction';
import { deleteAction } from './deleteAction';
import { encryptAction } from './encryptAction';
import type { FileActionSet } from './FileActionSet';
import { infoAction } from './infoAction';
import { moveAction } from './moveAction';
import { noteAction } from './noteAction';
import { reencryptAction } from './reencryptAction';
import { renameAction } from './renameAction';
import { shareAction } from './shareAction';
import { signAction } from './signAction';
import { unzipAction } from './unzipAction';
import { verifyAction } from './verifyAction';
import { zipAction } from './zipAction';

/** Every action on stored files and directories, in display order. */
export const FILE_ACTIONS: FileActionSet = {
  barActions: [copyOutAction, moveAction, zipAction, deleteAction],
  quickActions: [shareAction, noteAction, verifyAction, infoAction],
  rowActions: [
    unzipAction,
    renameAction,
    moveAction,
    copyOutAction,
    zipAction,
    reencryptAction,
    signAction,
    encryptAction,
    decryptAction,
    deleteAction,
  ],
};

import { copyOutAction } from './copyOutAction';
import { deleteAction } from './deleteAction';
import type { FileActionSet } from './FileActionSet';
import { infoAction } from './infoAction';
import { moveAction } from './moveAction';
import { noteAction } from './noteAction';
import { renameAction } from './renameAction';
import { shareAction } from './shareAction';

/** Every action on stored files and directories, in display order. */
export const FILE_ACTIONS: FileActionSet = {
  barActions: [copyOutAction, moveAction, deleteAction],
  quickActions: [shareAction, noteAction, infoAction],
  rowActions: [renameAction, moveAction, copyOutAction, deleteAction],
};

import type { FileActionSet } from './FileActionSet';

/** Every action on stored files and directories, in display order. */
export const FILE_ACTIONS: FileActionSet = {
  barActions: [],
  quickActions: [],
  rowActions: [],
};

import type { FileSelection } from '@/types/files';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** The actions that a file list offers, by where they appear. */
export interface FileActionSet {
  /** In the selection bar, before "More". An unavailable one is disabled, so that none moves. */
  barActions: FileAction[];
  /** The buttons at the top of the action sheet. */
  quickActions: FileAction[];
  rowActions: FileAction[];
}

export function isActionAvailable(action: FileAction, selection: FileSelection): boolean {
  return countEntries(selection) > 0 && action.isAvailable(selection);
}

export function listSheetActions(actionSet: FileActionSet, selection: FileSelection) {
  const isAvailable = (action: FileAction) => isActionAvailable(action, selection);
  return {
    quickActions: actionSet.quickActions.filter(isAvailable),
    rowActions: actionSet.rowActions.filter(isAvailable),
  };
}

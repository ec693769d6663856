import { getFile } from '@/database/files/fileLookups';
import { deleteDirectory } from '@/services/directories/deleteDirectory';
import { moveDirectory } from '@/services/directories/moveDirectory';
import { sortTargetsFirst } from '@/services/files/attachments';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile } from '@/services/files/moveFile';
import type { StorageDependencies } from '@/services/Services';
import type { DirectoryEntry, FileEntry, FileSelection } from '@/types/files';
import { AppError } from '@/utils/errors';
import { omitNestedEntries } from '@/utils/selection';

export type SelectionItem = DirectoryEntry | FileEntry;

export function isDirectoryItem(item: SelectionItem): item is DirectoryEntry {
  return 'parentId' in item;
}

/** Lists attachments last, so that they have followed their targets before a batch reaches them. */
export function listSelectionItems(selection: FileSelection): SelectionItem[] {
  const { directories, files } = omitNestedEntries(selection);
  return [...directories, ...sortTargetsFirst(files)];
}

/** Moves `item` into `directoryId`. An attached note is refused unless its target took it there. */
export async function moveItem(
  dependencies: StorageDependencies,
  item: SelectionItem,
  directoryId: string,
  signal?: AbortSignal,
): Promise<SelectionItem> {
  if (isDirectoryItem(item)) return moveDirectory(dependencies, item.id, directoryId, signal);
  const file = await getFile(dependencies.database, item.id);
  if (file.noteTargetId !== null && file.directoryId !== directoryId) {
    throw new AppError('noteFollowsTarget', `note is attached (noteTargetId=${file.noteTargetId})`);
  }
  return moveFile(dependencies, file.id, directoryId);
}

/** Deletes `item` without the trash. */
export async function deleteItem(
  dependencies: StorageDependencies,
  item: SelectionItem,
  options: { includeNotes: boolean },
): Promise<void> {
  if (isDirectoryItem(item)) await deleteDirectory(dependencies, item.id);
  else await deleteFile(dependencies, item.id, options);
}

import { listSubtree } from '@/database/directories';
import { getSubtreeTotals } from '@/database/directoryTotals';
import { listNotes } from '@/services/files/attachments';
import { scanSubtree } from '@/services/scan/scanDirectory';
import type { StorageDependencies } from '@/services/Services';
import type { FileSelection } from '@/types/files';
import { throwIfCanceled } from '@/utils/errors';

/** What deleting a selection affects besides the selected items themselves. */
export interface DeletionCounts {
  nestedFileCount: number;
  nestedDirectoryCount: number;
  /** Notes that are attached to selected files and are not selected themselves. */
  unselectedNoteCount: number;
}

/** Scans the selected directories first, because a deletion also removes unindexed files. */
export async function countDeletion(
  dependencies: StorageDependencies,
  { directories, files }: FileSelection,
  signal?: AbortSignal,
): Promise<DeletionCounts> {
  const { database } = dependencies;
  const counts = { nestedFileCount: 0, nestedDirectoryCount: 0, unselectedNoteCount: 0 };
  for (const { id, path } of directories) {
    await scanSubtree(dependencies, id, signal);
    counts.nestedFileCount += (await getSubtreeTotals(database, path)).fileCount;
    counts.nestedDirectoryCount += (await listSubtree(database, id)).length - 1;
  }

  const selectedIds = new Set(files.map(({ id }) => id));
  for (const file of files.filter(({ hasNote }) => hasNote)) {
    throwIfCanceled(signal);
    const notes = await listNotes(database, file);
    counts.unselectedNoteCount += notes.filter(({ id }) => !selectedIds.has(id)).length;
  }
  return counts;
}

import { listSubtree } from '@/database/directories';
import { getSubtreeTotals } from '@/database/directoryTotals';
import { listNotes, listUnsharedSignatures } from '@/services/files/attachments';
import { scanSubtree } from '@/services/scan/scanDirectory';
import type { StorageDependencies } from '@/services/Services';
import { listPlaintextFiles } from '@/services/trash/plaintextFiles';
import type { FileSelection } from '@/types/files';
import { throwIfCanceled } from '@/utils/errors';
import { omitNestedEntries } from '@/utils/selection';

/** What deleting a selection affects besides the selected items themselves. */
export interface DeletionCounts {
  nestedFileCount: number;
  nestedDirectoryCount: number;
  /** Notes that are attached to selected files and are not selected themselves. */
  unselectedNoteIds: string[];
  /** The files, selected, attached or nested, that are deleted permanently and not trashed. */
  plaintextPaths: Set<string>;
}

/** Scans the selected directories first, because a deletion also removes unindexed files. */
export async function countDeletion(
  dependencies: StorageDependencies,
  selection: FileSelection,
  signal?: AbortSignal,
): Promise<DeletionCounts> {
  const { database } = dependencies;
  const { directories, files } = omitNestedEntries(selection);
  const counts: DeletionCounts = {
    nestedFileCount: 0,
    nestedDirectoryCount: 0,
    unselectedNoteIds: [],
    plaintextPaths: new Set(),
  };
  for (const { id, path } of directories) {
    await scanSubtree(dependencies, id, signal);
    counts.nestedFileCount += (await getSubtreeTotals(database, path)).fileCount;
    counts.nestedDirectoryCount += (await listSubtree(database, id)).length - 1;
    for (const file of await listPlaintextFiles(dependencies, id)) {
      counts.plaintextPaths.add(file.path);
    }
  }

  const selectedIds = new Set(files.map(({ id }) => id));
  for (const file of files) {
    throwIfCanceled(signal);
    const notes = file.hasNote ? await listNotes(database, file) : [];
    counts.unselectedNoteIds.push(
      ...notes.map(({ id }) => id).filter((id) => !selectedIds.has(id)),
    );
    for (const member of [file, ...notes, ...(await listUnsharedSignatures(dependencies, file))]) {
      if (member.containsPlaintext) counts.plaintextPaths.add(member.path);
    }
  }
  return counts;
}

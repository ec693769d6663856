import { listSubtree } from '@/database/directories';
import { listDirectoryFiles } from '@/database/files/filePages';
import type { FileEntry, FileSelection } from '@/types/files';
import { throwIfCanceled } from '@/utils/errors';
import { getParentPath, getRelativeSegments } from '@/utils/paths';
import { omitNestedEntries } from '@/utils/selection';

import { scanSubtree } from '../scan/scanDirectory';
import type { StorageDependencies } from '../Services';
import { listAttachments } from './attachments';

export interface SelectedFile extends FileEntry {
  /** The directories from the selected one down to the file. Empty for a file selected itself. */
  directoryNames: string[];
}

export interface ExpandedSelection {
  files: SelectedFile[];
  /** The `directoryNames` of every directory, empty ones included, parents first. */
  directoryPaths: string[][];
}

interface ExpandOptions {
  /** Adds the notes and signatures of the files that are selected themselves. */
  includeAttachments?: boolean;
  signal?: AbortSignal;
}

/** Lists each file of `selection` once, with everything that is on disk below its directories. */
export async function expandSelection(
  dependencies: StorageDependencies,
  selection: FileSelection,
  { includeAttachments, signal }: ExpandOptions = {},
): Promise<ExpandedSelection> {
  const { database } = dependencies;
  const filesById = new Map<string, SelectedFile>();
  const directoryPaths: string[][] = [];
  const addFiles = (files: FileEntry[], directoryNames: string[]) =>
    files.forEach((file) => filesById.set(file.id, { ...file, directoryNames }));

  for (const file of selection.files) {
    throwIfCanceled(signal);
    addFiles([file, ...(includeAttachments ? await listAttachments(dependencies, file) : [])], []);
  }
  for (const directory of omitNestedEntries(selection).directories) {
    await scanSubtree(dependencies, directory.id, signal);
    for (const { id, path } of await listSubtree(database, directory.id)) {
      const directoryNames = getRelativeSegments(path, getParentPath(directory.path));
      directoryPaths.push(directoryNames);
      addFiles(await listDirectoryFiles(database, id), directoryNames);
    }
  }
  return { files: [...filesById.values()], directoryPaths };
}

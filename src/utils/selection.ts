import { DEFAULT_LOCATION } from '@/constants/locations';
import type { DirectoryEntry, FileEntry, FileSelection } from '@/types/files';

import { getParentPath, isPathWithin } from './paths';

export function selectFile(file: FileEntry): FileSelection {
  return { files: [file], directories: [] };
}

export function selectDirectory(directory: DirectoryEntry): FileSelection {
  return { files: [], directories: [directory] };
}

export function countEntries({ files, directories }: FileSelection): number {
  return files.length + directories.length;
}

/** Returns null unless `selection` is exactly one file. */
export function getSingleFile(selection: FileSelection): FileEntry | null {
  return countEntries(selection) === 1 ? (selection.files[0] ?? null) : null;
}

/** Returns null unless `selection` is exactly one directory. */
export function getSingleDirectory(selection: FileSelection): DirectoryEntry | null {
  return countEntries(selection) === 1 ? (selection.directories[0] ?? null) : null;
}

/** Leaves out what lies within a selected directory, as can happen in Search and Favorites. */
export function omitNestedEntries({ directories, files }: FileSelection): FileSelection {
  const isOutermost = ({ path }: { path: string }) =>
    !directories.some((directory) => isPathWithin(getParentPath(path), directory.path));
  return { directories: directories.filter(isOutermost), files: files.filter(isOutermost) };
}

/** Returns the directory that holds the first entry of `selection`. */
export function getSelectionDirectoryId({ files, directories }: FileSelection): string {
  return files[0]?.directoryId ?? directories[0]?.parentId ?? DEFAULT_LOCATION;
}

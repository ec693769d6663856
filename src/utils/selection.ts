import type { DirectoryEntry, FileEntry, FileSelection } from '@/types/files';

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

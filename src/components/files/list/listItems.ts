import type { LabeledAction } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import type { DirectorySummary, FileEntry } from '@/types/files';

/** Half of the gap between two columns. */
export const CELL_MARGIN = SPACING.xs;

export type ListItem =
  | { type: 'section'; id: string; title: string; action?: LabeledAction }
  | { type: 'directory'; id: string; directory: DirectorySummary }
  /** `file` is null while its page is not loaded. */
  | { type: 'file'; id: string; file: FileEntry | null };

interface SectionOptions {
  /** The number of unloaded files before `files`. */
  offset: number;
  filesTitle: string | null;
  directoriesAction?: LabeledAction;
  filesAction?: LabeledAction;
}

/** Flattens both sections into one list, so that directories are virtualized like files. */
export function buildListItems(
  directories: DirectorySummary[],
  files: FileEntry[],
  { offset, directoriesAction, filesTitle, filesAction }: SectionOptions,
): ListItem[] {
  const items: ListItem[] = [];
  if (directories.length + offset + files.length === 0) return items;
  if (directories.length > 0) {
    items.push({ type: 'section', id: 'directories', title: 'Folders', action: directoriesAction });
  }
  for (const directory of directories)
    items.push({ type: 'directory', id: directory.id, directory });
  if (filesTitle) {
    items.push({ type: 'section', id: 'files', title: filesTitle, action: filesAction });
  }
  for (let index = 0; index < offset; index += 1) {
    items.push({ type: 'file', id: `unloaded ${index}`, file: null });
  }
  for (const file of files) items.push({ type: 'file', id: file.id, file });
  return items;
}

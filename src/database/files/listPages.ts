import type { FileEntry, FileScope, FileSort } from '@/types/files';

import type { Database } from '../Database';
import { countFiles, countFilesBefore, listFilePage, reverseSort } from './filePages';

/** A page starts beside `file` or, without one, at an end of the list. */
export interface PageCursor {
  direction: 'forward' | 'backward';
  file?: FileEntry;
}

export interface ListPage {
  files: FileEntry[];
  /** The number of files before the page. */
  offset: number;
  previousCursor: PageCursor | null;
  nextCursor: PageCursor | null;
}

// A multiple of every column count, so that a page ends with a full row.
export const LIST_PAGE_SIZE = 120;
export const FIRST_PAGE_CURSOR: PageCursor = { direction: 'forward' };

/** Reads a page with what a list needs to continue from it in either direction. */
export async function readListPage(
  database: Database,
  scope: FileScope,
  sort: FileSort,
  cursor: PageCursor,
): Promise<ListPage> {
  const isBackward = cursor.direction === 'backward';
  const files = await listFilePage(database, {
    scope,
    sort: isBackward ? reverseSort(sort) : sort,
    after: cursor.file,
    limit: LIST_PAGE_SIZE,
  });
  if (isBackward) files.reverse();

  const [firstFile] = files;
  const isFull = files.length === LIST_PAGE_SIZE;
  const isFirstPage = isBackward ? !isFull : !cursor.file;
  let offset = 0;
  if (!isFirstPage) {
    offset = firstFile
      ? await countFilesBefore(database, { scope }, sort, firstFile)
      : await countFiles(database, { scope });
  }
  return {
    files,
    offset,
    previousCursor: offset > 0 ? { direction: 'backward', file: firstFile } : null,
    nextCursor: isFull || isBackward ? { direction: 'forward', file: files.at(-1) } : null,
  };
}

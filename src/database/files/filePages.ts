import type { FileEntry, FileKind, FileScope, FileSort } from '@/types/files';
import { getSortKey } from '@/utils/fileNames';

import type { Database } from '../Database';
import { countDirectoryFiles } from '../directoryTotals';
import { buildSql, type SqlStatement } from '../sql';
import { queryFiles } from './fileRows';

export interface FileFilter {
  scope: FileScope;
  kind?: FileKind;
}

export interface FilePageRequest extends FileFilter {
  sort: FileSort;
  /** The last file of the previous page. It may have been deleted since. */
  after?: FileEntry;
  limit: number;
}

const SORT_COLUMNS = {
  date: {
    column: buildSql`f.sort_date`,
    getValue: (file: FileEntry) => file.capturedAt ?? file.modifiedAt,
  },
  name: { column: buildSql`f.sort_key`, getValue: (file: FileEntry) => getSortKey(file.name) },
  size: { column: buildSql`f.size_bytes`, getValue: (file: FileEntry) => file.sizeBytes },
};

const BULK_PAGE_SIZE = 500;

function buildFilterCondition({ scope, kind }: FileFilter): SqlStatement {
  return buildSql`
    f.directory_id = ${scope.directoryId} AND f.is_missing = 0
    AND f.kind = coalesce(${kind ?? null}, f.kind)`;
}

function buildAfterCondition(sort: FileSort, file: FileEntry): SqlStatement {
  const { column, getValue } = SORT_COLUMNS[sort.field];
  const operator = sort.isDescending ? buildSql`<` : buildSql`>`;
  return buildSql`(${column}, f.id) ${operator} (${getValue(file)}, ${file.id})`;
}

export function reverseSort(sort: FileSort): FileSort {
  return { ...sort, isDescending: !sort.isDescending };
}

/** Pages by key, not by offset, so every page costs the same. */
export function listFilePage(database: Database, request: FilePageRequest): Promise<FileEntry[]> {
  const { sort, after, limit } = request;
  const direction = sort.isDescending ? buildSql`DESC` : buildSql`ASC`;
  return queryFiles(
    database,
    buildSql`
      ${buildFilterCondition(request)} AND ${after ? buildAfterCondition(sort, after) : true}
      ORDER BY ${SORT_COLUMNS[sort.field].column} ${direction}, f.id ${direction} LIMIT ${limit}`,
  );
}

/** Reads every page, for an operation on each file. Lists use `listFilePage`. */
export async function listAllFiles(
  database: Database,
  filter: FileFilter,
  sort: FileSort = { field: 'name', isDescending: false },
): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  for (;;) {
    const after = files.at(-1);
    const page = await listFilePage(database, { ...filter, sort, after, limit: BULK_PAGE_SIZE });
    files.push(...page);
    if (page.length < BULK_PAGE_SIZE) return files;
  }
}

export function listDirectoryFiles(database: Database, directoryId: string): Promise<FileEntry[]> {
  return listAllFiles(database, { scope: { type: 'directory', directoryId } });
}

export function countFiles(database: Database, { scope, kind }: FileFilter): Promise<number> {
  return countDirectoryFiles(database, scope.directoryId, kind);
}

export async function countFilesBefore(
  database: Database,
  filter: FileFilter,
  sort: FileSort,
  file: FileEntry,
): Promise<number> {
  const row = await database.queryRow<{ fileCount: number }>(buildSql`
    SELECT count(*) AS fileCount FROM files f
    WHERE ${buildFilterCondition(filter)} AND ${buildAfterCondition(reverseSort(sort), file)}`);
  return row?.fileCount ?? 0;
}

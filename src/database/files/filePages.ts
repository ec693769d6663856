import type {
  DirectorySummary,
  FileEntry,
  FileKind,
  FileScope,
  FileSort,
  FileTotals,
} from '@/types/files';
import { getSortKey } from '@/utils/fileNames';

import type { Database } from '../Database';
import { listDirectorySummaries } from '../directories';
import { countDirectoryFiles } from '../directoryTotals';
import { buildSql, joinSql, type SqlStatement } from '../sql';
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

/**
 * Reads every page, for an operation on each file. Lists use `listFilePage`.
 * `onPage` receives the number of files read so far, and may throw to stop the reading.
 */
export async function listAllFiles(
  database: Database,
  filter: FileFilter,
  sort: FileSort = { field: 'name', isDescending: false },
  onPage?: (fileCount: number) => void,
): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  for (;;) {
    const after = files.at(-1);
    const page = await listFilePage(database, { ...filter, sort, after, limit: BULK_PAGE_SIZE });
    files.push(...page);
    onPage?.(files.length);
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

/** Counts the files that `scope` lists, without those in its directories. */
export async function getScopeTotals(
  database: Database,
  scope: FileScope,
): Promise<Pick<FileTotals, 'fileCount' | 'sizeBytes'>> {
  const totals = await database.queryRow<{ fileCount: number; sizeBytes: number }>(buildSql`
    SELECT total(file_count) AS fileCount, total(size_bytes) AS sizeBytes
    FROM directory_totals WHERE directory_id = ${scope.directoryId}`);
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}

export function listScopeDirectories(
  database: Database,
  scope: FileScope,
): Promise<DirectorySummary[]> {
  return listDirectorySummaries(database, scope.directoryId);
}

/** Lists one file for each combination of the properties that decide which actions apply. */
export function listRepresentativeFiles(
  database: Database,
  scope: FileScope,
  excludedIds: string[],
): Promise<FileEntry[]> {
  return queryFiles(
    database,
    buildSql`f.rowid IN (
      SELECT min(f.rowid) FROM files f
      WHERE ${buildFilterCondition({ scope })} AND f.id NOT IN (${joinSql(excludedIds)})
      GROUP BY f.kind, f.encrypted, f.contains_plaintext, f.signed, f.sig_status
    )`,
  );
}

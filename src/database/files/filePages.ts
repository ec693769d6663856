import type { DirectorySummary, FileEntry, FileScope, FileSort, FileTotals } from '@/types/files';
import { getSortKey } from '@/utils/fileNames';
import { getSearchTerm } from '@/utils/searchText';

import type { Database, Snapshot } from '../Database';
import { queryDirectorySummaries } from '../directories';
import { findSearchTotals, prepareDirectoryNameMatch, prepareDirectorySearch } from '../search';
import { buildSql, joinSql, type SqlStatement } from '../sql';
import { buildClassSampleQuery, getClassTotals } from './fileClasses';
import { queryFiles } from './fileRows';
import { prepareScopeQuery, type FileFilter } from './fileScopes';

export interface FilePageRequest extends FileFilter {
  sort: FileSort;
  /** The last file of the previous page. It may have been deleted since. */
  after?: FileEntry;
  limit: number;
}

type ScopeTotals = Pick<FileTotals, 'fileCount' | 'sizeBytes'>;

const SORT_COLUMNS = {
  date: {
    column: buildSql`f.sort_date`,
    getValue: (file: FileEntry) => file.capturedAt ?? file.modifiedAt,
  },
  name: { column: buildSql`f.sort_key`, getValue: (file: FileEntry) => getSortKey(file.name) },
  size: { column: buildSql`f.size_bytes`, getValue: (file: FileEntry) => file.sizeBytes },
};

const TRASH_SORT_COLUMNS = {
  ...SORT_COLUMNS,
  date: { column: buildSql`f.deleted_at`, getValue: (file: FileEntry) => file.trashedAt },
};

const COLLECTION_DIRECTORIES = {
  favorites: buildSql`d.is_favorite = 1 AND d.trashed_at IS NULL`,
  trash: buildSql`d.trash_item_type = 'directory'`,
};

const BULK_PAGE_SIZE = 500;

function getSortColumn(scope: FileScope, sort: FileSort) {
  return (scope.type === 'trash' ? TRASH_SORT_COLUMNS : SORT_COLUMNS)[sort.field];
}

function buildAfterCondition(scope: FileScope, sort: FileSort, file: FileEntry): SqlStatement {
  const { column, getValue } = getSortColumn(scope, sort);
  const operator = sort.isDescending ? buildSql`<` : buildSql`>`;
  return buildSql`(${column}, f.id) ${operator} (${getValue(file)}, ${file.id})`;
}

export function reverseSort(sort: FileSort): FileSort {
  return { ...sort, isDescending: !sort.isDescending };
}

/** Pages by key, not by offset, so every page costs the same. */
export async function listFilePage(
  database: Database,
  request: FilePageRequest,
): Promise<FileEntry[]> {
  const { scope, sort, after, limit } = request;
  const { source } = await prepareScopeQuery(database, request, sort.field);
  const direction = sort.isDescending ? buildSql`DESC` : buildSql`ASC`;
  const order = buildSql`${getSortColumn(scope, sort).column} ${direction}, f.id ${direction}`;
  // The page is chosen first, so that only its rows are joined.
  return queryFiles(
    database,
    buildSql`f.rowid IN (
      SELECT f.rowid FROM ${source} AND ${after ? buildAfterCondition(scope, sort, after) : true}
      ORDER BY ${order} LIMIT ${limit}
    ) ORDER BY ${order}`,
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

/** Captures the IDs of the files that `scope` lists now, without reading them. */
export async function createScopeSnapshot(
  database: Database,
  scope: FileScope,
): Promise<Snapshot<string>> {
  const { source } = await prepareScopeQuery(database, { scope });
  // One row, because each row costs time on the JS thread.
  const { readRows, release } = database.createSnapshot<{ ids: string | null }>(
    buildSql`SELECT group_concat(f.id) AS ids FROM ${source}`,
  );
  return {
    readRows: async () => (await readRows())[0]?.ids?.split(',') ?? [],
    release,
  };
}

async function getFilterTotals(database: Database, filter: FileFilter): Promise<ScopeTotals> {
  const { source, classCondition } = await prepareScopeQuery(database, filter);
  if (classCondition) return getClassTotals(database, classCondition);
  const totals = await database.queryRow<ScopeTotals>(
    buildSql`SELECT count(*) AS fileCount, total(f.size_bytes) AS sizeBytes FROM ${source}`,
  );
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}

/** Counts the files that `scope` lists, without those in its directories. */
export async function getScopeTotals(database: Database, scope: FileScope): Promise<ScopeTotals> {
  const searchTotals = scope.type === 'search' ? await findSearchTotals(database, scope) : null;
  return searchTotals ?? getFilterTotals(database, { scope });
}

export async function countFiles(database: Database, filter: FileFilter): Promise<number> {
  return (await getFilterTotals(database, filter)).fileCount;
}

/** Visits an index entry for each file that it counts. */
export async function countFilesBefore(
  database: Database,
  filter: FileFilter,
  sort: FileSort,
  file: FileEntry,
): Promise<number> {
  const { source } = await prepareScopeQuery(database, filter, sort.field);
  const { column, getValue } = getSortColumn(filter.scope, sort);
  const operator = sort.isDescending ? buildSql`>` : buildSql`<`;
  // Comparing row values, as a page does, takes longer for each entry.
  return database.queryNumber(buildSql`
    SELECT count(*) FROM ${source} AND ${column} ${operator}= ${getValue(file)}
      AND (${column} != ${getValue(file)} OR f.id ${operator} ${file.id})`);
}

export async function listScopeDirectories(
  database: Database,
  scope: FileScope,
): Promise<DirectorySummary[]> {
  if (scope.filter && scope.filter !== 'all') return [];
  if (scope.type === 'search') {
    if (getSearchTerm(scope.query) === '') return [];
    return queryDirectorySummaries(database, await prepareDirectorySearch(database, scope.query));
  }
  const condition =
    scope.type === 'directory'
      ? buildSql`d.parent_id = ${scope.directoryId}`
      : COLLECTION_DIRECTORIES[scope.type];
  const nameCondition = await prepareDirectoryNameMatch(database, scope.query);
  return queryDirectorySummaries(database, buildSql`${condition} AND ${nameCondition}`);
}

/** Lists one file for each combination of the properties that decide which actions apply. */
export async function listRepresentativeFiles(
  database: Database,
  scope: FileScope,
  excludedIds: string[],
): Promise<FileEntry[]> {
  const { source, classCondition } = await prepareScopeQuery(database, { scope });
  const sampleSource = classCondition
    ? buildSql`files f WHERE f.rowid IN (${buildClassSampleQuery(classCondition, excludedIds)})`
    : buildSql`${source} AND f.id NOT IN (${joinSql(excludedIds)})`;
  return queryFiles(
    database,
    buildSql`f.rowid IN (
      SELECT min(f.rowid) FROM ${sampleSource}
      GROUP BY f.kind, f.encrypted, f.contains_plaintext, f.signed, f.sig_status, f.is_favorite
    )`,
  );
}

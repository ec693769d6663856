import type { FileTotals, SearchFilter, SearchScope } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { foldSearchText, getSearchTerm } from '@/utils/searchText';

import type { Database } from './Database';
import { buildClassMemberQuery, IS_OUTSIDE_TRASH } from './files/fileClasses';
import { buildDisjunction, buildSql, type SqlStatement } from './sql';

// Matching uses `instr` and ranges, which have no pattern syntax, so a term needs no escaping.

export interface FileMatch {
  /** Names the file as `f`. */
  condition: SqlStatement;
  isClassCondition: boolean;
  /** Each selects the rowids of at least the files that meet `condition`. */
  candidateQueries?: SqlStatement[];
}

const BACKFILL_PAGE_SIZE = 1000;
/** As in the view `computed_name_suffixes`. */
const MAX_SUFFIX_LENGTH = 32;
/** A shorter term can begin more suffixes than there are files. */
const MIN_SUMMED_TERM_LENGTH = 3;

/** Returns the display name and the full name, on a line each. */
export function getFileSearchName(name: string): string {
  return foldSearchText(`${getDisplayName(name)}\n${name}`);
}

async function fillSearchNames(
  database: Database,
  table: SqlStatement,
  getSearchName: (name: string) => string,
): Promise<void> {
  for (;;) {
    const rows = await database.queryRows<{ id: string; name: string }>(
      buildSql`SELECT id, name FROM ${table} WHERE search_name IS NULL LIMIT ${BACKFILL_PAGE_SIZE}`,
    );
    if (rows.length === 0) return;
    await database.runStatements(
      ...rows.map(
        ({ id, name }) => buildSql`
          UPDATE ${table} SET search_name = ${getSearchName(name)}
          WHERE id = ${id} AND search_name IS NULL`,
      ),
    );
  }
}

/** Own keys are left out, because nearly every file is encrypted to them. */
async function listMatchingKeyIds(database: Database, term: string): Promise<string[]> {
  const keys = await database.queryRows<{ userId: string; subkeyIds: string }>(
    buildSql`SELECT user_id AS userId, subkey_ids AS subkeyIds FROM key_refs WHERE is_own = 0`,
  );
  return keys
    .filter(({ userId }) => foldSearchText(userId).includes(term))
    .flatMap(({ subkeyIds }) => subkeyIds.split(' '));
}

/** Returns a class condition. */
export function buildFilterCondition(filter: SearchFilter): SqlStatement {
  if (filter === 'all') return buildSql`TRUE`;
  if (filter !== 'needsAttention') return buildSql`f.kind = ${filter}`;
  return buildSql`(f.sig_status IN ('invalid', 'unknownKey') OR f.contains_plaintext = 1)`;
}

/** Returns the condition on a directory `d` whose name contains `query`. */
export async function prepareDirectoryNameMatch(
  database: Database,
  query = '',
): Promise<SqlStatement> {
  if (query === '') return buildSql`TRUE`;
  await fillSearchNames(database, buildSql`directories`, foldSearchText);
  return buildSql`instr(d.search_name, ${getSearchTerm(query)})`;
}

/** Like `prepareDirectoryNameMatch`, without the roots and the trash. */
export async function prepareDirectorySearch(
  database: Database,
  query: string,
): Promise<SqlStatement> {
  return buildSql`
    d.trashed_at IS NULL AND d.parent_id IS NOT NULL
    AND ${await prepareDirectoryNameMatch(database, query)}`;
}

/** Returns the condition on a file `f` whose name contains `query`. */
export async function prepareFileNameMatch(
  database: Database,
  query: string,
): Promise<SqlStatement> {
  const term = getSearchTerm(query);
  await fillSearchNames(database, buildSql`files`, getFileSearchName);
  // Only a term with a dot searches the extensions, or `as` would match every `.asc` file.
  return term.includes('.')
    ? buildSql`instr(f.search_name, ${term})`
    : buildSql`instr(f.search_name, ${term}) BETWEEN 1 AND instr(f.search_name, char(10))`;
}

/** Returns the class condition on a file whose directory or recipient contains `query`. */
async function prepareClassSearch(database: Database, query: string): Promise<SqlStatement> {
  const keyIds = await listMatchingKeyIds(database, getSearchTerm(query));
  const conditions = keyIds.map((keyId) => buildSql`instr(f.recipient_key_ids, ${keyId})`);
  // A scan evaluates each alternative for every row, so only those that can match are added.
  const directoryIds = buildSql`
    SELECT d.id FROM directories d WHERE ${await prepareDirectorySearch(database, query)}`;
  if (await database.queryRow(buildSql`${directoryIds} LIMIT 1`)) {
    conditions.push(buildSql`f.directory_id IN (${directoryIds})`);
  }
  return buildDisjunction(conditions);
}

/** The suffixes end with the display name, and a term with a dot or a line break can pass that end. */
function isWithinDisplayName(term: string): boolean {
  return !/[.\n]/.test(term);
}

/** Returns the FROM and WHERE clauses of the suffixes that begin like `term`. */
function buildSuffixSource(term: string): SqlStatement {
  const prefix = buildSql`substr(${term}, 1, ${MAX_SUFFIX_LENGTH})`;
  // The byte FF follows every character in UTF-8, so these suffixes are in one index range.
  return buildSql`name_suffixes WHERE suffix >= ${prefix} AND suffix < ${prefix} || x'FF'`;
}

/** Matches the files that pass `filter` and whose name, directory or recipient contains `query`. */
export async function prepareFileSearch(
  database: Database,
  { query, filter }: SearchScope,
): Promise<FileMatch> {
  const term = getSearchTerm(query);
  const filterCondition = buildFilterCondition(filter);
  if (term === '') {
    const condition = filter === 'all' ? buildSql`FALSE` : filterCondition;
    return {
      condition,
      isClassCondition: true,
      candidateQueries: [buildClassMemberQuery(condition)],
    };
  }

  const nameCondition = await prepareFileNameMatch(database, query);
  const classCondition = await prepareClassSearch(database, query);

  const candidateQueries: SqlStatement[] = [];
  if (isWithinDisplayName(term)) {
    candidateQueries.push(buildSql`
      SELECT file_rowid FROM ${buildSuffixSource(term)}
      UNION ALL ${buildClassMemberQuery(classCondition)}`);
  }
  if (filter !== 'all') candidateQueries.push(buildClassMemberQuery(filterCondition));
  return {
    condition: buildSql`(${nameCondition} OR ${classCondition}) AND ${filterCondition}`,
    isClassCondition: false,
    candidateQueries,
  };
}

/** Sums the results of a search from suffixes and classes. Returns null if that takes the files' rows. */
export async function findSearchTotals(
  database: Database,
  { query, filter }: SearchScope,
): Promise<Pick<FileTotals, 'fileCount' | 'sizeBytes'> | null> {
  const term = getSearchTerm(query);
  if (filter !== 'all' || !isWithinDisplayName(term)) return null;
  if (term.length < MIN_SUMMED_TERM_LENGTH || term.length > MAX_SUFFIX_LENGTH) return null;

  await fillSearchNames(database, buildSql`files`, getFileSearchName);
  const classCondition = await prepareClassSearch(database, query);
  const isListed = buildSql`(f.is_missing = 0 AND ${IS_OUTSIDE_TRASH})`;
  const skippedRowids = buildClassMemberQuery(buildSql`${classCondition} OR NOT ${isListed}`);
  return database.queryRow(buildSql`
    SELECT total(file_count) AS fileCount, total(size_bytes) AS sizeBytes FROM (
      SELECT file_count, size_bytes FROM file_classes f WHERE ${classCondition} AND ${isListed}
      UNION ALL
      SELECT 1, size_bytes FROM ${buildSuffixSource(term)} AND file_rowid NOT IN (${skippedRowids})
      GROUP BY file_rowid
    )`);
}

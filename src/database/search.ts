import type { SearchFilter, SearchScope } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { getSearchTerm } from '@/utils/searchText';
import { foldCaseAndAccents } from '@/utils/text';

import type { Database } from './Database';
import { buildSql, type SqlStatement } from './sql';

// Matching uses `instr`, which has no pattern syntax, so `%`, `_` and quotes need no escaping.

const BACKFILL_PAGE_SIZE = 1000;

/** Returns the display name and the full name, on a line each. */
export function getFileSearchName(name: string): string {
  return foldCaseAndAccents(`${getDisplayName(name)}\n${name}`);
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
    .filter(({ userId }) => foldCaseAndAccents(userId).includes(term))
    .flatMap(({ subkeyIds }) => subkeyIds.split(' '));
}

function buildFilterCondition(filter: SearchFilter): SqlStatement {
  if (filter === 'all') return buildSql`TRUE`;
  if (filter !== 'needsAttention') return buildSql`f.kind = ${filter}`;
  return buildSql`(f.sig_status IN ('invalid', 'unknownKey') OR f.contains_plaintext = 1)`;
}

/** Returns the condition on a directory `d` whose name contains `query`. */
export async function prepareDirectorySearch(
  database: Database,
  query: string,
): Promise<SqlStatement> {
  await fillSearchNames(database, buildSql`directories`, foldCaseAndAccents);
  return buildSql`
    d.trashed_at IS NULL AND d.parent_id IS NOT NULL
    AND instr(d.search_name, ${getSearchTerm(query)})`;
}

async function prepareTextMatch(database: Database, query: string): Promise<SqlStatement> {
  const term = getSearchTerm(query);
  await fillSearchNames(database, buildSql`files`, getFileSearchName);
  // Only a term with a dot searches the extensions, or `as` would match every `.asc` file.
  let match = term.includes('.')
    ? buildSql`instr(f.search_name, ${term})`
    : buildSql`instr(f.search_name, ${term}) BETWEEN 1 AND instr(f.search_name, char(10))`;

  // Each alternative is evaluated for every row, so only those that can match are added.
  const directoryIds = buildSql`
    SELECT d.id FROM directories d WHERE ${await prepareDirectorySearch(database, query)}`;
  if (await database.queryRow(buildSql`${directoryIds} LIMIT 1`)) {
    match = buildSql`${match} OR f.directory_id IN (${directoryIds})`;
  }
  for (const keyId of await listMatchingKeyIds(database, term)) {
    match = buildSql`${match} OR instr(f.recipient_key_ids, ${keyId})`;
  }
  return match;
}

/** Returns the condition on a file `f` whose name, directory or recipient contains `query`. */
export async function prepareFileSearch(
  database: Database,
  { query, filter }: SearchScope,
): Promise<SqlStatement> {
  const match =
    getSearchTerm(query) === '' ? filter !== 'all' : await prepareTextMatch(database, query);
  return buildSql`
    (${match}) AND ${buildFilterCondition(filter)}
    AND f.directory_id IN (SELECT id FROM directories WHERE trashed_at IS NULL)`;
}

import type { Database } from '../Database';
import { buildSql, type SqlStatement } from '../sql';

/** Sorting more rows takes longer than filling a page from an index in the page's order. */
export const MAX_CANDIDATE_COUNT = 2000;

/**
 * Returns the FROM and WHERE clauses that visit, as `f`, the files of the first of `rowidQueries`
 * that selects few. If each selects many, the clauses visit all files through `scanIndex`.
 */
export async function prepareCandidateSource(
  database: Database,
  rowidQueries: SqlStatement[],
  scanIndex: SqlStatement,
): Promise<SqlStatement> {
  for (const query of rowidQueries) {
    const excessRow = await database.queryRow(
      buildSql`${query} LIMIT 1 OFFSET ${MAX_CANDIDATE_COUNT}`,
    );
    if (!excessRow) return buildSql`files f NOT INDEXED WHERE f.rowid IN (${query})`;
  }
  return buildSql`files f ${scanIndex} WHERE TRUE`;
}

import type { FileKind, FileTotals } from '@/types/files';

import type { Database } from './Database';
import { buildSql, type SqlOperand, type SqlStatement } from './sql';

/**
 * Returns the FROM and WHERE clauses that cover the totals of `path` and its subdirectories.
 * `trashedAt` is that of the directory, so the totals of a location leave out its trash.
 */
export function buildSubtreeTotalsSource(
  path: SqlOperand,
  trashedAt: SqlOperand = null,
): SqlStatement {
  // `0` follows `/` in ASCII, so `path` and every path below it are in one index range.
  return buildSql`
    directories member JOIN directory_totals totals ON totals.directory_id = member.id
    WHERE member.trashed_at IS ${trashedAt} AND member.path >= ${path} AND member.path < ${path} || '0'
      AND substr(member.path, length(${path}) + 1, 1) IN ('', '/')`;
}

export async function getSubtreeTotals(database: Database, path: string): Promise<FileTotals> {
  const totals = await database.queryRow<FileTotals>(buildSql`
    SELECT total(file_count) AS fileCount, total(file_count * encrypted) AS encryptedCount,
      total(size_bytes) AS sizeBytes
    FROM ${buildSubtreeTotalsSource(path)}`);
  return totals ?? { fileCount: 0, encryptedCount: 0, sizeBytes: 0 };
}

/** Counts the files directly in `directoryId`, or only those of `kind`. */
export function countDirectoryFiles(
  database: Database,
  directoryId: string,
  kind?: FileKind,
): Promise<number> {
  return database.queryNumber(buildSql`
    SELECT total(file_count) FROM directory_totals
    WHERE directory_id = ${directoryId} AND kind = coalesce(${kind ?? null}, kind)`);
}

export interface CategoryTotals {
  category: FileKind | 'trash';
  fileCount: number;
  sizeBytes: number;
}

/** Sums the files of every location by kind, with the trash as a category of its own. */
export function listCategoryTotals(database: Database): Promise<CategoryTotals[]> {
  return database.queryRows(buildSql`
    SELECT iif(d.trashed_at IS NULL, totals.kind, 'trash') AS category,
      total(totals.file_count) AS fileCount, total(totals.size_bytes) AS sizeBytes
    FROM directory_totals totals JOIN directories d ON d.id = totals.directory_id
    GROUP BY category`);
}

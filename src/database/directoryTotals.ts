import type { FileKind, FileTotals } from '@/types/files';

import type { Database } from './Database';
import { buildSql, type SqlOperand, type SqlStatement } from './sql';

/** Returns the FROM and WHERE clauses that cover the totals of `path` and its subdirectories. */
export function buildSubtreeTotalsSource(path: SqlOperand): SqlStatement {
  // `0` follows `/` in ASCII, so the range holds exactly the paths that start with `path/`.
  return buildSql`
    directories member JOIN directory_totals totals ON totals.directory_id = member.id
    WHERE member.path = ${path} OR (member.path > ${path} || '/' AND member.path < ${path} || '0')`;
}

export async function getSubtreeTotals(database: Database, path: string): Promise<FileTotals> {
  const totals = await database.queryRow<FileTotals>(buildSql`
    SELECT total(file_count) AS fileCount, total(file_count * encrypted) AS encryptedCount,
      total(size_bytes) AS sizeBytes
    FROM ${buildSubtreeTotalsSource(path)}`);
  return totals ?? { fileCount: 0, encryptedCount: 0, sizeBytes: 0 };
}

/** Counts the files directly in `directoryId`, or only those of `kind`. */
export async function countDirectoryFiles(
  database: Database,
  directoryId: string,
  kind?: FileKind,
): Promise<number> {
  const row = await database.queryRow<{ fileCount: number }>(buildSql`
    SELECT total(file_count) AS fileCount FROM directory_totals
    WHERE directory_id = ${directoryId} AND kind = coalesce(${kind ?? null}, kind)`);
  return row?.fileCount ?? 0;
}

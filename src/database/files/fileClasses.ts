import type { FileTotals } from '@/types/files';

import type { Database } from '../Database';
import { buildSql, joinSql, type SqlStatement } from '../sql';

// A class condition names a file as `f` and reads only these columns. So it holds for a whole row
// of `file_classes` or for none of its files, and can be evaluated once for each class.
const CLASS_COLUMNS = buildSql`
  directory_id, is_missing, kind, encrypted, contains_plaintext, signed, sig_status, is_favorite,
  check_state, recipient_key_ids`;

export const IS_OUTSIDE_TRASH = buildSql`NOT EXISTS (
  SELECT 1 FROM directories INDEXED BY trashed_directories
  WHERE id = f.directory_id AND trashed_at IS NOT NULL)`;

/** Selects the rowid of each file that meets `classCondition`. */
export function buildClassMemberQuery(classCondition: SqlStatement): SqlStatement {
  return buildSql`
    SELECT member.rowid FROM file_classes f
    CROSS JOIN files member INDEXED BY files_by_class USING (${CLASS_COLUMNS})
    WHERE ${classCondition}`;
}

/** Selects the rowid of one file outside `excludedIds` from each class that meets `classCondition`. */
export function buildClassSampleQuery(
  classCondition: SqlStatement,
  excludedIds: string[],
): SqlStatement {
  return buildSql`
    SELECT (
      SELECT rowid FROM files INDEXED BY files_by_class
      WHERE (${CLASS_COLUMNS}) = (
        f.directory_id, f.is_missing, f.kind, f.encrypted, f.contains_plaintext, f.signed,
        f.sig_status, f.is_favorite, f.check_state, f.recipient_key_ids
      ) AND id NOT IN (${joinSql(excludedIds)})
    ) FROM file_classes f WHERE ${classCondition}`;
}

export async function getClassTotals(database: Database, classCondition: SqlStatement) {
  const totals = await database.queryRow<Pick<FileTotals, 'fileCount' | 'sizeBytes'>>(buildSql`
    SELECT total(file_count) AS fileCount, total(size_bytes) AS sizeBytes
    FROM file_classes f WHERE ${classCondition}`);
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}

import type { FileRecord } from '@/types/files';
import { getNoteTargetName } from '@/utils/attachmentNames';
import { getSortKey } from '@/utils/fileNames';
import { foldCase } from '@/utils/text';

import { getFileSearchName } from '../search';
import { buildSql, joinSql, type SqlOperand, type SqlStatement } from '../sql';

// These return statements, so that a caller can apply several in one transaction.

export interface FileChanges extends Partial<FileRecord> {
  pendingSha256?: string | null;
  isMissing?: boolean;
  deletedAt?: string | null;
}

function getNameColumns(name: string) {
  return {
    name,
    folded_name: foldCase(name),
    note_target_name: getNoteTargetName(foldCase(name)),
    sort_key: getSortKey(name),
    search_name: getFileSearchName(name),
  };
}

function listAssignments(changes: FileChanges): { column: SqlStatement; value: SqlOperand }[] {
  const valuesByColumn = {
    id: changes.id,
    directory_id: changes.directoryId,
    ...(changes.name !== undefined && getNameColumns(changes.name)),
    kind: changes.kind,
    encrypted: changes.encrypted,
    contains_plaintext: changes.containsPlaintext,
    armor: changes.armor,
    recipient_key_ids: changes.recipientKeyIds?.join(' '),
    signed: changes.signed,
    sig_status: changes.sigStatus,
    signer_key_id: changes.signerKeyId,
    is_single_message: changes.isSingleMessage,
    size_bytes: changes.sizeBytes,
    sha256: changes.sha256,
    pending_sha256: changes.pendingSha256,
    captured_at: changes.capturedAt,
    modified_at: changes.modifiedAt,
    is_missing: changes.isMissing,
    deleted_at: changes.deletedAt,
  };
  return Object.entries(valuesByColumn).flatMap(([text, value]) =>
    value === undefined ? [] : [{ column: { text, parameters: [] }, value }],
  );
}

/** Inserts all `records` with one statement, because preparing one costs more than inserting a row. */
export function buildFileInsert(...records: FileRecord[]): SqlStatement {
  const rows = records.map(listAssignments);
  const columns = rows[0]?.map(({ column }) => column) ?? [];
  const tuples = rows.map((row) => buildSql`(${joinSql(row.map(({ value }) => value))})`);
  return buildSql`INSERT INTO files (${joinSql(columns)}) VALUES ${joinSql(tuples)}`;
}

export function buildFileUpdate(id: string, changes: FileChanges): SqlStatement {
  const assignments = listAssignments(changes).map(
    ({ column, value }) => buildSql`${column} = ${value}`,
  );
  return buildSql`UPDATE files SET ${joinSql(assignments)} WHERE id = ${id}`;
}

export function buildFileDelete(id: string): SqlStatement {
  return buildSql`DELETE FROM files WHERE id = ${id}`;
}

/** Deletes the hidden row of a vanished file that `record` brings back unchanged. */
export function buildRestoredFileDelete({ directoryId, name, sha256 }: FileRecord): SqlStatement {
  return buildSql`
    DELETE FROM files WHERE directory_id = ${directoryId} AND folded_name = ${foldCase(name)}
      AND is_missing = 1 AND sha256 = ${sha256}`;
}

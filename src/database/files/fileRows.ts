import type { FileEntry } from '@/types/files';
import { isDirectoryNoteName } from '@/utils/attachmentNames';

import type { Database } from '../Database';
import { buildSql, type SqlStatement } from '../sql';

type BooleanField =
  | 'encrypted'
  | 'containsPlaintext'
  | 'armor'
  | 'signed'
  | 'isSingleMessage'
  | 'hasNote'
  | 'isFavorite';

type FileRow = Omit<FileEntry, BooleanField | 'recipientKeyIds'> &
  Record<BooleanField, number> & { recipientKeyIds: string };

const SELECT_FILES = buildSql`
  SELECT f.id, f.directory_id AS directoryId, f.name, f.kind, f.encrypted, f.armor, f.signed,
    f.contains_plaintext AS containsPlaintext, f.recipient_key_ids AS recipientKeyIds,
    f.sig_status AS sigStatus, f.signer_key_id AS signerKeyId, f.size_bytes AS sizeBytes, f.sha256,
    f.captured_at AS capturedAt, f.modified_at AS modifiedAt,
    f.is_single_message AS isSingleMessage,
    d.location, d.path || '/' || f.name AS path, d.name AS directoryName,
    f.is_favorite AS isFavorite, d.trashed_at AS trashedAt,
    thumbnail.id AS thumbnailId, target.id AS noteTargetId, target.kind AS noteTargetType,
    EXISTS (
      SELECT 1 FROM files INDEXED BY files_by_note_target
      WHERE directory_id = f.directory_id AND note_target_name = f.folded_name AND is_missing = 0
    ) AS hasNote
  FROM files f
  JOIN directories d ON d.id = f.directory_id
  LEFT JOIN cache_entries thumbnail ON thumbnail.file_id = f.id AND thumbnail.type = 'thumbnail'
  LEFT JOIN files target ON target.rowid = (
    SELECT rowid FROM files INDEXED BY files_by_folded_name
    WHERE directory_id = f.directory_id AND folded_name = f.note_target_name AND is_missing = 0
  )`;

function convertRow(row: FileRow): FileEntry {
  const isDirectoryNote = isDirectoryNoteName(row.name);
  return {
    ...row,
    encrypted: row.encrypted === 1,
    containsPlaintext: row.containsPlaintext === 1,
    armor: row.armor === 1,
    signed: row.signed === 1,
    isSingleMessage: row.isSingleMessage === 1,
    hasNote: row.hasNote === 1,
    isFavorite: row.isFavorite === 1,
    recipientKeyIds: row.recipientKeyIds.split(' ').filter(Boolean),
    noteTargetId: isDirectoryNote ? row.directoryId : row.noteTargetId,
    noteTargetType: isDirectoryNote ? 'directory' : row.noteTargetType,
  };
}

/** `clauses` follow WHERE. They name the file as `f` and its directory as `d`. */
export async function queryFiles(database: Database, clauses: SqlStatement): Promise<FileEntry[]> {
  const rows = await database.queryRows<FileRow>(buildSql`${SELECT_FILES} WHERE ${clauses}`);
  return rows.map(convertRow);
}

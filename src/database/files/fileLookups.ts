import type { FileEntry, FileRecord } from '@/types/files';
import { AppError } from '@/utils/errors';
import { foldCase } from '@/utils/text';

import type { Database } from '../Database';
import { buildSubtreeQuery } from '../directories';
import { buildSql, joinSql } from '../sql';
import { buildClassMemberQuery } from './fileClasses';
import { queryFiles } from './fileRows';

export type IndexedStat = Pick<FileRecord, 'id' | 'name' | 'sizeBytes' | 'modifiedAt'>;

export async function findFile(database: Database, id: string): Promise<FileEntry | null> {
  const [file] = await queryFiles(database, buildSql`f.id = ${id} AND f.is_missing = 0`);
  return file ?? null;
}

export async function getFile(database: Database, id: string): Promise<FileEntry> {
  const file = await findFile(database, id);
  if (!file) throw new AppError('fileNotFound', `file is not indexed (id=${id})`);
  return file;
}

/** Matches `names` ignoring case. With `isMissing`, it finds the hidden rows of vanished files. */
export function findFilesByName(
  database: Database,
  directoryId: string,
  names: string[],
  { isMissing = false } = {},
): Promise<FileEntry[]> {
  return queryFiles(
    database,
    buildSql`
      f.directory_id = ${directoryId} AND f.folded_name IN (${joinSql(names.map(foldCase))})
      AND f.is_missing = ${isMissing}`,
  );
}

/** Lists the case-folded names in the directory that start with `stem` and a copy number. */
export async function listNumberedNames(
  database: Database,
  directoryId: string,
  stem: string,
): Promise<string[]> {
  const foldedStem = foldCase(stem);
  // `)` follows `(` in ASCII, so these names are in one index range.
  const rows = await database.queryRows<{ name: string }>(buildSql`
    SELECT folded_name AS name FROM files INDEXED BY files_by_folded_name
    WHERE directory_id = ${directoryId} AND is_missing = 0
      AND folded_name BETWEEN ${`${foldedStem} (`} AND ${`${foldedStem} )`}`);
  return rows.map(({ name }) => name);
}

export function listSubtreePlaintextFiles(
  database: Database,
  directoryId: string,
): Promise<FileEntry[]> {
  const rowids = buildClassMemberQuery(buildSql`
    f.directory_id IN (${buildSubtreeQuery(directoryId)})
    AND f.is_missing = 0 AND f.contains_plaintext = 1`);
  return queryFiles(database, buildSql`f.rowid IN (${rowids})`);
}

/** Lists up to `limit` files of the directory whose names follow `afterName` in binary order. */
export function listIndexedStats(
  database: Database,
  directoryId: string,
  afterName: string,
  limit: number,
): Promise<IndexedStat[]> {
  return database.queryRows(buildSql`
    SELECT id, name, size_bytes AS sizeBytes, modified_at AS modifiedAt FROM files
    WHERE directory_id = ${directoryId} AND is_missing = 0 AND name > ${afterName}
    ORDER BY name LIMIT ${limit}`);
}

export function listPendingReplacements(
  database: Database,
): Promise<{ id: string; pendingSha256: string }[]> {
  return database.queryRows(buildSql`
    SELECT id, pending_sha256 AS pendingSha256 FROM files WHERE pending_sha256 IS NOT NULL`);
}

import type { DirectoryEntry, DirectorySummary } from '@/types/files';
import { DIRECTORY_NOTE_TARGET } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { getSortKey } from '@/utils/fileNames';
import { foldSearchText } from '@/utils/searchText';
import { foldCase } from '@/utils/text';

import type { Database } from './Database';
import { buildSubtreeTotalsSource } from './directoryTotals';
import { buildSql, type SqlStatement } from './sql';

type DirectoryRow = Omit<DirectoryEntry, 'isFavorite'> & { isFavorite: number };
type SummaryRow = Omit<DirectorySummary, 'hasNote' | 'isFavorite'> &
  Record<'hasNote' | 'isFavorite', number>;

export type DirectoryPosition = Pick<DirectoryEntry, 'parentId' | 'name' | 'path'>;

const COLUMNS = buildSql`
  d.id, d.parent_id AS parentId, d.location, d.name, d.path, d.created_at AS createdAt,
  d.is_favorite AS isFavorite, d.trashed_at AS trashedAt`;

/** Selects the ID of `directoryId` and of every directory below it. */
export function buildSubtreeQuery(directoryId: string): SqlStatement {
  return buildSql`
    WITH RECURSIVE subtree (id) AS (
      VALUES (${directoryId})
      UNION ALL SELECT child.id FROM directories child JOIN subtree ON child.parent_id = subtree.id
    ) SELECT id FROM subtree`;
}

async function queryDirectories(
  database: Database,
  condition: SqlStatement,
): Promise<DirectoryEntry[]> {
  const rows = await database.queryRows<DirectoryRow>(
    buildSql`SELECT ${COLUMNS} FROM directories d WHERE ${condition}`,
  );
  return rows.map((row) => ({ ...row, isFavorite: row.isFavorite === 1 }));
}

/** By default a trashed directory counts as gone, so that nothing new is stored in the trash. */
export async function findDirectory(
  database: Database,
  id: string,
  { includeTrashed = false } = {},
): Promise<DirectoryEntry | null> {
  const [directory] = await queryDirectories(
    database,
    buildSql`id = ${id} AND is_missing = 0 AND (${includeTrashed} OR trashed_at IS NULL)`,
  );
  return directory ?? null;
}

export async function getDirectory(
  database: Database,
  id: string,
  options?: { includeTrashed: boolean },
): Promise<DirectoryEntry> {
  const directory = await findDirectory(database, id, options);
  if (!directory) throw new AppError('directoryNotFound', `directory is not indexed (id=${id})`);
  return directory;
}

/** Falls back to the hidden row of a directory that vanished from `path`. */
export async function findDirectoryByPath(
  database: Database,
  path: string,
): Promise<DirectoryEntry | null> {
  const [directory] = await queryDirectories(
    database,
    buildSql`path = ${path} ORDER BY is_missing`,
  );
  return directory ?? null;
}

export function listChildDirectories(
  database: Database,
  parentId: string,
): Promise<DirectoryEntry[]> {
  return queryDirectories(database, buildSql`parent_id = ${parentId} AND is_missing = 0`);
}

/** Lists `directoryId` and every directory below it, each parent before its children. */
export function listSubtree(database: Database, directoryId: string): Promise<DirectoryEntry[]> {
  return queryDirectories(
    database,
    buildSql`id IN (${buildSubtreeQuery(directoryId)}) AND is_missing = 0 ORDER BY path`,
  );
}

/** `condition` names the directory as `d`. */
export async function queryDirectorySummaries(
  database: Database,
  condition: SqlStatement,
): Promise<DirectorySummary[]> {
  const totalsSource = buildSubtreeTotalsSource(buildSql`d.path`, buildSql`d.trashed_at`);
  const rows = await database.queryRows<SummaryRow>(buildSql`
    SELECT ${COLUMNS},
      (SELECT name FROM directories WHERE id = d.parent_id) AS parentName,
      (SELECT total(file_count) FROM ${totalsSource}) AS fileCount,
      (SELECT total(size_bytes) FROM ${totalsSource}) AS sizeBytes,
      EXISTS (
        SELECT 1 FROM files INDEXED BY files_by_note_target
        WHERE directory_id = d.id AND is_missing = 0
          AND note_target_name = ${foldCase(DIRECTORY_NOTE_TARGET)}
      ) AS hasNote
    FROM directories d WHERE ${condition} AND is_missing = 0 ORDER BY sort_key`);
  return rows.map((row) => ({
    ...row,
    hasNote: row.hasNote === 1,
    isFavorite: row.isFavorite === 1,
  }));
}

export function listDirectorySummaries(
  database: Database,
  parentId: string,
): Promise<DirectorySummary[]> {
  return queryDirectorySummaries(database, buildSql`d.parent_id = ${parentId}`);
}

/** Inserts `directory`, or restores the hidden row of a directory that vanished from its path. */
export async function insertDirectory(
  database: Database,
  directory: Omit<DirectoryEntry, 'isFavorite' | 'trashedAt'>,
): Promise<DirectoryEntry> {
  const [indexedDirectory] = await queryDirectories(
    database,
    buildSql`parent_id = ${directory.parentId} AND path = ${directory.path} ORDER BY is_missing`,
  );
  const { id, parentId, location, name, path, createdAt } = indexedDirectory ?? directory;
  await database.runStatements(buildSql`
    INSERT INTO directories (
      id, parent_id, location, name, sort_key, search_name, path, created_at, trashed_at
    ) VALUES (
      ${id}, ${parentId}, ${location}, ${name}, ${getSortKey(name)}, ${foldSearchText(name)},
      ${path}, ${createdAt}, (SELECT trashed_at FROM directories WHERE id = ${parentId})
    ) ON CONFLICT (id) DO UPDATE SET is_missing = 0`);
  return getDirectory(database, id, { includeTrashed: true });
}

/** Records a rename or a move. File rows hold no path, so the cost does not depend on them. */
export function buildDirectoryMove(
  directory: Pick<DirectoryEntry, 'id' | 'path'>,
  { parentId, name, path }: DirectoryPosition,
): SqlStatement[] {
  return [
    buildSql`
      UPDATE directories SET path = ${path} || substr(path, length(${directory.path}) + 1)
      WHERE id IN (${buildSubtreeQuery(directory.id)})`,
    buildSql`
      UPDATE directories SET parent_id = ${parentId}, name = ${name}, sort_key = ${getSortKey(name)},
        search_name = ${foldSearchText(name)}
      WHERE id = ${directory.id}`,
  ];
}

export function updateDirectoryPath(
  database: Database,
  directory: DirectoryEntry,
  position: DirectoryPosition,
): Promise<void> {
  return database.runStatements(...buildDirectoryMove(directory, position));
}

/** Hides a vanished directory with its contents, and keeps their recorded hashes. */
export function markDirectoryMissing(database: Database, id: string): Promise<void> {
  return database.runStatements(
    buildSql`UPDATE files SET is_missing = 1 WHERE directory_id IN (${buildSubtreeQuery(id)})`,
    buildSql`
      UPDATE directories SET is_missing = 1, scanned_modified_at_ms = NULL
      WHERE id IN (${buildSubtreeQuery(id)})`,
  );
}

/** Deletes the rows of the directory and of all its contents. */
export function deleteDirectoryRow(database: Database, id: string): Promise<void> {
  return database.runStatements(buildSql`DELETE FROM directories WHERE id = ${id}`);
}

/** Returns null until a scan of the directory has completed. */
export async function getScannedModifiedAtMs(
  database: Database,
  id: string,
): Promise<number | null> {
  const row = await database.queryRow<{ modifiedAtMs: number | null }>(
    buildSql`SELECT scanned_modified_at_ms AS modifiedAtMs FROM directories WHERE id = ${id}`,
  );
  return row?.modifiedAtMs ?? null;
}

export function setScannedModifiedAtMs(
  database: Database,
  id: string,
  modifiedAtMs: number,
): Promise<void> {
  return database.runStatements(
    buildSql`UPDATE directories SET scanned_modified_at_ms = ${modifiedAtMs} WHERE id = ${id}`,
  );
}

/** Lists the directories below `directoryId` of which no scan has completed. */
export function listUnscannedDirectories(
  database: Database,
  directoryId: string,
): Promise<DirectoryEntry[]> {
  // Few directories are unscanned, so this ascends from them instead of descending the whole tree.
  return queryDirectories(
    database,
    buildSql`
      is_missing = 0 AND scanned_modified_at_ms IS NULL AND ${directoryId} IN (
        WITH RECURSIVE ancestors (id) AS (
          SELECT d.id UNION ALL SELECT parent_id FROM directories JOIN ancestors USING (id)
        ) SELECT id FROM ancestors
      )`,
  );
}

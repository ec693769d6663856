import type { DirectoryEntry, StorageLocation } from '@/types/files';
import { getSortKey } from '@/utils/fileNames';
import { foldSearchText } from '@/utils/searchText';

import type { Database } from './Database';
import { buildDirectoryMove, buildSubtreeQuery, type DirectoryPosition } from './directories';
import { buildSql, type SqlStatement } from './sql';

/** The top directory row of one deletion. */
export interface TrashItem {
  id: string;
  /** A `file` item is a directory that holds a deleted file with its notes and signatures. */
  type: 'file' | 'directory';
  location: StorageLocation;
  /** For a `file` item, the name of the directory that the file was deleted from. */
  name: string;
  path: string;
  trashedAt: string;
}

function queryTrashItems(database: Database, clauses: SqlStatement): Promise<TrashItem[]> {
  return database.queryRows(buildSql`
    SELECT id, trash_item_type AS type, location, name, path, trashed_at AS trashedAt
    FROM directories WHERE trash_item_type IS NOT NULL AND ${clauses}`);
}

export async function findTrashItem(database: Database, id: string): Promise<TrashItem | null> {
  const [item] = await queryTrashItems(database, buildSql`id = ${id}`);
  return item ?? null;
}

export function listTrashItems(
  database: Database,
  location: StorageLocation,
): Promise<TrashItem[]> {
  return queryTrashItems(database, buildSql`parent_id IS NULL AND location = ${location}`);
}

export async function hasTrashRows(database: Database, trashPath: string): Promise<boolean> {
  const row = await database.queryRow(buildSql`
    SELECT 1 FROM directories WHERE path > ${trashPath} || '/' AND path < ${trashPath} || '0' LIMIT 1`);
  return row !== null;
}

export function listItemsTrashedUntil(database: Database, isoTime: string): Promise<TrashItem[]> {
  return queryTrashItems(database, buildSql`trashed_at <= ${isoTime}`);
}

export function listPendingTrashItems(database: Database): Promise<TrashItem[]> {
  return queryTrashItems(database, buildSql`is_trash_pending = 1`);
}

/** Inserts `item` as pending. The row of a `directory` item is replaced once the directory moved. */
export function insertTrashItem(database: Database, item: TrashItem): Promise<void> {
  const { id, type, location, name, path, trashedAt } = item;
  return database.runStatements(buildSql`
    INSERT INTO directories (
      id, location, name, sort_key, search_name, path, created_at, trashed_at, trash_item_type,
      is_trash_pending
    ) VALUES (
      ${id}, ${location}, ${name}, ${getSortKey(name)}, ${foldSearchText(name)}, ${path},
      ${trashedAt}, ${trashedAt}, ${type}, 1
    )`);
}

export function buildPendingUpdate(id: string, isPending: boolean): SqlStatement {
  return buildSql`UPDATE directories SET is_trash_pending = ${isPending} WHERE id = ${id}`;
}

/** Makes `directory` the trash item instead of the row `item`, so that its contents keep their rows. */
export function buildDirectoryTrash(directory: DirectoryEntry, item: TrashItem): SqlStatement[] {
  return [
    buildSql`DELETE FROM directories WHERE id = ${item.id}`,
    ...buildDirectoryMove(directory, { parentId: null, name: item.name, path: item.path }),
    buildSql`
      UPDATE directories SET trashed_at = ${item.trashedAt}
      WHERE id IN (${buildSubtreeQuery(directory.id)})`,
    buildSql`
      UPDATE directories SET trash_item_type = 'directory', is_missing = 0
      WHERE id = ${directory.id}`,
  ];
}

export function buildDirectoryRestore(
  item: TrashItem,
  position: DirectoryPosition,
): SqlStatement[] {
  return [
    ...buildDirectoryMove(item, position),
    buildSql`
      UPDATE directories SET trashed_at = NULL, trash_item_type = NULL, is_trash_pending = 0
      WHERE id IN (${buildSubtreeQuery(item.id)})`,
  ];
}

/** Follows a location root whose path changed to `path`. */
export function buildTrashRelocation(root: DirectoryEntry, path: string): SqlStatement {
  return buildSql`
    UPDATE directories SET path = ${path} || substr(path, length(${root.path}) + 1)
    WHERE location = ${root.location} AND trashed_at IS NOT NULL`;
}

export function deleteTrashRows(database: Database, location: StorageLocation): Promise<void> {
  return database.runStatements(
    buildSql`DELETE FROM directories WHERE location = ${location} AND trashed_at IS NOT NULL`,
  );
}

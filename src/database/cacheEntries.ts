import type { Database } from './Database';
import { buildSql, joinSql, type SqlStatement } from './sql';

export type CacheType = 'thumbnail' | 'note';

interface CacheEntry {
  id: string;
  fileId: string;
  type: CacheType;
  sizeBytes: number;
  createdAt: string;
}

const ORPHAN_PAGE_SIZE = 500;

/** Replaces the file's entry of the same type. An entry for a deleted file starts as an orphan. */
export function insertCacheEntry(database: Database, entry: CacheEntry): Promise<void> {
  const { id, fileId, type, sizeBytes, createdAt } = entry;
  return database.runStatements(
    buildSql`UPDATE cache_entries SET file_id = NULL WHERE file_id = ${fileId} AND type = ${type}`,
    buildSql`
      INSERT INTO cache_entries (id, file_id, type, size_bytes, created_at)
      VALUES (${id}, (SELECT id FROM files WHERE id = ${fileId}), ${type}, ${sizeBytes}, ${createdAt})`,
  );
}

export async function findCacheEntryId(
  database: Database,
  fileId: string,
  type: CacheType,
): Promise<string | null> {
  const row = await database.queryRow<{ id: string }>(
    buildSql`SELECT id FROM cache_entries WHERE file_id = ${fileId} AND type = ${type}`,
  );
  return row?.id ?? null;
}

/** Orphans the entries of a file whose content has changed. */
export function buildCacheInvalidation(fileId: string): SqlStatement {
  return buildSql`UPDATE cache_entries SET file_id = NULL WHERE file_id = ${fileId}`;
}

export function listOrphanedCacheEntries(
  database: Database,
): Promise<Pick<CacheEntry, 'id' | 'type'>[]> {
  return database.queryRows(
    buildSql`SELECT id, type FROM cache_entries WHERE file_id IS NULL LIMIT ${ORPHAN_PAGE_SIZE}`,
  );
}

export function deleteCacheEntries(database: Database, ids: string[]): Promise<void> {
  return database.runStatements(buildSql`DELETE FROM cache_entries WHERE id IN (${joinSql(ids)})`);
}

export function deleteCacheEntriesOfType(database: Database, type: CacheType): Promise<void> {
  return database.runStatements(buildSql`DELETE FROM cache_entries WHERE type = ${type}`);
}

export function getCacheSizeBytes(database: Database, type: CacheType): Promise<number> {
  return database.queryNumber(buildSql`SELECT size_bytes FROM cache_totals WHERE type = ${type}`);
}

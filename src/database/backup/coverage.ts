import {
  BACKUP_DIRECTORY_NAME,
  MANIFESTS_DIRECTORY_NAME,
  OBJECTS_DIRECTORY_NAME,
} from '@/constants/backup';
import type { BackupTotals } from '@/types/backup';
import type { FileEntry, FileRecord, StorageLocation } from '@/types/files';
import { joinPath } from '@/utils/paths';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import type { Database } from '../Database';
import { queryFiles } from '../files/fileRows';
import { buildSql, joinSql, type SqlStatement } from '../sql';

export interface CoveredDirectory {
  id: string;
  location: StorageLocation;
  /** The location, then the names below its root, as in a manifest. */
  manifestPath: string;
  /** The manifest path for which a restore created the directory. It survives a move. */
  restoredPath: string | null;
  /** Null until a scan of the directory has completed. */
  scannedModifiedAtMs: number | null;
  createdAt: string;
  isFavorite: boolean;
}

export interface CoveredFile extends FileEntry {
  manifestPath: string;
  isBackedUp: boolean;
}

export type FileVersion = Pick<FileRecord, 'id' | 'sha256' | 'sizeBytes' | 'modifiedAt'>;

const PAGE_SIZE = 500;

// Download, Pictures and DCIM also hold the files of other apps.
const IS_FILE_COVERED = buildSql`(f.encrypted = 1 OR d.location IN ('appPublic', 'private'))`;

/** Defines `covered`: the directories of `locations`, without the trash and without any backup. */
function buildCoveredDirectories(locations: StorageLocation[]): SqlStatement {
  return buildSql`
    WITH RECURSIVE covered (id, location, name, manifest_path) AS (
      SELECT id, location, name, id FROM directories WHERE id IN (${joinSql(locations)})
      UNION ALL
      SELECT child.id, child.location, child.name, covered.manifest_path || '/' || child.name
      FROM directories child JOIN covered ON child.parent_id = covered.id
      WHERE child.is_missing = 0 AND NOT (
        covered.name = ${BACKUP_DIRECTORY_NAME}
        AND child.name IN (${MANIFESTS_DIRECTORY_NAME}, ${OBJECTS_DIRECTORY_NAME})
      )
    )`;
}

/** Lists each parent before its children. */
export async function listCoveredDirectories(
  database: Database,
  locations: StorageLocation[],
): Promise<CoveredDirectory[]> {
  type Row = Omit<CoveredDirectory, 'isFavorite'> & { isFavorite: number };
  const rows = await database.queryRows<Row>(buildSql`
    ${buildCoveredDirectories(locations)}
    SELECT id, d.location, manifest_path AS manifestPath, restored_path AS restoredPath,
      scanned_modified_at_ms AS scannedModifiedAtMs, created_at AS createdAt,
      is_favorite AS isFavorite
    FROM covered JOIN directories d USING (id) ORDER BY manifest_path`);
  return rows.map((row) => ({ ...row, isFavorite: row.isFavorite === 1 }));
}

async function listCoveredFilePage(
  database: Database,
  directory: CoveredDirectory,
  afterName: string,
): Promise<CoveredFile[]> {
  const files = await queryFiles(
    database,
    buildSql`
      f.directory_id = ${directory.id} AND f.is_missing = 0 AND f.name > ${afterName}
      AND ${IS_FILE_COVERED} ORDER BY f.name LIMIT ${PAGE_SIZE}`,
  );
  const backedUpRows = await database.queryRows<{ id: string }>(buildSql`
    SELECT id FROM files WHERE id IN (${joinSql(files.map(({ id }) => id))}) AND is_backed_up`);
  const backedUpIds = new Set(backedUpRows.map(({ id }) => id));
  return files.map((file) => ({
    ...file,
    manifestPath: joinPath(directory.manifestPath, file.name),
    isBackedUp: backedUpIds.has(file.id),
  }));
}

/** Yields the files in `directories` that a backup covers, a page at a time. */
export async function* readCoveredFilePages(
  database: Database,
  directories: CoveredDirectory[],
): AsyncGenerator<CoveredFile[]> {
  for (const directory of directories) {
    let files: CoveredFile[] = [];
    do {
      files = await listCoveredFilePage(database, directory, files.at(-1)?.name ?? '');
      yield files;
    } while (files.length === PAGE_SIZE);
  }
}

/** Reads only the totals that triggers maintain, and no row of `files`. */
export async function getBackupTotals(
  database: Database,
  locations: StorageLocation[],
): Promise<BackupTotals> {
  const totals = await database.queryRow<BackupTotals>(buildSql`
    ${buildCoveredDirectories(locations)}
    SELECT total(file_count) AS fileCount, total(size_bytes) AS sizeBytes,
      total(file_count) - (
        SELECT total(file_count) FROM covered d JOIN backup_totals f ON f.directory_id = d.id
        WHERE ${IS_FILE_COVERED}
      ) AS pendingCount
    FROM covered d JOIN directory_totals f ON f.directory_id = d.id WHERE ${IS_FILE_COVERED}`);
  return totals ?? { fileCount: 0, sizeBytes: 0, pendingCount: 0 };
}

/** Skips each file that has changed since its entry in `versions` was read. */
export async function markFilesBackedUp(
  database: Database,
  versions: FileVersion[],
): Promise<void> {
  for (const page of splitIntoChunks(versions, PAGE_SIZE)) {
    const rows = page.map(
      (file) => buildSql`(${joinSql([file.id, file.sha256, file.sizeBytes, file.modifiedAt])})`,
    );
    await database.runStatements(buildSql`
      WITH versions (id, sha256, size_bytes, modified_at) AS (VALUES ${joinSql(rows)})
      UPDATE files SET is_backed_up = 1 WHERE id IN (
        SELECT id FROM versions CROSS JOIN files USING (id, sha256, size_bytes, modified_at)
        WHERE is_backed_up = 0
      )`);
  }
}

export function markDirectoryRestored(
  database: Database,
  id: string,
  { path, createdAt, isFavorite }: { path: string; createdAt: string; isFavorite: boolean },
): Promise<void> {
  return database.runStatements(buildSql`
    UPDATE directories SET restored_path = ${path}, created_at = min(created_at, ${createdAt}),
      is_favorite = max(is_favorite, ${isFavorite})
    WHERE id = ${id}`);
}

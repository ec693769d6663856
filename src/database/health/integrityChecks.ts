import type { ErrorCode } from '@/constants/errorMessages';
import type { DirectoryEntry, FileEntry } from '@/types/files';

import type { Database } from '../Database';
import { queryFiles } from '../files/fileRows';
import { buildSql } from '../sql';

interface FinishedCheck {
  finishedAt: string;
  unreadableDirectoryCount: number;
}

export interface CheckResult {
  actualSha256: string | null;
  errorCode: ErrorCode | null;
}

const LATEST_CHECK_ID = buildSql`(SELECT max(id) FROM integrity_checks)`;
const SELECT_UNFINISHED_CHECK = buildSql`SELECT id FROM integrity_checks WHERE finished_at IS NULL`;
const IS_CHECKED = buildSql`
  EXISTS (SELECT 1 FROM file_checks WHERE file_id = f.id AND check_id = ${LATEST_CHECK_ID})`;

// A copy in the trash does not count, because it will be deleted.
const FROM_RETAINED_FILES = buildSql`
  FROM file_checks c JOIN files f ON f.id = c.file_id JOIN directories d ON d.id = f.directory_id
  WHERE f.is_missing = 0 AND d.trashed_at IS NULL`;

const DELETE_MOVED_FILES = [
  buildSql`
    DELETE FROM files WHERE is_missing = 1
      AND sha256 IN (SELECT c.actual_sha256 ${FROM_RETAINED_FILES})`,
  // A file that was never hashed is recognized by its size and time, which a move keeps.
  buildSql`
    DELETE FROM files WHERE is_missing = 1 AND sha256 IS NULL
      AND modified_at || size_bytes IN (SELECT f.modified_at || f.size_bytes ${FROM_RETAINED_FILES})`,
];

/** Starts a check, unless one can be resumed. */
export function beginCheck(database: Database): Promise<void> {
  return database.runStatements(buildSql`
    INSERT INTO integrity_checks (finished_at)
    SELECT NULL WHERE NOT EXISTS (${SELECT_UNFINISHED_CHECK})`);
}

/** Ends the check. A vanished file becomes `missing` unless the check found its bytes elsewhere. */
export function finishCheck(
  database: Database,
  { finishedAt, unreadableDirectoryCount }: FinishedCheck,
): Promise<void> {
  return database.runStatements(
    ...DELETE_MOVED_FILES,
    buildSql`INSERT OR IGNORE INTO file_checks (file_id) SELECT id FROM files WHERE is_missing = 1`,
    buildSql`
      UPDATE integrity_checks
      SET finished_at = ${finishedAt}, unreadable_directory_count = ${unreadableDirectoryCount}
      WHERE finished_at IS NULL`,
  );
}

export async function hasUnfinishedCheck(database: Database): Promise<boolean> {
  return (await database.queryRow(SELECT_UNFINISHED_CHECK)) !== null;
}

export function findLastFinishedCheck(database: Database): Promise<FinishedCheck | null> {
  return database.queryRow(buildSql`
    SELECT finished_at AS finishedAt, unreadable_directory_count AS unreadableDirectoryCount
    FROM integrity_checks WHERE finished_at IS NOT NULL ORDER BY id DESC LIMIT 1`);
}

export async function getCheckProgress(database: Database) {
  const row = await database.queryRow<{ completedCount: number; totalCount: number }>(buildSql`
    SELECT total(${IS_CHECKED}) AS completedCount, count(*) AS totalCount
    FROM files f WHERE f.is_missing = 0`);
  return row ?? { completedCount: 0, totalCount: 0 };
}

/** Lists up to `limit` files after `afterId` that the latest check has not reached. */
export function listRemainingFiles(
  database: Database,
  afterId: string,
  limit: number,
): Promise<FileEntry[]> {
  return queryFiles(
    database,
    buildSql`
      f.id > ${afterId} AND f.is_missing = 0 AND NOT ${IS_CHECKED} ORDER BY f.id LIMIT ${limit}`,
  );
}

/** Stores nothing if the file has changed or vanished since `file` was read. */
export function saveCheckResult(
  database: Database,
  { id, sha256, sizeBytes, modifiedAt }: FileEntry,
  { actualSha256, errorCode }: CheckResult,
): Promise<void> {
  return database.runStatements(buildSql`
    INSERT OR REPLACE INTO file_checks (file_id, check_id, actual_sha256, error_code)
    SELECT id, ${LATEST_CHECK_ID}, ${actualSha256}, ${errorCode} FROM files
    WHERE id = ${id} AND is_missing = 0
      AND sha256 IS ${sha256} AND size_bytes = ${sizeBytes} AND modified_at = ${modifiedAt}`);
}

/** Lists the root of each location and the top directory of each trash item. */
export function listTopDirectories(
  database: Database,
): Promise<Pick<DirectoryEntry, 'id' | 'location'>[]> {
  return database.queryRows(
    buildSql`SELECT id, location FROM directories WHERE parent_id IS NULL AND is_missing = 0`,
  );
}

import type { ErrorCode } from '@/constants/errorMessages';

import type { Database } from '../Database';
import { buildSql } from '../sql';

const DELETE_PENDING_ROTATION = buildSql`DELETE FROM pending_rotation`;

export async function hasPendingRotation(database: Database, ownerKeyId: string): Promise<boolean> {
  const row = await database.queryRow(
    buildSql`SELECT 1 FROM pending_rotation WHERE owner_key_id = ${ownerKeyId}`,
  );
  return row !== null;
}

/** Clears the failures of the previous rotation, so that this one tries those files again. */
export function beginRotation(database: Database, ownerKeyId: string): Promise<void> {
  return database.runStatements(
    DELETE_PENDING_ROTATION,
    buildSql`DELETE FROM rotation_failures`,
    buildSql`INSERT INTO pending_rotation VALUES (${ownerKeyId})`,
  );
}

export function finishRotation(database: Database): Promise<void> {
  return database.runStatements(DELETE_PENDING_ROTATION);
}

export function saveRotationFailure(
  database: Database,
  fileId: string,
  errorCode: ErrorCode,
): Promise<void> {
  return database.runStatements(buildSql`
    INSERT OR REPLACE INTO rotation_failures SELECT id, ${errorCode} FROM files WHERE id = ${fileId}`);
}

export function countZipFiles(database: Database): Promise<number> {
  return database.queryNumber(
    buildSql`SELECT total(file_count) FROM directory_totals WHERE kind = 'zip'`,
  );
}

import type { ErrorCode } from '@/constants/errorMessages';
import type { BackupDestination } from '@/types/backup';
import type { ExternalDirectory } from '@/types/documents';
import { AppError } from '@/utils/errors';

import type { Database } from '../Database';
import { buildSql, type SqlStatement } from '../sql';

function queryDestination(database: Database, condition: SqlStatement) {
  return database.queryRow<BackupDestination>(buildSql`
    SELECT d.id, d.uri, d.name, d.error_code AS errorCode,
      (SELECT max(created_at) FROM backup_manifests WHERE destination_id = d.id) AS lastBackupAt
    FROM backup_destinations d WHERE ${condition}`);
}

export function findCurrentDestination(database: Database): Promise<BackupDestination | null> {
  return queryDestination(database, buildSql`d.is_current = 1`);
}

export async function getCurrentDestination(database: Database): Promise<BackupDestination> {
  const destination = await findCurrentDestination(database);
  if (!destination) throw new AppError('backupNotSetUp', 'no destination has is_current=1');
  return destination;
}

/** Inserts `directory` under `id`, unless its URI has a row already. */
export async function insertDestination(
  database: Database,
  id: string,
  { uri, name }: ExternalDirectory,
): Promise<BackupDestination> {
  const indexedDestination = await queryDestination(database, buildSql`d.uri = ${uri}`);
  if (indexedDestination) return indexedDestination;
  await database.runStatements(
    buildSql`INSERT INTO backup_destinations (id, uri, name) VALUES (${id}, ${uri}, ${name})`,
  );
  return { id, uri, name, lastBackupAt: null, errorCode: null };
}

/** After a change of destination, no file counts as backed up until the next backup. */
export async function setCurrentDestination(database: Database, id: string): Promise<void> {
  const isChanged = (await findCurrentDestination(database))?.id !== id;
  await database.runStatements(
    buildSql`UPDATE backup_destinations SET is_current = (id = ${id}), error_code = NULL`,
    buildSql`UPDATE files SET is_backed_up = 0 WHERE is_backed_up = 1 AND ${isChanged}`,
  );
}

export function setDestinationError(
  database: Database,
  id: string,
  errorCode: ErrorCode | null,
): Promise<void> {
  return database.runStatements(
    buildSql`UPDATE backup_destinations SET error_code = ${errorCode} WHERE id = ${id}`,
  );
}

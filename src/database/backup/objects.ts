import type { BackupObject } from '@/types/backup';

import type { Database } from '../Database';
import { buildSql, joinSql } from '../sql';

export interface ObjectRecord extends BackupObject {
  /** The modification time of the file when its bytes last matched `sha256`. */
  verifiedModifiedAt: string | null;
}

/** Selects the hash of each file of which the current destination has a verified copy. */
export const BACKED_UP_HASHES = buildSql`
  SELECT sha256 FROM backup_objects
  WHERE destination_id = (SELECT id FROM backup_destinations WHERE is_current = 1)`;

export function findObjectRecords(
  database: Database,
  destinationId: string,
  hashes: string[],
): Promise<ObjectRecord[]> {
  return database.queryRows(buildSql`
    SELECT sha256, size_bytes AS sizeBytes, verified_modified_at AS verifiedModifiedAt,
      object_sha256 AS objectSha256, object_size_bytes AS objectSizeBytes
    FROM backup_objects WHERE destination_id = ${destinationId} AND sha256 IN (${joinSql(hashes)})`);
}

export function saveObjectRecord(
  database: Database,
  destinationId: string,
  { sha256, sizeBytes, verifiedModifiedAt, objectSha256, objectSizeBytes }: ObjectRecord,
): Promise<void> {
  const values = joinSql([sizeBytes, verifiedModifiedAt, objectSha256, objectSizeBytes]);
  const columns = buildSql`size_bytes, verified_modified_at, object_sha256, object_size_bytes`;
  return database.runStatements(buildSql`
    INSERT INTO backup_objects (destination_id, sha256, ${columns})
    VALUES (${destinationId}, ${sha256}, ${values})
    ON CONFLICT DO UPDATE SET (${columns}) = (${values})`);
}

/** The files with the hash `sha256` then count as not backed up. */
export function deleteObjectRecord(
  database: Database,
  destinationId: string,
  sha256: string,
): Promise<void> {
  return database.runStatements(buildSql`
    DELETE FROM backup_objects WHERE destination_id = ${destinationId} AND sha256 = ${sha256}`);
}

export async function listPendingRemovals(
  database: Database,
  destinationId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ objectSha256: string }>(buildSql`
    SELECT object_sha256 AS objectSha256 FROM backup_removals
    WHERE destination_id = ${destinationId}`);
  return rows.map(({ objectSha256 }) => objectSha256);
}

/** Replaces the pending removals with `objectHashes`, and deletes the records of those objects. */
export function setPendingRemovals(
  database: Database,
  destinationId: string,
  objectHashes: string[],
): Promise<void> {
  const isAtDestination = buildSql`destination_id = ${destinationId}`;
  return database.runStatements(
    buildSql`DELETE FROM backup_removals WHERE ${isAtDestination}`,
    buildSql`
      INSERT INTO backup_removals
      SELECT ${destinationId}, value FROM json_each(${JSON.stringify(objectHashes)})`,
    buildSql`
      DELETE FROM backup_objects WHERE ${isAtDestination}
        AND object_sha256 IN (SELECT object_sha256 FROM backup_removals WHERE ${isAtDestination})`,
  );
}

import type { Database } from '../Database';
import { buildSql } from '../sql';

interface OwnManifest {
  name: string;
  origin: 'written' | 'restored';
  createdAt: string;
}

export function insertOwnManifest(
  database: Database,
  destinationId: string,
  { name, origin, createdAt }: OwnManifest,
): Promise<void> {
  return database.runStatements(buildSql`
    INSERT INTO backup_manifests (destination_id, name, origin, created_at)
    VALUES (${destinationId}, ${name}, ${origin}, ${createdAt}) ON CONFLICT DO NOTHING`);
}

/** Lists the last written manifest first, whatever the clock said, and restored ones after all written. */
export async function listOwnManifestNames(
  database: Database,
  destinationId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ name: string }>(buildSql`
    SELECT name FROM backup_manifests WHERE destination_id = ${destinationId}
    ORDER BY iif(origin = 'written', id, 0) DESC, created_at DESC`);
  return rows.map(({ name }) => name);
}

export function deleteOwnManifest(
  database: Database,
  destinationId: string,
  name: string,
): Promise<void> {
  return database.runStatements(buildSql`
    DELETE FROM backup_manifests WHERE destination_id = ${destinationId} AND name = ${name}`);
}

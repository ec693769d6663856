import type { Database } from './Database';
import { buildSql, joinSql } from './sql';

export function insertStaleSignatures(
  database: Database,
  signatureIds: string[],
  replacementSha256: string,
): Promise<void> {
  return database.runStatements(buildSql`
    INSERT OR REPLACE INTO stale_signatures
    SELECT id, ${replacementSha256} FROM files WHERE id IN (${joinSql(signatureIds)})`);
}

export async function listStaleSignatureIds(database: Database, sha256: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    buildSql`SELECT signature_id AS id FROM stale_signatures WHERE replacement_sha256 = ${sha256}`,
  );
  return rows.map(({ id }) => id);
}

import type { KeyRef } from '@/types/keys';

import type { Database } from './Database';
import { buildSql, joinSql, type SqlStatement } from './sql';

type KeyRefRow = Omit<KeyRef, 'subkeyIds' | 'isOwn'> & { subkeyIds: string; isOwn: number };

async function queryKeyRefs(database: Database, clauses: SqlStatement): Promise<KeyRef[]> {
  const rows = await database.queryRows<KeyRefRow>(buildSql`
    SELECT key_id AS keyId, user_id AS userId, fingerprint, subkey_ids AS subkeyIds, is_own AS isOwn
    FROM key_refs WHERE ${clauses}`);
  return rows.map((row) => ({
    ...row,
    subkeyIds: row.subkeyIds.split(' '),
    isOwn: row.isOwn === 1,
  }));
}

/** Finds a key by its primary key ID or by one of its subkey IDs. */
export async function findKeyRef(database: Database, keyId: string): Promise<KeyRef | null> {
  const [keyRef] = await queryKeyRefs(
    database,
    buildSql`instr(' ' || subkey_ids || ' ', ${` ${keyId} `})`,
  );
  return keyRef ?? null;
}

/** Lists the keys that were ever chosen as recipients, the latest first. */
export function listUsedKeyRefs(database: Database): Promise<KeyRef[]> {
  return queryKeyRefs(database, buildSql`last_used_at IS NOT NULL ORDER BY last_used_at DESC`);
}

/** A key that was once the owner's stays `isOwn`, because older files are encrypted to it. */
export function saveKeyRef(database: Database, keyRef: KeyRef): Promise<void> {
  const { keyId, userId, fingerprint, subkeyIds, isOwn } = keyRef;
  return database.runStatements(buildSql`
    INSERT INTO key_refs (key_id, user_id, fingerprint, subkey_ids, is_own)
    VALUES (${keyId}, ${userId}, ${fingerprint}, ${subkeyIds.join(' ')}, ${isOwn})
    ON CONFLICT DO UPDATE SET user_id = excluded.user_id, fingerprint = excluded.fingerprint,
      subkey_ids = excluded.subkey_ids, is_own = max(is_own, excluded.is_own)`);
}

export function markKeysUsed(database: Database, keyIds: string[], usedAt: string): Promise<void> {
  return database.runStatements(
    buildSql`UPDATE key_refs SET last_used_at = ${usedAt} WHERE key_id IN (${joinSql(keyIds)})`,
  );
}

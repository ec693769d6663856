import type { FileScope } from '@/types/files';
import { createTestAdapters } from '@test/support/createTestAdapters';

import { getBackupTotals } from '../backup/coverage';
import { getCacheSizeBytes } from '../cacheEntries';
import type { Database } from '../Database';
import { getScopeTotals, listAllFiles } from '../files/filePages';
import { listGroupTotals } from '../health/healthGroups';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { buildSql } from '../sql';

// Triggers fill directory_totals and backup_totals. Each size is another power of 2.
const VERSION_4_ROWS = `
INSERT INTO directories (id, parent_id, location, name, sort_key, search_name, path, created_at, trashed_at)
VALUES ('private', NULL, 'private', 'Private', 'private', 'private', '/p', '2027', NULL),
  ('tax', 'private', 'private', 'Impôts', 'impots', 'impots', '/p/Impôts', '2027', NULL),
  ('item', NULL, 'private', 'Private', 'private', 'private', '/p/.trash/1', '2027', '2027');

WITH source (stem, search_stem, directory_id, size_bytes, sig_status, key_ids) AS (VALUES
  ('Lease', 'lease', 'private', 1, 'valid', 'OWN'),
  ('Reçu', 'recu', 'tax', 2, 'invalid', 'OWN CLINIC'),
  ('Straße', 'straße', 'private', 4, 'none', 'FORMER'),
  ('Foreign', 'foreign', 'private', 8, 'none', 'OTHER'),
  ('Lost lease', 'lost lease', 'private', 16, 'none', 'OWN'),
  ('Old lease', 'old lease', 'item', 32, 'none', 'OWN')
) INSERT INTO files (
  id, directory_id, name, folded_name, sort_key, search_name, kind, encrypted, contains_plaintext,
  armor, recipient_key_ids, signed, sig_status, size_bytes, sha256, modified_at
) SELECT stem, directory_id, stem || '.jpg.asc', lower(stem) || '.jpg.asc', search_stem,
  search_stem || char(10) || search_stem || '.jpg.asc', 'photo', 1, 0, 1, key_ids,
  sig_status != 'none', sig_status, size_bytes, 'hash ' || size_bytes, '2027'
FROM source;
UPDATE files SET is_favorite = 1 WHERE id LIKE '%lease';
UPDATE files SET is_missing = 1 WHERE id = 'Lost lease';
UPDATE files SET deleted_at = '2027' WHERE id = 'Old lease';
UPDATE files SET is_backed_up = 1 WHERE id = 'Reçu';

INSERT INTO pending_moves VALUES ('/p/a', '/p/b', 'rename');
INSERT INTO cache_entries VALUES ('1', 'Lease', 'thumbnail', 7, '2027'), ('2', NULL, 'note', 9, '2027');
INSERT INTO key_refs VALUES ('CLINIC', 'Clinic', 'FINGERPRINT', 'CLINIC', 0, '2027');
INSERT INTO capture_jobs
VALUES ('1', 0, 'captured', '/t', NULL, '2027', 'a.jpg', 'a', 'tax', 'private', 'OWN', 1, 1, 0, NULL, 0, 0);
INSERT INTO backup_destinations VALUES ('drive', 'content://drive', 'Drive', 1, NULL);
INSERT INTO backup_manifests VALUES (1, 'drive', 'manifest', 'written', '2027');
INSERT INTO backup_objects VALUES ('drive', 'hash 2', 2, '2027', 'hash 2', 2);
INSERT INTO backup_removals VALUES ('drive', 'hash 0');
INSERT INTO integrity_checks VALUES (1, '2027', 0);
INSERT INTO file_checks VALUES ('Lease', 1, 'hash 1', NULL), ('Reçu', 1, 'changed', NULL),
  ('Foreign', 1, 'hash 8', 'noSecretKey'), ('Lost lease', NULL, NULL, NULL);
INSERT INTO pending_rotation VALUES ('OWN');
INSERT INTO rotation_failures VALUES ('Straße', 'diskFull');
INSERT INTO stale_signatures VALUES ('Foreign', 'hash 1');`;

let database: Database;
const version4RowsByTable = new Map<string, object[]>();

/** Leaves out `search_name`, which is derived from the name. */
async function readTable(table: string): Promise<object[]> {
  const rows = await database.queryRows<object>({ text: `SELECT * FROM ${table}`, parameters: [] });
  return rows.map((row) => ({ ...row, search_name: null }));
}

beforeAll(async () => {
  const { sqlConnection } = await createTestAdapters();
  database = await openDatabase(sqlConnection, MIGRATIONS.slice(0, 4));
  await database.runScript(VERSION_4_ROWS);
  const tables = await database.queryRows<{ name: string }>(
    buildSql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  for (const { name } of tables) version4RowsByTable.set(name, await readTable(name));
  database = await openDatabase(sqlConnection);
});

test('a full disk leaves version 4 in place, and a later start migrates it', async () => {
  const { sqlConnection } = await createTestAdapters();
  const oldDatabase = await openDatabase(sqlConnection, MIGRATIONS.slice(0, 4));
  await oldDatabase.runScript(VERSION_4_ROWS);
  const pageCount = await oldDatabase.queryNumber(buildSql`PRAGMA page_count`);
  const getVersion = () => oldDatabase.queryNumber(buildSql`PRAGMA user_version`);

  await sqlConnection.executeScript(`PRAGMA max_page_count = ${pageCount + 8}`);
  await expect(openDatabase(sqlConnection)).rejects.toThrow('disk is full');
  expect(await getVersion()).toBe(4);

  await sqlConnection.executeScript(`PRAGMA max_page_count = ${pageCount * 10}`);
  await openDatabase(sqlConnection);
  expect(await getVersion()).toBe(MIGRATIONS.length);
});

describe('a version 4 database', () => {
  test('keeps the rows of every table', async () => {
    for (const [table, expectedRows] of version4RowsByTable) {
      expect(expectedRows).not.toEqual([]);
      expect(await readTable(table)).toMatchObject(expectedRows);
    }
  });

  test('passes the checks of SQLite', async () => {
    expect(await database.queryRows(buildSql`PRAGMA integrity_check`)).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(await database.queryRows(buildSql`PRAGMA foreign_key_check`)).toEqual([]);
  });

  test.each<[FileScope, string[], number]>([
    [{ type: 'directory', directoryId: 'private' }, ['Foreign', 'Lease', 'Straße'], 13],
    [{ type: 'favorites' }, ['Lease'], 1],
    [{ type: 'trash' }, ['Old lease'], 32],
    [{ type: 'search', query: 'EASE', filter: 'all' }, ['Lease'], 1],
    [{ type: 'search', query: 'recu', filter: 'all' }, ['Reçu'], 2],
    [{ type: 'search', query: 'straße', filter: 'all' }, ['Straße'], 4],
    [{ type: 'search', query: 'impots', filter: 'photo' }, ['Reçu'], 2],
    [{ type: 'search', query: 'clinic', filter: 'all' }, ['Reçu'], 2],
    [{ type: 'search', query: '', filter: 'needsAttention' }, ['Reçu'], 2],
  ])('lists and counts the files of %j', async (scope, expectedIds, sizeBytes) => {
    const files = await listAllFiles(database, { scope });

    expect(files.map(({ id }) => id)).toEqual(expectedIds);
    expect(await getScopeTotals(database, scope)).toEqual({ fileCount: files.length, sizeBytes });
  });

  test('keeps its health groups', async () => {
    expect(new Set(await listGroupTotals(database, ['FORMER']))).toEqual(
      new Set([
        { group: 'intact', fileCount: 1, repairableCount: 0 },
        { group: 'damaged', fileCount: 1, repairableCount: 1 },
        { group: 'oldKey', fileCount: 1, repairableCount: 0 },
        { group: 'uncheckable', fileCount: 1, repairableCount: 0 },
        { group: 'missing', fileCount: 1, repairableCount: 0 },
        { group: 'unchecked', fileCount: 1, repairableCount: 0 },
      ]),
    );
  });

  test('keeps its backup and cache totals', async () => {
    expect(await getBackupTotals(database, ['private'])).toEqual({
      fileCount: 4,
      sizeBytes: 15,
      pendingCount: 3,
    });
    expect(await getCacheSizeBytes(database, 'thumbnail')).toBe(7);
  });
});

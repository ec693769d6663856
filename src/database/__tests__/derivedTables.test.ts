import fc from 'fast-check';

import { createTestAdapters } from '@test/support/createTestAdapters';
import { buildFileEntry } from '@test/support/fileEntries';

import { getCacheSizeBytes, insertCacheEntry, deleteCacheEntries } from '../cacheEntries';
import type { Database } from '../Database';
import { deleteDirectoryRow, insertDirectory } from '../directories';
import { updateFavorites } from '../favorites';
import { findFile } from '../files/fileLookups';
import { buildFileDelete, buildFileInsert, buildFileUpdate } from '../files/fileWrites';
import { finishCheck, saveCheckResult } from '../health/integrityChecks';
import { openDatabase } from '../openDatabase';
import { buildSql } from '../sql';

type Change = (database: Database) => Promise<unknown>;

const FILE_IDS = ['a', 'b', 'c', 'd'];
const DIRECTORY_IDS = ['first', 'second'];
const CLASS_COLUMNS = buildSql`
  directory_id, is_missing, kind, encrypted, contains_plaintext, signed, sig_status, is_favorite,
  coalesce((SELECT iif(error_code IS NULL, 'passed', 'failed') FROM file_checks WHERE file_id = id), 'none'),
  recipient_key_ids`;

const fileId = fc.constantFrom(...FILE_IDS);
const fileChanges = fc.record(
  {
    directoryId: fc.constantFrom(...DIRECTORY_IDS),
    kind: fc.constantFrom('photo', 'note'),
    sigStatus: fc.constantFrom('none', 'invalid'),
    recipientKeyIds: fc.subarray(['A', 'B']),
    sizeBytes: fc.nat(2),
    sha256: fc.constantFrom('1', '2'),
    isMissing: fc.boolean(),
  },
  { requiredKeys: ['sizeBytes'] },
);
const change = fc.oneof(
  fc.tuple(fileId, fileChanges).map<Change>(
    ([id, changes]) =>
      (database) =>
        database.runStatements(buildFileUpdate(id, changes)),
  ),
  fc.tuple(fileId, fc.constantFrom('Reçu', 'x'.repeat(40), '領収書 😀', 'a\nb')).map<Change>(
    ([id, stem]) =>
      (database) =>
        database.runStatements(buildFileUpdate(id, { name: `${stem}${id}.jpg` })),
  ),
  fc
    .tuple(fileId, fc.constantFrom(null, 'fileNotFound'))
    .map<Change>(([id, errorCode]) => async (database) => {
      const file = await findFile(database, id);
      if (file) await saveCheckResult(database, file, { actualSha256: null, errorCode });
    }),
  fileId.map<Change>((id) => (database) => updateFavorites(database, [id], true)),
  fileId.map<Change>((id) => (database) => database.runStatements(buildFileDelete(id))),
  fc.constant<Change>((database) =>
    finishCheck(database, { finishedAt: '2027', unreadableDirectoryCount: 0 }),
  ),
);

async function createDatabase(): Promise<Database> {
  return openDatabase((await createTestAdapters()).sqlConnection);
}

/** Deleting the directories of the previous run also covers the cascade. */
async function resetRows(database: Database): Promise<void> {
  for (const id of DIRECTORY_IDS) {
    await deleteDirectoryRow(database, id);
    await insertDirectory(database, {
      id,
      parentId: null,
      location: 'private',
      name: id,
      path: id,
      createdAt: '2027',
    });
  }
  await database.runStatements(
    buildFileInsert(...FILE_IDS.map((name) => buildFileEntry({ name, directoryId: 'first' }))),
  );
}

test.each([
  [
    'file_classes',
    buildSql`SELECT ${CLASS_COLUMNS}, count(*), sum(size_bytes) FROM files GROUP BY ${CLASS_COLUMNS}`,
  ],
  ['name_suffixes', buildSql`SELECT DISTINCT * FROM computed_name_suffixes ORDER BY 1, 2`],
])('%s agrees with the files after any sequence of changes', async (table, expectedRowsQuery) => {
  const database = await createDatabase();

  const property = fc.asyncProperty(fc.array(change, { minLength: 15 }), async (changes) => {
    await resetRows(database);
    for (const applyChange of changes) await applyChange(database);

    const rows = await database.queryRows<object>({
      text: `SELECT * FROM ${table}`,
      parameters: [],
    });
    const expectedRows = await database.queryRows<object>(expectedRowsQuery);
    expect(rows.map(Object.values)).toEqual(expectedRows.map(Object.values));
  });

  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test('the size of a cache follows its entries', async () => {
  const database = await createDatabase();
  const entry = { fileId: 'a', createdAt: '2027' };
  await insertCacheEntry(database, { ...entry, id: '1', type: 'thumbnail', sizeBytes: 1 });
  await insertCacheEntry(database, { ...entry, id: '2', type: 'thumbnail', sizeBytes: 20 });
  await insertCacheEntry(database, { ...entry, id: '3', type: 'note', sizeBytes: 300 });

  await deleteCacheEntries(database, ['1']);

  expect(await getCacheSizeBytes(database, 'thumbnail')).toBe(20);
});

import { createDirectory } from '@/services/directories/createDirectory';
import { renameDirectory } from '@/services/directories/moveDirectory';
import { renameFile } from '@/services/files/moveFile';
import type { Services } from '@/services/Services';
import { SORT_FIELDS, type SearchFilter } from '@/types/files';
import { sumSizeBytes } from '@/utils/sumSizeBytes';
import { createTestAdapters } from '@test/support/createTestAdapters';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';
import { addExternalFile, addTestFile } from '@test/support/testFiles';
import { toKeyRef } from '@test/support/testKeys';
import { listScopeNames } from '@test/support/testTrash';

import { MAX_CANDIDATE_COUNT } from '../files/fileCandidates';
import { countFilesBefore, getScopeTotals, listAllFiles, listFilePage } from '../files/filePages';
import { buildFileInsert, buildFileUpdate } from '../files/fileWrites';
import { saveKeyRef } from '../keyRefs';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';

/** Also checks that the totals, which other tables give, agree with the listed files. */
async function searchNames(services: Services, query: string, filter: SearchFilter = 'all') {
  const scope = { type: 'search', query, filter } as const;
  const totals = await getScopeTotals(services.database, scope);
  const files = await listAllFiles(services.database, { scope });
  expect(totals).toEqual({ fileCount: files.length, sizeBytes: sumSizeBytes(files) });
  return listScopeNames(services, scope);
}

describe('a populated index', () => {
  let services: Services;

  beforeAll(async () => {
    const context = await createTestServices();
    const { accountant } = context.keys;
    services = context.services;
    await saveKeyRef(services.database, toKeyRef(accountant));
    const directory = await createDirectory(services, 'private', 'Santé');
    const invalidFile = await addTestFile(services, 'Lab.jpg', { directoryId: directory.id });
    const unknownKeyFile = await addTestFile(services, 'Résumé.jpg');
    await addTestFile(services, '100%.jpg', { recipientKeyIds: [accountant.keyId] });
    await addTestFile(services, 'a_b.txt', { content: 'confidential' });
    await addTestFile(services, "Owner's.zip", { content: 'PK\u0003\u0004' });
    await addExternalFile(services, 'Plain.pdf', '%PDF-1.7');
    await services.database.runStatements(
      buildFileUpdate(invalidFile.id, { sigStatus: 'invalid' }),
      buildFileUpdate(unknownKeyFile.id, { sigStatus: 'unknownKey' }),
    );
  });

  test.each<[string, SearchFilter, string[]]>([
    [' RESUME ', 'all', ['Résumé.jpg.asc']],
    ['la\u0301b', 'all', ['Lab.jpg.asc']],
    ['sume.jpg', 'all', ['Résumé.jpg.asc']],
    ['asc', 'all', []],
    ['sante', 'all', ['Santé', 'Lab.jpg.asc']],
    ['sante', 'photo', ['Lab.jpg.asc']],
    ['accountant', 'all', ['100%.jpg.asc']],
    ['%', 'all', ['100%.jpg.asc']],
    ['_', 'all', ['a_b.txt.asc']],
    ["'", 'all', ["Owner's.zip.asc"]],
    ['" OR 1 --', 'all', []],
    ['confidential', 'all', []],
    ['', 'all', []],
    ['', 'note', ['a_b.txt.asc']],
    ['', 'document', ['Plain.pdf']],
    ['', 'zip', ["Owner's.zip.asc"]],
    ['', 'needsAttention', ['Lab.jpg.asc', 'Plain.pdf', 'Résumé.jpg.asc']],
  ])('searched for %j with the filter %s gives %j', async (query, filter, expectedNames) => {
    expect(await searchNames(services, query, filter)).toEqual(expectedNames);
  });

  test.each(SORT_FIELDS)('pages through the results by %s', async (field) => {
    const { database } = services;
    const scope = { type: 'search', query: '.jpg', filter: 'all' } as const;
    const sort = { field, isDescending: true };
    const files = await listFilePage(database, { scope, sort, limit: 10 });

    const nextPage = await listFilePage(database, { scope, sort, after: files[0], limit: 10 });
    const indexes = await Promise.all(
      files.map((file) => countFilesBefore(database, { scope }, sort, file)),
    );

    expect(nextPage).toEqual(files.slice(1));
    expect(indexes).toEqual([0, 1, 2]);
  });
});

describe('an index with unusual names', () => {
  const LONG_STEM = 'Statement of the account for the first quarter of';
  // Their suffixes are too many to be candidates, so a search for them scans.
  const REPETITIVE_NAMES = Array.from(
    { length: MAX_CANDIDATE_COUNT / 100 },
    (_, index) => `${'z'.repeat(120)}${index}.jpg`,
  );
  let services: Services;

  beforeAll(async () => {
    ({ services } = await createTestServices());
    const names = [
      `${LONG_STEM} 2025.pdf`,
      `${LONG_STEM} 2026.pdf`,
      '領収書😀.jpg',
      'Two\nlines.jpg',
      'Straße.jpg',
    ];
    await services.database.runStatements(
      buildFileInsert(...[...names, ...REPETITIVE_NAMES].map((name) => buildFileEntry({ name }))),
    );
  });

  test.each([
    [`${LONG_STEM} 2026`, [`${LONG_STEM} 2026.pdf`]],
    ['書', ['領収書😀.jpg']],
    ['😀', ['領収書😀.jpg']],
    ['wo\nli', ['Two\nlines.jpg']],
    ['strasse', ['Straße.jpg']],
    ['zz', REPETITIVE_NAMES],
    ['zzz', REPETITIVE_NAMES],
  ])('lists and counts the matches of %j', async (query, expectedNames) => {
    expect(await searchNames(services, query)).toEqual(expectedNames);
  });
});

test('finds a file once when its name and its directory both match', async () => {
  const { services } = await createTestServices();
  const directory = await createDirectory(services, 'appPublic', 'Taxes');
  await addTestFile(services, 'Tax return.jpg', { directoryId: directory.id });

  expect(await searchNames(services, 'tax')).toEqual(['Taxes', 'Tax return.jpg.asc']);
});

test('finds a renamed file and directory by their new names only', async () => {
  const { services } = await createTestServices();
  await renameFile(services, (await addTestFile(services, 'Old.jpg')).id, 'New');
  await renameDirectory(services, (await createDirectory(services, 'appPublic', 'Old')).id, 'New');

  expect(await searchNames(services, 'new')).toEqual(['New', 'New.jpg.asc']);
  expect(await searchNames(services, 'old')).toEqual([]);
});

test('finds the files and directories of a version 1 database', async () => {
  const adapters = await createTestAdapters();
  const rootPath = adapters.storagePaths.appPublicDirectory;
  const time = '2027-01-01T00:00:00.000Z';
  const database = await openDatabase(adapters.sqlConnection, MIGRATIONS.slice(0, 1));
  await database.runScript(`
    INSERT INTO directories (id, parent_id, location, name, sort_key, path, created_at) VALUES
      ('appPublic', NULL, 'appPublic', 'App folder', 'app folder', '${rootPath}', '${time}'),
      ('taxes', 'appPublic', 'appPublic', 'Impôts', 'impots', '${rootPath}/Impôts', '${time}');
    INSERT INTO files (
      id, directory_id, name, folded_name, sort_key, kind, encrypted, contains_plaintext, armor,
      recipient_key_ids, signed, sig_status, size_bytes, modified_at
    ) VALUES
      ('1', 'taxes', 'Reçu.jpg.asc', 'reçu.jpg.asc', 'recu', 'photo', 1, 0, 1, '', 0, 'none', 9, '${time}'),
      ('2', 'appPublic', 'Lease.jpg.asc', 'lease.jpg.asc', 'lease', 'photo', 1, 0, 1, '', 0, 'none', 9, '${time}');`);

  const { services } = await startTestServices(adapters);

  expect(await searchNames(services, 'recu')).toEqual(['Reçu.jpg.asc']);
  expect(await searchNames(services, 'LEASE')).toEqual(['Lease.jpg.asc']);
  expect(await searchNames(services, 'impots')).toEqual(['Impôts', 'Reçu.jpg.asc']);
});

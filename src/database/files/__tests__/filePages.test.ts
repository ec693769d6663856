import type { Database } from '@/database/Database';
import {
  getScopeTotals,
  listAllFiles,
  listFilePage,
  listRepresentativeFiles,
} from '@/database/files/filePages';
import { buildFileDelete, buildFileInsert, buildFileUpdate } from '@/database/files/fileWrites';
import { SORT_FIELDS, type FileEntry, type FileScope, type FileSort } from '@/types/files';
import { createTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';

const scope: FileScope = { type: 'directory', directoryId: 'appPublic' };
const BY_NAME: FileSort = { field: 'name', isDescending: false };
const ROWS = [
  { name: 'Page 10', sizeBytes: 30, modifiedAt: '2027-01-01' },
  { name: 'page 2', sizeBytes: 10, modifiedAt: '2027-01-03' },
  { name: 'Été', sizeBytes: 20, modifiedAt: '2027-01-09', capturedAt: '2027-01-02' },
];

async function createDatabase(rows: Partial<FileEntry>[]): Promise<Database> {
  const { database } = (await createTestServices()).services;
  await database.runStatements(...rows.map((row) => buildFileInsert(buildFileEntry(row))));
  return database;
}

function getNames(files: FileEntry[]): string[] {
  return files.map(({ name }) => name);
}

test.each<[FileSort['field'], boolean, string[]]>([
  ['name', false, ['Été', 'page 2', 'Page 10']],
  ['name', true, ['Page 10', 'page 2', 'Été']],
  ['size', false, ['page 2', 'Été', 'Page 10']],
  ['size', true, ['Page 10', 'Été', 'page 2']],
  ['date', false, ['Page 10', 'Été', 'page 2']],
  ['date', true, ['page 2', 'Été', 'Page 10']],
])('orders pages by %s with isDescending=%s', async (field, isDescending, expectedNames) => {
  const database = await createDatabase(ROWS);
  const request = { scope, sort: { field, isDescending }, limit: 2 };

  const firstPage = await listFilePage(database, request);
  const secondPage = await listFilePage(database, { ...request, after: firstPage.at(-1) });

  expect(getNames([...firstPage, ...secondPage])).toEqual(expectedNames);
});

test.each(SORT_FIELDS)('lists each file once when all have the same %s', async (field) => {
  const names = Array.from({ length: 1100 }, (_, index) => `Scan.x${index}`);
  const database = await createDatabase(names.map((name) => ({ name })));

  const files = await listAllFiles(database, { scope }, { field, isDescending: true });

  expect(getNames(files).sort()).toEqual(names.sort());
});

test('continues after a file that was deleted between two pages', async () => {
  const database = await createDatabase(ROWS);
  const [after] = await listFilePage(database, { scope, sort: BY_NAME, limit: 1 });
  await database.runStatements(buildFileDelete('Été'));

  const page = await listFilePage(database, { scope, sort: BY_NAME, limit: 5, after });

  expect(getNames(page)).toEqual(['page 2', 'Page 10']);
});

test('leaves a vanished file out of the pages and the totals', async () => {
  const database = await createDatabase(ROWS);

  await database.runStatements(buildFileUpdate('Été', { isMissing: true }));

  expect(getNames(await listAllFiles(database, { scope }))).toEqual(['page 2', 'Page 10']);
  expect(await getScopeTotals(database, scope)).toEqual({ fileCount: 2, sizeBytes: 40 });
});

test('represents each variety of file once, without the excluded files', async () => {
  const database = await createDatabase([
    ...ROWS,
    { name: 'Plain', encrypted: false, containsPlaintext: true },
    { name: 'Archive', kind: 'zip' },
  ]);

  const files = await listRepresentativeFiles(database, scope, ['Page 10', 'Archive']);

  expect(getNames(files).sort()).toEqual(['Plain', 'page 2']);
});

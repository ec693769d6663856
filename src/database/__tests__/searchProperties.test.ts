import fc from 'fast-check';

import { SORT_FIELDS, type FileEntry, type SearchScope } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { foldSearchText, getSearchTerm } from '@/utils/searchText';
import { sumSizeBytes } from '@/utils/sumSizeBytes';
import { createTestAdapters } from '@test/support/createTestAdapters';
import { buildFileEntry } from '@test/support/fileEntries';

import { insertDirectory } from '../directories';
import { getScopeTotals, listAllFiles } from '../files/filePages';
import { queryFiles } from '../files/fileRows';
import { buildFileInsert, buildFileUpdate } from '../files/fileWrites';
import { openDatabase } from '../openDatabase';
import { buildSql } from '../sql';

const FILE_IDS = [...'0123456789'];
const DIRECTORY_IDS = ['root', 'Bass', 'trashed'];

const character = fc.constantFrom(...'abÁsß😀 .%');
const fileChange = fc.record({
  id: fc.constantFrom(...FILE_IDS),
  stem: fc.string({ unit: character, minLength: 1, maxLength: 40, size: 'max' }),
  directoryId: fc.constantFrom(...DIRECTORY_IDS),
  kind: fc.constantFrom('photo', 'document'),
  sizeBytes: fc.nat(1000),
  isMissing: fc.constantFrom(false, false, true),
});
const searchScope = fc.record({
  type: fc.constant('search'),
  query: fc.oneof(
    fc.string({ unit: character, minLength: 1, maxLength: 3 }).filter((text) => text.trim() !== ''),
    fc.constant('ass'),
  ),
  filter: fc.constantFrom('all', 'photo'),
});
const fileSort = fc.record({ field: fc.constantFrom(...SORT_FIELDS), isDescending: fc.boolean() });

function isMatch({ name, kind, directoryId }: FileEntry, { query, filter }: SearchScope): boolean {
  if (directoryId === 'trashed' || (filter !== 'all' && filter !== kind)) return false;
  const term = getSearchTerm(query);
  const texts = [term.includes('.') ? name : getDisplayName(name)];
  if (directoryId !== 'root') texts.push(directoryId);
  return texts.some((text) => foldSearchText(text).includes(term));
}

async function createDatabase() {
  const database = await openDatabase((await createTestAdapters()).sqlConnection);
  for (const id of DIRECTORY_IDS) {
    const directory = { id, name: id, path: id, location: 'private', createdAt: '2027' } as const;
    await insertDirectory(database, { ...directory, parentId: id === 'root' ? null : 'root' });
  }
  await database.runStatements(
    buildSql`UPDATE directories SET trashed_at = '2027' WHERE id = 'trashed'`,
    buildFileInsert(...FILE_IDS.map((name) => buildFileEntry({ name, directoryId: 'root' }))),
  );
  return database;
}

test('a search lists and counts what a filter over every file finds, after any changes', async () => {
  const database = await createDatabase();
  const listIds = (files: FileEntry[]) => files.map(({ id }) => id).sort();

  const arbitraries = [fc.array(fileChange), searchScope, fileSort] as const;
  const property = fc.asyncProperty(...arbitraries, async (changes, scope, sort) => {
    for (const { id, stem, ...columns } of changes) {
      await database.runStatements(
        buildFileUpdate(id, { ...columns, name: `${id}${stem}.jpg.asc` }),
      );
    }

    const allFiles = await queryFiles(database, buildSql`f.is_missing = 0`);
    const expectedFiles = allFiles.filter((file) => isMatch(file, scope));
    expect(listIds(await listAllFiles(database, { scope }, sort))).toEqual(listIds(expectedFiles));
    expect(await getScopeTotals(database, scope)).toEqual({
      fileCount: expectedFiles.length,
      sizeBytes: sumSizeBytes(expectedFiles),
    });
  });

  await fc.assert(property, { seed: 5, numRuns: 150 });
});

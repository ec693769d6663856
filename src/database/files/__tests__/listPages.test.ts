import { buildFileDelete, buildFileInsert } from '@/database/files/fileWrites';
import {
  FIRST_PAGE_CURSOR,
  LIST_PAGE_SIZE,
  readListPage,
  type PageCursor,
} from '@/database/files/listPages';
import { createTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';

/** Returns a directory with a full page and a second page of one file. */
async function createList() {
  const { database } = (await createTestServices()).services;
  const files = Array.from({ length: LIST_PAGE_SIZE + 1 }, (_, index) =>
    buildFileEntry({ name: `Scan ${index}` }),
  );
  await database.runStatements(buildFileInsert(...files));

  function readPage(cursor: PageCursor | null) {
    if (!cursor) throw new Error('cursor must not be null');
    const scope = { type: 'directory', directoryId: 'appPublic' } as const;
    return readListPage(database, scope, { field: 'name', isDescending: false }, cursor);
  }
  const firstPage = await readPage(FIRST_PAGE_CURSOR);
  return { database, readPage, firstPage, secondPage: await readPage(firstPage.nextCursor) };
}

test('the last page knows its offset and has no next page', async () => {
  const { secondPage } = await createList();

  expect(secondPage).toMatchObject({ offset: LIST_PAGE_SIZE, nextCursor: null });
});

test('reading backward gives the page that reading forward gave', async () => {
  const { readPage, firstPage, secondPage } = await createList();

  expect(await readPage(secondPage.previousCursor)).toEqual(firstPage);
});

test('reading backward reaches a file that was added before the first page', async () => {
  const { database, readPage, secondPage } = await createList();
  await database.runStatements(buildFileInsert(buildFileEntry({ name: 'Added' })));

  const { previousCursor } = await readPage(secondPage.previousCursor);

  expect(await readPage(previousCursor)).toMatchObject({
    files: [{ name: 'Added' }],
    offset: 0,
    previousCursor: null,
  });
});

test('a page whose files were all deleted leads back to the remaining files', async () => {
  const { database, readPage, firstPage } = await createList();
  await database.runStatements(buildFileDelete(`Scan ${LIST_PAGE_SIZE}`));

  const emptyPage = await readPage(firstPage.nextCursor);

  expect(emptyPage).toMatchObject({ files: [], offset: LIST_PAGE_SIZE });
  expect((await readPage(emptyPage.previousCursor)).files).toEqual(firstPage.files);
});

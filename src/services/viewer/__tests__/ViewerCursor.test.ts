import { DEFAULT_LOCATION } from '@/constants/locations';
import { setFavorite } from '@/services/favorites/setFavorite';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile } from '@/services/files/moveFile';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';

import { ViewerCursor } from '../ViewerCursor';

/** Opens a cursor on `Page 2.jpg`, in a directory that also holds `otherNames`. */
async function createTestCursor(otherNames: string[], isDescending = false) {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'Page 2.jpg');
  for (const name of otherNames) {
    await addTestFile(context.services, name, name.endsWith('.txt') ? { content: 'Text' } : {});
  }
  const cursor = new ViewerCursor(context.services.database, {
    fileId: file.id,
    scope: { type: 'directory', directoryId: DEFAULT_LOCATION },
    sort: { field: 'name', isDescending },
  });
  await cursor.updatePosition();
  return { ...context, cursor, file };
}

test.each([
  { isDescending: false, index: 1, nextName: 'Page 10.jpg.asc' },
  { isDescending: true, index: 2, nextName: 'Page 1.jpg.asc' },
])(
  'follows the sort order and skips other kinds (isDescending=$isDescending)',
  async ({ isDescending, index, nextName }) => {
    const { cursor } = await createTestCursor(
      ['Page 1.jpg', 'Page 3.txt', 'Page 10.jpg', 'Page 11.jpg'],
      isDescending,
    );

    expect(cursor.state.getState()).toMatchObject({
      position: { index, fileCount: 4, nextFile: { name: nextName } },
    });
  },
);

test('moves to a neighbor without counting the preceding files', async () => {
  const { cursor, sqlConnection } = await createTestCursor(['Page 1.jpg', 'Page 3.jpg']);
  const queryRows = jest.spyOn(sqlConnection, 'queryRows');

  await cursor.updatePosition(2);

  expect(cursor.state.getState()).toMatchObject({
    position: { index: 2, file: { name: 'Page 3.jpg.asc' }, nextFile: null },
  });
  expect(queryRows.mock.calls.filter(([sql]) => sql.includes('count(*)'))).toEqual([]);
});

test('stays on its photo when another is added before it', async () => {
  const { services, cursor, file } = await createTestCursor([]);

  await addTestFile(services, 'Page 1.jpg');
  await cursor.updatePosition();

  expect(cursor.state.getState()).toMatchObject({ position: { index: 1, file: { id: file.id } } });
});

test.each([
  [['Page 1.jpg', 'Page 3.jpg'], { position: { index: 1, file: { name: 'Page 3.jpg.asc' } } }],
  [['Page 1.jpg'], { position: { index: 0, file: { name: 'Page 1.jpg.asc' } } }],
  [[], { status: 'empty' }],
])('leaves a deleted photo whose neighbors are %j', async (otherNames, expected) => {
  const { services, cursor, file } = await createTestCursor(otherNames);

  await deleteFile(services, file.id, { includeNotes: true });
  await cursor.updatePosition();

  expect(cursor.state.getState()).toMatchObject(expected);
});

test('leaves a photo that was moved to another directory', async () => {
  const { services, cursor, file } = await createTestCursor(['Page 3.jpg']);

  await moveFile(services, file.id, 'private');
  await cursor.updatePosition();

  expect(cursor.state.getState()).toMatchObject({ position: { file: { name: 'Page 3.jpg.asc' } } });
});

test('still counts its photo after that leaves the favorites', async () => {
  const { services } = await createTestServices();
  const otherFile = await addTestFile(services, 'Page 1.jpg');
  const file = await addTestFile(services, 'Page 2.jpg');
  await setFavorite(services, [otherFile, file], true);
  const cursor = new ViewerCursor(services.database, {
    fileId: file.id,
    scope: { type: 'favorites' },
    sort: { field: 'name', isDescending: false },
  });
  await cursor.updatePosition();

  await setFavorite(services, [file], false);
  await cursor.updatePosition();

  expect(cursor.state.getState()).toMatchObject({ position: { index: 1, fileCount: 2 } });
});

import { createDirectory } from '@/services/directories/createDirectory';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';
import { listScopeNames } from '@test/support/testTrash';

import { setFavorite } from '../setFavorite';

const SCOPE = { type: 'favorites' } as const;

async function createFixture() {
  const { services } = await createTestServices();
  const directory = await createDirectory(services, 'private', 'Tax');
  const file = await addTestFile(services, 'a.jpg');
  await addTestFile(services, 'b.jpg', { directoryId: directory.id });
  await setFavorite(services, [directory, file], true);
  return { services, directory, file };
}

test('lists the favorite files and directories of every location', async () => {
  const { services } = await createFixture();

  expect(await listScopeNames(services, SCOPE)).toEqual(['Tax', 'a.jpg.asc']);
});

test('removes favorites', async () => {
  const { services, directory, file } = await createFixture();

  await setFavorite(services, [directory, file], false);

  expect(await listScopeNames(services, SCOPE)).toEqual([]);
});

test('a file stays a favorite when it is renamed and moved', async () => {
  const { services, file } = await createFixture();

  await renameFile(services, file.id, 'c');
  await moveFile(services, file.id, 'private');

  expect(await listScopeNames(services, SCOPE)).toContain('c.jpg.asc');
});

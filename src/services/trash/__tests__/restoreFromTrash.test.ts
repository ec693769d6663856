import { getFile } from '@/database/files/fileLookups';
import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile, listFileNames } from '@test/support/testFiles';
import {
  addFileGroup,
  GROUP_PATHS,
  listScopeEntries,
  listStoredPaths,
  listTrashNames,
  restoreAllEntries,
  trashEntry,
} from '@test/support/testTrash';

import { restoreFromTrash, sortForRestore } from '../restoreFromTrash';

describe.each(['file', 'directory'] as const)('restoring a %s', (type) => {
  test('returns the photo with its note and signature, and leaves the trash empty', async () => {
    const { services, fileStore, storagePaths } = await createTestServices();
    await trashEntry(services, (await addFileGroup(services))[type]);

    await restoreAllEntries(services);

    expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
    expect(await listTrashNames(services)).toEqual([]);
    expect(
      await fileStore.listDirectory(`${storagePaths.appPublicDirectory}/.sealfolio-trash`),
    ).toMatchObject([{ name: '.nomedia' }]);
  });

  test('keeps the recorded hash, the signature state and the favorite', async () => {
    const { services } = await createTestServices();
    const group = await addFileGroup(services);
    await setFavorite(services, [group.file], true);
    await trashEntry(services, group[type]);

    await restoreAllEntries(services);

    expect(await getFile(services.database, group.file.id)).toEqual({
      ...group.file,
      isFavorite: true,
    });
  });

  test('recreates the directories of its original path', async () => {
    const { services, fileStore, storagePaths } = await createTestServices();
    await trashEntry(services, (await addFileGroup(services))[type]);
    await fileStore.deletePath(`${storagePaths.appPublicDirectory}/Tax`);

    await restoreAllEntries(services);

    expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
  });
});

test('numbers the whole group when the name of its file is taken', async () => {
  const { services } = await createTestServices();
  const { directory, file } = await addFileGroup(services);
  await trashEntry(services, file);
  await addTestFile(services, 'A.jpg', { directoryId: directory.id });

  await restoreAllEntries(services);

  expect(await listFileNames(services, directory.id)).toEqual([
    'A.jpg.asc',
    'a (2).jpg.asc',
    'a (2).jpg.asc.note.txt.asc',
    'a (2).jpg.asc.sig',
  ]);
});

test('numbers a directory whose name is taken', async () => {
  const { services } = await createTestServices();
  const { directory } = await addFileGroup(services);
  await trashEntry(services, directory);
  await ensureDirectoryPath(services, 'appPublic', ['Tax', '2026']);

  expect(await restoreFromTrash(services, directory)).toMatchObject({ name: '2026 (2)' });
});

test('gives a file back the note that was kept when it was deleted', async () => {
  const { services } = await createTestServices();
  const { file } = await addFileGroup(services);
  await trashEntry(services, file, { includeNotes: false });

  expect(await restoreFromTrash(services, file)).toMatchObject({ name: file.name, hasNote: true });
});

test('returns a file into its directory when both are restored together', async () => {
  const { services, clock } = await createTestServices();
  const { directory, file } = await addFileGroup(services);
  await trashEntry(services, file);
  clock.advanceTime(1000);
  await trashEntry(services, directory);

  const entries = (await listScopeEntries(services, { type: 'trash' })).reverse();
  for (const entry of sortForRestore(entries)) await restoreFromTrash(services, entry);

  expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
  expect(await listFileNames(services, directory.id)).toHaveLength(GROUP_PATHS.length);
});

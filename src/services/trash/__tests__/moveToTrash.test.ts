import { getSubtreeTotals } from '@/database/directoryTotals';
import { getFile } from '@/database/files/fileLookups';
import { listFilePage } from '@/database/files/filePages';
import { createDirectory } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { countDeletion } from '@/services/transfer/countDeletion';
import { selectDirectory } from '@/utils/selection';
import { createTestServices } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import {
  addFileGroup,
  GROUP_PATHS,
  listScopeNames,
  listStoredPaths,
  listTrashNames,
  trashEntry,
} from '@test/support/testTrash';

import { trashDirectory, trashFile } from '../moveToTrash';

const NOTHING_CONFIRMED = { noteIds: new Set<string>(), plaintextPaths: new Set<string>() };

describe.each(['file', 'directory'] as const)('a deleted %s', (type) => {
  async function createFixture() {
    const context = await createTestServices();
    const group = await addFileGroup(context.services);
    await setFavorite(context.services, [group.file, group[type]], true);
    await trashEntry(context.services, group[type]);
    return { ...context, ...group };
  }

  test('has its deletion time and original path in its path on disk', async () => {
    const { services, clock } = await createFixture();

    const { livePaths, trashPaths } = await listStoredPaths(services);

    expect(livePaths).toEqual([]);
    expect(trashPaths.map((path) => path.replace(/-[\da-f-]{36}\//, '/'))).toEqual(
      GROUP_PATHS.map((path) => `.sealfolio-trash/${clock.getTimeMs()}-${type}-2/${path}`),
    );
  });

  test('is one entry of Trash', async () => {
    const fixture = await createFixture();

    expect(await listTrashNames(fixture.services)).toEqual([fixture[type].name]);
  });

  test('is absent from Index totals, Search and Favorites', async () => {
    const { services, storagePaths } = await createFixture();

    const totals = await getSubtreeTotals(services.database, storagePaths.appPublicDirectory);

    expect(totals.fileCount).toBe(0);
    expect(
      await listScopeNames(services, { type: 'search', query: 'a.jpg', filter: 'all' }),
    ).toEqual([]);
    expect(await listScopeNames(services, { type: 'favorites' })).toEqual([]);
  });
});

test.each(['appPublic', 'private', 'pictures'])(
  'the trash of %s is inside it and has .nomedia',
  async (directoryId) => {
    const { services, fileStore } = await createTestServices({ isOlderDevice: true });
    const file = await addTestFile(services, 'a.jpg', { directoryId });
    const trashPath = file.path.replace(file.name, '.sealfolio-trash');

    await trashEntry(services, file);

    expect((await getFile(services.database, file.id)).path).toContain(trashPath);
    expect(await fileStore.getFileStat(`${trashPath}/.nomedia`)).not.toBeNull();
  },
);

test('lists the latest deletion first, also when names repeat', async () => {
  const { services, clock } = await createTestServices();
  const oldestFile = await addTestFile(services, 'b.jpg');
  const ids: string[] = [];
  for (const getNextFile of [
    () => addTestFile(services, 'a.jpg'),
    () => addTestFile(services, 'a.jpg'),
    () => oldestFile,
  ]) {
    const file = await getNextFile();
    clock.advanceTime(1000);
    await trashEntry(services, file);
    ids.unshift(file.id);
  }

  const files = await listFilePage(services.database, {
    scope: { type: 'trash' },
    sort: { field: 'date', isDescending: true },
    limit: 10,
  });

  expect(files.map(({ id }) => id)).toEqual(ids);
});

test('a trashed directory accepts no new file', async () => {
  const { services } = await createTestServices();
  const directory = await createDirectory(services, 'appPublic', 'Tax');
  await trashEntry(services, directory);

  await expect(addTestFile(services, 'a.jpg', { directoryId: directory.id })).rejects.toMatchObject(
    { code: 'directoryNotFound' },
  );
});

describe('plaintext', () => {
  async function createMixedDirectory() {
    const { services, fileStore } = await createTestServices();
    const { directory } = await addFileGroup(services);
    await fileStore.createDirectory(`${directory.path}/Scans`);
    await fileStore.writeBytes(`${directory.path}/Scans/b.jpg`, createTestImage());
    await fileStore.writeBytes(`${directory.path}/.hidden.jpg`, createTestImage());
    return { services, directory };
  }

  test('is deleted permanently', async () => {
    const { services } = await createTestServices();

    await trashEntry(services, await addExternalFile(services, 'a.jpg', createTestImage()));

    expect(await findPlaintextPaths(services)).toEqual([]);
    expect(await listTrashNames(services)).toEqual([]);
  });

  test('leaves its signature to its encrypted copy', async () => {
    const { services } = await createTestServices();
    await addTestFile(services, 'a.jpg');
    await addExternalFile(services, 'a.jpg.sig', '');

    await trashEntry(services, await addExternalFile(services, 'a.jpg', createTestImage()));

    expect(await listFileNames(services)).toEqual(['a.jpg.asc', 'a.jpg.sig']);
  });

  test('inside a directory is counted, also when it is hidden or not indexed', async () => {
    const { services, directory } = await createMixedDirectory();

    const { plaintextPaths } = await countDeletion(services, selectDirectory(directory));

    expect(plaintextPaths.size).toBe(2);
  });

  test('inside a directory is deleted permanently while the rest is trashed', async () => {
    const { services, directory } = await createMixedDirectory();

    await trashEntry(services, directory);

    expect(await findPlaintextPaths(services)).toEqual([]);
    expect((await listStoredPaths(services)).trashPaths).toHaveLength(GROUP_PATHS.length);
  });

  test('that the confirmation did not count stops the deletion of its directory', async () => {
    const { services, directory } = await createMixedDirectory();

    await expect(trashDirectory(services, directory.id, NOTHING_CONFIRMED)).rejects.toMatchObject({
      code: 'plaintextUnconfirmed',
    });

    expect(await findPlaintextPaths(services)).toHaveLength(2);
  });

  test('that replaced ciphertext since the last scan is neither trashed nor deleted', async () => {
    const { services, fileStore } = await createTestServices();
    const file = await addTestFile(services, 'a.jpg');
    await fileStore.writeBytes(file.path, createTestImage());

    await expect(trashFile(services, file.id, NOTHING_CONFIRMED)).rejects.toMatchObject({
      code: 'plaintextUnconfirmed',
    });

    expect(await findPlaintextPaths(services)).toEqual([file.path]);
  });
});

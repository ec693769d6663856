import { MAX_DIRECTORY_DEPTH } from '@/constants/limits';
import { listDirectorySummaries } from '@/database/directories';
import { getFile } from '@/database/files/fileLookups';
import { setFavorite } from '@/services/favorites/setFavorite';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { addTestFile, listPathsBelow } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { listScopeNames } from '@test/support/testTrash';

import { createDirectory, ensureDirectoryPath } from '../createDirectory';
import { deleteDirectory } from '../deleteDirectory';
import { moveDirectory, renameDirectory } from '../moveDirectory';

async function createTree(location = 'appPublic') {
  const context = await createTestServices();
  const parent = await createDirectory(context.services, location, 'Tax 📁');
  const child = await createDirectory(context.services, parent.id, '2026');
  const file = await addTestFile(context.services, 'a.jpg', { directoryId: child.id });
  return { ...context, database: context.services.database, parent, child, file };
}

test('counts nested files, and not those of a sibling with the same prefix', async () => {
  const { services, database } = await createTree();
  const sibling = await createDirectory(services, 'appPublic', 'tax 📁');
  await addTestFile(services, 'Folder.note.txt', { directoryId: sibling.id, content: 'Text' });

  expect(await listDirectorySummaries(database, 'appPublic')).toMatchObject([
    { name: 'Tax 📁', fileCount: 1, hasNote: false },
    { name: 'tax 📁 (2)', fileCount: 1, hasNote: true },
  ]);
});

test.each(['Archive', 'TAX 📁'])(
  'a rename to %s changes the path of nested files',
  async (name) => {
    const { services, database, fileStore, storagePaths, parent, file } = await createTree();

    await renameDirectory(services, parent.id, name);

    const { path } = await getFile(database, file.id);
    expect(path).toBe(`${storagePaths.appPublicDirectory}/${name}/2026/a.jpg.asc`);
    expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toEqual([path]);
  },
);

test('refuses to move a directory into its own child', async () => {
  const { services, parent, child } = await createTree();

  await expect(moveDirectory(services, parent.id, child.id)).rejects.toMatchObject({
    code: 'directoryMovedIntoItself',
  });
});

test('moves a tree to another location', async () => {
  const { services, database, fileStore, storagePaths, parent, file } = await createTree();

  const target = await moveDirectory(services, parent.id, 'private');

  expect((await getFile(database, file.id)).path).toBe(`${target.path}/2026/a.jpg.asc`);
  expect(await fileStore.listDirectory(storagePaths.appPublicDirectory)).toEqual([]);
});

test('moves a tree past a note that another app deletes during the move', async () => {
  const { services, fileStore, parent, child } = await createTree();
  const noteOptions = { directoryId: child.id, content: 'Text' };
  const note = await addTestFile(services, 'a.jpg.asc.note.txt', noteOptions);
  // The first directory is created after the scan that precedes the move.
  jest.spyOn(fileStore, 'createDirectory').mockImplementationOnce(async (path) => {
    await fileStore.deletePath(note.path);
    return fileStore.createDirectory(path);
  });

  const target = await moveDirectory(services, parent.id, 'private');

  expect(await listPathsBelow(fileStore, target.path)).toEqual([`${target.path}/2026/a.jpg.asc`]);
});

test('moves nothing to shared storage when the tree holds plaintext', async () => {
  const { services, fileStore, storagePaths, parent, child } = await createTree('private');
  await fileStore.writeBytes(`${child.path}/z.jpg`, createTestImage());

  await expect(moveDirectory(services, parent.id, 'appPublic')).rejects.toMatchObject({
    code: 'directoryHasPlaintext',
  });

  expect(await fileStore.listDirectory(storagePaths.appPublicDirectory)).toEqual([]);
});

test('refuses a path past the depth limit before creating any of it', async () => {
  const { services, database } = await createTree();
  const names = Array.from({ length: MAX_DIRECTORY_DEPTH + 1 }, () => 'a');

  await expect(ensureDirectoryPath(services, 'private', names)).rejects.toMatchObject({
    code: 'directoryTooDeep',
  });

  expect(await listDirectorySummaries(database, 'private')).toEqual([]);
});

test('resolves an imported path to existing directories, ignoring case', async () => {
  const { services, child } = await createTree();

  expect(await ensureDirectoryPath(services, 'appPublic', ['TAX 📁', '2026'])).toEqual(child);
});

test('deletes a directory with its contents', async () => {
  const { services, database, fileStore, storagePaths, parent } = await createTree();

  await deleteDirectory(services, parent.id);

  expect(await listDirectorySummaries(database, 'appPublic')).toEqual([]);
  expect(await fileStore.listDirectory(storagePaths.appPublicDirectory)).toEqual([]);
});

test('refuses to delete the root of a location', async () => {
  const { services } = await createTree();

  await expect(deleteDirectory(services, 'appPublic')).rejects.toThrow('location root');
});

test('follows a root path that changed between launches', async () => {
  const { adapters, storagePaths, file } = await createTree();
  const appPublicDirectory = '/storage/emulated/10/Android/media/app.sealfolio';

  const { services } = await startTestServices({
    ...adapters,
    storagePaths: { ...storagePaths, appPublicDirectory },
  });

  expect((await getFile(services.database, file.id)).path).toBe(
    `${appPublicDirectory}/Tax 📁/2026/a.jpg.asc`,
  );
});

test('a favorite directory stays one in another location', async () => {
  const { services, parent, child } = await createTree();
  await setFavorite(services, [child], true);

  await moveDirectory(services, parent.id, 'private');

  expect(await listScopeNames(services, { type: 'favorites' })).toEqual([child.name]);
});

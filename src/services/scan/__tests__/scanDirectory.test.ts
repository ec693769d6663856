import { listDirectorySummaries, listSubtree } from '@/database/directories';
import { findFile } from '@/database/files/fileLookups';
import { createDirectory, ensureDirectoryPath } from '@/services/directories/createDirectory';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { replaceFile } from '@/services/files/replaceFile';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';
import { createTestServices, restartWithoutDatabase } from '@test/support/createTestServices';
import { addTestFile, listFileNames, listFiles, modifyByte } from '@test/support/testFiles';

import { scanDirectory } from '../scanDirectory';

async function createIndexedPhoto() {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'a.jpg');
  return { ...context, file, rootPath: context.storagePaths.appPublicDirectory };
}

async function describeTree(services: Services) {
  const directories = await listSubtree(services.database, 'appPublic');
  const files = (await Promise.all(directories.map(({ id }) => listFiles(services, id)))).flat();
  return {
    directoryPaths: directories.map(({ path }) => path),
    files: files.map(({ path, kind, encrypted, capturedAt, hasNote, noteTargetType }) => ({
      path,
      kind,
      encrypted,
      capturedAt,
      hasNote,
      noteTargetType,
    })),
  };
}

test('rebuilds directories, files and note attachments after the database is lost', async () => {
  const context = await createTestServices();
  const { id: directoryId } = await ensureDirectoryPath(context.services, 'appPublic', [
    'Tax',
    '2026',
  ]);
  await createDirectory(context.services, 'appPublic', 'Empty');
  const photo = await addTestFile(context.services, '2027-01-09 14-32-05.jpg', { directoryId });
  await addTestFile(context.services, `${photo.name}.note.txt`, { directoryId, content: 'A' });
  await addTestFile(context.services, 'Folder.note.txt', { directoryId, content: 'B' });
  const expectedTree = await describeTree(context.services);

  const { services } = await restartWithoutDatabase(context);
  await scanDirectory(services, 'appPublic');

  expect(await describeTree(services)).toEqual(expectedTree);
});

test('marks a changed file unchecked and keeps its recorded hash', async () => {
  const { services, fileStore } = await createTestServices();
  const file = await addTestFile(services, 'a.jpg', { sign: false });
  await modifyByte(fileStore, file.path);

  await scanDirectory(services, 'appPublic');

  expect(await listFiles(services)).toMatchObject([
    { sigStatus: 'unchecked', sha256: file.sha256 },
  ]);
});

test('hides a file that vanished', async () => {
  const { services, fileStore, file } = await createIndexedPhoto();
  await fileStore.deletePath(file.path);

  await scanDirectory(services, 'appPublic');

  expect(await listFiles(services)).toEqual([]);
});

test('restores the rows of a directory that vanished and came back', async () => {
  const { services, fileStore, rootPath } = await createIndexedPhoto();
  const directory = await createDirectory(services, 'appPublic', 'Tax');
  const file = await addTestFile(services, 'b.jpg', { directoryId: directory.id });
  await fileStore.renamePath(directory.path, `${rootPath}/.hidden`);
  await scanDirectory(services, 'appPublic');
  expect(await listDirectorySummaries(services.database, 'appPublic')).toEqual([]);

  await fileStore.renamePath(`${rootPath}/.hidden`, directory.path);
  await scanDirectory(services, 'appPublic');

  expect(await findFile(services.database, file.id)).toMatchObject({ sha256: file.sha256 });
});

test('lists a file once after a case-only rename outside the app', async () => {
  const { services, fileStore, file, rootPath } = await createIndexedPhoto();
  await fileStore.renamePath(file.path, `${rootPath}/A.jpg.asc`);

  await scanDirectory(services, 'appPublic');

  expect(await listFiles(services)).toMatchObject([{ id: file.id, name: 'A.jpg.asc' }]);
});

test('a failed listing hides no file', async () => {
  const { services, fileStore } = await createIndexedPhoto();
  jest.spyOn(fileStore, 'listDirectory').mockRejectedValue(new AppError('storageFailed', 'EIO'));

  await expect(scanDirectory(services, 'appPublic')).rejects.toMatchObject({
    code: 'storageFailed',
  });

  expect(await listFileNames(services)).toEqual(['a.jpg.asc']);
});

test('a stale listing does not hide a file that was added meanwhile', async () => {
  const { services, fileStore } = await createIndexedPhoto();
  jest.spyOn(fileStore, 'listDirectory').mockResolvedValueOnce([]);

  await scanDirectory(services, 'appPublic');

  expect(await listFileNames(services)).toEqual(['a.jpg.asc']);
});

test('deletes the temporary file of an interrupted write', async () => {
  const { services, fileStore, rootPath } = await createIndexedPhoto();
  await fileStore.writeBytes(`${rootPath}/.sealfolio-partial-1`, Buffer.from('partial'));

  await scanDirectory(services, 'appPublic');

  expect(await fileStore.listDirectory(rootPath)).toMatchObject([{ name: 'a.jpg.asc' }]);
});

describe('a large directory', () => {
  async function createLargeDirectory() {
    const context = await createIndexedPhoto();
    const bytes = await context.fileStore.readBytes(context.file.path);
    for (let index = 0; index < 600; index += 1) {
      await context.fileStore.writeBytes(`${context.rootPath}/${index}.jpg.asc`, bytes);
    }
    await scanDirectory(context.services, 'appPublic');
    return context;
  }

  test.each<[string, (services: Services, file: FileEntry) => Promise<unknown>]>([
    ['adds', (services) => addTestFile(services, 'b.jpg')],
    ['renames', (services, { id }) => renameFile(services, id, 'b')],
    ['moves', (services, { id }) => moveFile(services, id, 'private')],
    [
      'replaces',
      (services, file) =>
        replaceFile(services, file, { sourcePath: file.path, hasSameContent: true }),
    ],
    ['deletes', (services, { id }) => deleteFile(services, id, { includeNotes: true })],
  ])('is not listed again after the app %s a file', async (_, changeDirectory) => {
    const { clock, file, fileStore, services } = await createLargeDirectory();
    clock.advanceTime(1000);
    await changeDirectory(services, file);
    const listDirectory = jest.spyOn(fileStore, 'listDirectory');

    await scanDirectory(services, 'appPublic');

    expect(listDirectory).not.toHaveBeenCalled();
  });

  test('is reconciled after a file is deleted outside the app', async () => {
    const { services, fileStore, file } = await createLargeDirectory();
    await fileStore.deletePath(file.path);

    await scanDirectory(services, 'appPublic');

    expect(await findFile(services.database, file.id)).toBeNull();
  });
});

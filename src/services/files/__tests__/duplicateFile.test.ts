import { getFile } from '@/database/files/fileLookups';
import { verifyFile } from '@/services/verification/verifyFile';
import { AppError } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import { readStoredContents } from '@test/support/storedContents';
import { addStoredGroup, getGroupContents } from '@test/support/storedGroup';
import { runTestBurst } from '@test/support/testCapture';
import { addExternalFile, addTestFile, listFiles, modifyByte } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

import { duplicateFile } from '../duplicateFile';

test('numbers a copy in the same directory, with its note and its signature', async () => {
  const { services } = await createTestServices();
  const { directory, photo } = await addStoredGroup(services);

  await duplicateFile(services, photo.id, directory.id);

  expect(await readStoredContents(services)).toEqual({
    ...getGroupContents('appPublic/Tax/a'),
    ...getGroupContents('appPublic/Tax/a (2)'),
  });
});

test('keeps the bytes, the date and the signature status', async () => {
  const { clock, services } = await createTestServices();
  const { id } = await addTestFile(services, 'a.jpg', { sign: true });
  await verifyFile(services, id);
  const { sha256, modifiedAt } = await getFile(services.database, id);
  clock.advanceTime(60_000);

  const copy = await duplicateFile(services, id, 'private');

  expect(copy).toMatchObject({ location: 'private', sha256, modifiedAt, sigStatus: 'valid' });
});

test('gives the copy a thumbnail without the key manager', async () => {
  const context = await createTestServices();
  const photos = await runTestBurst(context);
  context.openKeychain.setAvailability('notInstalled');

  for (const { id } of photos) await duplicateFile(context.services, id, 'private');

  expect(await listFiles(context.services, 'private')).toMatchObject([
    { thumbnailId: expect.any(String) },
  ]);
});

test.each(['photo', 'note'] as const)('copies nothing if the %s was changed', async (member) => {
  const { fileStore, services } = await createTestServices();
  const group = await addStoredGroup(services);
  await modifyByte(fileStore, group[member].path);

  await expect(duplicateFile(services, group.photo.id, 'private')).rejects.toMatchObject({
    code: 'fileInvalid',
  });
  expect(await listFiles(services, 'private')).toEqual([]);
});

test('removes the copy if its note does not fit', async () => {
  const { services } = await createTestServices();
  const { photo, note } = await addStoredGroup(services);
  const copyFile = services.fileStore.copyFile.bind(services.fileStore);
  jest.spyOn(services.fileStore, 'copyFile').mockImplementation(async (sourcePath, ...rest) => {
    if (sourcePath === note.path) throw new AppError('diskFull', `sourcePath=${sourcePath}`);
    return copyFile(sourcePath, ...rest);
  });

  await expect(duplicateFile(services, photo.id, 'private')).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(await readStoredContents(services)).toEqual(getGroupContents('appPublic/Tax/a'));
});

test('refuses plaintext', async () => {
  const { services } = await createTestServices();
  const { id } = await addExternalFile(services, 'a.jpg', createTestImage());

  await expect(duplicateFile(services, id, 'private')).rejects.toMatchObject({
    code: 'plaintextNotAllowed',
  });
});

import { getFile } from '@/database/files/fileLookups';
import { createDirectory } from '@/services/directories/createDirectory';
import { createTestServices } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  listFileNames,
  listPathsBelow,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { signBytes } from '@test/support/testKeys';

import { deleteFile } from '../deleteFile';
import { moveFile, renameFile } from '../moveFile';

async function createPhotoGroup() {
  const context = await createTestServices({ isOlderDevice: true });
  const { services, keys } = context;
  const photo = await addTestFile(services, 'a.jpg');
  const note = await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Text' });
  await addExternalFile(
    services,
    'a.jpg.sig',
    await signBytes('x', { signer: keys.owner, detached: true }),
  );
  return { ...context, photo, note };
}

function getGroupNames(stem: string): string[] {
  return [`${stem}.jpg.asc`, `${stem}.jpg.asc.note.txt.asc`, `${stem}.jpg.sig`];
}

test.each(['Lease', 'A', "100% 'x' [1] 税"])('renames the whole group to %s', async (stem) => {
  const { services, photo } = await createPhotoGroup();

  await renameFile(services, photo.id, stem);

  expect(await listFileNames(services)).toEqual(getGroupNames(stem));
});

test('keeps the note attached after a rename', async () => {
  const { services, photo, note } = await createPhotoGroup();

  const renamedPhoto = await renameFile(services, photo.id, 'Lease');

  expect(renamedPhoto.hasNote).toBe(true);
  expect(await getFile(services.database, note.id)).toMatchObject({
    noteTargetId: photo.id,
    noteTargetType: 'photo',
  });
});

test('refuses a name with a forbidden character', async () => {
  const { services, photo } = await createPhotoGroup();

  await expect(renameFile(services, photo.id, 'a/b')).rejects.toMatchObject({
    code: 'nameHasForbiddenCharacter',
  });
});

test('numbers the whole group when the target directory has its name', async () => {
  const { services, photo } = await createPhotoGroup();
  const { id: directoryId } = await createDirectory(services, 'appPublic', 'Tax');
  await addTestFile(services, 'a.jpg', { directoryId });

  await moveFile(services, photo.id, directoryId);

  expect(await listFileNames(services, directoryId)).toEqual([
    ...getGroupNames('a (2)'),
    'a.jpg.asc',
  ]);
});

test('moves the group to another location', async () => {
  const { services, fileStore, storagePaths, photo } = await createPhotoGroup();

  const movedPhoto = await moveFile(services, photo.id, 'private');

  expect(await listFileNames(services, 'private')).toEqual(getGroupNames('a'));
  expect(await fileStore.computeSha256(movedPhoto.path)).toBe(photo.sha256);
  expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toEqual([]);
});

test('refuses to move plaintext into another shared location', async () => {
  const { services } = await createPhotoGroup();
  const plaintext = await addExternalFile(services, 'b.jpg', createTestImage());

  await expect(moveFile(services, plaintext.id, 'dcim')).rejects.toMatchObject({
    code: 'plaintextNotAllowed',
  });
});

test.each([
  { includeNotes: true, expectedNames: [] },
  { includeNotes: false, expectedNames: ['a.jpg.asc.note.txt.asc'] },
])('deletes a photo with includeNotes=$includeNotes', async ({ includeNotes, expectedNames }) => {
  const { services, photo } = await createPhotoGroup();

  await deleteFile(services, photo.id, { includeNotes });

  expect(await listFileNames(services)).toEqual(expectedNames);
});

test('renames a file whose note another app has deleted since the last scan', async () => {
  const { services, fileStore } = await createTestServices();
  const photo = await addTestFile(services, 'a.jpg');
  const note = await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Note' });
  await fileStore.deletePath(note.path);

  expect(await renameFile(services, photo.id, 'b')).toMatchObject({ name: 'b.jpg.asc' });
});

test('refuses a new name that would attach a standalone note', async () => {
  const { services } = await createTestServices();
  const { id } = await addTestFile(services, 'Questions.txt', { content: 'Text' });

  await expect(renameFile(services, id, 'Folder.note')).rejects.toMatchObject({
    code: 'noteTitleReserved',
  });
});

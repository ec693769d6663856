import { MIN_FREE_BYTES } from '@/constants/limits';
import { listChildDirectories } from '@/database/directories';
import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { renameDirectory } from '@/services/directories/moveDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { joinPath } from '@/utils/paths';
import {
  createTestServices,
  restartWithoutDatabase,
  type TestContext,
} from '@test/support/createTestServices';
import {
  addSampleTree,
  backUpToDrive,
  copyDrive,
  countPendingFiles,
  createNewInstall,
  describeTree,
  getDriveObjectPath,
  restoreFromDrive,
} from '@test/support/testBackup';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
  listFiles,
  listPathsBelow,
  modifyByte,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, signBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';

const GROUP_AFTER_CONFLICT = [
  'Lease (2).jpg.asc',
  'Lease (2).jpg.asc.note.txt.asc',
  'Lease (2).jpg.sig',
  'Lease.jpg.asc',
];

/** Backs up `Lease.jpg.asc` with a note and a detached signature. */
async function backUpGroup() {
  const source = await createTestServices();
  const { keys, services } = source;
  const photo = await addTestFile(services, 'Lease.jpg');
  const note = await addTestFile(services, 'Lease.jpg.asc.note.txt', { content: 'Page 1' });
  await addExternalFile(
    services,
    'Lease.jpg.sig',
    await signBytes(createTestImage(), { signer: keys.owner, detached: true }),
  );
  await backUpToDrive(source);
  return { source, photo, note };
}

async function backUpSampleTree(): Promise<TestContext> {
  const source = await createTestServices();
  const { photo } = await addSampleTree(source);
  // The capture time is then in the index only.
  await renameFile(source.services, photo.id, 'Christmas');
  await backUpToDrive(source);
  return source;
}

test('gives an empty install the same tree, hashes, attachments, dates and favorites', async () => {
  const source = await backUpSampleTree();
  const target = await createNewInstall(source);

  expect(await restoreFromDrive(target)).toEqual({
    restoredCount: 5,
    skippedCount: 0,
    failures: [],
  });
  expect(await describeTree(target)).toEqual(await describeTree(source));
  expect(await countPendingFiles(target)).toBe(0);
});

test('brings back favorites and dates after the loss of the database', async () => {
  const source = await backUpSampleTree();
  const target = await restartWithoutDatabase(source);

  expect(await restoreFromDrive(target)).toMatchObject({ restoredCount: 0, skippedCount: 5 });
  expect(await describeTree(target)).toEqual(await describeTree(source));
});

test('records the own hash of a message that the backup had to encrypt again', async () => {
  const source = await createTestServices();
  const message = await encryptBytes('Policy', { recipients: [source.keys.owner], armor: true });
  const { path } = await addExternalFile(
    source.services,
    'a.txt.asc',
    concatBytes(message, 'Footer'),
  );
  await backUpToDrive(source);
  const target = await restartWithoutDatabase(source);

  await restoreFromDrive(target);

  const sha256 = await target.fileStore.computeSha256(path);
  expect(await listFiles(target.services)).toMatchObject([{ sha256 }]);
});

test('offers the earlier backup after an empty install has backed up', async () => {
  const target = await createNewInstall(await backUpSampleTree());
  await backUpToDrive(target);

  expect(await restoreFromDrive(target, 1)).toMatchObject({ restoredCount: 5 });
});

test('changes nothing when repeated after the user moved, renamed and unstarred', async () => {
  const target = await createNewInstall(await backUpSampleTree());
  const { services } = target;
  await restoreFromDrive(target);
  const tax = await ensureDirectoryPath(services, 'appPublic', ['Tax', '2026']);
  await setFavorite(services, [tax, ...(await listFiles(services, tax.id))], false);
  for (const { id } of await listFiles(services)) await moveFile(services, id, 'private');
  for (const { id, name } of await listChildDirectories(services.database, 'appPublic')) {
    await renameDirectory(services, id, `Old ${name}`);
  }
  const expectedTree = await describeTree(target);

  expect(await restoreFromDrive(target)).toEqual({
    restoredCount: 0,
    skippedCount: 5,
    failures: [],
  });
  expect(await describeTree(target)).toEqual(expectedTree);
});

test('renames a whole group on a conflict, once', async () => {
  const target = await createNewInstall((await backUpGroup()).source);
  const existingFile = await addTestFile(target.services, 'Lease.jpg');

  await restoreFromDrive(target);
  await restoreFromDrive(target);

  expect(await listFileNames(target.services)).toEqual(GROUP_AFTER_CONFLICT);
  expect(await target.fileStore.computeSha256(existingFile.path)).toBe(existingFile.sha256);
});

test.each([
  ['damaged', 'backupObjectDamaged'],
  ['missing', 'backupObjectMissing'],
])('names a %s object, restores the rest and completes the group later', async (fault, code) => {
  const { source, photo } = await backUpGroup();
  const target = await createNewInstall(source);
  const path = getDriveObjectPath(photo);
  await addTestFile(target.services, 'Lease.jpg');
  await (fault === 'damaged'
    ? modifyByte(target.fileStore, path)
    : target.fileStore.deletePath(path));

  expect(await restoreFromDrive(target)).toMatchObject({
    restoredCount: 2,
    failures: [{ path: 'appPublic/Lease.jpg.asc', error: { code } }],
  });
  await copyDrive(source, target);
  await restoreFromDrive(target);
  expect(await listFileNames(target.services)).toEqual(GROUP_AFTER_CONFLICT);
});

test('gives a vanished photo its name and its note back', async () => {
  const { source, photo } = await backUpGroup();
  const expectedTree = await describeTree(source);
  await source.fileStore.deletePath(photo.path);

  await restoreFromDrive(source);

  expect(await describeTree(source)).toEqual(expectedTree);
});

test('attaches a deleted note to its photo after that was moved and renamed', async () => {
  const { source, photo, note } = await backUpGroup();
  await deleteFile(source.services, note.id, { includeNotes: false });
  await moveFile(source.services, photo.id, 'private');
  await renameFile(source.services, photo.id, 'Flat');

  await restoreFromDrive(source);

  expect(await listFileNames(source.services, 'private')).toContain('Flat.jpg.asc.note.txt.asc');
});

test('adds the good copy beside a damaged file', async () => {
  const { source, photo } = await backUpGroup();
  await modifyByte(source.fileStore, photo.path);

  expect(await restoreFromDrive(source)).toMatchObject({ restoredCount: 1 });
  expect(await restoreFromDrive(source)).toMatchObject({ restoredCount: 0 });
});

test('restores each of two files that have the same bytes', async () => {
  const source = await createTestServices();
  const { path } = await addTestFile(source.services, 'A.jpg');
  await addExternalFile(source.services, 'B.jpg.asc', await source.fileStore.readBytes(path));
  await backUpToDrive(source);
  const target = await createNewInstall(source);

  await restoreFromDrive(target);
  await restoreFromDrive(target);

  expect(await listFileNames(target.services)).toEqual(['A.jpg.asc', 'B.jpg.asc']);
});

test.each([
  { location: 'appPublic', name: 'Scan.jpg.gpg', plaintextCount: 0 },
  { location: 'private', name: 'Scan.jpg', plaintextCount: 1 },
])('restores plaintext from $location as $name', async ({ location, name, plaintextCount }) => {
  const source = await createTestServices();
  const file = await addExternalFile(source.services, 'Scan.jpg', createTestImage());
  await moveFile(source.services, file.id, location);
  await backUpToDrive(source);
  const target = await createNewInstall(source);

  await restoreFromDrive(target);
  await restoreFromDrive(target);

  expect(await listFileNames(target.services, location)).toEqual([name]);
  expect(await findPlaintextPaths(target.services)).toHaveLength(plaintextCount);
});

test('brings the encrypted files of a shared location to a device that lacks it', async () => {
  const source = await createTestServices({ isOlderDevice: true });
  const { device, fileStore, keys, storagePaths } = source;
  await device.requestStoragePermission();
  const downloadPath = storagePaths.legacyDirectories?.download ?? '';
  const ciphertext = await encryptBytes(createTestImage(), { recipients: [keys.owner] });
  await fileStore.writeBytes(joinPath(downloadPath, 'Lease.jpg.gpg'), ciphertext);
  await fileStore.writeBytes(joinPath(downloadPath, 'Holiday.jpg'), createTestImage());
  await backUpToDrive(source);
  const target = await createNewInstall(source);

  await restoreFromDrive(target);

  const { id } = await ensureDirectoryPath(target.services, 'appPublic', ['Download']);
  expect(await listFileNames(target.services, id)).toEqual(['Lease.jpg.gpg']);
  expect(await countPendingFiles(source)).toBe(0);
});

test('adds nothing when the files do not fit', async () => {
  const target = await createNewInstall(await backUpSampleTree());
  target.fileStore.setFreeBytes(MIN_FREE_BYTES + 1000);

  await expect(restoreFromDrive(target)).rejects.toMatchObject({ code: 'restoreNeedsSpace' });
  expect(await describeTree(target)).toEqual([]);
});

test('restores after another app has deleted the public directory itself', async () => {
  const context = await createTestServices();
  const { services, fileStore, storagePaths } = context;
  const { path } = await addTestFile(services, 'Lease.jpg');
  await backUpToDrive(context);
  await fileStore.deletePath(storagePaths.appPublicDirectory);

  await restoreFromDrive(context);

  expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toEqual([path]);
});

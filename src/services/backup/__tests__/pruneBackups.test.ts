import { planPrune, pruneBackups } from '@/services/backup/pruneBackups';
import { deleteFile } from '@/services/files/deleteFile';
import { renameFile } from '@/services/files/moveFile';
import { createTestServices } from '@test/support/createTestServices';
import {
  backUpToDrive,
  copyDrive,
  createNewInstall,
  getDriveObjectPath,
  getPrunePlan,
  listDrivePaths,
  restoreFromDrive,
} from '@test/support/testBackup';
import { addTestFile, modifyByte } from '@test/support/testFiles';

/** Makes a backup of two files, and a second one after one was deleted and the other renamed. */
async function createTwoBackups() {
  const context = await createTestServices();
  const { services } = context;
  const keptFile = await addTestFile(services, 'Kept.jpg');
  const deletedFile = await addTestFile(services, 'Deleted.jpg');
  await backUpToDrive(context);
  await deleteFile(services, deletedFile.id, { includeNotes: true });
  await renameFile(services, keptFile.id, 'Renamed');
  await backUpToDrive(context);
  return { ...context, keptFile };
}

test('names the file that loses its last copy, and keeps only the latest backup', async () => {
  const context = await createTwoBackups();
  const [, latestManifestPath] = await listDrivePaths(context, 'manifests');

  const plan = await getPrunePlan(context);
  await pruneBackups(context.services, plan);

  expect(plan.lostFiles).toEqual([{ path: 'appPublic/Deleted.jpg.asc', hasOtherVersion: false }]);
  expect(await listDrivePaths(context, 'manifests')).toEqual([latestManifestPath]);
  expect(await listDrivePaths(context, 'objects')).toEqual([getDriveObjectPath(context.keptFile)]);
});

test('keeps the backup written last although the clock was set back', async () => {
  const context = await createTwoBackups();
  const newFile = await addTestFile(context.services, 'New.jpg');
  context.clock.setTimeMs(0);
  await backUpToDrive(context);

  expect((await getPrunePlan(context)).removedObjectHashes).not.toContain(newFile.sha256);
});

test('touches only the backups that this install wrote or restored', async () => {
  const context = await createNewInstall(await createTwoBackups());
  await restoreFromDrive(context);
  await backUpToDrive(context);
  const [foreignPath, , writtenPath] = await listDrivePaths(context, 'manifests');

  await pruneBackups(context.services, await getPrunePlan(context));

  expect(await listDrivePaths(context, 'manifests')).toEqual([foreignPath, writtenPath]);
  expect(await listDrivePaths(context, 'objects')).toHaveLength(2);
});

test('keeps an object that a backup of another install names, also one made after the plan', async () => {
  const context = await createTwoBackups();
  const stalePlan = await getPrunePlan(context);
  const otherInstall = await createNewInstall(context);
  await restoreFromDrive(otherInstall, 1);
  await backUpToDrive(otherInstall);
  await copyDrive(otherInstall, context);

  await expect(pruneBackups(context.services, stalePlan)).rejects.toMatchObject({
    code: 'backupChanged',
  });
  expect(await getPrunePlan(context)).toMatchObject({ removedObjectHashes: [], lostFiles: [] });
});

test.each([0, 1])('plans no removal while manifest %i is unreadable', async (index) => {
  const context = await createTwoBackups();
  await modifyByte(context.fileStore, (await listDrivePaths(context, 'manifests'))[index] ?? '');

  expect(await planPrune(context.services)).toMatchObject({
    unreadableManifests: [{ error: { code: 'manifestInvalid' } }],
  });
});

import { getCurrentDestination } from '@/database/backup/destinations';
import { chooseDestination } from '@/services/backup/chooseDestination';
import { fetchBackupObject } from '@/services/backup/fetchBackupObject';
import { runBackup } from '@/services/backup/runBackup';
import { renameFile } from '@/services/files/moveFile';
import { AppError, OperationCanceled } from '@/utils/errors';
import { getBaseName, joinPath } from '@/utils/paths';
import {
  createTestServices,
  restartWithoutDatabase,
  type TestContext,
} from '@test/support/createTestServices';
import {
  addSampleTree,
  BACKUP_PATH,
  backUpToDrive,
  chooseDrive,
  countPendingFiles,
  getDriveObjectPath,
  listDrivePaths,
  openTestBackup,
} from '@test/support/testBackup';
import { addExternalFile, addTestFile, listPathsBelow, modifyByte } from '@test/support/testFiles';
import { createTestImage, PLAINTEXT_MARKER } from '@test/support/testImages';

/** Runs a backup and counts its copies and hashes, without those of the manifest. */
async function countBackupWork(context: TestContext) {
  jest.restoreAllMocks();
  const copySpy = jest.spyOn(context.documentStore, 'copyFromPath');
  // The fake provider hashes through the file store, so this sees both sides.
  const hashSpy = jest.spyOn(context.fileStore, 'computeSha256');
  await backUpToDrive(context);
  return { copyCount: copySpy.mock.calls.length - 1, hashCount: hashSpy.mock.calls.length - 2 };
}

async function createBackedUpContext() {
  const context = await createTestServices();
  const tree = await addSampleTree(context);
  const plaintextFile = await addExternalFile(context.services, 'Scan.jpg', createTestImage());
  await backUpToDrive(context);
  return { ...context, ...tree, plaintextFile };
}

async function listManifestPaths(context: TestContext): Promise<string[]> {
  return (await openTestBackup(context)).manifest.files.map(({ path }) => path).sort();
}

test('shows no name and no plaintext at the destination', async () => {
  const { fileStore } = await createBackedUpContext();

  const paths = await listPathsBelow(fileStore, BACKUP_PATH);
  const contents = await Promise.all(paths.map((path) => fileStore.readBytes(path)));

  const text = paths.join() + Buffer.concat(contents).toString('latin1');
  expect(paths).toHaveLength(7);
  expect(text).not.toMatch(/Receipt|Passport|Scan\.jpg|Health/);
  expect(text).not.toContain(PLAINTEXT_MARKER);
});

test('copies and hashes no file when nothing has changed or a file was renamed', async () => {
  const context = await createBackedUpContext();

  expect(await countBackupWork(context)).toEqual({ copyCount: 0, hashCount: 0 });
  await renameFile(context.services, context.receipt.id, 'Invoice');
  expect(await countBackupWork(context)).toEqual({ copyCount: 0, hashCount: 0 });
  expect(await listManifestPaths(context)).toContain('appPublic/Tax/2026/Invoice.jpg.asc');
  expect(await listDrivePaths(context, 'manifests')).toHaveLength(3);
});

test('copies and reads back one object after one new photo', async () => {
  const context = await createBackedUpContext();
  await addTestFile(context.services, 'New.jpg');

  expect(await countBackupWork(context)).toEqual({ copyCount: 1, hashCount: 1 });
});

test('lists each directory of the destination at most once', async () => {
  const context = await createBackedUpContext();
  for (let index = 0; index < 40; index += 1) await addTestFile(context.services, `${index}.jpg`);
  await backUpToDrive(context);
  await addTestFile(context.services, 'New.jpg');
  const listSpy = jest.spyOn(context.documentStore, 'listDirectory');

  await backUpToDrive(context);

  const uris = listSpy.mock.calls.map(([uri]) => uri);
  expect(uris).toEqual([...new Set(uris)]);
});

test.each(['vanished', 'was truncated'])('copies an object again that %s', async (fault) => {
  const context = await createBackedUpContext();
  const { fileStore, receipt } = context;
  const path = getDriveObjectPath(receipt);
  await (fault === 'vanished'
    ? fileStore.deletePath(path)
    : fileStore.writeBytes(path, new Uint8Array(9)));

  expect(await countBackupWork(context)).toMatchObject({ copyCount: 1 });
  expect(await fileStore.computeSha256(path)).toBe(receipt.sha256);
});

test('verifies objects before a reinstall reuses them, and deletes no damaged one', async () => {
  const context = await createBackedUpContext();
  const { fileStore, plaintextFile, receipt } = context;
  const path = getDriveObjectPath(receipt);
  await modifyByte(fileStore, path);
  await fileStore.deletePath(plaintextFile.path);

  expect(await countBackupWork(await restartWithoutDatabase(context))).toMatchObject({
    copyCount: 1,
  });
  expect(await fileStore.computeSha256(path)).toBe(receipt.sha256);
  expect(await listDrivePaths(context, 'objects')).toContain(`${path}.damaged`);
});

test.each(['receipt', 'plaintextFile'] as const)(
  'names a damaged %s and keeps pointing to its good copy',
  async (fileKey) => {
    const context = await createBackedUpContext();
    const { name, path, modifiedAt } = context[fileKey];
    const sha256 = await context.fileStore.computeSha256(path);
    await modifyByte(context.fileStore, path);

    const { failures } = await backUpToDrive(context);

    const error = { code: 'backupSourceDamagedCopyKept' };
    expect(failures).toMatchObject([{ path: expect.stringContaining(name), error }]);
    expect((await openTestBackup(context)).manifest.files).toContainEqual(
      expect.objectContaining({ path: failures[0]?.path, sha256, modifiedAt }),
    );
  },
);

test('names a damaged file that has no good copy, and backs up the others', async () => {
  const context = await createTestServices();
  await modifyByte(context.fileStore, (await addSampleTree(context)).photo.path);

  const result = await backUpToDrive(context);

  expect(result).toMatchObject({
    fileCount: 4,
    failures: [{ error: { code: 'backupSourceDamaged' } }],
  });
  expect(await listDrivePaths(context, 'objects')).toHaveLength(4);
  expect(await countPendingFiles(context)).toBe(1);
});

test('keeps no object that the drive stored incorrectly', async () => {
  const context = await createTestServices();
  await addTestFile(context.services, 'Lease.jpg');
  jest.spyOn(context.documentStore, 'copyFromPath').mockResolvedValueOnce();

  const { failures } = await backUpToDrive(context);

  expect(failures).toMatchObject([{ error: { code: 'backupCopyMismatch' } }]);
  expect(await listDrivePaths(context, 'objects')).toEqual([]);
});

test('scans first, and names a new directory that it cannot read', async () => {
  const context = await createTestServices();
  const { fileStore, storagePaths } = context;
  for (const name of ['Readable', 'Unreadable']) {
    const path = joinPath(storagePaths.appPublicDirectory, name);
    await fileStore.createDirectory(path);
    await fileStore.writeBytes(joinPath(path, 'Scan.jpg'), createTestImage());
  }
  const listDirectory = fileStore.listDirectory.bind(fileStore);
  jest.spyOn(fileStore, 'listDirectory').mockImplementation(async (path) => {
    if (getBaseName(path) === 'Unreadable') throw new AppError('storageFailed', `path=${path}`);
    return listDirectory(path);
  });

  const { failures } = await backUpToDrive(context);

  expect(failures).toMatchObject([{ path: 'appPublic/Unreadable' }]);
  expect(await listManifestPaths(context)).toEqual(['appPublic/Readable/Scan.jpg']);
});

test.each([
  ['missing', 'backupDriveMissing'],
  ['revoked', 'backupAccessRevoked'],
] as const)('reports access that becomes %s during a copy', async (access, code) => {
  const context = await createTestServices();
  const { documentStore, services } = context;
  await addSampleTree(context);
  await chooseDrive(context);
  services.maintenanceRunner.state.subscribe(({ task }) => {
    if (task?.completedCount === 2) documentStore.access = access;
  });

  await expect(runBackup(services)).rejects.toMatchObject({ code });
  await expect(runBackup(services)).rejects.toMatchObject({ code });
});

test('reports a full drive and leaves no partial object', async () => {
  const context = await createTestServices();
  await addSampleTree(context);
  context.documentStore.freeBytes = 100;

  await expect(backUpToDrive(context)).rejects.toMatchObject({ code: 'backupDriveFull' });
  expect(await listPathsBelow(context.fileStore, BACKUP_PATH)).toEqual([]);
  expect(await getCurrentDestination(context.services.database)).toMatchObject({
    errorCode: 'backupDriveFull',
  });
});

test('continues a stopped backup, and counts no file as backed up without a manifest', async () => {
  const context = await createTestServices();
  const { maintenanceRunner } = context.services;
  await addSampleTree(context);
  const removeListener = maintenanceRunner.state.subscribe(({ task }) => {
    if (task?.completedCount === 3) maintenanceRunner.stopTask();
  });

  await expect(backUpToDrive(context)).rejects.toBeInstanceOf(OperationCanceled);
  removeListener();

  expect(await countPendingFiles(context)).toBe(5);
  expect(await countBackupWork(context)).toEqual({ copyCount: 2, hashCount: 2 });
  expect(await countPendingFiles(context)).toBe(0);
});

test('refuses a destination that uninstalling would delete', async () => {
  const { services, storagePaths, systemPicker } = await createTestServices();
  const documentId = `primary:Android/media/${getBaseName(storagePaths.appPublicDirectory)}`;
  const uri = `content://fake.documents/tree/${encodeURIComponent(documentId)}`;
  systemPicker.queueDirectory({ uri, name: 'App' });

  await expect(chooseDestination(services)).rejects.toMatchObject({ code: 'backupInsideApp' });
});

test.each(['receipt', 'plaintextFile'] as const)(
  'fetches the stored bytes of a %s',
  async (fileKey) => {
    const context = await createBackedUpContext();
    const { fileStore, services } = context;
    const sha256 = await fileStore.computeSha256(context[fileKey].path);

    const fetchedSha256 = await services.plaintextStore.withWorkingFile(async (path) => {
      await fetchBackupObject(services, sha256, path);
      return fileStore.computeSha256(path);
    });

    expect(fetchedSha256).toBe(sha256);
  },
);

import { getBackupTotals } from '@/database/backup/coverage';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile } from '@/services/files/moveFile';
import { replaceEncryptedFile } from '@/services/files/replaceFile';
import { scanDirectory } from '@/services/scan/scanDirectory';
import { getOwnerEncryptOptions } from '@/services/settings/encryptOptions';
import { trashDirectory, trashFile } from '@/services/trash/moveToTrash';
import { createTestServices } from '@test/support/createTestServices';
import {
  addSampleTree,
  backUpToDrive,
  chooseDrive,
  countPendingFiles,
  restoreFromDrive,
} from '@test/support/testBackup';
import { addExternalFile, addTestFile } from '@test/support/testFiles';

const DELETE_OPTIONS = { includeNotes: true };

async function createBackedUpContext() {
  const context = await createTestServices();
  const tree = await addSampleTree(context);
  await backUpToDrive(context);
  return { ...context, ...tree };
}

type Context = Awaited<ReturnType<typeof createBackedUpContext>>;

function editNote({ note, services }: Context) {
  return replaceEncryptedFile(services, note, {
    input: { bytes: Buffer.from('Edited') },
    encryptOptions: getOwnerEncryptOptions(services.settingsStore),
    hasSameContent: false,
  });
}

async function removePhotoFromDisk({ fileStore, photo, services }: Context) {
  await fileStore.deletePath(photo.path);
  await scanDirectory(services, photo.directoryId);
}

test.each<[number, string, (context: Context) => Promise<unknown>]>([
  [1, 'a new photo', ({ services }) => addTestFile(services, 'New.jpg')],
  [1, 'an edit', editNote],
  [
    1,
    'an outside change to plaintext',
    ({ services, photo }) => addExternalFile(services, photo.name, 'A'),
  ],
  [0, 'a move', ({ services, receipt }) => moveFile(services, receipt.id, 'private')],
  [0, 'a deletion', ({ services, receipt }) => deleteFile(services, receipt.id, DELETE_OPTIONS)],
  [0, 'an outside deletion', removePhotoFromDisk],
  [0, 'choosing the same destination', (context) => chooseDrive(context)],
  [5, 'choosing another destination', (context) => chooseDrive(context, 'SD card')],
])(
  'counts %i files as not backed up after %s',
  async (expectedCount, _description, applyChange) => {
    const context = await createBackedUpContext();

    await applyChange(context);

    expect(await countPendingFiles(context)).toBe(expectedCount);
  },
);

test('leaves the trash out of the count, the backup and the files that a restore skips', async () => {
  const context = await createBackedUpContext();
  const { services, tax } = context;
  const options = { noteIds: new Set<string>(), plaintextPaths: new Set<string>() };
  await trashFile(services, (await addTestFile(services, 'New.jpg')).id, options);
  await trashDirectory(services, tax.id, options);

  expect(await countPendingFiles(context)).toBe(0);
  expect(await backUpToDrive(context)).toEqual({ fileCount: 2, failures: [] });
  expect(await restoreFromDrive(context, 1)).toMatchObject({ restoredCount: 3 });
});

test('counts without the table of files', async () => {
  const { services, sqlConnection } = await createBackedUpContext();
  await addTestFile(services, 'New.jpg');

  await sqlConnection.executeScript('ALTER TABLE files RENAME TO unavailable_files');

  expect(await getBackupTotals(services.database, ['appPublic'])).toMatchObject({
    fileCount: 5,
    pendingCount: 1,
  });
});

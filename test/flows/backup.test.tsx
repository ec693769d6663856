import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { deleteFile } from '@/services/files/deleteFile';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { openRoute, renderApp } from '@test/support/renderApp';
import {
  backUpToDrive,
  createNewInstall,
  getDriveObjectPath,
  listDrivePaths,
  queueDrive,
} from '@test/support/testBackup';
import { addTestFile, listFiles, modifyByte } from '@test/support/testFiles';
import { pressButton } from '@test/support/userActions';

async function createBackedUpContext() {
  const context = await createTestServices();
  const lease = await addTestFile(context.services, 'Lease.jpg');
  await addTestFile(context.services, 'Receipt.jpg');
  await backUpToDrive(context);
  return { ...context, lease };
}

async function renderBackupScreen({ services }: TestContext): Promise<void> {
  await renderApp(services);
  await openRoute('/backup');
}

test('sets up a backup from the summary card', async () => {
  const context = await createTestServices();
  await addTestFile(context.services, 'Lease.jpg');
  await queueDrive(context);
  await renderApp(context.services);
  expect(await screen.findByText(/no backup/)).toBeOnTheScreen();

  await pressButton('Back up');
  await pressButton('Choose backup folder');

  expect(await screen.findByText('All files are backed up')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText(/all backed up/)).toBeOnTheScreen();
});

test.each([
  [{ access: 'missing' }, 'backupDriveMissing', 'Try again'],
  [{ access: 'revoked' }, 'backupAccessRevoked', 'Choose backup folder'],
  [{ freeBytes: 0 }, 'backupDriveFull', 'Try again'],
] as const)('explains a drive with %j', async (driveState, code, actionLabel) => {
  const context = await createBackedUpContext();
  Object.assign(context.documentStore, driveState);
  await expect(backUpToDrive(context)).rejects.toMatchObject({ code });

  await renderBackupScreen(context);

  expect(await screen.findByText(ERROR_MESSAGES[code])).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: actionLabel })).toBeOnTheScreen();
});

test('shows the progress of any task and stops it', async () => {
  const context = await createBackedUpContext();
  const task = context.services.maintenanceRunner.runTask(
    'keyRotation',
    ({ signal, onProgress }) => {
      onProgress({ completedCount: 4, totalCount: 6 });
      return new Promise((resolve) => signal.addEventListener('abort', () => resolve('stopped')));
    },
  );
  await renderBackupScreen(context);

  expect(await screen.findByText('4 of 6 files moved')).toBeOnTheScreen();
  await pressButton('Stop');
  expect(await task).toBe('stopped');
});

test('names the file that loses its last copy before it removes old copies', async () => {
  const context = await createBackedUpContext();
  await deleteFile(context.services, context.lease.id, { includeNotes: true });
  await backUpToDrive(context);
  await renderBackupScreen(context);

  await pressButton(/^Remove old copies/);
  expect(await screen.findByText('Lease.jpg.asc')).toBeOnTheScreen();
  expect(await listDrivePaths(context, 'objects')).toHaveLength(2);
  await pressButton('Remove');

  expect(await screen.findByText('Old copies removed')).toBeOnTheScreen();
  expect(await listDrivePaths(context, 'objects')).toHaveLength(1);
});

test('restores from the empty Index, names a damaged object and offers the check', async () => {
  const source = await createBackedUpContext();
  await modifyByte(source.fileStore, getDriveObjectPath(source.lease));
  const context = await createNewInstall(source);
  await queueDrive(context);
  await renderApp(context.services);

  await pressButton('Restore a backup');
  await pressButton('Choose folder');
  fireEvent.press(await screen.findByText('2 files'));
  await pressButton('Restore');
  expect(await screen.findByText('Lease.jpg.asc')).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Check files');

  await waitFor(async () =>
    expect(await listFiles(context.services)).toMatchObject([
      { name: 'Receipt.jpg.asc', thumbnailId: expect.any(String) },
    ]),
  );
  expect(await screen.findByText('All files are backed up')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { Services } from '@/services/Services';
import { createTestServices } from '@test/support/createTestServices';
import { addReceivedPhoto, switchOwnerKey } from '@test/support/fileCryptography';
import { openRoute, renderApp } from '@test/support/renderApp';
import { backUpToDrive } from '@test/support/testBackup';
import { addTestFile, modifyByte } from '@test/support/testFiles';
import { stopTaskAfter } from '@test/support/testHealth';
import { trashEntry } from '@test/support/testTrash';
import { pressButton } from '@test/support/userActions';

async function openHealth(services: Services): Promise<void> {
  await renderApp(services);
  await screen.findByLabelText('Settings');
  await openRoute('/backup');
}

test('finds a damaged file and repairs it from the backup', async () => {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'Receipt.jpg');
  await backUpToDrive(context);
  await modifyByte(context.fileStore, file.path);
  await openHealth(context.services);

  await pressButton('Check now');
  await screen.findByText('Your backup has a good copy');
  await pressButton('Repair damaged files');

  expect(await screen.findByText('1 file is intact')).toBeOnTheScreen();
  expect(screen.queryByText('1 file is damaged')).not.toBeOnTheScreen();
});

test('resumes a stopped check', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Lease.jpg');
  await addTestFile(services, 'Receipt.jpg');
  stopTaskAfter(services, 1);
  await openHealth(services);

  await pressButton('Check now');
  await pressButton('Resume check');

  expect(await screen.findByText('2 files are intact')).toBeOnTheScreen();
  expect(screen.getByText('Last check · today')).toBeOnTheScreen();
});

test('accounts for the trashed files that the header does not count', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Lease.jpg');
  await trashEntry(services, await addTestFile(services, 'Receipt.jpg'));

  await openHealth(services);

  expect(await screen.findByText('The check also counts 1 file in Trash.')).toBeOnTheScreen();
  expect(screen.getByText('2 files are not checked yet')).toBeOnTheScreen();
});

test('names a missing file and dismisses it', async () => {
  const { services, fileStore } = await createTestServices();
  await fileStore.deletePath((await addTestFile(services, 'Receipt.jpg')).path);
  await openHealth(services);

  await pressButton('Check now');
  await pressButton(/^1 file is missing/);
  await screen.findByText(/removed this file, and no copy is backed up/);
  await pressButton('Stop listing Receipt');
  await pressButton('Stop listing');

  expect(await screen.findByText('No missing files')).toBeOnTheScreen();
});

test('lists a file that was skipped in the rotation with its cause', async () => {
  const context = await createTestServices();
  await addReceivedPhoto(context, { signer: context.keys.lawOffice });
  await addTestFile(context.services, 'Receipt.jpg');
  await switchOwnerKey(context, context.keys.accountant);
  await openHealth(context.services);

  await pressButton(/^2 files use your old key/);
  await pressButton('Move to my current key');
  await pressButton('Skip this file');
  await pressButton('Show files');

  expect(await screen.findByText(/^You skipped it/)).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Buffer } from 'buffer';

import { listChildDirectories } from '@/database/directories';
import { createDirectory } from '@/services/directories/createDirectory';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';
import { addExternalFile, addTestFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { pressButton } from '@test/support/userActions';

const LEGACY_LOCATION_NAME = /Download|Pictures|DCIM/;

async function runEntryAction(entryName: RegExp, actionLabel: string): Promise<void> {
  const entry = await screen.findByRole('button', { name: entryName });
  await act(async () => fireEvent(entry, 'longPress'));
  await pressButton('More');
  await pressButton(actionLabel);
}

async function submitName(name: string, confirmLabel: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(confirmLabel);
}

async function pressLocation(name: string): Promise<void> {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

async function renderOlderDevice(requestResult: 'granted' | 'blocked') {
  const context = await createTestServices({ isOlderDevice: true });
  context.device.storagePermission.status = 'undetermined';
  context.device.storagePermission.requestResult = requestResult;
  await renderApp(context.services);
  await pressButton(/change location/);
  return context;
}

test('check 10: a newer device offers Copy in and Copy out instead of shared locations', async () => {
  const { services } = await createTestServices();
  await renderApp(services);

  await pressButton(/change location/);

  const sheet = within(await screen.findByLabelText('Location'));
  expect(sheet.queryByText(LEGACY_LOCATION_NAME)).toBeNull();
  expect(sheet.getByRole('button', { name: 'Copy in' })).toBeOnTheScreen();
  expect(sheet.getByRole('button', { name: 'Copy out' })).toBeOnTheScreen();
});

test('check 12: creating, renaming and deleting a directory leaves the list empty', async () => {
  const { services, fileStore, storagePaths } = await createTestServices();
  await renderApp(services);

  await pressButton('New folder');
  await submitName('Tax 2024', 'Create');
  await runEntryAction(/^Tax 2024,/, 'Rename');
  await submitName('Tax', 'Rename');
  await runEntryAction(/^Tax,/, 'Delete');
  await screen.findByText('Delete “Tax”?');
  await pressButton('Delete');

  expect(await screen.findByText('Your vault is ready')).toBeOnTheScreen();
  expect(await listChildDirectories(services.database, 'appPublic')).toEqual([]);
  expect(await fileStore.getFileStat(`${storagePaths.appPublicDirectory}/Tax`)).toBeNull();
});

test('requests the storage permission on the first use of a shared location', async () => {
  const { device } = await renderOlderDevice('granted');

  await pressLocation('Download');

  expect(await screen.findByLabelText('Download, change location')).toBeOnTheScreen();
  expect(device.storagePermission.requestCount).toBe(1);
});

test('hides the shared locations after a denial and links to the system settings', async () => {
  const { device } = await renderOlderDevice('blocked');

  await pressLocation('Download');
  expect(await screen.findByText(/needs the storage permission/)).toBeOnTheScreen();
  await pressButton('App folder, change location');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  await pressButton('Allow storage access');

  expect(device.appSettingsOpenCount).toBe(1);
});

test.each([
  ['Delete with note', []],
  ['Delete, but keep note', ['Lease.jpg.asc.note.txt.asc']],
])('asks about the note of a photo and applies "%s"', async (choiceLabel, expectedNames) => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Lease.jpg');
  await addTestFile(services, 'Lease.jpg.asc.note.txt', { content: 'Note' });
  await renderApp(services);

  await runEntryAction(/^Lease,/, 'Delete');
  await pressButton(choiceLabel);

  await screen.findByText('“Lease” deleted');
  expect(await listFileNames(services)).toEqual(expectedNames);
});

test('moves a file into a directory of another location', async () => {
  const { services } = await createTestServices();
  const directory = await createDirectory(services, 'private', 'House');
  await addTestFile(services, 'Lease.jpg');
  await renderApp(services);

  await runEntryAction(/^Lease,/, 'Move');
  await pressLocation('Private folder');
  await pressButton(/^House/);
  await screen.findByText('In Private folder');
  await pressButton('Move here');

  await screen.findByText('“Lease” moved to House');
  expect(await listFileNames(services, directory.id)).toEqual(['Lease.jpg.asc']);
});

test.each(['Copy out', 'Share'])('%s sends no plaintext without consent', async (actionLabel) => {
  const { services, shareSheet, systemPicker } = await createTestServices();
  await addExternalFile(services, 'Lease.jpg', createTestImage());
  systemPicker.queueSaveTarget();
  await renderApp(services);

  await runEntryAction(/^Lease,/, actionLabel);
  await screen.findByText(/unencrypted copy of “Lease.jpg” will be outside Sealfolio/);
  await pressButton('Cancel');

  expect([...shareSheet.sharedFiles, ...systemPicker.saveTargets]).toEqual([]);
});

test('offers a public key that is copied in to the key manager', async () => {
  const { services, documentStore, keys, systemPicker } = await createTestServices();
  const keyBytes = Buffer.from(keys.unknown.publicKey.armor());
  systemPicker.queueFiles([await documentStore.addFile('key.asc', keyBytes)]);
  await renderApp(services);

  await pressButton('Copy in');
  await pressButton('Add key');

  await waitFor(async () =>
    expect(await services.keyService.getKeyRef(keys.unknown.keyId)).not.toBeNull(),
  );
});

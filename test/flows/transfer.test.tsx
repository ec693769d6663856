import { screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'buffer';

import { createDirectory, ensureDirectoryPath } from '@/services/directories/createDirectory';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';
import { addExternalFile, addTestFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';
import {
  pressButton,
  pressControl,
  runEntryAction,
  selectAllEntries,
  selectEntry,
  typeText,
} from '@test/support/userActions';

async function renderOlderDevice(requestResult: 'granted' | 'blocked') {
  const context = await createTestServices({ isOlderDevice: true });
  context.device.storagePermission.status = 'undetermined';
  context.device.storagePermission.requestResult = requestResult;
  await renderApp(context.services);
  await pressButton(/change location/);
  return context;
}

test('requests the storage permission on the first use of a shared location', async () => {
  const { device } = await renderOlderDevice('granted');

  await pressControl('radio', 'Download');

  expect(await screen.findByLabelText('Download, change location')).toBeOnTheScreen();
  expect(device.storagePermission.requestCount).toBe(1);
});

test('hides the shared locations after a denial and links to the system settings', async () => {
  const { device } = await renderOlderDevice('blocked');

  await pressControl('radio', 'Download');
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
  await pressControl('radio', 'Private folder');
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

test.each(['Copy out', 'Share'])(
  '%s delivers a partly encrypted file after consent',
  async (actionLabel) => {
    const { services, documentStore, keys, shareSheet, systemPicker } = await createTestServices();
    const message = await encryptBytes(createTestImage(), { recipients: [keys.owner] });
    await addExternalFile(services, 'Lease.jpg.gpg', concatBytes(message, 'Footer'));
    const copyFromPath = jest.spyOn(documentStore, 'copyFromPath');
    systemPicker.queueSaveTarget();
    await renderApp(services);

    await runEntryAction(/^Lease,/, actionLabel);
    await screen.findByText(/Part of “Lease.jpg.gpg” is damaged or not encrypted/);
    await pressButton(`${actionLabel} unencrypted`);

    await waitFor(() =>
      expect([...shareSheet.sharedFiles, ...copyFromPath.mock.calls]).toHaveLength(1),
    );
  },
);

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

test('Move finds a nested directory by name, but none within the moved directory', async () => {
  const { services } = await createTestServices();
  await ensureDirectoryPath(services, 'appPublic', ['House', 'Old receipts']);
  await ensureDirectoryPath(services, 'private', ['Tax', 'Receipts']);
  await renderApp(services);
  await selectEntry(/^House,/);
  await pressButton('Move');

  await pressButton('Find a folder');
  await typeText('Folder name', 'rec');
  await pressButton(/receipts/i);
  await screen.findByText('In Private folder › Tax');
  await pressButton('Move here');

  expect(await screen.findByText('“House” moved to Receipts')).toBeOnTheScreen();
});

test('Rename numbers a selection with its notes following, and Undo restores the names', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Lease 2.jpg');
  await addTestFile(services, 'Lease 3.jpg');
  await addTestFile(services, 'Lease 3.jpg.asc.note.txt', { content: 'Signed' });
  const initialNames = await listFileNames(services);
  await renderApp(services);
  await selectAllEntries(3);
  for (const name of ['More', 'Rename']) await pressButton(name);

  await typeText('Name', 'Lease');
  await pressButton('Rename');
  await screen.findByText('2 files renamed');
  expect(await listFileNames(services)).toEqual([
    'Lease 1.jpg.asc',
    'Lease 2.jpg.asc',
    'Lease 2.jpg.asc.note.txt.asc',
  ]);
  await pressButton('Undo');

  await waitFor(async () => expect(await listFileNames(services)).toEqual(initialNames));
});

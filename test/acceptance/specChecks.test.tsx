import { act, screen, within } from '@testing-library/react-native';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { listChildDirectories } from '@/database/directories';
import { createDirectory } from '@/services/directories/createDirectory';
import { resolveKeyRef } from '@/services/keys/keyLookup';
import type { Services } from '@/services/Services';
import { holdFrames, openCamera, takePhoto, waitForEncryption } from '@test/support/cameraActions';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { EMPTY_INDEX_TEXT, openRoute, renderApp, renderFirstRun } from '@test/support/renderApp';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFiles,
  listPathsBelow,
  modifyByte,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';
import {
  pressButton,
  pressControl,
  runEntryAction,
  selectAllEntries,
  typeText,
} from '@test/support/userActions';

function listPublicPaths({ fileStore, storagePaths }: TestContext): Promise<string[]> {
  return listPathsBelow(fileStore, storagePaths.appPublicDirectory);
}

async function hashFiles(services: Services, directoryId: string): Promise<Record<string, string>> {
  const files = await listFiles(services, directoryId);
  const pairs = files.map(async ({ name, path }) => [
    name,
    await services.fileStore.computeSha256(path),
  ]);
  return Object.fromEntries(await Promise.all(pairs));
}

test('check 1: without a key manager, Setup check shows "not installed" and Index cannot be reached', async () => {
  await renderFirstRun('notInstalled');

  await openRoute('/');

  expect(screen.getByText(/not installed/)).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_INDEX_TEXT, { includeHiddenElements: true })).toBeNull();
});

test('check 2: a capture writes one .asc file to the public directory and no plaintext', async () => {
  const context = await openCamera();

  await takePhoto(context);

  expect(await listPublicPaths(context)).toEqual([expect.stringMatching(/\.jpg\.asc$/)]);
  expect(await findPlaintextPaths(context.services)).toEqual([]);
});

test('check 3: a burst of 5 counts up to 5 and writes five encrypted files', async () => {
  const context = await openCamera();
  const holds = holdFrames(context, 5);
  await pressButton('Burst, 1 photo');
  await pressControl('radio', '5 photos');
  await screen.findByRole('button', { name: 'Burst, 5 photos' });

  await pressButton('Take photo');
  for (const [index, hold] of holds.entries()) {
    expect(await screen.findByText(`${index + 1} of 5`)).toBeOnTheScreen();
    await act(async () => hold.release());
  }
  await waitForEncryption(context);

  expect(await listFiles(context.services)).toMatchObject(Array(5).fill({ encrypted: true }));
});

test('check 4: a photo encrypted to the owner and a recipient shows with a valid signature', async () => {
  const { services, keys } = await createTestServices();
  await resolveKeyRef(services, keys.accountant.keyId);
  await addTestFile(services, 'Policy.jpg', { recipientKeyIds: [keys.accountant.keyId] });
  await renderApp(services);

  await pressButton(/^Policy/);

  expect(
    await screen.findByTestId('viewer-photo', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
  expect(await screen.findByText('Signed by you · opens for you and Accountant')).toBeOnTheScreen();
});

test('check 5: a file encrypted only to another key says that it was not encrypted to your key', async () => {
  const { services, keys } = await createTestServices();
  const ciphertext = await encryptBytes(createTestImage(), { recipients: [keys.accountant] });
  await addExternalFile(services, 'Contract.jpg.gpg', ciphertext);
  await renderApp(services);

  await pressButton(/^Contract/);

  expect(await screen.findByText('This file was not encrypted to your key.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share my public key' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try my other keys' })).toBeOnTheScreen();
});

test('check 6: with armor off the file ends in .gpg and starts with a binary packet', async () => {
  const context = await openCamera({ armor: false });

  await takePhoto(context);

  const [path = ''] = await listPublicPaths(context);
  const [firstByte] = await context.fileStore.readBytes(path);
  expect(path).toMatch(/\.gpg$/);
  // The header of a public-key encrypted session key packet.
  expect(firstByte).toBe(0xc1);
});

test('check 7: a signed photo with one changed byte becomes invalid when it is verified', async () => {
  const { services, fileStore } = await createTestServices();
  const photo = await addTestFile(services, 'Lease.jpg', { sign: true });
  await renderApp(services);
  await screen.findByLabelText('Lease, Encrypted, Signed');

  await modifyByte(fileStore, photo.path);
  await runEntryAction('Lease', 'Verify');

  const group = await screen.findByLabelText('Invalid: damaged or changed');
  expect(within(group).getByText('Lease')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByLabelText('Lease, Encrypted, Invalid')).toBeOnTheScreen();
});

test('check 8: a note on a photo is listed with its badge and reopens with the same text', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Policy.jpg');
  await renderApp(services);

  await runEntryAction('Policy', 'Add note');
  await typeText('Note text', 'Policy #A12');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Policy, .*Note attached/)).toBeOnTheScreen();
  await pressButton(/^Policy note, .*Note attached/);
  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Policy #A12');
  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
});

test('check 9: three zipped files are restored identically in another directory', async () => {
  const { services } = await createTestServices();
  const { id: directoryId } = await createDirectory(services, DEFAULT_LOCATION, 'Tax');
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) {
    await addTestFile(services, name, { directoryId });
  }
  const expectedHashes = await hashFiles(services, directoryId);
  await renderApp(services);
  await pressButton(/^Tax/);

  await selectAllEntries(3);
  await pressButton('Zip');
  await screen.findByText('Tax.zip created');
  await pressButton(/^Tax.*ZIP/);
  await pressButton('Unzip');
  await pressButton('Up one folder');
  await screen.findByRole('button', { name: /^Tax/ });
  await pressButton('Unzip here');

  expect(await screen.findByText(/^3 files unzipped/)).toBeOnTheScreen();
  expect(await act(() => hashFiles(services, DEFAULT_LOCATION))).toEqual(expectedHashes);
});

test('check 10: a newer device offers Copy in and Copy out instead of shared locations', async () => {
  const { services } = await createTestServices();
  await renderApp(services);

  await pressButton(/change location/);

  const sheet = within(await screen.findByLabelText('Location'));
  expect(sheet.queryByText(/Download|Pictures|DCIM/)).toBeNull();
  expect(sheet.getByRole('button', { name: 'Copy in' })).toBeOnTheScreen();
  expect(sheet.getByRole('button', { name: 'Copy out' })).toBeOnTheScreen();
});

test('check 11: the toast and one vibration follow the write', async () => {
  const context = await openCamera();
  const { device, openKeychain } = context;
  const encryption = openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');

  await pressButton('Take photo');
  await screen.findByText('Encrypting 1 photo');
  expect(device.vibrationCount).toBe(0);
  expect(screen.queryByText('Photo encrypted')).toBeNull();
  encryption.release();
  await waitForEncryption(context);

  expect(screen.getByText('Photo encrypted')).toBeOnTheScreen();
  expect(device.vibrationCount).toBe(1);
});

test('check 12: creating, renaming and deleting a directory leaves the list empty', async () => {
  const { services, fileStore, storagePaths } = await createTestServices();
  await renderApp(services);

  await pressButton('New folder');
  await typeText('Name', 'Tax 2024');
  await pressButton('Create');
  await runEntryAction(/^Tax 2024,/, 'Rename');
  await typeText('Name', 'Tax');
  await pressButton('Rename');
  await runEntryAction(/^Tax,/, 'Delete');
  await screen.findByText('Delete “Tax”?');
  await pressButton('Delete');

  expect(await screen.findByText('Your vault is ready')).toBeOnTheScreen();
  expect(await listChildDirectories(services.database, DEFAULT_LOCATION)).toEqual([]);
  expect(await fileStore.getFileStat(`${storagePaths.appPublicDirectory}/Tax`)).toBeNull();
});

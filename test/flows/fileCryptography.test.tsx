import { act, fireEvent, screen } from '@testing-library/react-native';

import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import { createDirectory } from '@/services/directories/createDirectory';
import { createTestServices } from '@test/support/createTestServices';
import { addReceivedPhoto, decryptStoredFile, PHOTO_BYTES } from '@test/support/fileCryptography';
import { renderApp, setAppState } from '@test/support/renderApp';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
} from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';
import { pressButton, runEntryAction } from '@test/support/userActions';

test('Verify names the signer of a changed file and lets the user accept it', async () => {
  const context = await createTestServices();
  await addTestFile(context.services, 'Lease.jpg', { armor: false });
  await addReceivedPhoto(context, { signer: context.keys.lawOffice });
  await renderApp(context.services);

  await runEntryAction('Lease', 'Verify');
  expect(await screen.findByText('Signed by Law office')).toBeOnTheScreen();
  await pressButton('Accept Lease');
  await pressButton('Accept this version');

  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
});

test('Encrypt offers to delete the original', async () => {
  const { services } = await createTestServices();
  await addExternalFile(services, 'Lease.jpg', PHOTO_BYTES);
  await renderApp(services);

  await runEntryAction('Lease', 'Encrypt');
  await screen.findByText('Who can open it');
  await pressButton('Encrypt and sign');
  await screen.findByText('Delete the original?');
  await pressButton('Delete');

  await screen.findByText('1 original deleted');
  expect(await listFileNames(services)).toEqual(['Lease.jpg.asc']);
});

test.each([
  { answer: 'Change anyway', message: '2 files signed, 1 file already signed' },
  { answer: 'Skip these files', message: '1 file already signed, 2 files skipped' },
])('one "$answer" covers the foreign signatures in a directory', async ({ answer, message }) => {
  const { services, fileStore, keys } = await createTestServices();
  const { id, path } = await createDirectory(services, 'appPublic', 'House');
  const bytes = await encryptBytes(PHOTO_BYTES, {
    recipients: [keys.owner],
    signer: keys.lawOffice,
  });
  for (const stem of ['Lease', 'Deed'])
    await fileStore.writeBytes(`${path}/${stem}.jpg.gpg`, bytes);
  await addTestFile(services, 'Receipt.jpg', { directoryId: id });
  await renderApp(services);

  await runEntryAction('House', 'Sign');
  await screen.findByText('Sign 3 files?');
  await pressButton('Sign');
  await screen.findByText('The signature of Law office');
  fireEvent.press(screen.getByRole('switch', { name: 'Same for similar files' }));
  await pressButton(answer);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Sign names the recipients that it takes from a header', async () => {
  const { services, keys } = await createTestServices();
  const keyIds = [keys.accountant.keyId];
  await services.settingsStore.updateSettings({ defaultRecipientKeyIds: keyIds });
  await addTestFile(services, 'Lease.jpg', { recipientKeyIds: keyIds, sign: false });
  await renderApp(services);

  await runEntryAction('Lease', 'Sign');

  expect(await screen.findByText(/addressed to Accountant/)).toBeOnTheScreen();
  await pressButton('Cancel');
});

test('"Change who can open it" adds a recipient', async () => {
  const context = await createTestServices();
  const { services, openKeychain, keys } = context;
  const file = await addTestFile(services, 'Lease.jpg', { content: PHOTO_BYTES });
  openKeychain.setPromptChoice('selectRecipients', {
    result: 'confirmed',
    keyIds: [keys.accountant.keyId],
  });
  await renderApp(services);

  await runEntryAction('Lease', 'Change who can open it');
  await pressButton(/OpenKeychain/);
  await screen.findByText('Accountant');
  await pressButton('Save');

  await screen.findByText('1 file encrypted for you and 1 other person');
  const { bytes } = await act(() => decryptStoredFile(context, file, keys.accountant));
  expect(bytes).toEqual(PHOTO_BYTES);
});

test('an open plain copy disappears after the background timeout', async () => {
  const { services, clock } = await createTestServices();
  await addTestFile(services, 'Policy.txt', { content: 'Policy #A12' });
  await renderApp(services);
  await runEntryAction('Policy', 'Decrypt');
  await pressButton(/^Policy\.txt/);
  await screen.findByText('Policy #A12');

  await setAppState('background');
  clock.advanceTime(BACKGROUND_TIMEOUT_MS);
  await setAppState('active');

  expect(await screen.findByText('This plain copy was removed')).toBeOnTheScreen();
  expect(await findPlaintextPaths(services, 'Policy #A12')).toEqual([]);
});

test('Decrypt writes to Download only after a warning that other apps can read it', async () => {
  const { services, device } = await createTestServices({
    isOlderDevice: true,
    settings: { location: 'download' },
  });
  await device.requestStoragePermission();
  await addTestFile(services, 'Lease.jpg', { directoryId: 'download' });
  await renderApp(services);

  await runEntryAction('Lease', 'Decrypt');
  await pressButton('Save in Download');
  await screen.findByText(/will be in Download\. Other apps can read it/);
  expect(await findPlaintextPaths(services)).toEqual([]);
  await pressButton('Save unencrypted');

  expect(await screen.findByLabelText('Lease, Not encrypted')).toBeOnTheScreen();
});

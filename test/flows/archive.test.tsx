import { encryptBytes } from '@test/support/testKeys';
import { screen } from '@testing-library/react-native';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';
import { buildZip } from '@test/support/testArchives';
import { addExternalFile, addTestFile, listFiles } from '@test/support/testFiles';
import { pressButton, selectAllEntries } from '@test/support/userActions';

test('Retry replaces an incomplete ZIP with a complete one', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'a.jpg');
  const { path } = await addTestFile(services, 'b.jpg');
  await renderApp(services);
  await selectAllEntries(2);
  await services.fileStore.renamePath(path, `${path}.moved`);
  await pressButton('Zip');
  await screen.findByText('1 file could not be zipped');
  await services.fileStore.renamePath(`${path}.moved`, path);

  await pressButton('Retry');

  expect(await screen.findByText('Archive.zip created')).toBeOnTheScreen();
  expect(await listFiles(services, DEFAULT_LOCATION)).toHaveLength(3);
});

test('shows the entries and the signature of an encrypted ZIP', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Tax.zip', { content: buildZip('2026/page.jpg.gpg') });
  await renderApp(services);

  await pressButton(/^Tax/);

  expect(await screen.findByText('page.jpg.gpg')).toBeOnTheScreen();
  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
});

test('names a rejected entry and its cause after unzipping', async () => {
  const { services } = await createTestServices();
  const bytes = buildZip('a.jpg.gpg', { name: 'Tax/b.jpg.gpg', crc32: 1 });
  await addExternalFile(services, 'Tax.zip', bytes);
  await renderApp(services);
  await pressButton(/^Tax/);

  await pressButton('Unzip');
  await screen.findByText('Folders inside');
  await pressButton('Unzip here');

  expect(await screen.findByText('Tax/b.jpg.gpg')).toBeOnTheScreen();
  expect(screen.getByText(/^It is damaged/)).toBeOnTheScreen();
});

test('names the cause when a ZIP has a password', async () => {
  const { services } = await createTestServices();
  await addExternalFile(services, 'Tax.zip', buildZip({ name: 'a', flags: 1 }));
  await renderApp(services);

  await pressButton(/^Tax/);

  expect(await screen.findByText(/^Password-protected ZIP/)).toBeOnTheScreen();
});

test('a ZIP that does not open can be deleted from its screen', async () => {
  const { services } = await createTestServices();
  await addExternalFile(services, 'Tax.zip', buildZip({ name: 'a', flags: 1 }));
  await renderApp(services);
  await pressButton(/^Tax/);

  await pressButton('Delete');
  await screen.findByText('Delete “Tax”?');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  expect(await listFiles(services, DEFAULT_LOCATION)).toEqual([]);
});

test('names the cause again after the prompt of "Try my other keys" is canceled', async () => {
  const { services, keys } = await createTestServices();
  const bytes = await encryptBytes(buildZip('a.jpg.gpg'), { recipients: [keys.accountant] });
  await addExternalFile(services, 'Tax.zip.gpg', bytes);
  await renderApp(services);
  await pressButton(/^Tax/);

  await pressButton('Try my other keys');
  await pressButton('Unlock');

  expect(await screen.findByText('This file was not encrypted to your key.')).toBeOnTheScreen();
});

test('an invalid ZIP offers Copy out in place of Unzip', async () => {
  const { services, fileStore, keys } = await createTestServices();
  const { path } = await addTestFile(services, 'Tax.zip', { content: buildZip('a.jpg.gpg') });
  const bytes = await encryptBytes(buildZip('b.jpg.gpg'), { recipients: [keys.owner] });
  await fileStore.writeBytes(path, bytes);
  await renderApp(services);

  await pressButton(/^Tax/);
  await screen.findByText('b.jpg.gpg');

  expect(await screen.findByRole('button', { name: 'Copy out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unzip' })).toBeNull();
});

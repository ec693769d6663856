import { screen, waitFor } from '@testing-library/react-native';

import { saveKeyRef } from '@/database/keyRefs';
import { saveRecipientSelection } from '@/services/keys/recipients';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';
import { addTestFile, modifyByte } from '@test/support/testFiles';
import { toKeyRef } from '@test/support/testKeys';
import {
  addTestPages,
  decryptSharedFile,
  readPdfPages,
  readZipEntries,
} from '@test/support/testSend';
import {
  pressButton,
  pressControl,
  pressSystemBack,
  selectAllEntries,
} from '@test/support/userActions';

let context: TestContext;
let pagePaths: string[];

beforeEach(async () => {
  context = await createTestServices();
  const { keys, services } = context;
  await saveKeyRef(services.database, toKeyRef(keys.accountant));
  await saveRecipientSelection(services, { keyIds: [keys.accountant.keyId], isDefault: false });
  pagePaths = (await addTestPages(context, [100, 200, 300])).map(({ path }) => path);
  await addTestFile(services, 'Page 1.jpg.asc.note.txt', { content: 'Paid in cash' });
  await renderApp(services);
  await selectAllEntries(4);
  await pressButton('Send');
});

async function sendToAccountant(): Promise<Buffer> {
  await pressControl('checkbox', 'Accountant');
  await pressButton('Encrypt and send');
  await waitFor(() => expect(context.shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Select' });
  screen.unmount();
  return decryptSharedFile(context);
}

test('preselects nobody and says that only the owner could open the result', async () => {
  expect(await screen.findByRole('checkbox', { name: 'Accountant' })).not.toBeChecked();
  expect(screen.getByText(/^Only you can open it/)).toBeOnTheScreen();
});

test('sends a selection to a key that was used before in three taps', async () => {
  const pages = await readPdfPages(await sendToAccountant());

  expect(pages.map(({ imageWidth }) => imageWidth)).toEqual([100, 200, 300]);
});

test('sends the pages in the order that the user chose', async () => {
  await pressButton('Reorder');
  await pressButton('Page 3, Page 3');
  await pressButton('Page 1, Page 1');
  await pressButton('Move Page 1 down');
  await pressButton('Done');

  const pages = await readPdfPages(await sendToAccountant());

  expect(pages.map(({ imageWidth }) => imageWidth)).toEqual([300, 200, 100]);
});

test('sends a ZIP with the note once notes are included', async () => {
  await pressControl('switch', 'Include notes');

  const entries = await readZipEntries(await sendToAccountant());

  expect(String(entries['Page 1.jpg.note.txt'])).toBe('Paid in cash');
});

test('names the file that failed and keeps the choices', async () => {
  await modifyByte(context.fileStore, pagePaths[1] ?? '');
  await pressControl('checkbox', 'Accountant');

  await pressButton('Encrypt and send');

  expect(await screen.findByText('Page 2.jpg.asc')).toBeOnTheScreen();
  expect(screen.getByText(/^This file is damaged/)).toBeOnTheScreen();
  expect(screen.getByText(/^Select the other files/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByRole('checkbox', { name: 'Accountant' })).toBeChecked();
});

test('suggests no other files when the only file fails', async () => {
  await modifyByte(context.fileStore, pagePaths[1] ?? '');
  await screen.findByText('Send 3 photos');
  await pressSystemBack();
  await pressButton('Deselect all');
  await pressButton(/^Page 2/);
  await pressButton('Send');
  await pressControl('checkbox', 'Accountant');

  await pressButton('Encrypt and send');

  expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
  expect(screen.queryByText(/^Select the other files/)).toBeNull();
});

test('Back closes an unchanged sheet and keeps the selection', async () => {
  await screen.findByText('Send 3 photos');

  await pressSystemBack();

  expect(await screen.findByText('4 selected')).toBeOnTheScreen();
});

test('asks before Back discards a changed page order', async () => {
  for (const name of ['Reorder', 'Reverse', 'Done']) await pressButton(name);

  await pressSystemBack();
  await pressButton('Keep editing');

  const pages = await readPdfPages(await sendToAccountant());
  expect(pages.map(({ imageWidth }) => imageWidth)).toEqual([300, 200, 100]);
});

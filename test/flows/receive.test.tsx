import { act, screen, waitFor } from '@testing-library/react-native';

import { openDirectory } from '@/components/files/openFile';
import { openNewNote } from '@/components/notes/openNewNote';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { createTestPdf } from '@test/support/FakePdfRenderer';
import { openRoute, renderApp, setAppState } from '@test/support/renderApp';
import { findPlaintextPaths, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';
import { createUnlockedServices } from '@test/support/testLock';
import { pressButton, pressSystemBack, typeText } from '@test/support/userActions';

const SHEET_TITLE = /^Copy in \d+ files?$/;

async function shareFile(context: TestContext, name: string, bytes = createTestImage()) {
  const file = await context.documentStore.addFile(name, bytes);
  await act(async () => context.incomingFileSource.sendFiles([file]));
}

async function shareFileIntoSubdirectory(context: TestContext) {
  await ensureDirectoryPath(context.services, DEFAULT_LOCATION, ['Tax']);
  await renderApp(context.services);
  await shareFile(context, 'a.jpg');
  for (const name of [/^Copy into/, /^Tax/, 'Choose this folder']) await pressButton(name);
  await screen.findByRole('button', { name: /^Copy into Tax/ });
}

function querySheetTitle() {
  return screen.queryByText(SHEET_TITLE, { includeHiddenElements: true });
}

function expectFileNames({ services }: TestContext, names: string[], directoryId?: string) {
  return waitFor(async () => expect(await listFileNames(services, directoryId)).toEqual(names));
}

test('opens the encrypted PDF that started the app, after a confirmation', async () => {
  const context = await createTestServices();
  const { owner, accountant } = context.keys;
  const ciphertext = await encryptBytes(createTestPdf(2), {
    recipients: [owner],
    signer: accountant,
  });
  await shareFile(context, 'Return.pdf.gpg', ciphertext);
  await renderApp(context.services);

  await screen.findByRole('button', { name: /^Copy into App folder/ });
  await pressButton('Copy in');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
});

test('adds later files to the open sheet and encrypts them into the open directory', async () => {
  const context = await createTestServices({ settings: { toasts: false } });
  const directory = await ensureDirectoryPath(context.services, DEFAULT_LOCATION, ['Tax']);
  await renderApp(context.services);
  await act(async () => openDirectory(directory.id));

  for (const name of ['a.jpg', 'b.jpg', 'a.jpg', 'c.jpg']) await shareFile(context, name);
  await screen.findByRole('button', { name: /^Copy into Tax/ });
  await pressButton('Leave out c.jpg');
  await pressButton('Copy in');

  expect(await screen.findByText(/originals are still where they were/)).toBeOnTheScreen();
  await expectFileNames(context, ['a.jpg.asc', 'b.jpg.asc'], directory.id);
  expect(await findPlaintextPaths(context.services)).toEqual([]);
});

test('stores nothing after Cancel', async () => {
  const context = await createTestServices();
  await renderApp(context.services);
  await shareFile(context, 'a.jpg');

  await pressButton('Cancel');

  expect(querySheetTitle()).toBeNull();
  await expectFileNames(context, []);
});

test('holds a file while the app is locked', async () => {
  const context = await createUnlockedServices();
  await renderApp(context.services);
  await act(() => context.services.appLock.lockApp());

  await shareFile(context, 'a.jpg');
  expect(querySheetTitle()).toBeNull();
  await act(() => context.services.appLock.requestUnlock());

  expect(await screen.findByText('Copy in 1 file')).toBeOnTheScreen();
});

test('keeps the chosen directory across a lock', async () => {
  const context = await createUnlockedServices();
  await shareFileIntoSubdirectory(context);

  await act(() => context.services.appLock.lockApp());
  await act(() => context.services.appLock.requestUnlock());

  expect(await screen.findByRole('button', { name: /^Copy into Tax/ })).toBeOnTheScreen();
});

test('does not offer the chosen directory for the next file after Cancel', async () => {
  const context = await createTestServices();
  await shareFileIntoSubdirectory(context);
  await pressButton('Cancel');

  await shareFile(context, 'b.jpg');

  expect(await screen.findByRole('button', { name: /^Copy into App folder/ })).toBeOnTheScreen();
});

test('offers a failed file and a later one again after Setup check', async () => {
  const context = await createTestServices();
  await shareFileIntoSubdirectory(context);
  const availability = context.openKeychain.getAvailability();
  context.openKeychain.setAvailability('notInstalled');
  await pressButton('Copy in');
  await pressButton('Close');

  await shareFile(context, 'b.jpg');
  expect(querySheetTitle()).toBeNull();
  context.openKeychain.setAvailability(availability);
  await setAppState('active');

  expect(await screen.findByText('Copy in 2 files')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Copy into Tax/ })).toBeOnTheScreen();
});

test('returns from a received photo to the unsaved note below it', async () => {
  const context = await createTestServices();
  await renderApp(context.services);
  await act(async () => openNewNote(DEFAULT_LOCATION));
  await typeText('Title', 'Policy');
  await shareFile(context, 'a.jpg');
  await screen.findByRole('button', { name: /^Copy into/ });
  await pressButton('Copy in');
  await screen.findByRole('img', { name: 'a', busy: false });

  await pressSystemBack();

  expect(await screen.findByDisplayValue('Policy')).toBeOnTheScreen();
});

test('returns from a received note to the unsaved note below it', async () => {
  const context = await createTestServices();
  await renderApp(context.services);
  await act(async () => openNewNote(DEFAULT_LOCATION));
  await typeText('Title', 'Policy');
  await shareFile(context, 'a.txt', Buffer.from('Due in May'));
  await screen.findByRole('button', { name: /^Copy into/ });
  await pressButton('Copy in');
  await screen.findByDisplayValue('Due in May');

  await pressSystemBack();

  expect(await screen.findByDisplayValue('Policy')).toBeOnTheScreen();
});

test('closes the sheet on Back, and not a note that finished opening below it', async () => {
  const context = await createTestServices();
  await renderApp(context.services);
  await shareFile(context, 'a.jpg');
  await act(async () => openNewNote(DEFAULT_LOCATION));
  await screen.findByLabelText('Title', { includeHiddenElements: true });

  await pressSystemBack();

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('does not offer a directory that the user has left', async () => {
  const context = await createTestServices();
  const directory = await ensureDirectoryPath(context.services, DEFAULT_LOCATION, ['Tax']);
  await renderApp(context.services);
  await openRoute('/settings');
  await act(async () => openDirectory(directory.id));
  await pressButton('Back');

  await shareFile(context, 'a.jpg');

  expect(await screen.findByRole('button', { name: /^Copy into App folder/ })).toBeOnTheScreen();
});

test('releases the camera only while a received photo covers it', async () => {
  const context = await createTestServices();
  await renderApp(context.services);
  await pressButton('Open camera');
  await shareFile(context, 'a.jpg');
  await screen.findByRole('button', { name: /^Copy into/ });

  await pressButton('Copy in');
  await screen.findByRole('img', { name: 'a', busy: false });

  expect(
    screen.queryByLabelText('Camera preview', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  await pressSystemBack();
  expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openFile } from '@/components/files/openFile';
import { AppError } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { createTestPdf } from '@test/support/FakePdfRenderer';
import { addDetachedSignature } from '@test/support/fileCryptography';
import { renderApp, setAppState } from '@test/support/renderApp';
import { addExternalFile, addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { pressButton, typeText } from '@test/support/userActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices();
});

async function openPdf(content = createTestPdf(12)): Promise<void> {
  const file = await addTestFile(context.services, 'Return.pdf', { content });
  await renderApp(context.services);
  await act(async () => openFile(file));
}

function findPage(name: string) {
  return screen.findByRole('img', { name, busy: false });
}

test('turns pages with the buttons and with a screen reader', async () => {
  await openPdf();

  await pressButton('Next page');
  fireEvent(await findPage('Page 2 of 12'), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });

  expect(await findPage('Page 3 of 12')).toBeOnTheScreen();
});

test('renders further pages of an unencrypted PDF after it is renamed', async () => {
  const file = await addExternalFile(context.services, 'Return.pdf', createTestPdf(12));
  await renderApp(context.services);
  await act(async () => openFile(file));
  await findPage('Page 1 of 12');
  for (const name of ['More', 'Rename']) await pressButton(name);
  await typeText('Name', 'Tax');
  await pressButton('Rename');
  await screen.findByRole('heading', { name: 'Tax' });

  await pressButton('Next page');
  await pressButton('Next page');

  expect(await findPage('Page 3 of 12')).toBeOnTheScreen();
});

test('leaves no plaintext after Back', async () => {
  await openPdf();
  await findPage('Page 1 of 12');

  await pressButton('Back');

  await waitFor(async () => expect(await findPlaintextPaths(context.services)).toEqual([]));
});

test('removes the pages in the background and returns to the same page', async () => {
  await openPdf();
  await pressButton('Next page');
  await findPage('Page 2 of 12');

  await setAppState('background');
  await waitFor(async () => expect(await findPlaintextPaths(context.services)).toEqual([]));
  expect(screen.queryAllByTestId('viewer-page', { includeHiddenElements: true })).toEqual([]);
  await setAppState('active');

  expect(await findPage('Page 2 of 12')).toBeOnTheScreen();
});

test('offers another app under More', async () => {
  await openPdf();
  await findPage('Page 1 of 12');

  for (const name of ['More', 'Open in another app', 'Open']) await pressButton(name);

  await waitFor(() => expect(context.shareSheet.openedFiles).toHaveLength(1));
});

test.each([
  ['This PDF has a password.', `${createTestPdf(1)}/Encrypt`],
  ['This PDF could not be read.', createTestPdf(0)],
])('offers another app and keeps no plaintext after "%s"', async (cause, content) => {
  await openPdf(content);

  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
  expect(await findPlaintextPaths(context.services)).toEqual([]);
});

test.each([true, false])(
  'warns about form entries only for a form (hasForm=%s)',
  async (hasForm) => {
    await openPdf(createTestPdf(1) + (hasForm ? '/AcroForm' : ''));
    await findPage('Page 1 of 1');

    expect(screen.queryByText('Form entries may be missing') !== null).toBe(hasForm);
  },
);

test('renders a failed page on Try again', async () => {
  const error = new AppError('diskFull', 'Injected failure');
  jest.spyOn(context.pdfRenderer, 'renderPage').mockRejectedValueOnce(error);
  await openPdf();

  await pressButton('Try again');

  expect(await findPage('Page 1 of 12')).toBeOnTheScreen();
});

test('shows an invalid PDF with a warning and offers no other app', async () => {
  await openPdf();
  await findPage('Page 1 of 12');
  await setAppState('background');
  await act(() =>
    addDetachedSignature(context, 'Return.pdf.sig', context.keys.accountant, new Uint8Array(1)),
  );
  await setAppState('active');
  await screen.findByText('Invalid signature');
  await findPage('Page 1 of 12');

  await pressButton('More');

  expect(await screen.findByRole('button', { name: 'Delete plain copy' })).toBeOnTheScreen();
  expect(screen.queryByText('Open in another app')).toBeNull();
});

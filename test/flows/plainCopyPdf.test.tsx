import { act, screen, waitFor } from '@testing-library/react-native';

import { isPathWithin } from '@/utils/paths';
import type { TestContext } from '@test/support/createTestServices';
import { createTestPdf } from '@test/support/FakePdfRenderer';
import { renderApp, setAppState } from '@test/support/renderApp';
import { addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { createUnlockedServices } from '@test/support/testLock';
import { pressButton, runEntryAction } from '@test/support/userActions';

let context: TestContext;

beforeEach(async () => {
  context = await createUnlockedServices();
});

async function openPlainCopy(content = createTestPdf(12)): Promise<void> {
  await addTestFile(context.services, 'Return.pdf', { content });
  await renderApp(context.services);
  await runEntryAction(/^Return,/, 'Decrypt');
  await pressButton(/^Return\.pdf/);
}

function findPage(name: string) {
  return screen.findByRole('img', { name, busy: false });
}

/** Searches all storage for plaintext other than the plain copy itself. */
async function findPagePaths(): Promise<string[]> {
  const paths = await findPlaintextPaths(context.services);
  return paths.filter((path) => !path.endsWith('/Return.pdf'));
}

test('keeps the current page and its neighbors in the viewer area only', async () => {
  await openPlainCopy();

  await pressButton('Next page');

  await waitFor(async () => expect(await findPagePaths()).toHaveLength(3));
  const areaPath = context.services.plaintextStore.getAreaPath('viewer');
  expect((await findPagePaths()).filter((path) => !isPathWithin(path, areaPath))).toEqual([]);
});

test.each<[string, () => Promise<void>]>([
  ['Back', () => pressButton('Back')],
  ['Delete', () => pressButton('Delete')],
  ['the background', () => setAppState('background')],
  ['a lock', () => act(() => context.services.appLock.lockApp())],
])('removes the pages from storage and the screen after %s', async (_eventName, triggerEvent) => {
  await openPlainCopy();
  await findPage('Page 1 of 12');
  await waitFor(async () => expect(await findPagePaths()).toHaveLength(2));

  await triggerEvent();

  await waitFor(async () => expect(await findPagePaths()).toEqual([]));
  expect(screen.queryAllByTestId('viewer-page', { includeHiddenElements: true })).toHaveLength(0);
});

test('returns from the background to the same page', async () => {
  await openPlainCopy();
  await pressButton('Next page');

  await setAppState('background');
  await setAppState('active');

  expect(await findPage('Page 2 of 12')).toBeOnTheScreen();
});

test.each([
  { entry: '', text: 'Plain copy, not encrypted', buttonName: 'Open in another app' },
  { entry: '/AcroForm', text: 'Form entries may be missing', buttonName: /^Form entries/ },
  { entry: '/Encrypt', text: 'This PDF has a password.', buttonName: 'Open in another app' },
])('leads from "$text" to another app', async ({ entry, text, buttonName }) => {
  await openPlainCopy(createTestPdf(1) + entry);
  await screen.findByText(text);

  for (const name of [buttonName, 'Open']) await pressButton(name);

  await waitFor(() =>
    expect(context.shareSheet.openedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});

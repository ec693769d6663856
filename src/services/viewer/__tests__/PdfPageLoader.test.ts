import { getFile } from '@/database/files/fileLookups';
import type { Services } from '@/services/Services';
import { AppError } from '@/utils/errors';
import { waitForState } from '@/utils/waitForState';
import { createTestLoader, flushMicrotasks } from '@test/support/createTestLoader';
import { createTestPdf } from '@test/support/FakePdfRenderer';
import { addExternalFile, addTestFile, findPlaintextPaths } from '@test/support/testFiles';

import { PdfPageLoader } from '../PdfPageLoader';

async function openPdf({ pageCount = 12, isEncrypted = true, settings = {} } = {}) {
  const context = await createTestLoader(settings);
  const { services, loader, waitForResult } = context;
  const file = isEncrypted
    ? await addTestFile(services, 'Return.pdf', { content: createTestPdf(pageCount) })
    : await addExternalFile(services, 'Return.pdf', createTestPdf(pageCount));
  loader.requestFiles([file.id]);
  const content = await waitForResult(file.id);
  if (content?.status !== 'loaded') throw content?.error;
  const source = { ...content, path: content.plaintextPath ?? file.path };
  const pageLoader = new PdfPageLoader(services, source);
  pageLoader.subscribeToChanges();

  async function viewPage(pageIndex: number) {
    pageLoader.requestPage(pageIndex);
    await waitForState(pageLoader.state, ({ resultsByIndex }) => resultsByIndex.has(pageIndex));
    await flushMicrotasks();
    return pageLoader.state.getState().resultsByIndex.get(pageIndex);
  }

  const listRenderedIndexes = () => [...pageLoader.state.getState().resultsByIndex.keys()];
  return { ...context, file, source, pageLoader, viewPage, listRenderedIndexes };
}

type PdfContext = Awaited<ReturnType<typeof openPdf>>;

function lockPlaintext({ plaintextStore }: Services): Promise<void> {
  plaintextStore.state.setState({ isLocked: true });
  return plaintextStore.purgePlaintext();
}

describe.each<[string, (context: PdfContext) => Promise<unknown>]>([
  [
    'leaving',
    ({ loader, pageLoader }) => Promise.all([loader.releaseFiles(), pageLoader.releasePages()]),
  ],
  ['the background', ({ services }) => services.plaintextStore.handleBackground()],
  ['a lock', ({ services }) => lockPlaintext(services)],
])('after %s', (_eventName, triggerEvent) => {
  test('keeps neither the PDF nor its pages, even with the image cache on', async () => {
    const context = await openPdf({ settings: { imageCache: true } });
    await context.viewPage(5);

    await triggerEvent(context);
    await flushMicrotasks();

    expect(await findPlaintextPaths(context.services)).toEqual([]);
  });

  test('drops a page whose render ends later', async () => {
    const context = await openPdf();
    const { fileStore, pdfRenderer, pageLoader, services } = context;
    jest.spyOn(pdfRenderer, 'renderPage').mockImplementationOnce(async (_path, { outputPath }) => {
      void triggerEvent(context);
      await flushMicrotasks();
      await fileStore.createDirectory(services.plaintextStore.getAreaPath('viewer'));
      await fileStore.writeBytes(outputPath, Buffer.from(createTestPdf(1)));
      return { width: 1, height: 1 };
    });

    pageLoader.requestPage(0);
    await flushMicrotasks();
    await flushMicrotasks();

    expect(pdfRenderer.renderPage).toHaveBeenCalledTimes(1);
    expect(context.listRenderedIndexes()).toEqual([]);
    expect(await findPlaintextPaths(services)).toEqual([]);
  });
});

test('renders a page again after a purge', async () => {
  const { services, viewPage } = await openPdf({ pageCount: 1, isEncrypted: false });
  const purgedResult = await viewPage(0);

  await services.plaintextStore.purgePlaintext();

  expect(await viewPage(0)).not.toEqual(purgedResult);
  expect(await findPlaintextPaths(services)).toHaveLength(2);
});

test('never deletes a PDF that is stored as plaintext', async () => {
  const { services, file, loader, pageLoader, viewPage } = await openPdf({ isEncrypted: false });
  await viewPage(0);

  await Promise.all([loader.releaseFiles(), pageLoader.releasePages()]);

  expect(await findPlaintextPaths(services)).toEqual([file.path]);
});

test.each([2, 200])('renders two pages to open a PDF of %i pages', async (pageCount) => {
  const { pdfRenderer, viewPage } = await openPdf({ pageCount });

  await viewPage(0);

  expect(pdfRenderer.renderedPageIndexes).toEqual([0, 1]);
});

test('keeps only the PDF, the current page and its neighbors', async () => {
  const { services, viewPage, listRenderedIndexes } = await openPdf();
  await viewPage(1);

  await viewPage(8);

  expect(listRenderedIndexes()).toEqual([8, 9, 7]);
  expect(await findPlaintextPaths(services)).toHaveLength(4);
});

test('does not render a page that the user moved past', async () => {
  const { pdfRenderer, pageLoader, viewPage } = await openPdf();
  pageLoader.requestPage(4);

  await viewPage(11);

  expect(pdfRenderer.renderedPageIndexes).toEqual([11, 10]);
});

test('renders the next page when one page fails', async () => {
  const { pdfRenderer, viewPage } = await openPdf();
  const error = new AppError('pdfUnreadable', 'Injected failure');
  jest.spyOn(pdfRenderer, 'renderPage').mockRejectedValueOnce(error);

  expect(await viewPage(0)).toEqual({ status: 'failed', error });
  expect(await viewPage(1)).toMatchObject({ status: 'rendered' });
});

test.each([
  { sigStatus: 'valid', hasThumbnail: true },
  { sigStatus: 'invalid', hasThumbnail: false },
] as const)('caches the first page of a $sigStatus file: $hasThumbnail', async (expected) => {
  const { services, file, source, pageLoader, viewPage } = await openPdf({
    settings: { thumbCache: true },
  });
  source.file = { ...source.file, sigStatus: expected.sigStatus };

  await viewPage(0);
  await pageLoader.releasePages();

  const { thumbnailId } = await getFile(services.database, file.id);
  expect(thumbnailId !== null).toBe(expected.hasThumbnail);
});

import { pdfRenderer } from '@/platform/pdfRenderer';

import { pdfModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

test('passes paths and numbers in the order of the native function', async () => {
  const request = { pageIndex: 2, outputPath: '/page', longEdgePixels: 3000, quality: 90 };

  await pdfRenderer.renderPage('/document', request);

  expect(pdfModule.renderPage).toHaveBeenCalledWith('/document', 2, '/page', 3000, 90);
});

test.each(['pdfPasswordRequired', 'pdfUnreadable'])('keeps the native code %s', async (code) => {
  jest.mocked(pdfModule.getPageCount).mockRejectedValueOnce({ code, message: 'Injected failure' });

  await expect(pdfRenderer.getPageCount('/document')).rejects.toMatchObject({
    name: 'AppError',
    code,
  });
});

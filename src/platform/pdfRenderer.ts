import type { PdfRenderer } from '@/types/imaging';

import { pdfModule } from '../../modules/app-storage';
import { mapStorageErrors } from './nativeErrors';

export const pdfRenderer: PdfRenderer = {
  getPageCount: (path) => mapStorageErrors(() => pdfModule.getPageCount(path)),
  renderPage: (path, { pageIndex, outputPath, longEdgePixels, quality }) =>
    mapStorageErrors(() =>
      pdfModule.renderPage(path, pageIndex, outputPath, longEdgePixels, quality),
    ),
};

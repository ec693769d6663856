import type { PDFiumDocument } from '@hyzyla/pdfium/browser/base64';

import type { FileStore } from '@/types/fileStore';
import type { ImageSize, PageRequest, PdfRenderer } from '@/types/imaging';
import { AppError } from '@/utils/errors';

import type { CanvasImageProcessor } from './CanvasImageProcessor';

/** The import is dynamic, which keeps 5 MB out of the bundle that the preview starts with. */
async function loadLibrary() {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium/browser/base64');
  return PDFiumLibrary.init({ disableBase64Warning: true });
}

/** Renders with a WebAssembly build of PDFium, the library behind Android's `PdfRenderer`. */
export class PdfiumRenderer implements PdfRenderer {
  private library?: ReturnType<typeof loadLibrary>;

  constructor(
    private readonly fileStore: FileStore,
    private readonly imageProcessor: CanvasImageProcessor,
  ) {}

  getPageCount(path: string): Promise<number> {
    return this.withDocument(path, async (pdf) => pdf.getPageCount());
  }

  async renderPage(path: string, request: PageRequest): Promise<ImageSize> {
    const { data, width } = await this.withDocument(path, async (pdf) => {
      const page = pdf.getPage(request.pageIndex);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = request.longEdgePixels / Math.max(originalWidth, originalHeight);
      return page.render({ scale, render: 'bitmap' });
    });
    const bitmap = await createImageBitmap(new ImageData(new Uint8ClampedArray(data), width));
    return this.imageProcessor
      .saveBitmap(bitmap, { ...request, format: 'jpeg' })
      .finally(() => bitmap.close());
  }

  private async withDocument<Result>(
    path: string,
    operation: (pdf: PDFiumDocument) => Promise<Result>,
  ): Promise<Result> {
    const library = await (this.library ??= loadLibrary());
    const bytes = await this.fileStore.readBytes(path);
    try {
      const pdf = await library.loadDocument(bytes);
      return await operation(pdf).finally(() => pdf.destroy());
    } catch (cause) {
      const code = String(cause).includes('Password') ? 'pdfPasswordRequired' : 'pdfUnreadable';
      throw new AppError(code, `PDFium failed (path=${path})`, { cause });
    }
  }
}

import type { FileStore } from '@/types/fileStore';
import type { ImageSize, PageRequest, PdfRenderer } from '@/types/imaging';
import { AppError } from '@/utils/errors';

import { createTestImage, PLAINTEXT_MARKER } from './testImages';

/** Returns the least that `FakePdfRenderer` reads as a PDF. It contains `PLAINTEXT_MARKER`. */
export function createTestPdf(pageCount: number): string {
  return `%PDF-1.7\n%${PLAINTEXT_MARKER}\n${'<< /Type /Page >>\n'.repeat(pageCount)}`;
}

/** Counts the uncompressed page objects of a PDF, and renders each as a blank image. */
export class FakePdfRenderer implements PdfRenderer {
  readonly renderedPageIndexes: number[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async getPageCount(path: string): Promise<number> {
    const text = Buffer.from(await this.fileStore.readBytes(path)).toString('latin1');
    if (text.includes('/Encrypt')) {
      throw new AppError('pdfPasswordRequired', `PDF has an /Encrypt entry (path=${path})`);
    }
    const pageObjects = text.match(/\/Type\s*\/Page\b/g);
    if (!pageObjects) throw new AppError('pdfUnreadable', `PDF has no page object (path=${path})`);
    return pageObjects.length;
  }

  async renderPage(path: string, request: PageRequest): Promise<ImageSize> {
    await this.getPageCount(path);
    this.renderedPageIndexes.push(request.pageIndex);
    const height = request.longEdgePixels;
    const size = { width: Math.floor(height / Math.SQRT2), height };
    await this.fileStore.writeBytes(request.outputPath, createTestImage(size));
    return size;
  }
}

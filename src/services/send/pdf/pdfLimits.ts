import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '@/constants/sendLimits';
import { AppError } from '@/utils/errors';

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError('pdfTooManyPages', `pageCount=${pageCount} exceeds ${MAX_PDF_PAGE_COUNT}`);
  }
}

export function assertPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError('pdfTooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
}

import { hasErrorCode } from '@/utils/errors';

import type { Services } from '../Services';

export interface PdfInspection {
  /** Zero unless the content is a readable PDF. */
  pageCount: number;
  /** True if an uncompressed PDF object names a form, whose entries Android does not render. */
  hasForm?: boolean;
  /** Why a PDF is not readable. */
  pdfError?: unknown;
}

export async function inspectPdf(
  { fileStore, pdfRenderer }: Pick<Services, 'fileStore' | 'pdfRenderer'>,
  path: string,
): Promise<PdfInspection> {
  try {
    const pageCount = await pdfRenderer.getPageCount(path);
    const range = { offset: 0, length: (await fileStore.getFileStat(path))?.sizeBytes ?? 0 };
    return { pageCount, hasForm: (await fileStore.findText(path, '/AcroForm', range)) !== null };
  } catch (error) {
    if (!hasErrorCode(error, 'pdfPasswordRequired', 'pdfUnreadable')) throw error;
    return { pageCount: 0, pdfError: error };
  }
}

import { MAX_DOWNSCALED_PAGE_BYTES } from '@/constants/sendLimits';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import { assertEntryCount, assertZipSize } from '../archive/zip/zipLimits';
import { assertPageCount, assertPdfSize } from './pdf/pdfLimits';
import type { SendContent } from './SendRequest';
import { SourceFileError } from './SourceFileError';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export function estimatePlaintextBytes({ armor, sizeBytes }: FileEntry): number {
  return armor ? Math.ceil(sizeBytes * BYTES_PER_BASE64_CHARACTER) : sizeBytes;
}

export function estimateOutputBytes({ format, files, isOriginalQuality }: SendContent): number {
  const maxFileBytes =
    format === 'pdf' && !isOriginalQuality ? MAX_DOWNSCALED_PAGE_BYTES : Infinity;
  return files.reduce((sum, file) => sum + Math.min(estimatePlaintextBytes(file), maxFileBytes), 0);
}

/** Checks `content` against the index alone, so that a refusal costs no decryption. */
export function assertSendable(content: SendContent): void {
  const { format, files } = content;
  if (files.length === 0) throw new AppError('sendSelectionEmpty', 'files must not be empty');
  const invalidFiles = files.filter(({ sigStatus }) => sigStatus === 'invalid');
  if (invalidFiles.length > 0) {
    throw new SourceFileError(invalidFiles, new AppError('fileInvalid', 'sigStatus is invalid'));
  }
  if (format === 'pdf') {
    assertPageCount(files.length);
    assertPdfSize(estimateOutputBytes(content));
  } else if (format === 'zip') {
    assertEntryCount(files.length);
    assertZipSize(estimateOutputBytes(content));
  }
}

/** Returns the error with which sending `content` would be refused, or null. */
export function findRefusal(content: SendContent): AppError | null {
  try {
    assertSendable(content);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}

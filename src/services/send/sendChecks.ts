import type { ErrorCode } from '@/constants/errorMessages';
import { MAX_DOWNSCALED_PAGE_BYTES } from '@/constants/sendLimits';
import { readDecryptableHeader } from '@/security/openKeychain/decryptData';
import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import type { KeyRef } from '@/types/keys';
import { AppError } from '@/utils/errors';
import { isRecipient } from '@/utils/isRecipient';

import { assertEntryCount, assertZipSize } from '../archive/zip/zipLimits';
import { findMessageInput, isKnownReadable } from '../verification/messageInput';
import { hasUnsupportedImageName } from './metadata/unsupportedImages';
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

export function assertNoFileMatches(
  files: FileEntry[],
  code: ErrorCode,
  isRefused: (file: FileEntry) => boolean,
): void {
  const refusedFiles = files.filter(isRefused);
  if (refusedFiles.length === 0) return;
  throw new SourceFileError(refusedFiles, new AppError(code, `files are refused (code=${code})`));
}

export function isReadableBy(ownerKeys: KeyRef[], file: FileEntry): boolean {
  return !file.encrypted || ownerKeys.some((key) => isRecipient(key, file));
}

/** Returns why `file` does not open, as far as its packets show it without decryption, or null. */
export async function findOpenError(
  fileStore: FileStore,
  ownerKeys: KeyRef[],
  file: FileEntry,
): Promise<SourceFileError | null> {
  if (isKnownReadable(file)) return null;
  try {
    const input = await findMessageInput(fileStore, file);
    if (input) await readDecryptableHeader(fileStore, { input, ownerKeys });
    return null;
  } catch (error) {
    if (error instanceof AppError) return new SourceFileError([file], error);
    throw error;
  }
}

/** Checks `content` against the index alone, so that a refusal costs no decryption. */
export function assertSendable(content: SendContent): void {
  const { format, files, keepMetadata } = content;
  if (files.length === 0) throw new AppError('sendSelectionEmpty', 'files must not be empty');
  assertNoFileMatches(files, 'fileInvalid', ({ sigStatus }) => sigStatus === 'invalid');
  assertNoFileMatches(files, 'fileEmpty', ({ sizeBytes }) => sizeBytes === 0);
  if (!keepMetadata) assertNoFileMatches(files, 'metadataNotRemovable', hasUnsupportedImageName);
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

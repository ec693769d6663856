import { z } from 'zod/v3';

import { ERROR_MESSAGES, type ErrorCode } from '@/constants/errorMessages';
import { AppError, OperationCanceled } from '@/utils/errors';

// Libraries report these causes only in the message, as the text of an errno or of SQLITE_FULL.
const FILE_NOT_FOUND_PATTERN = /\bENOENT\b|No such file or directory/;
const DISK_FULL_PATTERN = /\bENOSPC\b|No space left on device|database or disk is full/;

const nativeErrorSchema = z.object({ code: z.unknown().optional(), message: z.string() });

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.keys(ERROR_MESSAGES).includes(code);
}

function convertToAppError(cause: unknown, fallbackCode: ErrorCode): AppError {
  const { code, message } = nativeErrorSchema.catch({ message: String(cause) }).parse(cause);
  if (isErrorCode(code)) return new AppError(code, message, { cause });
  if (DISK_FULL_PATTERN.test(message)) return new AppError('diskFull', message, { cause });
  if (FILE_NOT_FOUND_PATTERN.test(message)) return new AppError('fileNotFound', message, { cause });
  return new AppError(fallbackCode, message, { cause });
}

/**
 * Runs `operation` and converts what it throws to an `AppError`. The local modules reject with an
 * `ErrorCode`, which is kept. Any other failure gets `diskFull`, `fileNotFound` or `fallbackCode`.
 */
export async function mapNativeErrors<T>(
  operation: () => Promise<T>,
  fallbackCode: ErrorCode,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError || error instanceof OperationCanceled) throw error;
    throw convertToAppError(error, fallbackCode);
  }
}

export function mapStorageErrors<T>(operation: () => Promise<T>): Promise<T> {
  return mapNativeErrors(operation, 'storageFailed');
}

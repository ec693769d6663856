import { ARCHIVE_MESSAGES } from '@/constants/errorMessages/archive';
import { getErrorCode, hasErrorCode } from '@/utils/errors';

/** True if the cause of `error` lies in the archive itself, so that a retry would fail alike. */
export function isArchiveFault(error: unknown): boolean {
  return (
    getErrorCode(error) in ARCHIVE_MESSAGES ||
    hasErrorCode(error, 'directoryTooDeep', 'fileInvalid')
  );
}

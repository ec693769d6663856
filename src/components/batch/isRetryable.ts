import { isArchiveFault } from '@/components/archive/isArchiveFault';
import type { ErrorCode } from '@/constants/errorMessages';
import { FILE_CRYPTOGRAPHY_MESSAGES } from '@/constants/errorMessages/fileCryptography';
import { getErrorCode } from '@/utils/errors';

/** Causes that lie in the item or in the request. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'contentTooLarge',
  'directoryHasPlaintext',
  'directoryMovedIntoItself',
  'fileDamaged',
  'fileEmpty',
  'fileHasSeveralBlocks',
  'formatUnsupported',
  'hiddenRecipient',
  'importNotOpenPgp',
  'importSecretKey',
  'importSignatureInvalid',
  'importTargetFailed',
  'notEncryptedToOwner',
  'noteFollowsTarget',
  'notOpenPgp',
  'notOpenPgpMessage',
  'ocbUnsupported',
  'passphraseOnly',
  'plaintextNotAllowed',
];

/** False if the same request would fail with `error` again. */
export function isRetryable({ error }: { error: unknown }): boolean {
  const code = getErrorCode(error);
  const isPermanent = PERMANENT_ERROR_CODES.includes(code) || code in FILE_CRYPTOGRAPHY_MESSAGES;
  return !isPermanent && !isArchiveFault(error);
}

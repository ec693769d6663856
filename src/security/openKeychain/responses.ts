import type { DecryptResult } from '@/security/KeyService';
import type { MessageHeader } from '@/security/packets/messageHeader';
import type { SignatureResult } from '@/types/keys';
import type {
  OpenKeychainAction,
  OpenKeychainResponse,
  OpenKeychainSuccess,
} from '@/types/openKeychain';
import { AppError } from '@/utils/errors';

const GENERIC_ERROR_ID = 0;
const NO_KEY_ID = '0000000000000000';

/** Keyed by `OpenPgpSignatureResult.RESULT_*`. */
const SIGNATURE_STATUSES = new Map<number | undefined, SignatureResult['status']>([
  [-1, 'none'],
  [0, 'invalid'],
  [1, 'valid'],
  [2, 'unknownKey'],
  [3, 'valid'],
  [4, 'revokedKey'],
  [5, 'expiredKey'],
  [6, 'weakKey'],
  [7, 'invalid'],
]);

/** Keyed by `OpenPgpDecryptionResult.RESULT_*`. */
const ENCRYPTION_STATUSES = new Map<number | undefined, DecryptResult['encryption']>([
  [-1, 'none'],
  [0, 'weak'],
  [1, 'strong'],
]);

/** OpenKeychain uses the key ID 0 for "no key". */
export function isKeyIdSet(keyId: string | undefined): keyId is string {
  return Boolean(keyId) && keyId !== NO_KEY_ID;
}

/** Every cryptographic failure has the same ID and a localized message, so neither gives a cause. */
export function isGenericError(response: OpenKeychainResponse): boolean {
  return response.status === 'error' && response.errorId === GENERIC_ERROR_ID;
}

export function requireSuccess(
  response: OpenKeychainResponse,
  action: OpenKeychainAction,
): OpenKeychainSuccess {
  if (response.status === 'success') return response;
  if (response.status === 'interactionRequired') {
    throw new AppError('promptRequired', `Request requires interaction (action=${action})`);
  }
  throw new AppError(
    'keyManagerFailed',
    `Request failed (action=${action}, errorId=${response.errorId}, message=${response.message})`,
  );
}

export function mapSignatureResult(response: OpenKeychainSuccess): SignatureResult {
  const { signatureResult, signatureKeyId } = response;
  const status = SIGNATURE_STATUSES.get(signatureResult);
  if (!status) throw new AppError('keyManagerFailed', `Unknown signatureResult=${signatureResult}`);
  const hasSigner = status !== 'none' && status !== 'invalid' && isKeyIdSet(signatureKeyId);
  return { status, signerKeyId: hasSigner ? signatureKeyId : null };
}

export function mapDecryptResult(
  response: OpenKeychainSuccess,
  header: MessageHeader,
): DecryptResult {
  const encryption = ENCRYPTION_STATUSES.get(response.decryptionResult);
  if (!encryption) {
    throw new AppError('keyManagerFailed', `Unknown decryptionResult=${response.decryptionResult}`);
  }
  return {
    signature: mapSignatureResult(response),
    // OpenKeychain accepts a missing MDC when it knows the signer, even if the signature is bad.
    encryption: header.dataFormat === 'legacy' ? 'weak' : encryption,
    innerFileName: response.originalFilename ?? '',
    bytes: response.outputBytes ?? new Uint8Array(),
  };
}

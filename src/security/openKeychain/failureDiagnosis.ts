import type { ErrorCode } from '@/constants/errorMessages';
import type { DecryptRequest, EncryptOptions } from '@/security/KeyService';
import type { MessageHeader } from '@/security/packets/messageHeader';
import { AppError } from '@/utils/errors';
import { isRecipient } from '@/utils/isRecipient';

import { canKeySign, getKeyUsability, hasSecretKey } from './keyProbes';
import type { OperationContext } from './operationContext';

type OwnerKeys = DecryptRequest['ownerKeys'];

const ERROR_CODE_BY_TYPE: Record<Exclude<MessageHeader['type'], 'encrypted'>, ErrorCode | null> = {
  unencrypted: null,
  detachedSignature: 'notOpenPgpMessage',
  publicKey: 'notOpenPgpMessage',
  secretKey: 'notOpenPgpMessage',
  empty: 'fileEmpty',
  notOpenPgp: 'notOpenPgp',
  damaged: 'fileDamaged',
};

function filterRecipientKeys(ownerKeys: NonNullable<OwnerKeys>, header: MessageHeader) {
  return ownerKeys.filter((key) => isRecipient(key, header));
}

/** Returns why a message cannot be decrypted, as far as `header` shows it, or null. */
export function diagnoseHeader(header: MessageHeader, ownerKeys: OwnerKeys): ErrorCode | null {
  if (header.type !== 'encrypted') return ERROR_CODE_BY_TYPE[header.type];

  const candidates = ownerKeys ? filterRecipientKeys(ownerKeys, header) : header.recipientKeyIds;
  if (candidates.length === 0) {
    if (header.hasHiddenRecipient) return 'hiddenRecipient';
    return header.recipientKeyIds.length === 0 ? 'passphraseOnly' : 'notEncryptedToOwner';
  }
  if (header.dataFormat === 'ocb') return 'ocbUnsupported';
  return header.dataFormat === 'seipdV2' ? 'formatUnsupported' : null;
}

/** Returns the cause of a generic error for a message that passed `diagnoseHeader`. */
export async function diagnoseDecryptFailure(
  context: OperationContext,
  header: MessageHeader,
  ownerKeys: OwnerKeys,
): Promise<ErrorCode> {
  if (header.type !== 'encrypted') return 'fileDamaged';
  if (!ownerKeys) return 'notEncryptedToOwner';
  for (const { keyId } of filterRecipientKeys(ownerKeys, header)) {
    if (await hasSecretKey(context, keyId)) return 'fileDamaged';
  }
  return 'secretKeyMissing';
}

async function findKeyError(context: OperationContext, keyIds: string[], code: ErrorCode) {
  for (const keyId of keyIds) {
    const usability = await getKeyUsability(context, keyId);
    if (usability !== 'usable') {
      return new AppError(code, `Key is not usable (keyId=${keyId}, usability=${usability})`);
    }
  }
  return null;
}

function createSigningError(ownerKeyId: string): AppError {
  return new AppError('signingFailed', `Key cannot sign (ownerKeyId=${ownerKeyId})`);
}

export async function diagnoseEncryptFailure(
  context: OperationContext,
  { ownerKeyId, recipientKeyIds, sign }: EncryptOptions,
): Promise<AppError> {
  const keyError =
    (await findKeyError(context, [ownerKeyId], 'ownerKeyUnusable')) ??
    (await findKeyError(context, recipientKeyIds, 'recipientKeyUnusable'));
  if (keyError) return keyError;
  if (sign && !(await canKeySign(context, ownerKeyId))) return createSigningError(ownerKeyId);
  return new AppError(
    'encryptionFailed',
    `Encryption failed with usable keys (ownerKeyId=${ownerKeyId}, recipientKeyIds=${recipientKeyIds})`,
  );
}

export async function diagnoseSignFailure(
  context: OperationContext,
  ownerKeyId: string,
): Promise<AppError> {
  const keyError = await findKeyError(context, [ownerKeyId], 'ownerKeyUnusable');
  return keyError ?? createSigningError(ownerKeyId);
}

import type { Key, KeyID, PrivateKey, Subkey } from 'openpgp';

import { formatKeyId, isFulfilled } from './openPgpData';

const MIN_SECURE_KEY_BITS = 2048;

export function getKeyId(key: Key | Subkey): string {
  return formatKeyId(key.getKeyID());
}

export function getUserId(key: Key): string {
  const primaryUser = key.users.find((user) =>
    user.selfCertifications.some((certification) => certification.isPrimaryUserID),
  );
  return primaryUser?.userID?.userID ?? key.getUserIDs()[0] ?? '';
}

/** Splits `Name <email>`, in which either part may be absent. */
export function splitUserId(userId: string): { name?: string; email?: string } {
  const match = /^(.*?)\s*<?([^\s<>]+@[^\s<>]+)>?$/.exec(userId);
  return match ? { name: match[1], email: match[2] } : { name: userId };
}

export async function isExpired(key: Key | Subkey): Promise<boolean> {
  const expirationTime = await key.getExpirationTime();
  return expirationTime !== null && Number(expirationTime) <= Date.now();
}

export function isInsecure(key: Key | Subkey): boolean {
  const { bits = MIN_SECURE_KEY_BITS } = key.getAlgorithmInfo();
  return bits < MIN_SECURE_KEY_BITS;
}

export function canEncrypt(key: Key): Promise<boolean> {
  return isFulfilled(key.getEncryptionKey());
}

/** True if the subkey `subkeyId` has a secret part and may encrypt. It may be expired or revoked. */
export function canDecrypt(key: PrivateKey, subkeyId: KeyID): Promise<boolean> {
  return isFulfilled(key.getDecryptionKeys(subkeyId, null));
}

export function canSign(key: Key): Promise<boolean> {
  return isFulfilled(key.getSigningKey());
}

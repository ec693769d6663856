import * as openpgp from 'openpgp';

import type { KeyRef } from '@/types/keys';

import { getKeyId, getUserId, splitUserId } from './keyProperties';

export interface KeyPair extends Omit<KeyRef, 'isOwn'> {
  privateKey: openpgp.PrivateKey;
  publicKey: openpgp.PublicKey;
}

interface KeyPairOptions {
  createdAt?: Date;
  /** Makes the key expire one day after `createdAt`. */
  isExpired?: boolean;
}

// openpgp.js rejects a key that is newer than the system time, which a test may set back.
const DEFAULT_CREATION_DATE = new Date('2024-01-01T00:00:00Z');
const SECONDS_PER_DAY = 86_400;

export function toKeyPair(privateKey: openpgp.PrivateKey): KeyPair {
  return {
    keyId: getKeyId(privateKey),
    userId: getUserId(privateKey),
    fingerprint: privateKey.getFingerprint().toUpperCase(),
    subkeyIds: privateKey.getKeys().map(getKeyId),
    privateKey,
    publicKey: privateKey.toPublic(),
  };
}

/** Generates a v4 key with the legacy Curve25519 algorithm IDs: OpenKeychain rejects the newer. */
export async function generateKeyPair(
  userId: string,
  { createdAt = DEFAULT_CREATION_DATE, isExpired = false }: KeyPairOptions = {},
): Promise<KeyPair> {
  const { privateKey } = await openpgp.generateKey({
    type: 'ecc',
    curve: 'curve25519Legacy',
    userIDs: splitUserId(userId),
    date: createdAt,
    keyExpirationTime: isExpired ? SECONDS_PER_DAY : 0,
    format: 'object',
  });
  return toKeyPair(privateKey);
}

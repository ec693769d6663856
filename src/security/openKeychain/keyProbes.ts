import { Buffer } from 'buffer';

import { MAX_HEADER_BYTES } from '@/constants/limits';
import { parseMessageHeader } from '@/security/packets/messageHeader';
import { getInvalidityCause } from '@/security/packets/publicKey';
import type { KeyUsability } from '@/types/keys';

import { isKeyStored, loadPublicKey } from './keyLookup';
import type { OperationContext } from './operationContext';
import { isGenericError, requireSuccess } from './responses';

// OpenKeychain's errors name no cause, so each probe tries one key on one byte. None prompts.
const PROBE_BYTES = new Uint8Array(1);

function encryptProbe({ queue }: OperationContext, keyId: string) {
  return queue.sendRequest({
    action: 'ENCRYPT',
    keyIds: [keyId],
    asciiArmor: false,
    enableCompression: false,
    inputBytes: PROBE_BYTES,
    maxOutputBytes: MAX_HEADER_BYTES,
  });
}

export async function getKeyUsability(
  context: OperationContext,
  keyId: string,
): Promise<KeyUsability> {
  const response = await encryptProbe(context, keyId);
  if (!isGenericError(response)) {
    requireSuccess(response, 'ENCRYPT');
    return 'usable';
  }
  if (!(await isKeyStored(context, keyId))) return 'missing';
  const publicKey = await loadPublicKey(context, keyId);
  return getInvalidityCause(publicKey, context.clock.getTimeMs()) ?? 'unusable';
}

/** A request for the passphrase counts as yes: OpenKeychain checks the key before it asks. */
export async function canKeySign({ queue }: OperationContext, keyId: string): Promise<boolean> {
  const response = await queue.sendRequest({
    action: 'DETACHED_SIGN',
    signKeyId: keyId,
    asciiArmor: false,
    inputBytes: PROBE_BYTES,
  });
  return !isGenericError(response);
}

function decryptProbe({ queue }: OperationContext, inputBytes: Uint8Array) {
  return queue.sendRequest({ action: 'DECRYPT_VERIFY', inputBytes });
}

/** Returns a copy of the binary `message` whose header names `keyId` as every recipient. */
function replaceRecipients(message: Uint8Array, keyId: string): Uint8Array {
  const copy = Buffer.from(message);
  for (const recipientKeyId of parseMessageHeader(message).recipientKeyIds) {
    copy.write(keyId, copy.indexOf(recipientKeyId, 0, 'hex'), 'hex');
  }
  return new Uint8Array(copy);
}

/**
 * OpenKeychain checks the app's permission for a key before the key's flags. So a message for the
 * primary key, which seldom encrypts, fails with the permission and prompts without it.
 */
async function isKeyAllowed(context: OperationContext, keyId: string, message: Uint8Array) {
  const response = await decryptProbe(context, replaceRecipients(message, keyId));
  return isGenericError(response) || canKeySign(context, keyId);
}

/** Decrypts a probe, because a stored key may lack the secret part of its encryption subkey. */
export async function hasSecretKey(context: OperationContext, keyId: string): Promise<boolean> {
  const encryptResponse = await encryptProbe(context, keyId);
  const message = encryptResponse.status === 'success' && encryptResponse.outputBytes;
  // An expired or revoked key accepts no probe, but still decrypts.
  if (!message) return isKeyStored(context, keyId);

  const response = await decryptProbe(context, message);
  // A request for the passphrase proves the secret part. One for the key permission does not.
  if (response.status === 'interactionRequired') return isKeyAllowed(context, keyId, message);
  return !isGenericError(response);
}

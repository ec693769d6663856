import { MAX_HEADER_BYTES } from '@/constants/limits';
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

/** Decrypts a probe, because a stored key may have lost its secret part. */
export async function hasSecretKey(context: OperationContext, keyId: string): Promise<boolean> {
  const encryptResponse = await encryptProbe(context, keyId);
  // An expired or revoked key accepts no probe, but still decrypts.
  if (encryptResponse.status !== 'success') return isKeyStored(context, keyId);
  const decryptResponse = await context.queue.sendRequest({
    action: 'DECRYPT_VERIFY',
    inputBytes: encryptResponse.outputBytes,
  });
  return !isGenericError(decryptResponse);
}

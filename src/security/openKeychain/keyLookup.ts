import { MAX_PUBLIC_KEY_BYTES, parsePublicKey, type PublicKey } from '@/security/packets/publicKey';
import type { KeyRef } from '@/types/keys';
import { AppError } from '@/utils/errors';

import type { OperationContext } from './operationContext';
import { isGenericError, isKeyIdSet, requireSuccess } from './responses';

/** GET_SIGN_KEY_ID describes any stored key, public ones too, without a prompt or registration. */
async function getUserId({ queue }: OperationContext, keyId: string): Promise<string | null> {
  if (!isKeyIdSet(keyId)) return null;
  const response = await queue.sendRequest({ action: 'GET_SIGN_KEY_ID', signKeyId: keyId });
  if (isGenericError(response)) return null;
  return requireSuccess(response, 'GET_SIGN_KEY_ID').primaryUserId ?? '';
}

export async function isKeyStored(context: OperationContext, keyId: string): Promise<boolean> {
  return (await getUserId(context, keyId)) !== null;
}

export async function exportKey(
  context: OperationContext,
  { keyId, armor }: { keyId: string; armor: boolean },
): Promise<Uint8Array> {
  // Sent without prompts: the prompt for an unknown key would query a keyserver.
  const response = await context.queue.sendRequest({
    action: 'GET_KEY',
    keyId,
    asciiArmor: armor,
    maxOutputBytes: MAX_PUBLIC_KEY_BYTES,
  });
  // An app whose access was revoked gets the same status for a stored key.
  if (response.status === 'interactionRequired' && !(await isKeyStored(context, keyId))) {
    throw new AppError('keyMissing', `Key is not stored (keyId=${keyId})`);
  }
  const { outputBytes } = requireSuccess(response, 'GET_KEY');
  if (!outputBytes?.length) {
    throw new AppError('keyManagerFailed', `GET_KEY returned no output (keyId=${keyId})`);
  }
  return outputBytes;
}

export async function loadPublicKey(context: OperationContext, keyId: string): Promise<PublicKey> {
  return parsePublicKey(await exportKey(context, { keyId, armor: false }), context.cryptoProvider);
}

export async function getKeyRef(context: OperationContext, keyId: string): Promise<KeyRef | null> {
  const userId = await getUserId(context, keyId);
  if (userId === null) return null;
  const { fingerprint, subkeyIds } = await loadPublicKey(context, keyId);
  return { keyId, userId, fingerprint, subkeyIds, isOwn: false };
}

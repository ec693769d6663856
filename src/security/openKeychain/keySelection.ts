import type { KeyRef } from '@/types/keys';
import type { OpenKeychainRequest, OpenKeychainSuccess } from '@/types/openKeychain';
import { OperationCanceled } from '@/utils/errors';

import { getKeyRef } from './keyLookup';
import type { OperationContext } from './operationContext';
import { isKeyIdSet, requireSuccess } from './responses';

/** Registration, then the picker. */
const MAX_PICKER_PROMPT_COUNT = 2;

/** Returns null when the user cancels. */
async function openPicker(
  { queue }: OperationContext,
  request: Pick<OpenKeychainRequest, 'action' | 'userId'>,
): Promise<OpenKeychainSuccess | null> {
  try {
    const response = await queue.sendRequest(request, MAX_PICKER_PROMPT_COUNT);
    return requireSuccess(response, request.action);
  } catch (error) {
    if (error instanceof OperationCanceled) return null;
    throw error;
  }
}

/** With `options.userId`, OpenKeychain offers to generate a key if none has its email address. */
export async function selectSecretKey(
  context: OperationContext,
  options: { userId?: string } = {},
): Promise<KeyRef | null> {
  const response = await openPicker(context, { action: 'GET_SIGN_KEY_ID', ...options });
  const keyId = response?.signKeyId;
  if (!isKeyIdSet(keyId)) return null;
  const keyRef = await getKeyRef(context, keyId);
  return keyRef && { ...keyRef, isOwn: true };
}

export async function selectPublicKeys(context: OperationContext): Promise<KeyRef[]> {
  const response = await openPicker(context, { action: 'GET_KEY_IDS' });
  const keyIds = response?.keyIds ?? [];
  const keyRefs = await Promise.all(keyIds.map((keyId) => getKeyRef(context, keyId)));
  return keyRefs.filter((keyRef) => keyRef !== null);
}

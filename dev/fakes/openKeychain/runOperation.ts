import type { OpenKeychainRequest } from '@/types/openKeychain';

import { decryptAndVerify } from './decryptOperations';
import { encryptInput, runSigningOperation } from './encryptOperations';
import type { KeychainState } from './KeychainState';
import { getKeyIds, getPublicKey, getSignKeyId } from './keyOperations';
import { createSuccess, requirePrompt, type OperationResult } from './operationResult';
import type { PromptExtras } from './prompts';

export async function runOperation(
  state: KeychainState,
  request: OpenKeychainRequest & PromptExtras,
  input: Uint8Array,
): Promise<OperationResult> {
  if (!state.isRegistered && request.action !== 'GET_SIGN_KEY_ID') {
    return requirePrompt('registration');
  }
  switch (request.action) {
    case 'CHECK_PERMISSION':
      return createSuccess();
    case 'GET_SIGN_KEY_ID':
      return getSignKeyId(state, request);
    case 'GET_KEY_IDS':
      return getKeyIds(state, request);
    case 'GET_KEY':
      return getPublicKey(state, request);
    case 'ENCRYPT':
      return encryptInput(state, request, input);
    case 'SIGN_AND_ENCRYPT':
    case 'DETACHED_SIGN':
      return runSigningOperation(state, request, input);
    case 'DECRYPT_VERIFY':
      return decryptAndVerify(state, request, input);
  }
}

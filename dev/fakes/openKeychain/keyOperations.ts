import type { Key } from 'openpgp';

import type { OpenKeychainRequest } from '@/types/openKeychain';

import type { KeychainState } from './KeychainState';
import { canEncrypt, canSign, getUserId, splitUserId } from './keyProperties';
import { toBytes } from './openPgpData';
import {
  createFailure,
  createSuccess,
  requirePrompt,
  type OperationResult,
} from './operationResult';
import { NO_KEY_ID, toCandidateKey, type CandidateKey, type PromptExtras } from './prompts';

function listCandidateKeys(
  keys: Key[],
  isSelectable: (key: Key) => Promise<boolean>,
): Promise<CandidateKey[]> {
  return Promise.all(keys.map(async (key) => toCandidateKey(key, await isSelectable(key))));
}

function hasEmail(key: Key, email: string): boolean {
  return key.getUserIDs().some((userId) => userId.toLowerCase().includes(email.toLowerCase()));
}

export async function promptForSigningKey(
  state: KeychainState,
  userId?: string,
): Promise<OperationResult> {
  let secretKeys = state.listKeys().filter((key) => key.isPrivate());
  if (userId !== undefined) {
    const { email } = splitUserId(userId);
    if (!email) throw new Error(`OpenKeychain crashes on a userId without an email (${userId})`);
    secretKeys = secretKeys.filter((key) => hasEmail(key, email));
    if (secretKeys.length === 0)
      return { prompt: { type: 'createKey', candidateKeys: [], userId } };
  }
  return requirePrompt('selectSigningKey', await listCandidateKeys(secretKeys, canSign));
}

export async function getSignKeyId(
  state: KeychainState,
  { signKeyId, userId }: OpenKeychainRequest,
): Promise<OperationResult> {
  if (signKeyId === undefined) return promptForSigningKey(state, userId);
  if (signKeyId === NO_KEY_ID) return createSuccess({ signKeyId });
  const key = state.keysById.get(signKeyId);
  if (!key) return createFailure('Signing key not found!');
  return createSuccess({ signKeyId, primaryUserId: getUserId(key) });
}

export async function getKeyIds(
  state: KeychainState,
  { selectedKeyIds, keyIds = [] }: OpenKeychainRequest & PromptExtras,
): Promise<OperationResult> {
  if (!selectedKeyIds) {
    return requirePrompt('selectRecipients', await listCandidateKeys(state.listKeys(), canEncrypt));
  }
  return createSuccess({ keyIds: [...new Set([...selectedKeyIds, ...keyIds])] });
}

export function getPublicKey(
  state: KeychainState,
  { keyId = NO_KEY_ID, asciiArmor = false }: OpenKeychainRequest,
): OperationResult {
  const publicKey = state.keysById.get(keyId)?.toPublic();
  if (!publicKey) return requirePrompt('keyserverImport');
  return createSuccess({}, toBytes(asciiArmor ? publicKey.armor() : publicKey.write()));
}

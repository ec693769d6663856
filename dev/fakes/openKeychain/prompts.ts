import type { Key } from 'openpgp';

import { generateKeyPair } from './generateKeys';
import type { KeychainState } from './KeychainState';
import { getKeyId, getUserId } from './keyProperties';

export const NO_KEY_ID = '0000000000000000';

export type PromptType =
  | 'registration'
  | 'selectSigningKey'
  | 'createKey'
  | 'selectRecipients'
  | 'allowKey'
  | 'passphrase'
  | 'keyserverImport';

export type PromptResult = 'confirmed' | 'canceled';

export interface CandidateKey {
  keyId: string;
  userId: string;
  /** False where OpenKeychain shows the key disabled. */
  isSelectable: boolean;
}

export interface Prompt {
  type: PromptType;
  candidateKeys: CandidateKey[];
  /** The user ID of the key that `createKey` generates. */
  userId?: string;
}

export interface PromptChoice {
  result: PromptResult;
  /**
   * The selection in a picker. It defaults to no recipient and to the first selectable signing key.
   * An empty list for `selectSigningKey` is the "None" row.
   */
  keyIds?: string[];
}

export type PromptHandler = (prompt: Prompt) => Promise<PromptChoice>;

/** The activity result of a confirmed prompt, which only a retry with its `promptId` receives. */
export interface PromptExtras {
  signKeyId?: string;
  selectedKeyIds?: string[];
}

export function toCandidateKey(key: Key, isSelectable: boolean): CandidateKey {
  return { keyId: getKeyId(key), userId: getUserId(key), isSelectable };
}

/** Applies a confirmation to `state`. Returns null where the prompt can only be canceled. */
export async function confirmPrompt(
  state: KeychainState,
  prompt: Prompt,
  chosenKeyIds: string[] | undefined,
): Promise<PromptExtras | null> {
  const selectableKeyIds = prompt.candidateKeys
    .filter((key) => key.isSelectable)
    .map((key) => key.keyId);
  const selectedKeyIds = chosenKeyIds?.filter((keyId) => selectableKeyIds.includes(keyId));

  switch (prompt.type) {
    case 'registration':
      state.isRegistered = true;
      return {};
    case 'selectSigningKey': {
      const [signKeyId = NO_KEY_ID] = selectedKeyIds ?? selectableKeyIds;
      if (signKeyId !== NO_KEY_ID) state.grantAccess([signKeyId]);
      return { signKeyId };
    }
    case 'createKey': {
      const keyPair = await generateKeyPair(prompt.userId ?? '', { createdAt: new Date() });
      state.storeKey(keyPair.privateKey);
      state.grantAccess([keyPair.keyId]);
      return { signKeyId: keyPair.keyId };
    }
    case 'selectRecipients':
      return { selectedKeyIds: selectedKeyIds ?? [] };
    case 'allowKey':
      if (selectableKeyIds.length === 0) return null;
      state.grantAccess(selectableKeyIds.slice(0, 1));
      return {};
    case 'passphrase':
      state.isLocked = false;
      return {};
    case 'keyserverImport':
      return null;
  }
}

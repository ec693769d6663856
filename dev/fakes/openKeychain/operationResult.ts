import type { OpenKeychainResponse, OpenKeychainSuccess } from '@/types/openKeychain';

import type { CandidateKey, Prompt, PromptType } from './prompts';

// OpenKeychain reports every failure with this ID. Its messages are localized.
const GENERIC_ERROR_ID = 0;

export type OperationResult =
  { response: OpenKeychainResponse; output?: Uint8Array } | { prompt: Prompt };

export function createSuccess(
  extras: Omit<OpenKeychainSuccess, 'status'> = {},
  output?: Uint8Array,
): OperationResult {
  return { response: { status: 'success', ...extras }, output };
}

export function createFailure(message?: string, output?: Uint8Array): OperationResult {
  return { response: { status: 'error', errorId: GENERIC_ERROR_ID, message }, output };
}

export function requirePrompt(
  type: PromptType,
  candidateKeys: CandidateKey[] = [],
): OperationResult {
  return { prompt: { type, candidateKeys } };
}

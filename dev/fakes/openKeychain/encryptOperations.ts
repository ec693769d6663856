import * as openpgp from 'openpgp';

import type { OpenKeychainRequest } from '@/types/openKeychain';
import { AppError } from '@/utils/errors';

import type { KeychainState } from './KeychainState';
import { promptForSigningKey } from './keyOperations';
import { canEncrypt, canSign, getKeyId } from './keyProperties';
import { encryptMessage, signMessage } from './openPgpData';
import {
  createFailure,
  createSuccess,
  requirePrompt,
  type OperationResult,
} from './operationResult';
import { NO_KEY_ID, toCandidateKey } from './prompts';

const AES_256_KEY_BYTES = 32;

function createConfig({ enableCompression = true }: OpenKeychainRequest): openpgp.PartialConfig {
  const { compression, hash } = openpgp.enums;
  return {
    preferredHashAlgorithm: hash.sha256,
    preferredCompressionAlgorithm: enableCompression ? compression.zip : compression.uncompressed,
  };
}

function createLiteralMessage({ originalFilename = '' }: OpenKeychainRequest, input: Uint8Array) {
  return openpgp.createMessage({ binary: input, filename: originalFilename });
}

async function signInput(
  request: OpenKeychainRequest,
  input: Uint8Array,
  signingKey: openpgp.PrivateKey,
): Promise<Uint8Array> {
  const options = {
    message: await createLiteralMessage(request, input),
    signingKeys: signingKey,
    detached: request.action === 'DETACHED_SIGN',
    config: createConfig(request),
  };
  return signMessage(options, request.asciiArmor ?? true);
}

export async function encryptInput(
  state: KeychainState,
  request: OpenKeychainRequest,
  input: Uint8Array,
  signingKey?: openpgp.PrivateKey,
): Promise<OperationResult> {
  const recipientKeyIds = new Set(request.keyIds);
  if (recipientKeyIds.size === 0) {
    // OpenKeychain skips the encryption and still reports success.
    if (signingKey) return createSuccess({}, await signInput(request, input, signingKey));
    throw new AppError('keyManagerUnavailable', 'OpenKeychain crashed: ENCRYPT with empty keyIds');
  }
  if (signingKey) recipientKeyIds.add(getKeyId(signingKey));

  const encryptionKeys: openpgp.Key[] = [];
  for (const keyId of recipientKeyIds) {
    const key = state.keysById.get(keyId);
    if (!key) return createFailure('Unknown key for encryption');
    if (!(await canEncrypt(key))) return createFailure('Bad key for encryption');
    encryptionKeys.push(key);
  }

  const options: openpgp.EncryptOptions = {
    message: await createLiteralMessage(request, input),
    encryptionKeys,
    signingKeys: signingKey,
    // A session key without an AEAD algorithm forces SEIPDv1 over the keys' preferences.
    sessionKey: {
      algorithm: 'aes256',
      data: crypto.getRandomValues(new Uint8Array(AES_256_KEY_BYTES)),
    },
    config: createConfig(request),
  };
  return createSuccess({}, await encryptMessage(options, request.asciiArmor ?? true));
}

/** Runs SIGN_AND_ENCRYPT or DETACHED_SIGN. The passphrase prompt precedes the recipient checks. */
export async function runSigningOperation(
  state: KeychainState,
  request: OpenKeychainRequest,
  input: Uint8Array,
): Promise<OperationResult> {
  const { signKeyId } = request;
  if (signKeyId === undefined) return promptForSigningKey(state);
  if (signKeyId === NO_KEY_ID) return createFailure('No signing key given');
  const key = state.keysById.get(signKeyId);
  if (!key?.isPrivate() || !(await canSign(key))) {
    return createFailure(
      request.action === 'DETACHED_SIGN' ? 'signing subkey not found!' : undefined,
    );
  }
  if (!state.allowedKeyIds.has(signKeyId)) return createFailure('Signing key not allowed');
  if (state.isLocked) return requirePrompt('passphrase', [toCandidateKey(key, true)]);

  if (request.action === 'SIGN_AND_ENCRYPT') return encryptInput(state, request, input, key);
  return createSuccess({ detachedSignature: await signInput(request, input, key) });
}

import { Buffer } from 'buffer';
import * as openpgp from 'openpgp';

import { createBufferSource } from '@/services/files/byteSource';
import { findBinaryEnd } from '@/services/files/messageEnd';
import type { OpenKeychainRequest } from '@/types/openKeychain';

import type { KeychainState } from './KeychainState';
import { canDecrypt, getKeyId, isInsecure } from './keyProperties';
import {
  isBinary,
  parseMessage,
  parseSignature,
  toBytes,
  type OpenPgpMessage,
} from './openPgpData';
import {
  createFailure,
  createSuccess,
  requirePrompt,
  type OperationResult,
} from './operationResult';
import { toCandidateKey } from './prompts';
import { readUnauthenticatedPlaintext } from './readUnauthenticatedPlaintext';
import { verifySignatures } from './verifySignatures';

/** The values of `OpenPgpDecryptionResult.getResult()`. */
const DECRYPTION_RESULT = { notEncrypted: -1, insecure: 0, encrypted: 1 };

const SECURE_CIPHERS = ['tripledes', 'cast5', 'aes128', 'aes192', 'aes256', 'twofish'];
const NO_KEY_MESSAGE = 'No encrypted data with known secret key found in stream';
const PACKET_TAG = openpgp.enums.packet;
const CLEAR_SIGNED_BEGIN_LINE = '-----BEGIN PGP SIGNED MESSAGE-----';
const ARMOR_SEARCH_BYTES = 128;

async function listSignaturePackets(message: OpenPgpMessage | openpgp.CleartextMessage) {
  const verifications = await message.verify([]);
  const signatures = await Promise.all(verifications.map(({ signature }) => signature));
  return signatures.flatMap(({ packets }) => [...packets]);
}

async function readContent(
  state: KeychainState,
  message: OpenPgpMessage,
  decryptionResult: number,
): Promise<OperationResult> {
  const content = message.unwrapCompressed();
  const fileName = content.getFilename() ?? '';
  const extras = {
    ...(await verifySignatures(state, content, await listSignaturePackets(content))),
    decryptionResult,
    originalFilename: fileName.includes('/') ? '' : fileName,
  };
  return createSuccess(extras, toBytes(content.getLiteralData() ?? ''));
}

/**
 * openpgp.js rejects a cipher that `key` does not prefer, and OpenKeychain does not. The exported key
 * is unaffected. Camellia and IDEA, which OpenKeychain opens as insecure, are not implemented.
 */
function allowAllCiphers(key: openpgp.PrivateKey): void {
  const { aes256, aes192, aes128, twofish, blowfish } = openpgp.enums.symmetric;
  for (const signature of key.users.flatMap(({ selfCertifications }) => selfCertifications)) {
    signature.preferredSymmetricAlgorithms = [aes256, aes192, aes128, twofish, blowfish];
  }
}

async function decryptWithKey(
  state: KeychainState,
  input: Uint8Array,
  message: OpenPgpMessage,
  key: openpgp.PrivateKey,
): Promise<OperationResult> {
  allowAllCiphers(key);
  const [decryptedKey] = await openpgp.decryptSessionKeys({ message, decryptionKeys: key });
  if (!decryptedKey?.algorithm) return createFailure(NO_KEY_MESSAGE);
  const sessionKey = { data: decryptedKey.data, algorithm: decryptedKey.algorithm };

  let content: OpenPgpMessage;
  try {
    const config = { ...openpgp.config, allowUnauthenticatedMessages: true };
    content = await message.decrypt(undefined, undefined, [sessionKey], undefined, config);
  } catch (error) {
    // OpenKeychain writes the plaintext before it reaches the integrity check.
    return createFailure(String(error), await readUnauthenticatedPlaintext(input, sessionKey));
  }

  const hasMdc = !message.packets.findPacket(PACKET_TAG.symmetricallyEncryptedData);
  const hasKnownSigner = content.getSigningKeyIDs().some((keyId) => state.findKeyBySubkeyId(keyId));
  const hasInsecureKey = message
    .getEncryptionKeyIDs()
    .some((keyId) => key.getKeys(keyId).some(isInsecure));
  const isSecure =
    SECURE_CIPHERS.includes(sessionKey.algorithm) && !hasInsecureKey && (hasMdc || hasKnownSigner);
  return readContent(
    state,
    content,
    isSecure ? DECRYPTION_RESULT.encrypted : DECRYPTION_RESULT.insecure,
  );
}

async function findSecretKey(state: KeychainState, message: OpenPgpMessage) {
  for (const subkeyId of message.getEncryptionKeyIDs()) {
    const key = state.findKeyBySubkeyId(subkeyId);
    if (!key?.isPrivate() || !state.allowedKeyIds.has(getKeyId(key))) continue;
    if (await canDecrypt(key, subkeyId)) return key;
  }
  return null;
}

/** OpenKeychain ends every line of the output, the last one too, with a line feed. */
async function verifyClearSignedText(
  state: KeychainState,
  cleartextMessage: string,
): Promise<OperationResult> {
  const cleartext = await openpgp.readCleartextMessage({ cleartextMessage });
  const message = await openpgp.createMessage({ text: cleartext.getText() });
  const extras = await verifySignatures(state, message, await listSignaturePackets(cleartext));
  return createSuccess(
    { ...extras, decryptionResult: DECRYPTION_RESULT.notEncrypted },
    toBytes(`${cleartext.getText()}\n`),
  );
}

/** OpenKeychain reads one message and ignores the rest, which openpgp.js rejects in binary input. */
async function removeTrailingBytes(input: Uint8Array): Promise<Uint8Array> {
  if (!isBinary(input)) return input;
  const source = createBufferSource(Buffer.from(input.buffer, input.byteOffset, input.byteLength));
  return input.subarray(0, await findBinaryEnd(source));
}

async function decryptInput(state: KeychainState, input: Uint8Array): Promise<OperationResult> {
  if (Buffer.from(input.subarray(0, ARMOR_SEARCH_BYTES)).includes(CLEAR_SIGNED_BEGIN_LINE)) {
    return verifyClearSignedText(state, Buffer.from(input).toString());
  }
  const message = await parseMessage(input);
  const [dataPacket] = message.packets.filterByTag(
    PACKET_TAG.symEncryptedIntegrityProtectedData,
    PACKET_TAG.symmetricallyEncryptedData,
    PACKET_TAG.aeadEncryptedData,
  );
  if (!dataPacket) return readContent(state, message, DECRYPTION_RESULT.notEncrypted);
  const isSeipdV2 = 'version' in dataPacket && dataPacket.version === 2;
  if (isSeipdV2) return createFailure(NO_KEY_MESSAGE);

  const secretKey = await findSecretKey(state, message);
  if (!secretKey) {
    // The permission is checked before the secret part, so a public key also causes the prompt.
    const candidateKeys = message
      .getEncryptionKeyIDs()
      .flatMap((keyId) => state.findKeyBySubkeyId(keyId) ?? [])
      .filter((key) => !state.allowedKeyIds.has(getKeyId(key)))
      .map((key) => toCandidateKey(key, key.isPrivate()));
    if (candidateKeys.length === 0) return createFailure(NO_KEY_MESSAGE);
    return requirePrompt('allowKey', candidateKeys);
  }
  if (state.isLocked) return requirePrompt('passphrase', [toCandidateKey(secretKey, true)]);
  if (dataPacket instanceof openpgp.AEADEncryptedDataPacket) {
    return createFailure('Encountered OpenPGP Exception during operation');
  }
  return decryptWithKey(state, input, message, secretKey);
}

async function verifyDetachedSignature(
  state: KeychainState,
  input: Uint8Array,
  signatureBytes: Uint8Array,
): Promise<OperationResult> {
  const { packets } = await parseSignature(signatureBytes);
  const message = await openpgp.createMessage({ binary: input });
  const extras = await verifySignatures(state, message, packets);
  return createSuccess({ ...extras, decryptionResult: DECRYPTION_RESULT.notEncrypted }, input);
}

export async function decryptAndVerify(
  state: KeychainState,
  { detachedSignature }: OpenKeychainRequest,
  input: Uint8Array,
): Promise<OperationResult> {
  try {
    return detachedSignature
      ? await verifyDetachedSignature(state, input, detachedSignature)
      : await decryptInput(state, await removeTrailingBytes(input));
  } catch (error) {
    return createFailure(String(error));
  }
}

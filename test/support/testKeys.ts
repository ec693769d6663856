import * as openpgp from 'openpgp';

import type { KeyRef } from '@/types/keys';
import { generateKeyPair, toKeyPair, type KeyPair } from '@dev/fakes/openKeychain/generateKeys';
import {
  encryptMessage,
  formatKeyId,
  isFulfilled,
  parseMessage,
  parseSignature,
  signMessage,
  toBytes,
} from '@dev/fakes/openKeychain/openPgpData';

export type TestKeys = Record<'owner' | 'accountant' | 'lawOffice' | 'clinic' | 'unknown', KeyPair>;

let testKeysPromise: Promise<TestKeys> | undefined;

async function generateTestKeys(): Promise<TestKeys> {
  const [owner, accountant, lawOffice, clinic, unknown] = await Promise.all([
    generateKeyPair('Owner <owner@example.org>'),
    generateKeyPair('Accountant <accountant@example.org>'),
    generateKeyPair('Law office <office@example.net>'),
    generateKeyPair('Clinic <clinic@example.com>', { isExpired: true }),
    generateKeyPair('Unknown <unknown@example.com>'),
  ]);
  return { owner, accountant, lawOffice, clinic, unknown };
}

/** Generates the keys once per test file. `clinic` has expired. */
export function getTestKeys(): Promise<TestKeys> {
  testKeysPromise ??= generateTestKeys();
  return testKeysPromise;
}

export function toKeyRef(
  { keyId, userId, fingerprint, subkeyIds }: KeyPair,
  isOwn = false,
): KeyRef {
  return { keyId, userId, fingerprint, subkeyIds, isOwn };
}

/** Returns a revoked copy. The original can still sign. */
export async function revokeKeyPair({ privateKey }: KeyPair): Promise<KeyPair> {
  const copy = await openpgp.readPrivateKey({ binaryKey: privateKey.write() });
  return toKeyPair(await copy.revoke());
}

/** Returns a copy in which one key has no secret part, as `gpg --export-secret-subkeys` writes. */
export async function stripKeyPair(
  { privateKey }: KeyPair,
  strippedKey: 'signing' | 'encryption',
): Promise<KeyPair> {
  const copy = await openpgp.readPrivateKey({ binaryKey: privateKey.write() });
  const { keyPacket } = strippedKey === 'signing' ? copy : await copy.getEncryptionKey();
  if ('makeDummy' in keyPacket) keyPacket.makeDummy();
  return toKeyPair(copy);
}

interface EncryptBytesOptions {
  recipients: KeyPair[];
  signer?: KeyPair;
  armor?: boolean;
  fileName?: string;
  hideRecipients?: boolean;
}

/** Dates a signature at the creation of its key, so that an expired key can sign too. */
function getSigningOptions({ privateKey }: KeyPair) {
  return { signingKeys: privateKey, date: privateKey.getCreationTime() };
}

/** Encrypts outside the app, as another party would. */
export async function encryptBytes(
  content: Uint8Array | string,
  { recipients, signer, armor = false, fileName = '', hideRecipients }: EncryptBytesOptions,
): Promise<Uint8Array> {
  let message = await openpgp.createMessage({ binary: toBytes(content), filename: fileName });
  if (signer) {
    message = await openpgp.sign({ message, ...getSigningOptions(signer), format: 'object' });
  }
  const encryptionKeys = recipients.map(({ publicKey }) => publicKey);
  return encryptMessage({ message, encryptionKeys, wildcard: hideRecipients }, armor);
}

/** Returns a signed, unencrypted message or, with `detached`, the signature alone. */
export async function signBytes(
  content: Uint8Array | string,
  {
    signer,
    armor = false,
    detached = false,
  }: { signer: KeyPair; armor?: boolean; detached?: boolean },
): Promise<Uint8Array> {
  const message = await openpgp.createMessage({ binary: toBytes(content) });
  return signMessage({ message, ...getSigningOptions(signer), detached }, armor);
}

/** Rejects unless `recipient` can decrypt and, where `signer` is given, its signature is valid. */
export async function decryptBytes(
  ciphertext: Uint8Array,
  { recipient, signer }: { recipient: KeyPair; signer?: KeyPair },
): Promise<{ bytes: Uint8Array; fileName: string; signerKeyIds: string[] }> {
  const { data, filename, signatures } = await openpgp.decrypt({
    message: await parseMessage(ciphertext),
    decryptionKeys: recipient.privateKey,
    verificationKeys: signer?.publicKey,
    expectSigned: signer !== undefined,
    format: 'binary',
  });
  const signerKeyIds = signatures.map(({ keyID }) => formatKeyId(keyID));
  return { bytes: toBytes(data), fileName: filename, signerKeyIds };
}

export async function isDetachedSignatureValid(
  content: Uint8Array | string,
  { signature, signer }: { signature: Uint8Array; signer: KeyPair },
): Promise<boolean> {
  return isFulfilled(
    openpgp.verify({
      message: await openpgp.createMessage({ binary: toBytes(content) }),
      signature: await parseSignature(signature),
      verificationKeys: signer.publicKey,
      expectSigned: true,
    }),
  );
}

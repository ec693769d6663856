import assert from 'node:assert';

import * as openpgp from 'openpgp';

import {
  getInvalidityCause,
  MAX_PUBLIC_KEY_BYTES,
  parsePublicKey,
} from '@/security/packets/publicKey';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';
import { concatBytes, createPacket } from '@test/support/testPackets';

const CREATED_AT = new Date('2024-01-01T00:00:00Z');
const LIFETIME_SECONDS = 86_400;
const EXPIRES_AT_MS = CREATED_AT.getTime() + LIFETIME_SECONDS * 1000;
const EXPIRING = { keyExpirationTime: LIFETIME_SECONDS };
const USER_ID = { name: 'Clinic' };
const cryptoProvider = new WebCryptoProvider();

type KeyOptions = Partial<Parameters<typeof openpgp.generateKey>[0]>;

async function generateKey(options: KeyOptions = {}) {
  const { privateKey } = await openpgp.generateKey({
    userIDs: USER_ID,
    date: CREATED_AT,
    ...options,
    format: 'object',
  });
  return privateKey;
}

async function getCause(key: openpgp.Key, timeMs = EXPIRES_AT_MS) {
  return getInvalidityCause(await parsePublicKey(key.toPublic().write(), cryptoProvider), timeMs);
}

describe('getInvalidityCause', () => {
  test('gives no cause for a key without expiry', async () => {
    expect(await getCause(await generateKey())).toBeNull();
  });

  test('reports a key as expired from the end of its lifetime', async () => {
    const key = await generateKey(EXPIRING);

    expect(await getCause(key, EXPIRES_AT_MS - 1)).toBeNull();
    expect(await getCause(key, EXPIRES_AT_MS)).toBe('expired');
  });

  test('follows the latest self-signature of an extended key', async () => {
    const key = await generateKey(EXPIRING);
    const { privateKey } = await openpgp.reformatKey({
      privateKey: key,
      userIDs: USER_ID,
      date: new Date(CREATED_AT.getTime() + 1000),
      format: 'object',
    });

    expect(await getCause(await key.update(privateKey))).toBeNull();
  });

  test('reports a key whose only encryption subkey has expired', async () => {
    const key = await generateKey({ subkeys: [{ ...EXPIRING }, { sign: true }] });

    expect(await getCause(key)).toBe('expired');
  });

  test('gives no cause while another encryption subkey is valid', async () => {
    expect(await getCause(await generateKey({ subkeys: [{ ...EXPIRING }, {}] }))).toBeNull();
  });

  test('reports a key that is both revoked and expired as revoked', async () => {
    const key = await generateKey(EXPIRING);

    expect(await getCause(await key.revoke())).toBe('revoked');
  });

  test('reports a key whose only encryption subkey is revoked', async () => {
    const key = await generateKey();
    const { keyPacket } = key;
    assert(keyPacket instanceof openpgp.SecretKeyPacket);
    key.subkeys = await Promise.all(key.subkeys.map((subkey) => subkey.revoke(keyPacket)));

    expect(await getCause(key)).toBe('revoked');
  });
});

describe('parsePublicKey', () => {
  test.each<[string, (keyBytes: Uint8Array) => Uint8Array]>([
    ['an empty input', () => new Uint8Array()],
    ['text', () => concatBytes('Not a key')],
    ['a truncated key', (bytes) => bytes.subarray(0, -1)],
    ['two keys', (bytes) => concatBytes(bytes, bytes)],
    ['a version 6 key', () => createPacket(6, [6], new Uint8Array(41))],
    [
      'an oversized key',
      (bytes) => concatBytes(bytes, createPacket(17, new Uint8Array(MAX_PUBLIC_KEY_BYTES))),
    ],
    ['too many packets', (bytes) => concatBytes(bytes, Array(10_000).fill([0xcd, 0]).flat())],
  ])('rejects %s', async (_, createInput) => {
    const input = createInput((await generateKey()).toPublic().write());

    await expect(parsePublicKey(input, cryptoProvider)).rejects.toMatchObject({
      code: 'keyUnreadable',
    });
  });
});

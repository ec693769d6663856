import { Buffer } from 'buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import { cryptoProvider } from '../cryptoProvider';

const PLAINTEXT = Buffer.from('Policy #A12');

interface EncryptOptions {
  nonce: { length: number };
  tagLength: number;
}

interface Ciphertext {
  bytes: Uint8Array;
  ivLength: number;
  tagLength: number;
}

jest.mock('expo-crypto', () => mockExpoCrypto());

function requirePlainArray(bytes: Uint8Array): Uint8Array {
  if (bytes.constructor.name !== 'Uint8Array') throw new Error('Unknown typed array kind');
  return bytes;
}

/** The Android module's behaviour on Node's ciphers. */
function mockExpoCrypto() {
  return {
    AESKeySize: { AES256: 256 },
    CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
    digest: async (algorithm: string, bytes: Uint8Array) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    AESEncryptionKey: {
      generate: async (bitCount: number) => ({
        encoded: async (encoding: 'hex') => randomBytes(bitCount / 8).toString(encoding),
      }),
      import: async (text: string, encoding: 'hex') => Buffer.from(text, encoding),
    },
    AESSealedData: { fromCombined: (bytes: Uint8Array, config: object) => ({ bytes, ...config }) },
    async aesEncryptAsync(plaintext: Uint8Array, key: Uint8Array, options: EncryptOptions) {
      const nonce = randomBytes(options.nonce.length);
      const cipher = createCipheriv('aes-256-gcm', key, nonce, {
        authTagLength: options.tagLength,
      });
      const parts = [nonce, cipher.update(requirePlainArray(plaintext)), cipher.final()];
      return { combined: async () => Buffer.concat([...parts, cipher.getAuthTag()]) };
    },
    async aesDecryptAsync({ bytes, ivLength, tagLength }: Ciphertext, key: Uint8Array) {
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, ivLength));
      decipher.setAuthTag(bytes.subarray(-tagLength));
      // `Cipher.getOutputSize` may count the tag.
      const outputBuffer = new Uint8Array(bytes.length - ivLength);
      outputBuffer.set(decipher.update(bytes.subarray(ivLength, -tagLength)));
      decipher.final();
      return outputBuffer;
    },
  };
}

let keyHex: string;
let ciphertext: Uint8Array;

beforeEach(async () => {
  keyHex = await cryptoProvider.generateAesKey();
  ciphertext = await cryptoProvider.encryptAesGcm(keyHex, PLAINTEXT);
});

test('decrypts to exactly the plaintext when the output buffer is oversized', async () => {
  expect(await cryptoProvider.decryptAesGcm(keyHex, ciphertext)).toEqual(new Uint8Array(PLAINTEXT));
});

test('adds a 12-byte nonce and a 16-byte tag', () => {
  expect(ciphertext).toHaveLength(12 + PLAINTEXT.length + 16);
});

test('returns null under another key', async () => {
  const otherKeyHex = await cryptoProvider.generateAesKey();

  expect(await cryptoProvider.decryptAesGcm(otherKeyHex, ciphertext)).toBeNull();
});

test.each([0, 27, 30])('returns null for a ciphertext truncated to %i bytes', async (length) => {
  expect(await cryptoProvider.decryptAesGcm(keyHex, ciphertext.subarray(0, length))).toBeNull();
});

test('hashes only the viewed range of a buffer', async () => {
  const hash = await cryptoProvider.computeSha1(Buffer.from('-abc-').subarray(1, 4));

  expect(Buffer.from(hash).toString('hex')).toBe('a9993e364706816aba3e25717850c26c9cd0d89d');
});

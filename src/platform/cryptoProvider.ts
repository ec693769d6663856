import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  randomUUID,
} from 'expo-crypto';

import type { CryptoProvider } from '@/types/adapters';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// Input is copied to a plain Uint8Array: Expo identifies a typed array by the name of its
// constructor, so it rejects a Buffer.
export const cryptoProvider: CryptoProvider = {
  createUuid: () => randomUUID(),

  async computeSha1(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, new Uint8Array(bytes)));
  },

  async generateAesKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('hex');
  },

  async encryptAesGcm(keyHex, plaintext) {
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    const sealedData = await aesEncryptAsync(new Uint8Array(plaintext), key, {
      nonce: { length: NONCE_BYTES },
      tagLength: TAG_BYTES,
    });
    return sealedData.combined();
  },

  async decryptAesGcm(keyHex, ciphertext) {
    const plaintextLength = ciphertext.length - NONCE_BYTES - TAG_BYTES;
    if (plaintextLength < 0) return null;
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    const sealedData = AESSealedData.fromCombined(new Uint8Array(ciphertext), {
      ivLength: NONCE_BYTES,
      tagLength: TAG_BYTES,
    });
    try {
      const outputBuffer = await aesDecryptAsync(sealedData, key);
      // The library returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
      return outputBuffer.slice(0, plaintextLength);
    } catch {
      // The library has one error for every cipher failure, a tag mismatch included.
      return null;
    }
  },
};

import { Buffer } from 'buffer';

import type { CryptoProvider } from '@/types/adapters';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;

function importAesKey(keyHex: string): Promise<CryptoKey> {
  const keyBytes = new Uint8Array(Buffer.from(keyHex, 'hex'));
  return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Real ciphers from the Web Crypto API, which Node and the browser both provide. */
export class WebCryptoProvider implements CryptoProvider {
  createUuid(): string {
    return crypto.randomUUID();
  }

  async computeSha1(bytes: Uint8Array): Promise<Uint8Array> {
    return new Uint8Array(await crypto.subtle.digest('SHA-1', new Uint8Array(bytes)));
  }

  async generateAesKey(): Promise<string> {
    return Buffer.from(crypto.getRandomValues(new Uint8Array(KEY_BYTES))).toString('hex');
  }

  async encryptAesGcm(keyHex: string, plaintext: Uint8Array): Promise<Uint8Array> {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const key = await importAesKey(keyHex);
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      key,
      new Uint8Array(plaintext),
    );
    return new Uint8Array(Buffer.concat([iv, new Uint8Array(ciphertext)]));
  }

  async decryptAesGcm(keyHex: string, ciphertext: Uint8Array): Promise<Uint8Array | null> {
    const iv = ciphertext.slice(0, NONCE_BYTES);
    const key = await importAesKey(keyHex);
    return crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext.slice(NONCE_BYTES)).then(
      (plaintext) => new Uint8Array(plaintext),
      () => null,
    );
  }
}

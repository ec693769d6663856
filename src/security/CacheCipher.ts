import pLimit from 'p-limit';

import type { Adapters } from '@/types/adapters';

/** AES-GCM under a random device key. It opens only caches or drafts, never a stored file. */
export class CacheCipher {
  private readonly runExclusively = pLimit(1);
  private keyHex: string | null = null;

  constructor(
    private readonly adapters: Pick<Adapters, 'cryptoProvider' | 'secretStore'>,
    private readonly secretName: string,
  ) {}

  async encryptBytes(plaintext: Uint8Array): Promise<Uint8Array> {
    return this.adapters.cryptoProvider.encryptAesGcm(await this.getKey(), plaintext);
  }

  /** Returns null when `ciphertext` is damaged or was written under another key. */
  async decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array | null> {
    // It creates no key: the Keystore may have failed only this once, and drafts need the old one.
    const keyHex = await this.runExclusively(() => this.findKey());
    return keyHex === null ? null : this.adapters.cryptoProvider.decryptAesGcm(keyHex, ciphertext);
  }

  replaceKey(): Promise<void> {
    return this.runExclusively(async () => {
      this.keyHex = await this.createKey();
    });
  }

  private async findKey(): Promise<string | null> {
    this.keyHex ??= await this.adapters.secretStore.getItem(this.secretName);
    return this.keyHex;
  }

  private getKey(): Promise<string> {
    return this.runExclusively(async () => {
      this.keyHex = (await this.findKey()) ?? (await this.createKey());
      return this.keyHex;
    });
  }

  private async createKey(): Promise<string> {
    const keyHex = await this.adapters.cryptoProvider.generateAesKey();
    await this.adapters.secretStore.setItem(this.secretName, keyHex);
    return keyHex;
  }
}

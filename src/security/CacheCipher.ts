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
    return this.adapters.cryptoProvider.decryptAesGcm(await this.getKey(), ciphertext);
  }

  replaceKey(): Promise<void> {
    return this.runExclusively(async () => {
      this.keyHex = await this.createKey();
    });
  }

  private getKey(): Promise<string> {
    return this.runExclusively(async () => {
      this.keyHex ??= await this.adapters.secretStore.getItem(this.secretName);
      this.keyHex ??= await this.createKey();
      return this.keyHex;
    });
  }

  private async createKey(): Promise<string> {
    const keyHex = await this.adapters.cryptoProvider.generateAesKey();
    await this.adapters.secretStore.setItem(this.secretName, keyHex);
    return keyHex;
  }
}

import { listDirectoryIfPresent } from '@/services/files/listDirectoryIfPresent';
import type { PurgeRequest, PurgeScheduler } from '@/types/adapters';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { getParentPath, joinPath } from '@/utils/paths';

import { WebCryptoProvider } from './WebCryptoProvider';

export class FakePurgeScheduler implements PurgeScheduler {
  private pendingPurge: PurgeRequest | null = null;
  private readonly cryptoProvider = new WebCryptoProvider();
  private readonly deviceKey = this.cryptoProvider.generateAesKey();

  constructor(private readonly fileStore: FileStore) {}

  async schedulePurge(request: PurgeRequest): Promise<void> {
    this.pendingPurge = request;
  }

  async cancelPurge(): Promise<void> {
    this.pendingPurge = null;
  }

  async decryptFrame(encryptedPath: string, framePath: string): Promise<void> {
    const ciphertext = await this.fileStore.readBytes(encryptedPath);
    const frame = await this.cryptoProvider.decryptAesGcm(await this.deviceKey, ciphertext);
    if (frame) return this.replaceFile(encryptedPath, framePath, frame);
    await this.fileStore.deletePath(encryptedPath);
    throw new AppError('storageFailed', `device key is gone (encryptedPath=${encryptedPath})`);
  }

  /** Runs the pending job, if there is one, as Android does when its delay has elapsed. */
  async runPendingPurge(): Promise<void> {
    const { fileStore, pendingPurge } = this;
    if (!pendingPurge) return;
    this.pendingPurge = null;
    for (const directoryPath of pendingPurge.directoryPaths) {
      for (const { name } of await listDirectoryIfPresent(fileStore, directoryPath)) {
        await fileStore.deletePath(joinPath(directoryPath, name));
      }
    }
    await this.encryptFrames(pendingPurge);
  }

  private async encryptFrames({ frameDirectory, encryptedDirectory }: PurgeRequest): Promise<void> {
    for (const { name } of await listDirectoryIfPresent(this.fileStore, frameDirectory)) {
      const framePath = joinPath(frameDirectory, name);
      const frame = await this.fileStore.readBytes(framePath);
      const ciphertext = await this.cryptoProvider.encryptAesGcm(await this.deviceKey, frame);
      await this.replaceFile(framePath, joinPath(encryptedDirectory, name), ciphertext);
    }
  }

  private async replaceFile(oldPath: string, newPath: string, bytes: Uint8Array): Promise<void> {
    await this.fileStore.createDirectory(getParentPath(newPath));
    await this.fileStore.writeBytes(newPath, bytes);
    await this.fileStore.deletePath(oldPath);
  }
}

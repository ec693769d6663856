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

  async encryptFrame(framePath: string, encryptedPath: string): Promise<void> {
    if (await this.fileStore.getFileStat(encryptedPath)) return;
    const frame = await this.fileStore.readBytes(framePath);
    const ciphertext = await this.cryptoProvider.encryptAesGcm(await this.deviceKey, frame);
    await this.writeFile(encryptedPath, ciphertext);
  }

  async decryptFrame(encryptedPath: string, framePath: string): Promise<void> {
    const ciphertext = await this.fileStore.readBytes(encryptedPath);
    const frame = await this.cryptoProvider.decryptAesGcm(await this.deviceKey, ciphertext);
    if (frame) return this.writeFile(framePath, frame);
    await this.fileStore.deletePath(encryptedPath);
    throw new AppError('storageFailed', `key is gone (encryptedPath=${encryptedPath})`);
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
    const { frameDirectory, encryptedDirectory } = pendingPurge;
    for (const { name } of await listDirectoryIfPresent(fileStore, frameDirectory)) {
      await this.encryptFrame(joinPath(frameDirectory, name), joinPath(encryptedDirectory, name));
      await fileStore.deletePath(joinPath(frameDirectory, name));
    }
  }

  private async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.fileStore.createDirectory(getParentPath(path));
    await this.fileStore.writeBytes(path, bytes);
  }
}

import type { PurgeScheduler } from '@/types/adapters';
import type { FileStore } from '@/types/fileStore';
import { joinPath } from '@/utils/paths';

export class FakePurgeScheduler implements PurgeScheduler {
  pendingPurge: { directoryPaths: string[]; delayMs: number } | null = null;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async schedulePurge(directoryPaths: string[], delayMs: number): Promise<void> {
    this.pendingPurge = { directoryPaths, delayMs };
  }

  async cancelPurge(): Promise<void> {
    this.pendingPurge = null;
  }

  /** Runs the pending job, if there is one, as Android does when its delay has elapsed. */
  async runPendingPurge(): Promise<void> {
    const directoryPaths = this.pendingPurge?.directoryPaths ?? [];
    this.pendingPurge = null;
    for (const directoryPath of directoryPaths) {
      if (!(await this.fileStore.getFileStat(directoryPath))) continue;
      for (const { name } of await this.fileStore.listDirectory(directoryPath)) {
        await this.fileStore.deletePath(joinPath(directoryPath, name));
      }
    }
  }
}

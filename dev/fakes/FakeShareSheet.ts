import type { ShareSheet } from '@/types/documents';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { getVolume } from './storagePaths';

interface SentFile {
  path: string;
  mimeType: string;
  /** The content at the time of the call. */
  bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  hasViewerApp = true;
  readonly sharedFiles: SentFile[] = [];
  readonly openedFiles: SentFile[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ path, mimeType, bytes: await this.fileStore.readBytes(path) });
  }

  async openInOtherApp(path: string, mimeType: string): Promise<void> {
    if (getVolume(path) !== 'internal') {
      throw new AppError('storageFailed', `path must be in internal storage (path=${path})`);
    }
    if (!this.hasViewerApp) {
      throw new AppError('noViewerApp', `No activity handles ACTION_VIEW (mimeType=${mimeType})`);
    }
    this.openedFiles.push({ path, mimeType, bytes: await this.fileStore.readBytes(path) });
  }
}

import type { ExternalFile, IncomingFileSource } from '@/types/documents';

export class FakeIncomingFileSource implements IncomingFileSource {
  private readonly pendingFiles: ExternalFile[] = [];
  private readonly listeners = new Set<() => void>();

  /** Delivers `files` as another app does with "Share" or "Open with". */
  sendFiles(files: ExternalFile[]): void {
    this.pendingFiles.push(...files);
    this.listeners.forEach((listener) => listener());
  }

  async takeFiles(): Promise<ExternalFile[]> {
    return this.pendingFiles.splice(0);
  }

  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

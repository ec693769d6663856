import type { AtomicCopyOptions, FileStat } from '@/types/fileStore';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';

/** Reports each write. The key manager, the camera and the document provider write through it too. */
export class ObservedFileStore extends MemoryFileStore {
  /** Runs where the real call can fail: before an atomic write, and after any other. */
  onFaultPoint?: () => void;
  onWritten?: (path: string) => Promise<void>;

  override async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await super.writeBytes(path, bytes);
    await this.onWritten?.(path);
    if (bytes.length > 0) this.onFaultPoint?.();
  }

  override async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await super.appendBytes(path, bytes);
    await this.onWritten?.(path);
    this.onFaultPoint?.();
  }

  override async copyFileAtomically(
    sourcePath: string,
    targetPath: string,
    options: AtomicCopyOptions,
  ): Promise<FileStat> {
    this.onFaultPoint?.();
    const stat = await super.copyFileAtomically(sourcePath, targetPath, options);
    await this.onWritten?.(targetPath);
    return stat;
  }

  override async renamePath(sourcePath: string, targetPath: string): Promise<void> {
    this.onFaultPoint?.();
    await super.renamePath(sourcePath, targetPath);
    await this.onWritten?.(targetPath);
  }
}

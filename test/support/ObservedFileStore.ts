import type { FileStat, RenameOptions } from '@/types/fileStore';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';

/** Reports each write. The key manager, the camera and the document provider write through it too. */
export class ObservedFileStore extends MemoryFileStore {
  /** Runs where the real call can fail: before a copy or a rename, and after any other write. */
  onFaultPoint?: () => void;
  onWritten?: (path: string) => Promise<void>;
  onRenamed?: (sourcePath: string) => void;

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

  override async copyFile(
    sourcePath: string,
    targetPath: string,
    modifiedAtMs?: number,
  ): Promise<FileStat> {
    this.onFaultPoint?.();
    const stat = await super.copyFile(sourcePath, targetPath, modifiedAtMs);
    await this.onWritten?.(targetPath);
    return stat;
  }

  override async renamePath(
    sourcePath: string,
    targetPath: string,
    options?: RenameOptions,
  ): Promise<void> {
    this.onFaultPoint?.();
    await super.renamePath(sourcePath, targetPath, options);
    this.onRenamed?.(sourcePath);
    await this.onWritten?.(targetPath);
  }
}

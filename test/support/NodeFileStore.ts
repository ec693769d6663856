import { createHash } from 'node:crypto';
import { constants, type Stats } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';

import type { ErrorCode } from '@/constants/errorMessages';
import { MIB } from '@/constants/limits';
import type {
  ByteRange,
  DirectoryItem,
  FileStat,
  FileStore,
  RenameOptions,
} from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { getParentPath, joinPath } from '@/utils/paths';

const ERROR_CODES: Record<string, ErrorCode> = {
  EEXIST: 'fileExists',
  ENOENT: 'fileNotFound',
  ENOSPC: 'diskFull',
};

function getErrnoName(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

function throwAppError(error: unknown): never {
  const code = ERROR_CODES[getErrnoName(error)] ?? 'storageFailed';
  throw new AppError(code, String(error), { cause: error });
}

function toFileStat(stats: Stats): FileStat {
  const isDirectory = stats.isDirectory();
  return {
    isDirectory,
    sizeBytes: isDirectory ? 0 : stats.size,
    modifiedAtMs: Math.round(stats.mtimeMs),
  };
}

function findStats(path: string): Promise<Stats | null> {
  return fs
    .stat(path)
    .catch((error: unknown) =>
      ['ENOENT', 'ENOTDIR'].includes(getErrnoName(error)) ? null : throwAppError(error),
    );
}

/** Android's adapter reads and appends only after it has found a regular file. */
function throwDirectoryAsMissing(error: unknown): never {
  if (!(error instanceof AppError) || getErrnoName(error.cause) !== 'EISDIR') throw error;
  throw new AppError('fileNotFound', error.message, { cause: error });
}

async function withFileHandle<Result>(
  path: string,
  flags: string | number,
  operation: (handle: fs.FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fs.open(path, flags).catch(throwAppError);
  return operation(handle)
    .catch(throwAppError)
    .finally(() => handle.close());
}

/** Returns a new directory to pass as `storageRoot`. The caller deletes it. */
export function createTemporaryDirectory(): Promise<string> {
  return fs.mkdtemp(joinPath(tmpdir(), 'sealfolio-'));
}

/** The host's file system. Paths are used as given. */
export class NodeFileStore implements FileStore {
  async listDirectory(path: string): Promise<DirectoryItem[]> {
    const names = await fs.readdir(path).catch(throwAppError);
    const items = await Promise.all(
      names.map(async (name) => {
        const stats = await findStats(joinPath(path, name));
        return stats ? [{ name, ...toFileStat(stats) }] : [];
      }),
    );
    return items.flat();
  }

  async getFileStat(path: string): Promise<FileStat | null> {
    const stats = await findStats(path);
    return stats && toFileStat(stats);
  }

  async createDirectory(path: string): Promise<void> {
    await fs.mkdir(path, { recursive: true }).catch(throwAppError);
  }

  readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    return withFileHandle(path, 'r', async (handle) => {
      if (!range) return new Uint8Array(await handle.readFile());
      const bytes = new Uint8Array(range.length);
      const { bytesRead } = await handle.read(bytes, 0, range.length, range.offset);
      return bytes.slice(0, bytesRead);
    }).catch(throwDirectoryAsMissing);
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return fs.writeFile(path, bytes).catch(throwAppError);
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const flags = constants.O_WRONLY | constants.O_APPEND;
    return withFileHandle(path, flags, (handle) => handle.appendFile(bytes)).catch(
      throwDirectoryAsMissing,
    );
  }

  async copyFile(sourcePath: string, targetPath: string, modifiedAtMs?: number): Promise<FileStat> {
    if (sourcePath === targetPath) {
      throw new AppError('storageFailed', `targetPath must differ from sourcePath=${sourcePath}`);
    }
    await fs.copyFile(sourcePath, targetPath).catch(throwAppError);
    return withFileHandle(targetPath, 'r+', async (handle) => {
      if (modifiedAtMs !== undefined) {
        await handle.utimes(new Date(), new Date(Math.max(0, modifiedAtMs)));
      }
      await handle.sync();
      return toFileStat(await handle.stat());
    });
  }

  async renamePath(sourcePath: string, targetPath: string, options?: RenameOptions): Promise<void> {
    const sourceStats = await fs.stat(sourcePath).catch(throwAppError);
    const targetStats = await findStats(targetPath);
    if (!options?.overwrite && targetStats && targetStats.ino !== sourceStats.ino) {
      throw new AppError('fileExists', `targetPath exists (targetPath=${targetPath})`);
    }
    await fs.rename(sourcePath, targetPath).catch(throwAppError);
    for (const directoryPath of new Set([targetPath, sourcePath].map(getParentPath))) {
      await withFileHandle(directoryPath, 'r', (handle) => handle.sync());
    }
  }

  deletePath(path: string): Promise<void> {
    return fs.rm(path, { recursive: true, force: true }).catch(throwAppError);
  }

  computeSha256(path: string): Promise<string> {
    return withFileHandle(path, 'r', async (handle) => {
      const hash = createHash('sha256');
      // A stream would allocate each chunk, where the Kotlin code reuses one buffer.
      const buffer = Buffer.allocUnsafe(MIB);
      for (;;) {
        const { bytesRead } = await handle.read(buffer);
        if (bytesRead === 0) return hash.digest('hex');
        hash.update(buffer.subarray(0, bytesRead));
      }
    });
  }

  findText(path: string, text: string, { offset, length }: ByteRange): Promise<number | null> {
    return withFileHandle(path, 'r', async (handle) => {
      const buffer = Buffer.allocUnsafe(MIB + text.length);
      for (let position = offset; position < offset + length; position += MIB) {
        const readLength = Math.min(buffer.length, offset + length - position);
        const { bytesRead } = await handle.read(buffer, 0, readLength, position);
        const index = buffer.subarray(0, bytesRead).indexOf(text);
        if (index >= 0) return position + index;
      }
      return null;
    });
  }

  async getFreeBytes(path: string): Promise<number> {
    const { bavail, bsize } = await fs.statfs(path).catch(throwAppError);
    return bavail * bsize;
  }

  getImageUri(path: string): string {
    return pathToFileURL(path).href;
  }
}

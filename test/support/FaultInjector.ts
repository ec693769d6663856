import { AppError } from '@/utils/errors';

import type { TestAdapters } from './createTestAdapters';
import { FakeCamera } from './FakeCamera';

export const FAULT_TYPES = ['crash', 'diskFull'] as const;
export type FaultType = (typeof FAULT_TYPES)[number];

interface WriteOptions {
  /** The volume on which the write needs space. Null for one that succeeds on a full disk. */
  volume?: 'device' | 'provider' | null;
  /** Leaves what the real call leaves when it is interrupted. */
  writePartially?: () => Promise<void>;
}

function blockForever(): Promise<never> {
  return new Promise(() => undefined);
}

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/**
 * Stands between one process and the device. After a crash, no call of that process starts or
 * returns. A full volume stays full for as long as the process lives.
 */
export class FaultInjector {
  /** The write that got the fault, or null until then. */
  faultedWrite: string | null = null;
  private remainingWriteCount = Infinity;
  private fullVolume: WriteOptions['volume'];
  private hasCrashed = false;
  private reportCrash?: () => void;
  private readonly pendingCalls = new Set<Promise<unknown>>();

  constructor(
    private readonly device: TestAdapters,
    private readonly faultType: FaultType,
  ) {}

  /** Puts the fault at the zero-based `writeIndex` from now. Resolves if that crashes the process. */
  scheduleFault(writeIndex: number): Promise<void> {
    this.remainingWriteCount = writeIndex;
    return new Promise((resolve) => {
      this.reportCrash = resolve;
    });
  }

  /** Ends the process. As in SQLite's own recovery, an open transaction is rolled back. */
  async terminateProcess(): Promise<void> {
    this.hasCrashed = true;
    await Promise.allSettled(this.pendingCalls);
    // ROLLBACK fails if no transaction is open.
    await Promise.allSettled([this.device.sqlConnection.executeScript('ROLLBACK')]);
  }

  createAdapters(): TestAdapters {
    const { imageProcessor, openKeychain, preferenceStore, sqlConnection } = this.device;
    return {
      ...this.device,
      camera: this.createCamera(),
      documentStore: this.createDocumentStore(),
      fileStore: this.createFileStore(),
      imageProcessor: this.wrapAdapter(imageProcessor, {
        transformImage: (_sourcePath, { outputPath }) =>
          this.beginWrite(`transformImage ${outputPath}`),
      }),
      openKeychain: this.wrapAdapter(openKeychain, {
        executeRequest: async ({ action, outputPath }) => {
          if (outputPath) await this.beginWrite(`${action} ${outputPath}`);
        },
      }),
      preferenceStore: this.wrapAdapter(preferenceStore, {
        setItem: (key) => this.beginWrite(`setItem ${key}`),
      }),
      purgeScheduler: this.wrapAdapter(this.device.purgeScheduler, {
        encryptFrame: (_framePath, path) => this.beginWrite(`encryptFrame ${path}`),
        decryptFrame: (encryptedPath, framePath) =>
          this.beginWrite(`decryptFrame ${framePath}`, {
            writePartially: () => this.copyPartially(encryptedPath, framePath),
          }),
      }),
      secretStore: this.wrapAdapter(this.device.secretStore, {}),
      sqlConnection: this.wrapAdapter(sqlConnection, {
        // A fault anywhere in a transaction has the same effect, so each one counts as one write.
        executeScript: async (sql) => {
          if (sql === 'COMMIT') await this.beginWrite(sql);
        },
      }),
    };
  }

  /** The real `saveImage` renames a finished file, so it leaves no partial frame. */
  private createCamera(): TestAdapters['camera'] {
    return new FakeCamera(
      this.wrapAdapter(this.device.fileStore, {
        writeBytes: (path) => this.beginWrite(`saveImage ${path}`),
      }),
    );
  }

  private createFileStore(): TestAdapters['fileStore'] {
    const { fileStore } = this.device;
    return this.wrapAdapter(fileStore, {
      writeBytes: (path, bytes) =>
        this.beginWrite(`writeBytes ${path}`, {
          writePartially: () => fileStore.writeBytes(path, getFirstHalf(bytes)),
        }),
      appendBytes: (path, bytes) =>
        this.beginWrite(`appendBytes ${path}`, {
          writePartially: () => fileStore.appendBytes(path, getFirstHalf(bytes)),
        }),
      copyFile: (sourcePath, targetPath) =>
        this.beginWrite(`copyFile ${targetPath}`, {
          writePartially: async () => {
            if (this.hasCrashed) await this.copyPartially(sourcePath, targetPath);
          },
        }),
      renamePath: (sourcePath) => this.beginWrite(`renamePath ${sourcePath}`),
      createDirectory: async (path) => {
        if (!(await fileStore.getFileStat(path))) await this.beginWrite(`createDirectory ${path}`);
      },
      deletePath: async (path) => {
        if (!(await fileStore.getFileStat(path))) return;
        await this.beginWrite(`deletePath ${path}`, { volume: null });
      },
    });
  }

  private createDocumentStore(): TestAdapters['documentStore'] {
    const { documentStore } = this.device;
    const volume = 'provider';
    return this.wrapAdapter(documentStore, {
      copyToPath: (uri, targetPath) =>
        this.beginWrite(`copyToPath ${targetPath}`, {
          writePartially: () => this.copyPartially(documentStore.getPath(uri), targetPath),
        }),
      copyFromPath: (sourcePath, uri) =>
        this.beginWrite(`copyFromPath ${uri}`, {
          volume,
          writePartially: () => this.copyPartially(sourcePath, documentStore.getPath(uri)),
        }),
      createFile: (_uri, name) => this.beginWrite(`createFile ${name}`, { volume }),
      createDirectory: (_uri, name) => this.beginWrite(`createDirectory ${name}`, { volume }),
      renameDocument: (uri) => this.beginWrite(`renameDocument ${uri}`, { volume }),
      deleteDocument: (uri) => this.beginWrite(`deleteDocument ${uri}`, { volume: null }),
    });
  }

  /** Each of `hooks` runs before the method of the same name, with its arguments. */
  private wrapAdapter<Adapter extends object>(
    adapter: Adapter,
    hooks: {
      [Name in keyof NoInfer<Adapter>]?: Adapter[Name] extends (...args: infer Args) => unknown
        ? (...args: Args) => Promise<void>
        : never;
    },
  ): Adapter {
    return new Proxy(adapter, {
      get: (_target, name) => {
        const member: unknown = Reflect.get(adapter, name);
        const hook: unknown = Object.hasOwn(hooks, name) && Reflect.get(hooks, name);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          const callMember = () => this.trackCall(() => member.apply(adapter, args));
          return typeof hook === 'function' ? hook(...args).then(callMember) : callMember();
        };
      },
    });
  }

  private trackCall(runCall: () => unknown): unknown {
    if (this.hasCrashed) return blockForever();
    const result = runCall();
    if (!(result instanceof Promise)) return result;
    this.pendingCalls.add(result);
    return result.finally(() => {
      this.pendingCalls.delete(result);
      return this.hasCrashed ? blockForever() : undefined;
    });
  }

  /** Resolves if the write may happen. */
  private async beginWrite(
    description: string,
    { volume = 'device', writePartially }: WriteOptions = {},
  ): Promise<void> {
    if (this.hasCrashed) return blockForever();
    if (this.faultType === 'diskFull' && volume === null) return;

    this.remainingWriteCount -= 1;
    if (this.remainingWriteCount === -1) {
      this.faultedWrite = description;
      if (this.faultType === 'crash') this.hasCrashed = true;
      else this.fullVolume = volume;
      // The partial write fails where the whole one would have failed too.
      await Promise.allSettled([writePartially?.()]);
      if (this.faultType === 'crash') {
        this.reportCrash?.();
        return blockForever();
      }
    }
    if (volume === this.fullVolume) {
      throw new AppError('diskFull', `Injected fault (write=${description})`);
    }
  }

  private async copyPartially(sourcePath: string, targetPath: string): Promise<void> {
    const { fileStore } = this.device;
    await fileStore.writeBytes(targetPath, getFirstHalf(await fileStore.readBytes(sourcePath)));
  }
}

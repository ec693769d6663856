import { listFilePaths } from '@/services/files/listFilePaths';
import { isTemporaryName } from '@/services/files/writeToLocation';
import { getBaseName, getParentPath, isPathWithin } from '@/utils/paths';

import { createTestServices, type TestContext } from './createTestServices';
import { ObservedFileStore } from './ObservedFileStore';
import { PLAINTEXT_MARKER } from './testImages';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'] as const;

/** Omits the first and the last base64 group, which also depend on the adjacent bytes. */
function encodeMarker(alignment: number): string {
  return Buffer.from(' '.repeat(alignment) + PLAINTEXT_MARKER)
    .toString('base64')
    .slice(4, -4);
}

const MARKER_ENCODINGS = [PLAINTEXT_MARKER, ...[0, 1, 2].map(encodeMarker)];

/** Searches strings, bytes and the own properties of objects, such as an error's `cause`. */
function containsMarker(value: unknown, visitedObjects = new Set<object>()): boolean {
  if (typeof value === 'string') {
    // Armor and MIME wrap their base64 lines.
    const text = value.replace(/[\r\n]/g, '');
    return MARKER_ENCODINGS.some((encoding) => text.includes(encoding));
  }
  if (ArrayBuffer.isView(value)) {
    const bytes = Buffer.from(value.buffer, value.byteOffset, value.byteLength);
    return containsMarker(bytes.toString('latin1'));
  }
  if (typeof value !== 'object' || value === null || visitedObjects.has(value)) return false;
  visitedObjects.add(value);
  return Object.getOwnPropertyNames(value).some((name) =>
    containsMarker(Reflect.get(value, name), visitedObjects),
  );
}

/** Searches everything that the app writes for `PLAINTEXT_MARKER`. It mocks `console`. */
export class LeakScanner {
  /** The files and directories that may hold plaintext. */
  readonly allowedPaths: string[] = [];
  private readonly leakedPaths = new Set<string>();
  private readonly recordsByArea: Record<string, unknown[]>;

  /** Starts an app with both encrypted caches on. */
  static async createScanner(): Promise<LeakScanner> {
    const settings = { thumbCache: true, noteCache: true };
    const fileStore = new ObservedFileStore();
    const scanner = new LeakScanner(await createTestServices({ fileStore, settings }), fileStore);
    fileStore.onWritten = (path) => scanner.scanWrittenPath(path);
    fileStore.onRenamed = (sourcePath) => {
      // The temporary file of a completed write is reported under the path of its target.
      if (isTemporaryName(getBaseName(sourcePath))) scanner.leakedPaths.delete(sourcePath);
    };
    return scanner;
  }

  private constructor(
    readonly context: TestContext,
    readonly fileStore: ObservedFileStore,
  ) {
    const { preferenceStore, secretStore, shareSheet, sqlConnection } = context;
    this.recordsByArea = {
      // A journal holds old page versions, so every value that any statement wrote is searched.
      'database journal': [
        jest.spyOn(sqlConnection, 'runStatement').mock.calls,
        jest.spyOn(sqlConnection, 'executeScript').mock.calls,
      ],
      settings: jest.spyOn(preferenceStore, 'setItem').mock.calls,
      'secret store': jest.spyOn(secretStore, 'setItem').mock.calls,
      'share sheet': shareSheet.sharedFiles,
      console: CONSOLE_METHODS.map(
        (method) => jest.spyOn(console, method).mockClear().mockReturnValue().mock.calls,
      ),
    };
  }

  /**
   * Returns the paths and areas that hold the marker or held it at any time. `outcome` is the result
   * or error of an operation. Exporting the database reopens it, so call this last.
   */
  async findLeaks(outcome?: unknown): Promise<string[]> {
    await this.scanPath('');
    const areas = {
      ...this.recordsByArea,
      database: this.context.sqlConnection.exportDatabase(),
      outcome,
    };
    const leakedAreas = Object.entries(areas).filter(([, content]) => containsMarker(content));
    return [
      ...[...this.leakedPaths].filter((path) => !this.isAllowed(path)),
      ...leakedAreas.map(([name]) => name),
    ];
  }

  private isAllowed(path: string): boolean {
    return this.allowedPaths.some((allowedPath) => isPathWithin(path, allowedPath));
  }

  /** The plaintext directory is in use while an operation runs, so only `findLeaks` searches it. */
  private async scanWrittenPath(path: string): Promise<void> {
    const workingPath = this.context.services.plaintextStore.getAreaPath('working');
    if (!isPathWithin(path, getParentPath(workingPath))) await this.scanPath(path);
  }

  private async scanPath(rootPath: string): Promise<void> {
    for (const path of await listFilePaths(this.fileStore, rootPath)) {
      if (containsMarker([path, await this.fileStore.readBytes(path)])) this.leakedPaths.add(path);
    }
  }
}

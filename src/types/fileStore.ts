export interface FileStat {
  isDirectory: boolean;
  sizeBytes: number;
  /** Whole milliseconds since the Unix epoch. */
  modifiedAtMs: number;
}

export interface DirectoryItem extends FileStat {
  name: string;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface RenameOptions {
  /** Replaces an existing file at `targetPath`. */
  overwrite: boolean;
}

/**
 * Local file I/O. Every path is an absolute POSIX path, never a URI. Failures are `AppError`s with
 * the code `fileNotFound`, `fileExists`, `diskFull` or `storageFailed`.
 */
export interface FileStore {
  /** Rejects when `path` is missing or unreadable, so an empty result means an empty directory. */
  listDirectory(path: string): Promise<DirectoryItem[]>;
  getFileStat(path: string): Promise<FileStat | null>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns fewer than `range.length` bytes only at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or truncates a file in internal storage. Not atomic. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file in internal storage. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /**
   * Creates or truncates `targetPath`, copies natively and syncs it. A crash leaves a partial file.
   * Some volumes ignore or round `modifiedAtMs`, so the returned stat has the actual value.
   */
  copyFile(sourcePath: string, targetPath: string, modifiedAtMs?: number): Promise<FileStat>;
  /**
   * Renames a file or directory within one volume, atomically and durably. By default an existing
   * `targetPath` rejects with `fileExists`, unless it is `sourcePath` itself in another letter case.
   */
  renamePath(sourcePath: string, targetPath: string, options?: RenameOptions): Promise<void>;
  /** Deletes recursively. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns 64 lowercase hex digits, computed natively. */
  computeSha256(path: string): Promise<string>;
  /** Returns the file offset of the first ASCII `text` within `range`, searched natively. */
  findText(path: string, text: string, range: ByteRange): Promise<number | null>;
  /** Returns the bytes that the app can still write to the volume of the existing `path`. */
  getFreeBytes(path: string): Promise<number>;
  /** Returns a URI from which an image view loads `path`. */
  getImageUri(path: string): string;
}

export interface StoragePaths {
  /** Internal cache directory. */
  cacheDirectory: string;
  /** Internal files directory. */
  filesDirectory: string;
  /** `Android/media/<package>`. */
  appPublicDirectory: string;
  /** Null above API 29, where the app cannot write to these directories. */
  legacyDirectories: Record<'download' | 'pictures' | 'dcim', string> | null;
}

import type {
  DirectoryAccess,
  DocumentStore,
  ExternalDirectory,
  ExternalFile,
  ExternalItem,
} from '@/types/documents';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';

const URI_PREFIX = 'content://fake.documents/document/';

/** A document provider whose documents are the files below `rootPath` in a `FileStore`. */
export class FakeDocumentStore implements DocumentStore {
  /** Unless it is `available`, every operation rejects. */
  access: DirectoryAccess = 'available';
  /** `copyFromPath` consumes it, and rejects with `diskFull` when it is exceeded. */
  freeBytes = Infinity;
  private readonly fileStore: FileStore;
  private readonly rootPath: string;

  constructor(fileStore: FileStore, rootPath: string) {
    this.fileStore = fileStore;
    this.rootPath = rootPath;
  }

  /** Creates or replaces a document as another app would. `relativePath` may have directories. */
  async addFile(relativePath: string, bytes: Uint8Array): Promise<ExternalFile> {
    const path = joinPath(this.rootPath, relativePath);
    await this.fileStore.createDirectory(getParentPath(path));
    await this.fileStore.writeBytes(path, bytes);
    return { uri: this.getUri(path), name: getBaseName(path), sizeBytes: bytes.length };
  }

  async addDirectory(relativePath: string): Promise<ExternalDirectory> {
    const path = joinPath(this.rootPath, relativePath);
    await this.fileStore.createDirectory(path);
    return { uri: this.getUri(path), name: getBaseName(path) };
  }

  /** Reads a document as another app would, whatever the value of `access`. */
  readDocument(uri: string): Promise<Uint8Array> {
    return this.fileStore.readBytes(this.getPath(uri));
  }

  /** Returns the path of the file in the `FileStore` that backs `uri`. */
  getPath(uri: string): string {
    if (!uri.startsWith(URI_PREFIX)) {
      throw new AppError('fileNotFound', `No provider serves the URI (uri=${uri})`);
    }
    return joinPath(this.rootPath, decodeURIComponent(uri.slice(URI_PREFIX.length)));
  }

  async copyToPath(uri: string, targetPath: string): Promise<void> {
    await this.fileStore.copyFile(await this.resolveDocument(uri), targetPath);
  }

  async copyFromPath(sourcePath: string, uri: string): Promise<void> {
    const path = await this.resolveDocument(uri);
    const sizeBytes = (await this.fileStore.getFileStat(sourcePath))?.sizeBytes ?? 0;
    if (sizeBytes > this.freeBytes) {
      // A provider's write is not atomic: the bytes that fit stay in the document.
      const range = { offset: 0, length: this.freeBytes };
      await this.fileStore.writeBytes(path, await this.fileStore.readBytes(sourcePath, range));
      throw new AppError(
        'diskFull',
        `sizeBytes=${sizeBytes} exceeds freeBytes=${this.freeBytes} (uri=${uri})`,
      );
    }
    this.freeBytes -= sizeBytes;
    await this.fileStore.copyFile(sourcePath, path);
  }

  async listDirectory(directoryUri: string): Promise<ExternalItem[]> {
    const directoryPath = await this.resolveDocument(directoryUri);
    const items = await this.fileStore.listDirectory(directoryPath);
    return items.map(({ name, isDirectory, sizeBytes }) => ({
      uri: this.getUri(joinPath(directoryPath, name)),
      name,
      isDirectory,
      sizeBytes: isDirectory ? null : sizeBytes,
    }));
  }

  async createFile(directoryUri: string, name: string): Promise<string> {
    const path = await this.findUnusedPath(await this.resolveDocument(directoryUri), name);
    await this.fileStore.writeBytes(path, new Uint8Array());
    return this.getUri(path);
  }

  async createDirectory(directoryUri: string, name: string): Promise<string> {
    const path = await this.findUnusedPath(await this.resolveDocument(directoryUri), name);
    await this.fileStore.createDirectory(path);
    return this.getUri(path);
  }

  async renameDocument(uri: string, name: string): Promise<string> {
    const sourcePath = await this.resolveDocument(uri);
    const targetPath = await this.findUnusedPath(getParentPath(sourcePath), name);
    await this.fileStore.renamePath(sourcePath, targetPath);
    return this.getUri(targetPath);
  }

  async deleteDocument(uri: string): Promise<void> {
    await this.fileStore.deletePath(await this.resolveDocument(uri));
  }

  async computeSha256(uri: string): Promise<string> {
    return this.fileStore.computeSha256(await this.resolveDocument(uri));
  }

  async getDirectoryAccess(directoryUri: string): Promise<DirectoryAccess> {
    if (this.access !== 'available') return this.access;
    return (await this.fileStore.getFileStat(this.getPath(directoryUri))) ? 'available' : 'missing';
  }

  private getUri(path: string): string {
    return URI_PREFIX + encodeURIComponent(path.slice(this.rootPath.length + 1));
  }

  private async resolveDocument(uri: string): Promise<string> {
    const access = await this.getDirectoryAccess(uri);
    if (access === 'available') return this.getPath(uri);
    const code = access === 'missing' ? 'fileNotFound' : 'storageFailed';
    throw new AppError(code, `The document is not available (uri=${uri}, access=${access})`);
  }

  /** Like Android's file system provider, it inserts " (1)" before the last extension. */
  private async findUnusedPath(directoryPath: string, name: string): Promise<string> {
    let path = joinPath(directoryPath, name);
    for (let counter = 1; await this.fileStore.getFileStat(path); counter += 1) {
      path = joinPath(directoryPath, name.replace(/(\.[^.]*)?$/, ` (${counter})$1`));
    }
    return path;
  }
}

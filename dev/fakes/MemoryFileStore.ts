import { Buffer } from 'buffer';

import { MAX_FILE_NAME_BYTES } from '@/constants/limits';
import type { Clock } from '@/types/adapters';
import type {
  ByteRange,
  DirectoryItem,
  FileStat,
  FileStore,
  RenameOptions,
} from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { getBaseName, getParentPath, isPathWithin } from '@/utils/paths';

import { getVolume, type Volume } from './storagePaths';

interface FileNode {
  isDirectory: false;
  name: string;
  modifiedAtMs: number;
  sizeBytes: number;
  /** A chunk is never mutated, so copies of a file share their memory. */
  chunks: Uint8Array<ArrayBuffer>[];
}

export interface DirectoryNode {
  isDirectory: true;
  name: string;
  modifiedAtMs: number;
  children: Map<string, TreeNode>;
}

type TreeNode = FileNode | DirectoryNode;

export interface MemoryFileStoreOptions {
  clock?: Clock;
  /** The `rootNode` of an earlier store. It survives structured cloning. */
  rootNode?: DirectoryNode;
  onChange?: () => void;
}

const DEFAULT_FREE_BYTES = 41_000_000_000;

function createDirectoryNode(name: string, modifiedAtMs: number): DirectoryNode {
  return { isDirectory: true, name, modifiedAtMs, children: new Map() };
}

/** Android's shared storage preserves letter case but ignores it in lookups. */
function getEntryKey(path: string): string {
  return getVolume(path) === 'shared' ? getBaseName(path).toLowerCase() : getBaseName(path);
}

function assertNameFits(path: string): void {
  if (Buffer.byteLength(getBaseName(path)) > MAX_FILE_NAME_BYTES) {
    throw new AppError('storageFailed', `name exceeds ${MAX_FILE_NAME_BYTES} bytes (path=${path})`);
  }
}

function getNodeStat(node: TreeNode): FileStat {
  const sizeBytes = node.isDirectory ? 0 : node.sizeBytes;
  return { isDirectory: node.isDirectory, sizeBytes, modifiedAtMs: node.modifiedAtMs };
}

function countTreeBytes(node: TreeNode): number {
  if (!node.isDirectory) return node.sizeBytes;
  return [...node.children.values()].reduce((total, child) => total + countTreeBytes(child), 0);
}

/** A directory tree in memory. The cost of a lookup depends on the depth of its path only. */
export class MemoryFileStore implements FileStore {
  readonly rootNode: DirectoryNode;
  private readonly options: MemoryFileStoreOptions;
  private lastModifiedAtMs = 0;
  private readonly freeBytes: Record<Volume, number> = {
    internal: DEFAULT_FREE_BYTES,
    shared: DEFAULT_FREE_BYTES,
    provider: DEFAULT_FREE_BYTES,
  };

  constructor(options: MemoryFileStoreOptions = {}) {
    this.options = options;
    this.rootNode = options.rootNode ?? createDirectoryNode('', 0);
  }

  /** Later writes consume `freeBytes`; one that exceeds the remainder rejects with `diskFull`. */
  setFreeBytes(freeBytes: number, volumes: Volume[] = ['internal', 'shared']): void {
    for (const volume of volumes) this.freeBytes[volume] = freeBytes;
  }

  async listDirectory(path: string): Promise<DirectoryItem[]> {
    const nodes = [...this.getDirectoryNode(path).children.values()];
    return nodes.map((node) => ({ name: node.name, ...getNodeStat(node) }));
  }

  async getFileStat(path: string): Promise<FileStat | null> {
    const node = this.findNode(path);
    return node ? getNodeStat(node) : null;
  }

  async createDirectory(path: string): Promise<void> {
    if (this.findNode(path)?.isDirectory === false) {
      throw new AppError('fileExists', `path is a file (path=${path})`);
    }
    this.createDirectoryNodes(path);
  }

  async readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    this.assertRegularFile(path);
    const content = this.getContent(path);
    return range ? content.slice(range.offset, range.offset + range.length) : content.slice();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.setContent(path, new Uint8Array(bytes));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.assertRegularFile(path);
    const node = this.getFileNode(path);
    this.allocateBytes(path, bytes.length);
    node.chunks.push(new Uint8Array(bytes));
    node.sizeBytes += bytes.length;
    node.modifiedAtMs = this.recordChange();
  }

  async copyFile(sourcePath: string, targetPath: string, modifiedAtMs?: number): Promise<FileStat> {
    if (sourcePath === targetPath) {
      throw new AppError('storageFailed', `targetPath must differ from sourcePath=${sourcePath}`);
    }
    const node = this.setContent(targetPath, this.getContent(sourcePath));
    node.modifiedAtMs = Math.max(0, modifiedAtMs ?? node.modifiedAtMs);
    return getNodeStat(node);
  }

  async renamePath(sourcePath: string, targetPath: string, options?: RenameOptions): Promise<void> {
    const node = this.getNode(sourcePath);
    assertNameFits(targetPath);
    if (
      getVolume(sourcePath) !== getVolume(targetPath) ||
      isPathWithin(getParentPath(targetPath), sourcePath)
    ) {
      throw new AppError(
        'storageFailed',
        `targetPath=${targetPath} is on another volume or below sourcePath=${sourcePath}`,
      );
    }
    const targetParent = this.getDirectoryNode(getParentPath(targetPath));
    const existingNode = targetParent.children.get(getEntryKey(targetPath));
    if (existingNode && existingNode !== node) {
      if (!options?.overwrite) {
        throw new AppError('fileExists', `targetPath exists (targetPath=${targetPath})`);
      }
      this.allocateBytes(targetPath, -this.getFileNode(targetPath).sizeBytes);
    }
    this.unlinkNode(sourcePath);
    this.linkNode(targetPath, { ...node, name: getBaseName(targetPath) });
  }

  async deletePath(path: string): Promise<void> {
    const node = this.findNode(path);
    if (!node) return;
    this.allocateBytes(path, -countTreeBytes(node));
    this.unlinkNode(path);
  }

  async computeSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', this.getContent(path));
    return Buffer.from(digest).toString('hex');
  }

  async findText(path: string, text: string, range: ByteRange): Promise<number | null> {
    const index = Buffer.from((await this.readBytes(path, range)).buffer).indexOf(text);
    return index < 0 ? null : range.offset + index;
  }

  async getFreeBytes(path: string): Promise<number> {
    this.getNode(path);
    return this.freeBytes[getVolume(path)];
  }

  getImageUri(path: string): string {
    return `file://${path}`;
  }

  /** Returns the stored array itself, which is the same object until the file changes. */
  protected getContent(path: string): Uint8Array<ArrayBuffer> {
    const node = this.getFileNode(path);
    const [firstChunk] = node.chunks;
    if (firstChunk && node.chunks.length === 1) return firstChunk;
    const content = new Uint8Array(Buffer.concat(node.chunks));
    node.chunks = [content];
    return content;
  }

  protected findNode(path: string): TreeNode | undefined {
    if (path === '' || path === '/') return this.rootNode;
    if (!path.startsWith('/')) {
      throw new AppError('storageFailed', `path must be absolute (path=${path})`);
    }
    const parent = this.findNode(getParentPath(path));
    return parent?.isDirectory ? parent.children.get(getEntryKey(path)) : undefined;
  }

  private getNode(path: string): TreeNode {
    const node = this.findNode(path);
    if (!node) throw new AppError('fileNotFound', `path does not exist (path=${path})`);
    return node;
  }

  private assertRegularFile(path: string): void {
    if (this.getNode(path).isDirectory) {
      throw new AppError('fileNotFound', `path is not a file (path=${path})`);
    }
  }

  private getFileNode(path: string): FileNode {
    const node = this.getNode(path);
    if (node.isDirectory) throw new AppError('storageFailed', `path is a directory (path=${path})`);
    return node;
  }

  private getDirectoryNode(path: string): DirectoryNode {
    const node = this.getNode(path);
    if (!node.isDirectory) throw new AppError('storageFailed', `path is a file (path=${path})`);
    return node;
  }

  private createDirectoryNodes(path: string): DirectoryNode {
    if (!this.findNode(path)) {
      assertNameFits(path);
      this.createDirectoryNodes(getParentPath(path));
      this.linkNode(path, createDirectoryNode(getBaseName(path), this.recordChange()));
    }
    return this.getDirectoryNode(path);
  }

  private setContent(path: string, content: Uint8Array<ArrayBuffer>): FileNode {
    assertNameFits(path);
    const exists = this.getDirectoryNode(getParentPath(path)).children.has(getEntryKey(path));
    this.allocateBytes(path, content.length - (exists ? this.getFileNode(path).sizeBytes : 0));
    const fields = {
      chunks: [content],
      sizeBytes: content.length,
      modifiedAtMs: this.recordChange(),
    };
    const node: FileNode = { isDirectory: false, name: getBaseName(path), ...fields };
    this.linkNode(path, node);
    return node;
  }

  private linkNode(path: string, node: TreeNode): void {
    const parent = this.getDirectoryNode(getParentPath(path));
    parent.children.set(getEntryKey(path), node);
    parent.modifiedAtMs = this.recordChange();
  }

  private unlinkNode(path: string): void {
    const parent = this.getDirectoryNode(getParentPath(path));
    parent.children.delete(getEntryKey(path));
    parent.modifiedAtMs = this.recordChange();
  }

  private allocateBytes(path: string, byteCount: number): void {
    const volume = getVolume(path);
    if (byteCount > this.freeBytes[volume]) {
      throw new AppError(
        'diskFull',
        `byteCount=${byteCount} exceeds freeBytes=${this.freeBytes[volume]} (path=${path})`,
      );
    }
    this.freeBytes[volume] -= byteCount;
  }

  /** Returns a modification time that is later than every earlier one. */
  private recordChange(): number {
    const timeMs = this.options.clock?.getTimeMs() ?? Date.now();
    this.lastModifiedAtMs = Math.max(timeMs, this.lastModifiedAtMs + 1);
    this.options.onChange?.();
    return this.lastModifiedAtMs;
  }
}

import { Buffer } from 'buffer';

import type { FileStore } from '@/types/fileStore';

import { getFileSize } from './getFileSize';

/** Random access to a file or to a part of one. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readRange(offset: number, length: number): Promise<Buffer>;
}

export function sliceSource(source: ByteSource, start: number, sizeBytes: number): ByteSource {
  return {
    sizeBytes,
    async readRange(offset, length) {
      if (offset >= sizeBytes) return Buffer.alloc(0);
      return source.readRange(start + offset, Math.min(length, sizeBytes - offset));
    },
  };
}

export async function openFileSource(fileStore: FileStore, path: string): Promise<ByteSource> {
  const sizeBytes = await getFileSize(fileStore, path);

  async function readRange(offset: number, length: number) {
    const bytes = await fileStore.readBytes(path, { offset, length });
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }
  return sliceSource({ sizeBytes, readRange }, 0, sizeBytes);
}

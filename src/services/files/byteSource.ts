import { Buffer } from 'buffer';

import type { FileStore } from '@/types/fileStore';

import { getFileSize } from './getFileSize';

/** Random access to a file or to a part of one. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readRange(offset: number, length: number): Promise<Buffer>;
  /** Returns the offset of the first ASCII `text` within the range, or null. */
  findText(text: string, offset: number, length: number): Promise<number | null>;
}

export function sliceSource(source: ByteSource, start: number, sizeBytes: number): ByteSource {
  return {
    sizeBytes,
    async readRange(offset, length) {
      if (offset >= sizeBytes) return Buffer.alloc(0);
      return source.readRange(start + offset, Math.min(length, sizeBytes - offset));
    },
    async findText(text, offset, length) {
      const result = await source.findText(
        text,
        start + offset,
        Math.min(length, sizeBytes - offset),
      );
      return result === null ? null : result - start;
    },
  };
}

export function createBufferSource(buffer: Buffer): ByteSource {
  return {
    sizeBytes: buffer.length,
    readRange: async (offset, length) => buffer.slice(offset, offset + length),
    async findText(text, offset, length) {
      const index = buffer.slice(0, offset + length).indexOf(text, offset);
      return index < 0 ? null : index;
    },
  };
}

export async function openFileSource(fileStore: FileStore, path: string): Promise<ByteSource> {
  const sizeBytes = await getFileSize(fileStore, path);

  async function readRange(offset: number, length: number) {
    const bytes = await fileStore.readBytes(path, { offset, length });
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }
  const findText: ByteSource['findText'] = (text, offset, length) =>
    fileStore.findText(path, text, { offset, length });
  return sliceSource({ sizeBytes, readRange, findText }, 0, sizeBytes);
}

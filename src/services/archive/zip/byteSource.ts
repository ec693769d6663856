import { Buffer } from 'buffer';

import { KIB } from '@/constants/limits';
import type { FileStore } from '@/types/fileStore';
import { AppError, throwIfCanceled } from '@/utils/errors';

/** A CRC over this many bytes takes about 25 ms without a JIT. */
export const CHUNK_BYTES = 256 * KIB;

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
  const stat = await fileStore.getFileStat(path);
  if (!stat) throw new AppError('fileNotFound', `path does not exist (path=${path})`);

  async function readRange(offset: number, length: number) {
    const bytes = await fileStore.readBytes(path, { offset, length });
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }
  return sliceSource({ sizeBytes: stat.sizeBytes, readRange }, 0, stat.sizeBytes);
}

/**
 * Lets touches and renders run, then throws if the user canceled. Range reads are synchronous on
 * Android and React Native's `setImmediate` is a microtask, so neither returns to the event loop.
 */
export async function yieldToEventLoop(signal: AbortSignal | undefined): Promise<void> {
  // A timer would not fire while the app is in the background.
  await new Promise((resolve) => requestIdleCallback(resolve));
  throwIfCanceled(signal);
}

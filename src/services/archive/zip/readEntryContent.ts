import { Buffer } from 'buffer';
import { Inflate } from 'pako';

import { KIB } from '@/constants/limits';
import { type ByteSource, sliceSource } from '@/services/files/byteSource';
import { AppError } from '@/utils/errors';

import { computeCrc32 } from './crc32';
import type { ZipEntry } from './readZipDirectory';
import { CHUNK_BYTES } from './zipLimits';

export const CompressionMethod = { stored: 0, deflated: 8 } as const;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_LENGTH_OFFSET = 28;
/** Deflate expands at most 1,032 times, so one step produces at most about 1 MiB. */
const INFLATE_STEP_BYTES = KIB;

/** The stored or compressed bytes of an entry. */
interface EntryData extends ByteSource {
  /** The offset in the archive of the first byte after the data. */
  endOffset: number;
}

function createDamageError({ rawName }: ZipEntry, cause: string): AppError {
  return new AppError('zipEntryDamaged', `${cause} (rawName=${JSON.stringify(rawName)})`);
}

export function hasSupportedMethod({ compressionMethod }: ZipEntry): boolean {
  return Object.values<number>(CompressionMethod).includes(compressionMethod);
}

export async function openEntryData(archive: ByteSource, entry: ZipEntry): Promise<EntryData> {
  const header = await archive.readRange(entry.headerOffset, LOCAL_HEADER_BYTES);
  if (header.length < LOCAL_HEADER_BYTES || header.readUInt32LE(0) !== LOCAL_HEADER_SIGNATURE) {
    throw createDamageError(entry, `no local header at headerOffset=${entry.headerOffset}`);
  }
  const variableBytes =
    header.readUInt16LE(NAME_LENGTH_OFFSET) + header.readUInt16LE(EXTRA_LENGTH_OFFSET);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_BYTES + variableBytes;
  const endOffset = dataOffset + entry.compressedBytes;
  return { ...sliceSource(archive, dataOffset, entry.compressedBytes), endOffset };
}

async function* readChunks(source: ByteSource, chunkBytes: number): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < source.sizeBytes; offset += chunkBytes) {
    yield await source.readRange(offset, chunkBytes);
  }
}

async function* inflateChunks(
  data: ByteSource,
  entry: ZipEntry,
  chunkBytes: number,
): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate({ raw: true, chunkSize: chunkBytes });
  inflater.onData = (chunk: Uint8Array) => outputChunks.push(chunk);
  let isFinished = data.sizeBytes === 0;
  inflater.onEnd = () => {
    isFinished = true;
  };

  for await (const input of readChunks(data, chunkBytes)) {
    for (let offset = 0; offset < input.length; offset += INFLATE_STEP_BYTES) {
      if (!inflater.push(input.subarray(offset, offset + INFLATE_STEP_BYTES))) {
        throw createDamageError(entry, 'deflate stream is malformed');
      }
      yield* outputChunks.splice(0);
    }
  }
  if (!isFinished) throw createDamageError(entry, 'deflate stream is truncated');
}

/** Returns the first `length` bytes of the content, or all of a shorter one, without a CRC check. */
export async function readLeadingContent(
  data: ByteSource,
  entry: ZipEntry,
  length: number,
): Promise<Buffer> {
  if (entry.compressionMethod === CompressionMethod.stored) return data.readRange(0, length);
  for await (const chunk of inflateChunks(data, entry, length)) return Buffer.from(chunk);
  return Buffer.alloc(0);
}

/**
 * Yields the content of `entry`, never more than its declared size. It throws after the last chunk
 * if the size or the CRC differs, so the caller must not use the content before the end.
 */
export async function* readEntryContent(
  archive: ByteSource,
  entry: ZipEntry,
): AsyncGenerator<Uint8Array> {
  const data = await openEntryData(archive, entry);
  const isStored = entry.compressionMethod === CompressionMethod.stored;
  const chunks = isStored ? readChunks(data, CHUNK_BYTES) : inflateChunks(data, entry, CHUNK_BYTES);
  let outputBytes = 0;
  let crc32 = 0;
  for await (const chunk of chunks) {
    outputBytes += chunk.length;
    if (outputBytes > entry.sizeBytes) break;
    crc32 = computeCrc32(chunk, crc32);
    yield chunk;
  }
  if (outputBytes !== entry.sizeBytes) {
    throw createDamageError(entry, `outputBytes=${outputBytes} differs from ${entry.sizeBytes}`);
  }
  if (crc32 !== entry.crc32) {
    throw createDamageError(entry, `crc32=${crc32} differs from ${entry.crc32}`);
  }
}

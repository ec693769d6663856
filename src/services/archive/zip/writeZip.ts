import { Buffer } from 'buffer';

import { MIB } from '@/constants/limits';
import type { TaskControl } from '@/services/batch/runBatch';
import { yieldToEventLoop } from '@/services/batch/yieldToEventLoop';
import { openFileSource } from '@/services/files/byteSource';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { EntryStream } from './EntryStream';
import { JSZip, type JSZipFileOptions } from './JSZip';
import { assertEntryCount, assertZipSize, CHUNK_BYTES } from './zipLimits';

/**
 * jszip buffers one entry to put its size in front of it. The alternative, a data descriptor after a
 * stored entry, defeats readers such as Java's `ZipInputStream`, so only larger entries cause it.
 */
const MAX_BUFFERED_ENTRY_BYTES = 16 * MIB;
const APPEND_BYTES = MIB;
const MINUTE_MS = 60_000;
/** jszip would write an earlier time, such as the 1970 of a file without a date, as 128 years later. */
const MIN_ZIP_TIME_MS = Date.UTC(1980, 0, 1);

export interface ZipInput {
  /** Unique in the archive, with `/` between segments. That of a directory ends with `/`. */
  path: string;
  /** ISO 8601. */
  modifiedAt: string;
  /** May be an estimate: it refuses an oversized archive before any work. */
  sizeBytes: number;
  /**
   * Calls `copySource` with a file that exists until that call settles. It runs when the entry's
   * turn comes, one entry at a time. A directory has none.
   */
  withSource?: (copySource: (sourcePath: string) => Promise<void>) => Promise<void>;
}

/** jszip's types ask for a complete Node.js stream, of which it uses only `EntryStream`'s part. */
interface StreamConsumer {
  file(path: string, stream: EntryStream | null, options: JSZipFileOptions): unknown;
}

function addInput(zip: StreamConsumer, { path, modifiedAt, withSource }: ZipInput): EntryStream {
  const stream = new EntryStream();
  // ZIP times are local, but jszip writes the UTC fields of `date`.
  const utcDate = new Date(modifiedAt);
  const localTimeMs = utcDate.getTime() - utcDate.getTimezoneOffset() * MINUTE_MS;
  const date = new Date(Math.max(localTimeMs, MIN_ZIP_TIME_MS));
  zip.file(path, withSource ? stream : null, { date, dir: !withSource });
  return stream;
}

/** Returns `inputs` with their streams in the order of writing, which has numeric names first. */
function addInputs(zip: JSZip, inputs: ZipInput[]) {
  const inputsByPath = new Map(
    inputs.map((input) => [input.path, { ...input, stream: addInput(zip, input) }]),
  );
  const addedInputs = Object.keys(zip.files).flatMap((path) => inputsByPath.get(path) ?? []);
  if (addedInputs.length !== inputs.length) {
    throw new AppError(
      'unexpected',
      `input paths must be unique (inputCount=${inputs.length}, pathCount=${addedInputs.length})`,
    );
  }
  return addedInputs;
}

/** Removes about `APPEND_BYTES` from the start of `chunks` and returns them joined. */
function takeLeadingBytes(chunks: Uint8Array[]): Buffer {
  let byteCount = 0;
  let chunkCount = 0;
  for (const { length } of chunks) {
    if (byteCount >= APPEND_BYTES) break;
    byteCount += length;
    chunkCount += 1;
  }
  return Buffer.concat(chunks.splice(0, chunkCount));
}

/**
 * Streams `inputs` as stored entries into the private file `outputPath`, which the caller deletes
 * after a failure. Progress counts files, with the copied fraction of the current one.
 */
export async function writeZip(
  fileStore: FileStore,
  inputs: ZipInput[],
  outputPath: string,
  { signal, onProgress }: TaskControl = {},
): Promise<void> {
  assertEntryCount(inputs.length);
  assertZipSize(sumSizeBytes(inputs));
  await fileStore.writeBytes(outputPath, new Uint8Array());

  const zip = new JSZip();
  const files = addInputs(zip, inputs).filter(({ withSource }) => withSource);
  const streamFiles = inputs.some(({ sizeBytes }) => sizeBytes > MAX_BUFFERED_ENTRY_BYTES);
  const outputChunks: Uint8Array[] = [];
  let outputBytes = 0;
  const generation = new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles })
      .on('data', (chunk) => outputChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });

  async function flushOutput() {
    while (outputChunks.length > 0) {
      const bytes = takeLeadingBytes(outputChunks);
      outputBytes += bytes.length;
      assertZipSize(outputBytes);
      await fileStore.appendBytes(outputPath, bytes);
      if (outputChunks.length > 0) await yieldToEventLoop(signal);
    }
  }

  for (const [index, { stream, withSource }] of files.entries()) {
    // Outside the callback, so that a source which is produced again after a purge continues.
    let offset = 0;
    await withSource?.(async (sourcePath) => {
      const source = await openFileSource(fileStore, sourcePath);
      while (offset < source.sizeBytes) {
        const chunk = await source.readRange(offset, CHUNK_BYTES);
        if (chunk.length === 0) {
          throw new AppError('fileChanged', `file ends at offset=${offset} (path=${sourcePath})`);
        }
        // jszip passes a plain Uint8Array through, but copies a Buffer byte by byte.
        await stream.emitEvent(
          'data',
          new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length),
        );
        offset += chunk.length;
        await flushOutput();
        onProgress?.({
          completedCount: index + offset / source.sizeBytes,
          totalCount: files.length,
        });
        await yieldToEventLoop(signal);
      }
    });
    await stream.emitEvent('end');
  }
  await generation;
  await flushOutput();
}

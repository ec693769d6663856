import { randomBytes } from 'node:crypto';
import { deflateRawSync, gzipSync } from 'node:zlib';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { PacketTag } from '@/security/packets/packet';
import { ArchiveExtraction } from '@/services/archive/ArchiveExtraction';
import { createDirectory } from '@/services/directories/createDirectory';
import type { Services } from '@/services/Services';
import { getErrorCode } from '@/utils/errors';

import { addExternalFile, listPathsBelow } from './testFiles';
import {
  concatBytes,
  createPacket,
  createSessionKeyPacket,
  createSyntheticMessage,
} from './testPackets';

/** Has the header of an encrypted message, which is all that zipping and unzipping read of it. */
export const CIPHERTEXT = createSyntheticMessage(['0123456789ABCDEF']);

/** Returns a message of `sizeBytes` with random data, which does not compress. */
export function createCiphertext(sizeBytes: number): Buffer {
  const createMessage = (data: Uint8Array) =>
    concatBytes(
      createSessionKeyPacket('0123456789ABCDEF'),
      createPacket(PacketTag.protectedData, [1], data),
    );
  return Buffer.from(
    createMessage(randomBytes(sizeBytes - createMessage(new Uint8Array()).length)),
  );
}

/** Each optional field overrides what a correct writer would record. */
export interface TestZipEntry {
  name: string | Uint8Array;
  /** The default is `CIPHERTEXT`. */
  content?: Uint8Array | string;
  /** The default is 8, deflate. */
  method?: number;
  /** Replaces the compressed bytes. */
  data?: Uint8Array;
  flags?: number;
  crc32?: number;
  sizeBytes?: number;
  unixMode?: number;
  extraFields?: Uint8Array;
  /** Leaves the entry out of the central directory. */
  isUnlisted?: boolean;
}

function encodeUints(byteCount: 2 | 4, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => bytes.writeUIntLE(value, index * byteCount, byteCount));
  return bytes;
}

/** Takes the CRC from a gzip trailer, so that it does not depend on the app's implementation. */
export function encodeCrc32(content: Uint8Array | string): Buffer {
  return gzipSync(content).subarray(-8, -4);
}

function encodeEntry(entry: TestZipEntry, headerOffset: number) {
  const { method = 8, flags = 0, unixMode = 0, extraFields = new Uint8Array() } = entry;
  const name = Buffer.from(entry.name);
  const content = Buffer.from(entry.content ?? CIPHERTEXT);
  const data = entry.data ?? (method === 8 ? deflateRawSync(content) : content);
  const fields = Buffer.concat([
    encodeUints(2, 20, flags, method, 0, 0),
    entry.crc32 === undefined ? encodeCrc32(content) : encodeUints(4, entry.crc32),
    encodeUints(4, data.length, entry.sizeBytes ?? content.length),
    encodeUints(2, name.length, extraFields.length),
  ]);
  const attributes = [encodeUints(2, 0, 0, 0, 0, unixMode), encodeUints(4, headerOffset)];
  return {
    localRecord: Buffer.concat([Buffer.from('PK\x03\x04'), fields, name, extraFields, data]),
    directoryRecord: Buffer.concat([
      Buffer.from('PK\x01\x02\x14\x03'),
      fields,
      ...attributes,
      name,
      extraFields,
    ]),
  };
}

/** Writes a ZIP without validating anything. A string is an entry of that name with `CIPHERTEXT`. */
export function buildZip(...entries: (TestZipEntry | string)[]): Buffer {
  const localRecords: Buffer[] = [];
  const directoryRecords: Buffer[] = [];
  let offset = 0;
  for (const item of entries) {
    const entry = typeof item === 'string' ? { name: item } : item;
    const { localRecord, directoryRecord } = encodeEntry(entry, offset);
    localRecords.push(localRecord);
    if (!entry.isUnlisted) directoryRecords.push(directoryRecord);
    offset += localRecord.length;
  }
  const directory = Buffer.concat(directoryRecords);
  return Buffer.concat([
    ...localRecords,
    directory,
    Buffer.from('PK\x05\x06'),
    encodeUints(2, 0, 0, directoryRecords.length, directoryRecords.length),
    encodeUints(4, directory.length, offset),
    encodeUints(2, 0),
  ]);
}

/** Prepares to unzip a stored file into a new directory. */
export async function createTestExtraction(services: Services, fileId: string) {
  const directory = await createDirectory(services, DEFAULT_LOCATION, 'Output');
  const extraction = new ArchiveExtraction(services, { fileId, directoryId: directory.id });
  async function listOutputPaths() {
    const paths = await listPathsBelow(services.fileStore, directory.path);
    return paths.map((path) => path.slice(directory.path.length + 1));
  }
  return { directory, extraction, listOutputPaths };
}

/** Unzips a stored file into a new directory. `rejections` has each failed name and error code. */
export async function unzipTestFile(services: Services, fileId: string) {
  const { directory, extraction, listOutputPaths } = await createTestExtraction(services, fileId);
  const { results, failures } = await extraction.extractEntries();
  return {
    directory,
    files: results.map(({ file }) => file),
    paths: await listOutputPaths(),
    rejections: failures.map(({ item, error }) => [item.rawName, getErrorCode(error)]),
  };
}

export async function unzipTestBytes(services: Services, bytes: Uint8Array) {
  return unzipTestFile(services, (await addExternalFile(services, 'Input.zip', bytes)).id);
}

import { Buffer } from 'buffer';

import type { ByteSource } from '@/services/files/byteSource';
import { AppError } from '@/utils/errors';

import { FieldReader } from './FieldReader';

const END_SIGNATURE = Buffer.from('PK\x05\x06');
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_END_RECORD_BYTES = 56;

interface DirectoryFields {
  diskNumber: number;
  entryCount: number;
  directoryBytes: number;
  directoryOffset: number;
}

export interface EndRecord extends DirectoryFields {
  /** True if anything but the end records, such as a comment, follows the central directory. */
  hasTrailingData: boolean;
}

function parseEndRecord(reader: FieldReader): DirectoryFields {
  reader.skipBytes(END_SIGNATURE.length);
  const diskNumber = reader.readUint(2);
  reader.skipBytes(4); // First disk of the directory, entry count of this disk.
  const entryCount = reader.readUint(2);
  const directoryBytes = reader.readUint(4);
  return { diskNumber, entryCount, directoryBytes, directoryOffset: reader.readUint(4) };
}

/** Returns null unless a ZIP64 locator precedes `endOffset` and points to a ZIP64 end record. */
async function readZip64EndRecord(
  source: ByteSource,
  endOffset: number,
): Promise<DirectoryFields | null> {
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0) return null;
  const locator = new FieldReader(await source.readRange(locatorOffset, ZIP64_LOCATOR_BYTES));
  if (locator.readUint(4) !== ZIP64_LOCATOR_SIGNATURE) return null;
  locator.skipBytes(4); // Disk of the record.

  const reader = new FieldReader(
    await source.readRange(locator.readUint(8), ZIP64_END_RECORD_BYTES),
  );
  if (reader.readUint(4) !== ZIP64_END_SIGNATURE) return null;
  reader.skipBytes(12); // Record size, versions.
  const diskNumber = reader.readUint(4);
  reader.skipBytes(12); // First disk of the directory, entry count of this disk.
  const entryCount = reader.readUint(8);
  const directoryBytes = reader.readUint(8);
  return { diskNumber, entryCount, directoryBytes, directoryOffset: reader.readUint(8) };
}

/** Locates the central directory from the records at the end of a ZIP. */
export async function readEndRecord(source: ByteSource): Promise<EndRecord> {
  const { sizeBytes } = source;
  const tailOffset = Math.max(0, sizeBytes - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  const tail = await source.readRange(tailOffset, sizeBytes - tailOffset);
  const index = tail.lastIndexOf(END_SIGNATURE, -END_RECORD_BYTES);
  if (index < 0) throw new AppError('zipDamaged', `end record is missing (sizeBytes=${sizeBytes})`);

  const zip64Fields = await readZip64EndRecord(source, tailOffset + index);
  const fields = zip64Fields ?? parseEndRecord(new FieldReader(tail.subarray(index)));
  if (fields.diskNumber !== 0) {
    throw new AppError('zipSplit', `diskNumber must be 0 (diskNumber=${fields.diskNumber})`);
  }

  const zip64Bytes = zip64Fields ? ZIP64_END_RECORD_BYTES + ZIP64_LOCATOR_BYTES : 0;
  const expectedBytes =
    fields.directoryOffset + fields.directoryBytes + zip64Bytes + END_RECORD_BYTES;
  if (expectedBytes > sizeBytes) {
    throw new AppError(
      'zipDamaged',
      `expectedBytes=${expectedBytes} exceeds sizeBytes=${sizeBytes}`,
    );
  }
  return { ...fields, hasTrailingData: expectedBytes < sizeBytes };
}

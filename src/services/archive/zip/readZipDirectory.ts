import type { Buffer } from 'buffer';

import { MIB } from '@/constants/limits';
import type { ByteSource } from '@/services/files/byteSource';
import { AppError } from '@/utils/errors';

import { readEndRecord, type EndRecord } from './endRecord';
import { decodeEntryName } from './entryNames';
import { FieldReader } from './FieldReader';
import { assertEntryCount } from './zipLimits';

const ENTRY_SIGNATURE = 0x02014b50;
const MAX_DIRECTORY_BYTES = 16 * MIB;
const PASSWORD_FLAG = 0x0001;
const DATA_DESCRIPTOR_FLAG = 0x0008;
const UTF8_FLAG = 0x0800;
const ZIP64_FIELD_ID = 0x0001;
const UNICODE_PATH_FIELD_ID = 0x7075;
const ZIP64_MARKER = 0xffffffff;
const UNIX_FILE_TYPE_MASK = 0xf000;
const UNIX_SYMBOLIC_LINK = 0xa000;

/** A record of the central directory. Every field is untrusted. */
export interface ZipEntry {
  /** Decoded, but neither validated nor normalized. */
  rawName: string;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
  hasComment: boolean;
  hasDataDescriptor: boolean;
  isPasswordProtected: boolean;
  isSymbolicLink: boolean;
}

interface ZipDirectory extends EndRecord {
  entries: ZipEntry[];
}

function parseExtraFields(reader: FieldReader): Map<number, Buffer> {
  const fieldsById = new Map<number, Buffer>();
  // Alignment tools pad this area, so an incomplete last field is not damage.
  while (reader.remainingBytes >= 4) {
    const id = reader.readUint(2);
    fieldsById.set(id, reader.readBytes(Math.min(reader.readUint(2), reader.remainingBytes)));
  }
  return fieldsById;
}

function parseEntry(reader: FieldReader): ZipEntry {
  const signature = reader.readUint(4);
  if (signature !== ENTRY_SIGNATURE) {
    throw new AppError('zipDamaged', `directory record is malformed (signature=${signature})`);
  }
  reader.skipBytes(4); // Versions.
  const flags = reader.readUint(2);
  const compressionMethod = reader.readUint(2);
  reader.skipBytes(4); // Modification time.
  const crc32 = reader.readUint(4);
  const compressedBytes = reader.readUint(4);
  const sizeBytes = reader.readUint(4);
  const nameLength = reader.readUint(2);
  const extraLength = reader.readUint(2);
  const commentLength = reader.readUint(2);
  reader.skipBytes(6); // Disk number, internal and DOS attributes.
  const unixMode = reader.readUint(2);
  const headerOffset = reader.readUint(4);
  const nameBytes = reader.readBytes(nameLength);
  const extraFields = parseExtraFields(new FieldReader(reader.readBytes(extraLength)));
  reader.skipBytes(commentLength);

  const hasFlag = (flag: number) => (flags & flag) !== 0;
  const zip64Reader = new FieldReader(extraFields.get(ZIP64_FIELD_ID) ?? new Uint8Array());
  const resolveZip64 = (value: number) =>
    value === ZIP64_MARKER ? zip64Reader.readUint(8) : value;
  return {
    // The ZIP64 field holds the marked ones of these three values, in this order.
    sizeBytes: resolveZip64(sizeBytes),
    compressedBytes: resolveZip64(compressedBytes),
    headerOffset: resolveZip64(headerOffset),
    rawName: decodeEntryName(nameBytes, hasFlag(UTF8_FLAG), extraFields.get(UNICODE_PATH_FIELD_ID)),
    compressionMethod,
    crc32,
    hasComment: commentLength > 0,
    hasDataDescriptor: hasFlag(DATA_DESCRIPTOR_FLAG),
    isPasswordProtected: hasFlag(PASSWORD_FLAG),
    isSymbolicLink: (unixMode & UNIX_FILE_TYPE_MASK) === UNIX_SYMBOLIC_LINK,
  };
}

/**
 * Lists a ZIP with range reads. jszip cannot do this job: it needs the whole archive in memory,
 * removes `..` from names and merges entries with equal names.
 */
export async function readZipDirectory(source: ByteSource): Promise<ZipDirectory> {
  const endRecord = await readEndRecord(source);
  const { entryCount, directoryOffset, directoryBytes } = endRecord;
  assertEntryCount(entryCount);
  if (directoryBytes > MAX_DIRECTORY_BYTES) {
    throw new AppError(
      'zipDamaged',
      `directoryBytes=${directoryBytes} exceeds ${MAX_DIRECTORY_BYTES}`,
    );
  }

  const reader = new FieldReader(await source.readRange(directoryOffset, directoryBytes));
  const entries = Array.from({ length: entryCount }, () => parseEntry(reader));
  if (reader.remainingBytes > 0) {
    throw new AppError('zipDamaged', `directory has more records than entryCount=${entryCount}`);
  }
  const dataBytes = entries.reduce((sum, { compressedBytes }) => sum + compressedBytes, 0);
  if (dataBytes > directoryOffset) {
    throw new AppError(
      'zipDamaged',
      `entries overlap (dataBytes=${dataBytes}, directoryOffset=${directoryOffset})`,
    );
  }
  return { ...endRecord, entries };
}

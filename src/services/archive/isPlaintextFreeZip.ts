import { Buffer } from 'buffer';

import { KIB, MIB } from '@/constants/limits';
import type { FileStore } from '@/types/fileStore';
import { hasErrorCode } from '@/utils/errors';

import { type ByteSource, createBufferSource, openFileSource } from '../files/byteSource';
import {
  inspectOpenPgpContent,
  type InspectionDepth,
  type ReadLeadingBytes,
} from '../files/inspectOpenPgpContent';
import { isMacOsMetadataPath } from './entryPaths';
import {
  CompressionMethod,
  hasSupportedMethod,
  openEntryData,
  readEntryContent,
  readLeadingContent,
} from './zip/readEntryContent';
import { readZipDirectory, type ZipEntry } from './zip/readZipDirectory';

const MAX_NESTING_LEVEL = 3;
const MAX_DATA_DESCRIPTOR_BYTES = 24;
const MAX_INFLATED_BYTES = 64 * MIB;
const METADATA_READ_BYTES = 512;
/** AppleDouble, `.DS_Store`, or content that is shorter than either signature. */
const MACOS_METADATA_CONTENT = /^(\x00\x05\x16\x07|\x00\x00\x00\x01Bud1|.{0,3}$)/s;

interface Inspection {
  archive: ByteSource;
  depth: InspectionDepth;
  nestingLevel: number;
}

/** Armor deflates by a quarter and binary ciphertext not at all, so nothing else is worth reading. */
function isWorthInflating({ sizeBytes, compressedBytes }: ZipEntry): boolean {
  return sizeBytes <= Math.min(MAX_INFLATED_BYTES, 2 * compressedBytes + KIB);
}

async function inflateEntry(archive: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of readEntryContent(archive, entry)) chunks.push(chunk);
  return createBufferSource(Buffer.concat(chunks));
}

async function isPlaintextFreeEntry(
  { archive, depth, nestingLevel }: Inspection,
  data: ByteSource,
  entry: ZipEntry,
): Promise<boolean> {
  if (entry.isPasswordProtected || entry.hasComment || !hasSupportedMethod(entry)) return false;
  const readLeadingBytes: ReadLeadingBytes = (length) => readLeadingContent(data, entry, length);
  if (isMacOsMetadataPath(entry.rawName)) {
    const leadingBytes = await readLeadingContent(data, entry, METADATA_READ_BYTES);
    if (MACOS_METADATA_CONTENT.test(leadingBytes.toString('latin1'))) return true;
  }
  if (entry.compressionMethod === CompressionMethod.deflated) {
    const isInflated = depth === 'whole' && isWorthInflating(entry);
    const openSource = isInflated ? () => inflateEntry(archive, entry) : null;
    return (await inspectOpenPgpContent(readLeadingBytes, openSource, depth)).isPlaintextFree;
  }
  const { isPlaintextFree } = await inspectOpenPgpContent(
    readLeadingBytes,
    async () => data,
    depth,
  );
  if (isPlaintextFree || nestingLevel === MAX_NESTING_LEVEL) return isPlaintextFree;
  return isPlaintextFreeArchive({ archive: data, depth, nestingLevel: nestingLevel + 1 });
}

async function isPlaintextFreeArchive(inspection: Inspection): Promise<boolean> {
  const { archive } = inspection;
  const { entries, directoryOffset, hasTrailingData } = await readZipDirectory(archive);
  if (hasTrailingData) return false;

  // Bytes that belong to no entry, such as those of an entry that a tool unlisted, may be anything.
  let maxNextOffset = 0;
  for (const entry of entries.sort((first, second) => first.headerOffset - second.headerOffset)) {
    if (entry.headerOffset > maxNextOffset) return false;
    const data = await openEntryData(archive, entry);
    if (!(await isPlaintextFreeEntry(inspection, data, entry))) return false;
    maxNextOffset = data.endOffset + (entry.hasDataDescriptor ? MAX_DATA_DESCRIPTOR_BYTES : 0);
  }
  return directoryOffset <= maxNextOffset;
}

/**
 * True if every entry is ciphertext, a signature, a public key or a ZIP of only those.
 * Whatever cannot be read counts as plaintext.
 */
export async function isPlaintextFreeZip(
  fileStore: FileStore,
  path: string,
  depth: InspectionDepth,
): Promise<boolean> {
  const file = await openFileSource(fileStore, path);
  // A range read is synchronous on Android, and a stat returns to the event loop. A timer would do
  // that too, but it stops in the background, and the caller may hold the storage lock.
  const readRange: ByteSource['readRange'] = async (offset, length) => {
    await fileStore.getFileStat(path);
    return file.readRange(offset, length);
  };
  try {
    return await isPlaintextFreeArchive({
      archive: { ...file, readRange },
      depth,
      nestingLevel: 1,
    });
  } catch (error) {
    if (hasErrorCode(error, 'zipDamaged', 'zipEntryDamaged', 'zipSplit', 'zipTooManyEntries')) {
      return false;
    }
    throw error;
  }
}

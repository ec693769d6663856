import type { FileStore } from '@/types/fileStore';
import { hasErrorCode } from '@/utils/errors';

import { type ByteSource, openFileSource } from '../files/byteSource';
import { inspectOpenPgpContent, type ReadLeadingBytes } from '../files/inspectOpenPgpContent';
import { isMacOsMetadataPath } from './entryPaths';
import {
  CompressionMethod,
  hasSupportedMethod,
  openEntryData,
  readLeadingContent,
} from './zip/readEntryContent';
import { readZipDirectory, type ZipEntry } from './zip/readZipDirectory';

const MAX_NESTING_DEPTH = 3;
const MAX_DATA_DESCRIPTOR_BYTES = 24;
const METADATA_READ_BYTES = 512;
/** AppleDouble, `.DS_Store`, or content that is shorter than either signature. */
const MACOS_METADATA_CONTENT = /^(\x00\x05\x16\x07|\x00\x00\x00\x01Bud1|.{0,3}$)/s;

async function isPlaintextFreeEntry(
  data: ByteSource,
  entry: ZipEntry,
  depth: number,
): Promise<boolean> {
  if (entry.isPasswordProtected || entry.hasComment || !hasSupportedMethod(entry)) return false;
  const readLeadingBytes: ReadLeadingBytes = (length) => readLeadingContent(data, entry, length);
  if (isMacOsMetadataPath(entry.rawName)) {
    const leadingBytes = await readLeadingContent(data, entry, METADATA_READ_BYTES);
    if (MACOS_METADATA_CONTENT.test(leadingBytes.toString('latin1'))) return true;
  }
  // Only a stored entry allows the range reads that its end and a nested archive need.
  const isStored = entry.compressionMethod === CompressionMethod.stored;
  const openSource = isStored ? async () => data : null;
  if ((await inspectOpenPgpContent(readLeadingBytes, openSource)).isPlaintextFree) return true;
  return isStored && depth < MAX_NESTING_DEPTH && isPlaintextFreeArchive(data, depth + 1);
}

async function isPlaintextFreeArchive(archive: ByteSource, depth: number): Promise<boolean> {
  const { entries, directoryOffset, hasTrailingData } = await readZipDirectory(archive);
  if (hasTrailingData) return false;

  // Bytes that belong to no entry, such as those of an entry that a tool unlisted, may be anything.
  let maxNextOffset = 0;
  for (const entry of entries.sort((first, second) => first.headerOffset - second.headerOffset)) {
    if (entry.headerOffset > maxNextOffset) return false;
    const data = await openEntryData(archive, entry);
    if (!(await isPlaintextFreeEntry(data, entry, depth))) return false;
    maxNextOffset = data.endOffset + (entry.hasDataDescriptor ? MAX_DATA_DESCRIPTOR_BYTES : 0);
  }
  return directoryOffset <= maxNextOffset;
}

/**
 * True if the leading bytes of every entry show ciphertext, a signature, a public key or a ZIP of
 * only those. Whatever cannot be read counts as plaintext.
 */
export async function isPlaintextFreeZip(fileStore: FileStore, path: string): Promise<boolean> {
  const file = await openFileSource(fileStore, path);
  // A range read is synchronous on Android, and a stat returns to the event loop. A timer would do
  // that too, but it stops in the background, and the caller may hold the storage lock.
  const readRange: ByteSource['readRange'] = async (offset, length) => {
    await fileStore.getFileStat(path);
    return file.readRange(offset, length);
  };
  try {
    return await isPlaintextFreeArchive({ ...file, readRange }, 1);
  } catch (error) {
    if (hasErrorCode(error, 'zipDamaged', 'zipEntryDamaged', 'zipSplit', 'zipTooManyEntries')) {
      return false;
    }
    throw error;
  }
}

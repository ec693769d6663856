import type { FileStore } from '@/types/fileStore';
import type { FileProperties } from '@/types/files';
import { AppError } from '@/utils/errors';

import { inspectFile } from './inspectFile';
import type { InspectionDepth } from './inspectOpenPgpContent';

/**
 * Precedes each write of a file to where other apps can read it. It classifies the bytes at `path`
 * and not their index row, which may be out of date.
 */
export async function guardPlaintext(
  fileStore: FileStore,
  { path, name }: { path: string; name: string },
  { isPlaintextAllowed, depth }: { isPlaintextAllowed: boolean; depth?: InspectionDepth },
): Promise<FileProperties> {
  const properties = await inspectFile(fileStore, path, name, isPlaintextAllowed ? 'ends' : depth);
  if (properties.containsPlaintext && !isPlaintextAllowed) {
    throw new AppError('plaintextNotAllowed', `file holds plaintext (path=${path}, name=${name})`);
  }
  return properties;
}

import { MIB } from '@/constants/limits';
import type { DataInput } from '@/security/KeyService';
import {
  BYTE_ORDER_MARK_BYTES,
  hasByteOrderMark,
  skipByteOrderMark,
} from '@/security/packets/armor';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

const MAX_IN_MEMORY_BYTES = 16 * MIB;

/**
 * Removes the mark that some text editors put in front of armor. OpenKeychain would read it as the
 * start of a binary packet and fail. Only a file that has the mark is read into memory.
 */
export async function removeByteOrderMark(
  fileStore: FileStore,
  input: DataInput,
): Promise<DataInput> {
  if ('bytes' in input) return { bytes: skipByteOrderMark(input.bytes) };
  const { path } = input;
  const prefix = await fileStore.readBytes(path, { offset: 0, length: BYTE_ORDER_MARK_BYTES });
  if (!hasByteOrderMark(prefix)) return input;

  const range = { offset: BYTE_ORDER_MARK_BYTES, length: MAX_IN_MEMORY_BYTES + 1 };
  const bytes = await fileStore.readBytes(path, range);
  if (bytes.length > MAX_IN_MEMORY_BYTES) {
    throw new AppError(
      'contentTooLarge',
      `Armor with a byte order mark exceeds ${MAX_IN_MEMORY_BYTES} bytes (path=${path})`,
    );
  }
  return { bytes };
}

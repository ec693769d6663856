import type { DataInput } from '@/security/KeyService';
import { readMessageHeader } from '@/security/packets/messageHeader';
import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';
import { parseFileName } from '@/utils/fileNames';

import { MAX_ARMORED_TEXT_BYTES, readArmoredBlock } from '../files/armoredBlock';
import { openFileSource } from '../files/byteSource';
import { hasSurroundingText } from '../files/inspectFile';
import { hasSecondMessage } from '../files/messageEnd';

/** True if the app wrote or has opened the bytes whose hash it recorded for a file. */
export function isKnownReadable({ sha256, signed, sigStatus }: FileEntry): boolean {
  return sha256 !== null && sigStatus !== 'invalid' && (signed || sigStatus !== 'unchecked');
}

/** The key manager stops after the first message and reports success. */
async function assertNoSecondMessage(fileStore: FileStore, path: string, armor: boolean) {
  if (await hasSecondMessage(await openFileSource(fileStore, path), armor)) {
    throw new AppError('fileHasSeveralBlocks', `file has several messages (path=${path})`);
  }
}

async function readMessageInText(fileStore: FileStore, { path, sizeBytes }: FileEntry) {
  await assertNoSecondMessage(fileStore, path, true);
  const bytes = await readArmoredBlock(fileStore, path);
  if (bytes) return bytes;
  throw new AppError(
    sizeBytes > MAX_ARMORED_TEXT_BYTES ? 'contentTooLarge' : 'fileDamaged',
    `armored block cannot be extracted (path=${path}, sizeBytes=${sizeBytes})`,
  );
}

/**
 * Returns the input that the key manager must decrypt for `file`, or must refuse with its cause.
 * Returns null for a file whose stored bytes are its content.
 */
export async function findMessageInput(
  fileStore: FileStore,
  file: FileEntry,
): Promise<DataInput | null> {
  const { path } = file;
  if (await hasSurroundingText(fileStore, file)) {
    return { bytes: await readMessageInText(fileStore, file) };
  }
  if (file.encrypted) {
    const needsSearch = !file.isSingleMessage || !isKnownReadable(file);
    if (needsSearch) await assertNoSecondMessage(fileStore, path, file.armor);
    return { path };
  }
  const { type } = await readMessageHeader(fileStore, path);
  if (type === 'unencrypted' || type === 'empty') return { path };
  const isUnknownContent =
    type === 'damaged' || (type === 'notOpenPgp' && file.kind === 'document');
  return isUnknownContent && parseFileName(file.name).pgpExtension !== '' ? { path } : null;
}

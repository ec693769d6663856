import { Buffer } from 'buffer';

import { MAX_NOTE_BYTES } from '@/constants/limits';
import { findCacheEntryId } from '@/database/cacheEntries';
import type { FileEntry } from '@/types/files';
import { AppError, hasErrorCode } from '@/utils/errors';

import { refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { readFileBytes } from '../verification/fileContent';

interface NoteContent {
  file: FileEntry;
  bytes: Uint8Array;
}

// A cache entry is the hex SHA-256 of the stored file, followed by the content decrypted from it.
const SHA256_HEX_LENGTH = 64;

/** Any other signature status can change when a key is imported, so it is checked on each open. */
function isCacheable({ settingsStore }: CryptoDependencies, file: FileEntry): boolean {
  const isVerified = file.sigStatus === 'valid' || file.sigStatus === 'none';
  const isEncryptedNote = file.encrypted && file.kind === 'note';
  return settingsStore.getSettings().noteCache && isEncryptedNote && isVerified;
}

async function readCachedNote(
  dependencies: CryptoDependencies,
  fileId: string,
): Promise<NoteContent | null> {
  const { database, encryptedCache, fileStore } = dependencies;
  const file = await refreshFile(dependencies, fileId);
  if (!isCacheable(dependencies, file)) return null;
  const entryId = await findCacheEntryId(database, fileId, 'note');
  const entry = entryId === null ? null : await encryptedCache.readEntry('note', entryId);
  if (!entry) return null;

  // An outside change can keep the size and the modification time, so the bytes are compared.
  const cachedSha256 = Buffer.from(entry.subarray(0, SHA256_HEX_LENGTH)).toString();
  const isCurrent = cachedSha256 === (await fileStore.computeSha256(file.path));
  return isCurrent ? { file, bytes: entry.subarray(SHA256_HEX_LENGTH) } : null;
}

async function decryptNote(
  dependencies: CryptoDependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<NoteContent> {
  const content = await readFileBytes(dependencies, fileId, MAX_NOTE_BYTES, options);
  if (isCacheable(dependencies, content.file)) {
    const entry = Buffer.concat([Buffer.from(content.actualSha256), content.bytes]);
    // A full disk must not keep a note from opening.
    await Promise.allSettled([dependencies.encryptedCache.writeEntry('note', fileId, entry)]);
  }
  return content;
}

/** Returns the verified content of a note, from the note cache where that is on and current. */
export async function readNote(
  dependencies: CryptoDependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<NoteContent> {
  try {
    const cachedNote = await readCachedNote(dependencies, fileId);
    return cachedNote ?? (await decryptNote(dependencies, fileId, options));
  } catch (error) {
    if (!hasErrorCode(error, 'contentTooLarge')) throw error;
    const message = `content exceeds ${MAX_NOTE_BYTES} bytes (fileId=${fileId})`;
    throw new AppError('noteTooLarge', message, { cause: error });
  }
}

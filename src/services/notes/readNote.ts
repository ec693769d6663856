import { MAX_NOTE_BYTES } from '@/constants/limits';
import { AppError, hasErrorCode, ignoreFailure } from '@/utils/errors';

import type { CryptoDependencies } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { readFileBytes } from '../verification/fileContent';
import { readCachedNote, writeCachedNote, type NoteContent } from './noteCache';

/** Returns the checked content of a note, from the note cache where that is on and current. */
export async function readNote(
  dependencies: CryptoDependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<NoteContent> {
  const cachedContent = await readCachedNote(dependencies, fileId);
  if (cachedContent) return cachedContent;

  try {
    const content = await readFileBytes(dependencies, fileId, MAX_NOTE_BYTES, options);
    // A full disk must not keep a note from opening.
    await ignoreFailure(writeCachedNote(dependencies, content));
    return content;
  } catch (error) {
    if (!hasErrorCode(error, 'contentTooLarge')) throw error;
    const message = `content exceeds ${MAX_NOTE_BYTES} bytes (fileId=${fileId})`;
    throw new AppError('noteTooLarge', message, { cause: error });
  }
}

import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import { openFileSource } from '../files/byteSource';
import { hasContentAfterMessage } from '../files/messageEnd';

/** The key manager reads only the first message of a file, so a replacement would drop the rest. */
export async function assertSingleMessage(
  fileStore: FileStore,
  { path, armor }: Pick<FileEntry, 'path' | 'armor'>,
): Promise<void> {
  if (await hasContentAfterMessage(await openFileSource(fileStore, path), armor)) {
    throw new AppError('fileHasOtherContent', `content follows the message (path=${path})`);
  }
}

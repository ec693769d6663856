import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import { openFileSource } from '../files/byteSource';
import { hasSurroundingText } from '../files/inspectFile';
import { hasContentAfterMessage } from '../files/messageEnd';

/** The key manager reads only the first message of a file, so a replacement would drop the rest. */
export async function assertSingleMessage(fileStore: FileStore, file: FileEntry): Promise<void> {
  const { path, armor } = file;
  if (
    (await hasSurroundingText(fileStore, file)) ||
    (await hasContentAfterMessage(await openFileSource(fileStore, path), armor))
  ) {
    throw new AppError(
      'fileHasOtherContent',
      `file has content outside its message (path=${path})`,
    );
  }
}

import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import { openFileSource } from '../files/byteSource';
import { hasSurroundingText } from '../files/inspectFile';
import { hasContentAfterMessage } from '../files/messageEnd';

/** True if `file` has content outside its first message, which is all that the key manager reads. */
export async function hasOtherContent(fileStore: FileStore, file: FileEntry): Promise<boolean> {
  return (
    (await hasSurroundingText(fileStore, file)) ||
    hasContentAfterMessage(await openFileSource(fileStore, file.path), file.armor)
  );
}

/** Guards a replacement of `file`, which would drop its other content. */
export async function assertSingleMessage(fileStore: FileStore, file: FileEntry): Promise<void> {
  if (await hasOtherContent(fileStore, file)) {
    throw new AppError(
      'fileHasOtherContent',
      `file has content outside its message (path=${file.path})`,
    );
  }
}

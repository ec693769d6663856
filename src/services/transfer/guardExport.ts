import { guardPlaintext } from '@/services/files/guardPlaintext';
import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { hasErrorCode, OperationCanceled } from '@/utils/errors';

/** Resolves to true if the user lets the file `name` leave the app with unexpected plaintext. */
export type ConfirmPlaintext = (name: string) => Promise<boolean>;

/**
 * Guards a file that leaves the app, and resolves to whether it counts as plaintext. The guard reads
 * more than a scan and cannot tell damage from plaintext, so it can refuse a file whose row lacks
 * `containsPlaintext`. `confirmPlaintext` then decides.
 */
export async function guardExport(
  fileStore: FileStore,
  file: Pick<FileEntry, 'path' | 'name' | 'containsPlaintext'>,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<boolean> {
  try {
    await guardPlaintext(fileStore, file, { isPlaintextAllowed: file.containsPlaintext });
    return file.containsPlaintext;
  } catch (error) {
    if (!confirmPlaintext || !hasErrorCode(error, 'plaintextNotAllowed')) throw error;
    if (!(await confirmPlaintext(file.name))) throw new OperationCanceled();
    return true;
  }
}

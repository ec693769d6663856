import type { FileEntry } from '@/types/files';
import { getContentName, getKindFromName, getMimeTypeFromName } from '@/utils/contentTypes';
import { AppError, hasErrorCode, OperationCanceled, throwIfCanceled } from '@/utils/errors';
import { getEncryptedFileName } from '@/utils/fileNames';

import type { SelectedFile } from '../files/expandSelection';
import { assertNotInvalid, withFileContent, type FileContent } from '../verification/fileContent';
import { assertUnchanged } from '../verification/fileHashes';
import { isUnsupportedImage } from './metadata/unsupportedImages';
import { withoutMetadata } from './metadata/withoutMetadata';
import type { SendContent, SendDependencies } from './SendRequest';
import { getReencodingFormat } from './sendNames';
import { SourceFileError } from './SourceFileError';

/** Gives `operation` the verified content of `file`. A failure that is due to the file names it. */
export async function withSourceContent<Result>(
  dependencies: SendDependencies,
  file: FileEntry,
  operation: (content: FileContent) => Promise<Result>,
): Promise<Result> {
  let isVerified = false;
  try {
    return await withFileContent(dependencies, file.id, async (content) => {
      assertNotInvalid(content);
      isVerified = true;
      const result = await operation(content);
      // The key manager reads the stored file after a prompt, and so long after its hash was checked.
      await assertUnchanged(dependencies.fileStore, content.file);
      return result;
    });
  } catch (error) {
    if (error instanceof OperationCanceled) throw error;
    const isDueToFile =
      !isVerified || hasErrorCode(error, 'fileChanged', 'imageUnreadable', 'metadataNotRemovable');
    throw isDueToFile ? new SourceFileError([file], error) : error;
  }
}

/**
 * Gives each file whose name does not tell its type, such as `scan.gpg`, the extension of its
 * content. That costs one more decryption, because a ZIP needs all names before its first entry.
 */
export async function resolveContentNames(
  dependencies: SendDependencies,
  files: SelectedFile[],
  signal?: AbortSignal,
): Promise<SelectedFile[]> {
  const namedFiles: SelectedFile[] = [];
  for (const file of files) {
    throwIfCanceled(signal);
    let { name } = file;
    if (!getMimeTypeFromName(name) || getKindFromName(name) !== file.kind) {
      name = await withSourceContent(dependencies, file, async ({ contentType }) =>
        getEncryptedFileName(getContentName(file.name, contentType), file.armor),
      );
    }
    namedFiles.push({ ...file, name });
  }
  return namedFiles;
}

/** Gives `operation` the path of the plaintext that a recipient gets for `file`. */
export function withOutgoingFile(
  dependencies: SendDependencies,
  file: FileEntry,
  { keepMetadata }: Pick<SendContent, 'keepMetadata'>,
  operation: (path: string) => Promise<void>,
): Promise<void> {
  return withSourceContent(dependencies, file, async ({ contentPath, contentType: { kind } }) => {
    if (keepMetadata) return operation(contentPath);
    if (kind === 'document' && (await isUnsupportedImage(dependencies.fileStore, contentPath))) {
      throw new AppError('metadataNotRemovable', `image format is unsupported (path=${file.path})`);
    }
    if (kind !== 'photo') return operation(contentPath);
    const photo = { sourcePath: contentPath, format: getReencodingFormat(file.name) };
    return withoutMetadata(dependencies, photo, operation);
  });
}

import type { FileEntry } from '@/types/files';
import { hasErrorCode, OperationCanceled } from '@/utils/errors';

import { assertNotInvalid, withFileContent, type FileContent } from '../verification/fileContent';
import { assertUnchanged } from '../verification/fileHashes';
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
    const isDueToFile = !isVerified || hasErrorCode(error, 'fileChanged', 'imageUnreadable');
    throw isDueToFile ? new SourceFileError([file], error) : error;
  }
}

/** Gives `operation` the path of the plaintext that a recipient gets for `file`. */
export function withOutgoingFile(
  dependencies: SendDependencies,
  file: FileEntry,
  { keepMetadata }: Pick<SendContent, 'keepMetadata'>,
  operation: (path: string) => Promise<void>,
): Promise<void> {
  return withSourceContent(dependencies, file, ({ contentPath, contentType }) => {
    if (keepMetadata || contentType.kind !== 'photo') return operation(contentPath);
    const photo = { sourcePath: contentPath, format: getReencodingFormat(file.name) };
    return withoutMetadata(dependencies, photo, operation);
  });
}

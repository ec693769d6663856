import type { FileEntry } from '@/types/files';
import { AppError, getErrorCode } from '@/utils/errors';

/** Names the files that stopped a send. It has the code of its cause. */
export class SourceFileError extends AppError {
  readonly files: FileEntry[];

  constructor(files: FileEntry[], cause: unknown) {
    const paths = files.map(({ path }) => path);
    super(getErrorCode(cause), `files cannot be sent (paths=${paths})`, { cause });
    this.name = 'SourceFileError';
    this.files = files;
  }
}

import { getFile } from '@/database/files/fileLookups';
import { AppError } from '@/utils/errors';

import { recoverReplacements } from '../files/replaceFile';
import type { StorageDependencies } from '../Services';
import { assertNotInvalid } from './fileContent';
import { hasFileChanged } from './fileHashes';

/**
 * Guards an operation that passes on stored bytes without decrypting them. The hash is compared,
 * because a changed file is `unchecked` until it is verified.
 */
export async function assertIntact(
  dependencies: StorageDependencies,
  fileId: string,
): Promise<void> {
  await recoverReplacements(dependencies);
  // Under the lock, no replacement by the app is between its rename and its new hash.
  await dependencies.withStorageLock(async () => {
    const file = await getFile(dependencies.database, fileId);
    assertNotInvalid({ file });
    if (await hasFileChanged(dependencies, file)) {
      throw new AppError('fileInvalid', `file lacks sha256=${file.sha256} (path=${file.path})`);
    }
  });
}

import { ignoreFailure } from '@/utils/errors';
import { joinPath } from '@/utils/paths';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'cryptoProvider' | 'fileStore' | 'storagePaths'>;

/** A private directory for ciphertext on its way to a location or another app. Never plaintext. */
export function getStagingDirectory({ storagePaths }: Pick<Services, 'storagePaths'>): string {
  return joinPath(storagePaths.cacheDirectory, 'staging');
}

/** Gives `operation` an unused path in the staging directory and deletes it afterwards. */
export async function withStagingFile<Result>(
  dependencies: Dependencies,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const { cryptoProvider, fileStore } = dependencies;
  const directoryPath = getStagingDirectory(dependencies);
  const path = joinPath(directoryPath, cryptoProvider.createUuid());
  await fileStore.createDirectory(directoryPath);
  try {
    return await operation(path);
  } finally {
    // The next launch empties the directory, so this must not replace the outcome of `operation`.
    await ignoreFailure(fileStore.deletePath(path));
  }
}

import { joinPath } from '@/utils/paths';

import { deletePlainCopy } from '../fileCryptography/plainCopies';
import type { Services } from '../Services';

/** Deletes the plaintext of a file that would outlive Viewer. */
export async function deleteRetainedCopies(
  dependencies: Pick<Services, 'fileStore' | 'imageCache' | 'plaintextStore'>,
  fileId: string,
): Promise<void> {
  const { fileStore, imageCache, plaintextStore } = dependencies;
  await imageCache.deleteImage(fileId);
  await fileStore.deletePath(joinPath(plaintextStore.getAreaPath('otherApps'), fileId));
  await deletePlainCopy(dependencies, fileId);
}

import { joinPath } from '@/utils/paths';

import { deletePlainCopy } from '../fileCryptography/plainCopies';
import type { Services } from '../Services';

type Dependencies = Pick<Services, 'fileStore' | 'imageCache' | 'plaintextStore'>;

function getOtherAppDirectory({ plaintextStore }: Dependencies, fileId: string): string {
  return joinPath(plaintextStore.getAreaPath('otherApps'), fileId);
}

export async function hasOtherAppCopy(
  dependencies: Dependencies,
  fileId: string,
): Promise<boolean> {
  const path = getOtherAppDirectory(dependencies, fileId);
  return (await dependencies.fileStore.getFileStat(path)) !== null;
}

/** Deletes the plaintext of a file that would outlive Viewer. */
export async function deleteRetainedCopies(
  dependencies: Dependencies,
  fileId: string,
): Promise<void> {
  await dependencies.imageCache.deleteImage(fileId);
  await dependencies.fileStore.deletePath(getOtherAppDirectory(dependencies, fileId));
  await deletePlainCopy(dependencies, fileId);
}

import pLimit from 'p-limit';

import { findFile } from '@/database/files/fileLookups';
import { joinPath } from '@/utils/paths';

import { deletePlainCopy } from '../fileCryptography/plainCopies';
import { listDirectoryIfPresent } from '../files/listDirectoryIfPresent';
import type { Services } from '../Services';

type Dependencies = Pick<Services, 'database' | 'fileStore' | 'imageCache' | 'plaintextStore'>;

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

async function deleteOrphanedCopies(
  { database, fileStore, plaintextStore }: Dependencies,
  area: 'otherApps' | 'plainCopies',
): Promise<void> {
  const areaPath = plaintextStore.getAreaPath(area);
  for (const { name: fileId, modifiedAtMs } of await listDirectoryIfPresent(fileStore, areaPath)) {
    const file = await findFile(database, fileId);
    // A copy that is newer than `trashedAt` was opened from the trash.
    const isOrphaned = !file || (file.trashedAt && Date.parse(file.trashedAt) >= modifiedAtMs);
    if (isOrphaned) await fileStore.deletePath(joinPath(areaPath, fileId));
  }
}

/** From now on, deletes the plaintext copies of each file that is deleted or moved to the trash. */
export function watchRetainedCopies(dependencies: Dependencies): void {
  const runExclusively = pLimit(1);
  dependencies.database.addChangeListener(() => {
    if (runExclusively.pendingCount > 0) return;
    // A copy that cannot be deleted now is left to the next commit or purge.
    void runExclusively(() =>
      Promise.allSettled([
        deleteOrphanedCopies(dependencies, 'otherApps'),
        deleteOrphanedCopies(dependencies, 'plainCopies'),
      ]),
    );
  });
}

import { getCacheSizeBytes } from '@/database/cacheEntries';
import type { RetainedArea } from '@/security/PlaintextStore';
import type { FileStore } from '@/types/fileStore';
import { joinPath } from '@/utils/paths';

import { listDirectoryIfPresent } from '../files/listDirectoryIfPresent';
import type { Services } from '../Services';
import type { CacheSetting } from './clearCaches';

async function getDirectorySizeBytes(fileStore: FileStore, path: string): Promise<number> {
  let totalBytes = 0;
  for (const { name, isDirectory, sizeBytes } of await listDirectoryIfPresent(fileStore, path)) {
    totalBytes += isDirectory
      ? await getDirectorySizeBytes(fileStore, joinPath(path, name))
      : sizeBytes;
  }
  return totalBytes;
}

/** Returns the bytes that each cache and the plain copies occupy. */
export async function getCacheSizes({
  database,
  fileStore,
  plaintextStore,
}: Pick<Services, 'database' | 'fileStore' | 'plaintextStore'>): Promise<
  Record<CacheSetting | 'plainCopies', number>
> {
  const getAreaSizeBytes = (area: RetainedArea) =>
    getDirectorySizeBytes(fileStore, plaintextStore.getAreaPath(area));
  return {
    thumbCache: await getCacheSizeBytes(database, 'thumbnail'),
    noteCache: await getCacheSizeBytes(database, 'note'),
    imageCache: await getAreaSizeBytes('imageCache'),
    plainCopies: (await getAreaSizeBytes('plainCopies')) + (await getAreaSizeBytes('otherApps')),
  };
}

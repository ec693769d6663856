import { DEFAULT_LOCATION } from '@/constants/locations';
import { listChildDirectories } from '@/database/directories';
import { findFilesByName } from '@/database/files/fileLookups';
import { buildFileUpdate } from '@/database/files/fileWrites';
import { setFavorite } from '@/services/favorites/setFavorite';
import { scanDirectory } from '@/services/scan/scanDirectory';
import type { Services } from '@/services/Services';
import { verifyFile } from '@/services/verification/verifyFile';
import type { FileEntry } from '@/types/files';
import { getBaseName, isPathWithin, joinPath } from '@/utils/paths';
import { fetchSampleBytes, SAMPLE_IMAGES } from '@dev/samples';
import { getTestKeys } from '@test/support/testKeys';

import { FAVORITE_DIRECTORY_NAMES, SAMPLE_FILES } from './sampleFiles';

async function getSampleEntry({ database }: Services, relativePath: string): Promise<FileEntry> {
  const directories = await listChildDirectories(database, DEFAULT_LOCATION);
  const directory = directories.find(({ name }) => isPathWithin(relativePath, name));
  const [file] = await findFilesByName(database, directory?.id ?? DEFAULT_LOCATION, [
    getBaseName(relativePath),
  ]);
  if (!file) throw new Error(`The scan did not index relativePath=${relativePath}`);
  return file;
}

/** Scans the written files, and adds the thumbnails and results that using the app would leave. */
export async function indexSampleFiles(services: Services): Promise<void> {
  const { database, fileStore, storagePaths, thumbnailCache } = services;
  await scanDirectory(services, DEFAULT_LOCATION);
  const directories = await listChildDirectories(database, DEFAULT_LOCATION);
  const favoriteDirectories = directories.filter(({ name }) =>
    FAVORITE_DIRECTORY_NAMES.includes(name),
  );
  await setFavorite(services, favoriteDirectories, true);

  const keys = await getTestKeys();
  const imagePath = joinPath(storagePaths.cacheDirectory, 'sample.jpg');
  for (const sample of SAMPLE_FILES) {
    const {
      path,
      content,
      recipients = ['owner'],
      signer = 'owner',
      isVerified,
      isFavorite,
    } = sample;
    const file = await getSampleEntry(services, path);
    if (file.encrypted) {
      // A scan cannot see the signature inside ciphertext, but the app records it when it signs.
      await database.runStatements(
        buildFileUpdate(file.id, { signed: true, signerKeyId: keys[signer].keyId }),
      );
    }
    if (isFavorite) await setFavorite(services, [file], true);
    if (isVerified) await verifyFile(services, file.id);
    if ('image' in content && recipients.includes('owner')) {
      await fileStore.writeBytes(imagePath, await fetchSampleBytes(SAMPLE_IMAGES[content.image]));
      await thumbnailCache.ensureThumbnail(file, imagePath);
    }
  }
  await fileStore.deletePath(imagePath);
}

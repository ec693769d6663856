import type { FileStore, StoragePaths } from '@/types/fileStore';
import { isPathWithin } from '@/utils/paths';

/** `provider` holds the documents of other apps and of removable drives. */
export type Volume = 'internal' | 'shared' | 'provider';

const PACKAGE_NAME = 'app.sealfolio';

export const INTERNAL_STORAGE_PATH = `/data/user/0/${PACKAGE_NAME}`;
export const SHARED_STORAGE_PATH = '/storage/emulated/0';
export const PROVIDER_STORAGE_PATH = '/mnt/documents';

export function getVolume(path: string): Volume {
  if (isPathWithin(path, SHARED_STORAGE_PATH)) return 'shared';
  return isPathWithin(path, PROVIDER_STORAGE_PATH) ? 'provider' : 'internal';
}

/** Creates the directories that Android provides, with `storageRoot` prefixed to every path. */
export async function createStorageDirectories(
  fileStore: FileStore,
  { storageRoot = '', isOlderDevice = false }: { storageRoot?: string; isOlderDevice?: boolean },
): Promise<StoragePaths> {
  const internalPath = storageRoot + INTERNAL_STORAGE_PATH;
  const sharedPath = storageRoot + SHARED_STORAGE_PATH;
  const appDirectories = {
    cacheDirectory: `${internalPath}/cache`,
    filesDirectory: `${internalPath}/files`,
    appPublicDirectory: `${sharedPath}/Android/media/${PACKAGE_NAME}`,
  };
  const legacyDirectories = {
    download: `${sharedPath}/Download`,
    pictures: `${sharedPath}/Pictures`,
    dcim: `${sharedPath}/DCIM`,
  };
  for (const path of Object.values({ ...appDirectories, ...legacyDirectories })) {
    await fileStore.createDirectory(path);
  }
  return { ...appDirectories, legacyDirectories: isOlderDevice ? legacyDirectories : null };
}

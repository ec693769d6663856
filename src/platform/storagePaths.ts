import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { StoragePaths } from '@/types/fileStore';

import { fileModule } from '../../modules/app-storage';
import { convertUriToPath } from './fileUris';
import { mapStorageErrors } from './nativeErrors';

// The last API level that honors `requestLegacyExternalStorage`.
const MAX_LEGACY_STORAGE_API_LEVEL = 29;

export async function getStoragePaths(): Promise<StoragePaths> {
  const { appPublic, ...legacyDirectories } = await mapStorageErrors(() =>
    fileModule.getSharedDirectories(),
  );
  const hasLegacyStorage = Number(Platform.Version) <= MAX_LEGACY_STORAGE_API_LEVEL;
  return {
    cacheDirectory: convertUriToPath(Paths.cache.uri),
    filesDirectory: convertUriToPath(Paths.document.uri),
    appPublicDirectory: appPublic,
    legacyDirectories: hasLegacyStorage ? legacyDirectories : null,
  };
}

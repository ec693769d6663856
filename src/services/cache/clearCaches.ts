import type { Services } from '../Services';

/** The settings that each switch one cache. */
export type CacheSetting = 'thumbCache' | 'noteCache' | 'imageCache';

type Dependencies = Pick<
  Services,
  'cacheCipher' | 'encryptedCache' | 'plaintextStore' | 'settingsStore' | 'thumbnailCache'
>;

async function clearCache(
  { encryptedCache, plaintextStore, thumbnailCache }: Dependencies,
  setting: CacheSetting,
): Promise<void> {
  switch (setting) {
    case 'thumbCache':
      await encryptedCache.clearEntries('thumbnail');
      return thumbnailCache.clearMemory();
    case 'noteCache':
      return encryptedCache.clearEntries('note');
    case 'imageCache':
      return plaintextStore.purgeArea('imageCache');
  }
}

/** Turning a cache off deletes its entries. */
export async function setCacheEnabled(
  dependencies: Dependencies,
  setting: CacheSetting,
  isEnabled: boolean,
): Promise<void> {
  await dependencies.settingsStore.updateSettings({ [setting]: isEnabled });
  if (!isEnabled) await clearCache(dependencies, setting);
}

/**
 * Deletes every cache entry and plain copy. The cache key is replaced too, so entries recovered
 * from flash storage cannot be decrypted. Drafts of unsaved notes are kept.
 */
export async function clearCaches(dependencies: Dependencies): Promise<void> {
  await dependencies.plaintextStore.purgePlaintext();
  await clearCache(dependencies, 'thumbCache');
  await clearCache(dependencies, 'noteCache');
  await dependencies.cacheCipher.replaceKey();
}

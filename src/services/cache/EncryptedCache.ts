import {
  deleteCacheEntries,
  deleteCacheEntriesOfType,
  insertCacheEntry,
  listOrphanedCacheEntries,
  type CacheType,
} from '@/database/cacheEntries';
import { ignoreErrorCodes } from '@/utils/errors';
import { joinPath } from '@/utils/paths';

import type { Services } from '../Services';

type Dependencies = Pick<
  Services,
  'cacheCipher' | 'clock' | 'cryptoProvider' | 'database' | 'fileStore' | 'storagePaths'
>;

/** Thumbnails and note texts on disk, encrypted under the device key. */
export class EncryptedCache {
  constructor(private readonly dependencies: Dependencies) {}

  async writeEntry(type: CacheType, fileId: string, plaintext: Uint8Array): Promise<void> {
    const { cacheCipher, clock, cryptoProvider, database, fileStore } = this.dependencies;
    const id = cryptoProvider.createUuid();
    const ciphertext = await cacheCipher.encryptBytes(plaintext);
    await fileStore.createDirectory(this.getDirectoryPath(type));
    await fileStore.writeBytes(joinPath(this.getDirectoryPath(type), id), ciphertext);
    const createdAt = new Date(clock.getTimeMs()).toISOString();
    await insertCacheEntry(database, { id, fileId, type, sizeBytes: ciphertext.length, createdAt });
  }

  /** Returns null on a cache miss: the entry is gone, damaged or under a lost key. */
  async readEntry(type: CacheType, entryId: string): Promise<Uint8Array | null> {
    const { cacheCipher, fileStore } = this.dependencies;
    const path = joinPath(this.getDirectoryPath(type), entryId);
    const ciphertext = await ignoreErrorCodes(fileStore.readBytes(path), 'fileNotFound');
    return ciphertext && cacheCipher.decryptBytes(ciphertext);
  }

  /** Deletes the entries of files that were deleted or whose content changed. */
  async deleteOrphans(): Promise<void> {
    const { database, fileStore } = this.dependencies;
    const orphans = await listOrphanedCacheEntries(database);
    if (orphans.length === 0) return;
    for (const { type, id } of orphans) {
      await fileStore.deletePath(joinPath(this.getDirectoryPath(type), id));
    }
    const orphanIds = orphans.map(({ id }) => id);
    await deleteCacheEntries(database, orphanIds);
    await this.deleteOrphans();
  }

  async clearEntries(type: CacheType): Promise<void> {
    await this.dependencies.fileStore.deletePath(this.getDirectoryPath(type));
    await deleteCacheEntriesOfType(this.dependencies.database, type);
  }

  // Not in the cache directory, which Android empties at will: each miss costs a decryption.
  private getDirectoryPath(type: CacheType): string {
    return joinPath(this.dependencies.storagePaths.filesDirectory, 'caches', type);
  }
}

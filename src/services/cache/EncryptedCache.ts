import {
  deleteCacheEntries,
  deleteCacheEntriesOfType,
  insertCacheEntry,
  listOrphanedCacheEntries,
  type CacheType,
} from '@/database/cacheEntries';
import { ignoreErrorCodes, ignoreFailure } from '@/utils/errors';
import { getIsoTime } from '@/utils/getIsoTime';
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
    const path = this.getEntryPath(type, id);
    const createdAt = getIsoTime(clock);
    const entry = { id, fileId, type, sizeBytes: ciphertext.length, createdAt };
    await fileStore.createDirectory(this.getDirectoryPath(type));
    try {
      await fileStore.writeBytes(path, ciphertext);
      await insertCacheEntry(database, entry);
    } catch (error) {
      // Without a row, the entry would outlive the file that it shows.
      await ignoreFailure(fileStore.deletePath(path));
      throw error;
    }
  }

  /** Returns null on a cache miss: the entry is gone, damaged or under a lost key. */
  async readEntry(type: CacheType, entryId: string): Promise<Uint8Array | null> {
    const { cacheCipher, fileStore } = this.dependencies;
    const path = this.getEntryPath(type, entryId);
    const ciphertext = await ignoreErrorCodes(fileStore.readBytes(path), 'fileNotFound');
    return ciphertext && cacheCipher.decryptBytes(ciphertext);
  }

  /** Deletes the entries of files that were deleted or whose content changed. */
  async deleteOrphans(): Promise<void> {
    // The caller's change is committed already. On a full disk the rows wait for the next call.
    await ignoreErrorCodes(this.deleteOrphanPages(), 'diskFull');
  }

  async clearEntries(type: CacheType): Promise<void> {
    await this.dependencies.fileStore.deletePath(this.getDirectoryPath(type));
    await deleteCacheEntriesOfType(this.dependencies.database, type);
  }

  private async deleteOrphanPages(): Promise<void> {
    const { database, fileStore } = this.dependencies;
    const orphans = await listOrphanedCacheEntries(database);
    if (orphans.length === 0) return;
    for (const { type, id } of orphans) {
      await fileStore.deletePath(this.getEntryPath(type, id));
    }
    const orphanIds = orphans.map(({ id }) => id);
    await deleteCacheEntries(database, orphanIds);
    await this.deleteOrphanPages();
  }

  private getEntryPath(type: CacheType, entryId: string): string {
    return joinPath(this.getDirectoryPath(type), entryId);
  }

  // Not in the cache directory, which Android empties at will: each miss costs a decryption.
  private getDirectoryPath(type: CacheType): string {
    return joinPath(this.dependencies.storagePaths.filesDirectory, 'caches', type);
  }
}

import { Buffer } from 'buffer';
import QuickLRU from 'quick-lru';

import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import type { Services } from '../Services';

const THUMBNAIL_TRANSFORM = { format: 'jpeg', quality: 70, maxEdgePixels: 420 } as const;
// QuickLRU holds up to twice `maxSize` entries, each of about 25 kB.
const MEMORY_CACHE_SIZE = 120;

type Dependencies = Pick<
  Services,
  'encryptedCache' | 'fileStore' | 'imageProcessor' | 'plaintextStore' | 'settingsStore'
>;

export class ThumbnailCache {
  private readonly urisById = new QuickLRU<string, string>({ maxSize: MEMORY_CACHE_SIZE });

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Gives `file` a thumbnail of the image at `imagePath`, unless it has a readable one or the cache
   * is off. Returns whether it has one now: a failure costs only the thumbnail, so it is not thrown.
   */
  async ensureThumbnail(file: FileEntry, imagePath: string): Promise<boolean> {
    if (!this.isEnabled()) return false;
    try {
      const isCached = file.thumbnailId !== null && (await this.loadUri(file.thumbnailId)) !== null;
      if (!isCached) await this.createThumbnail(file.id, imagePath);
      // The cache may have been turned off and cleared before this entry was written.
      if (!this.isEnabled()) await this.dependencies.encryptedCache.clearEntries('thumbnail');
      return this.isEnabled();
    } catch (error) {
      if (error instanceof AppError) return false;
      throw error;
    }
  }

  /** Returns the data URI of a thumbnail that is in memory. */
  getLoadedUri(thumbnailId: string): string | null {
    return this.urisById.get(thumbnailId) ?? null;
  }

  /** Returns the data URI of a thumbnail, or null on a cache miss. Only an active app retains it. */
  async loadUri(thumbnailId: string): Promise<string | null> {
    const { encryptedCache, plaintextStore } = this.dependencies;
    if (this.urisById.has(thumbnailId)) return this.getLoadedUri(thumbnailId);
    const bytes = await encryptedCache.readEntry('thumbnail', thumbnailId);
    if (!bytes || plaintextStore.state.getState().isLocked) return null;
    const uri = `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
    if (plaintextStore.isAppActive()) this.urisById.set(thumbnailId, uri);
    return uri;
  }

  clearMemory(): void {
    this.urisById.clear();
  }

  private isEnabled(): boolean {
    return this.dependencies.settingsStore.getSettings().thumbCache;
  }

  private createThumbnail(fileId: string, imagePath: string): Promise<void> {
    const { encryptedCache, fileStore, imageProcessor, plaintextStore } = this.dependencies;
    // `withWorkingFile` would stall the capture queue while the app is locked.
    return plaintextStore.withImmediateWorkingFile(async (outputPath) => {
      await imageProcessor.transformImage(imagePath, { ...THUMBNAIL_TRANSFORM, outputPath });
      await encryptedCache.writeEntry('thumbnail', fileId, await fileStore.readBytes(outputPath));
    });
  }
}

import { findFile } from '@/database/files/fileLookups';
import { ignoreFailure } from '@/utils/errors';

import type { Services } from '../Services';
import { isSameVersion, type ViewerContent } from './viewerContent';

export const MAX_CACHED_IMAGE_COUNT = 20;

type Dependencies = Pick<Services, 'database' | 'fileStore'>;
type CachedImage = ViewerContent & { plaintextPath: string };

/** Tracks the `imageCache` area, and deletes a photo when its file changes or is deleted. */
export class ImageCache {
  /** In order of use, the most recent last. */
  private readonly imagesByFileId = new Map<string, CachedImage>();

  constructor(private readonly dependencies: Dependencies) {
    // A copy that cannot be deleted now is left to the next purge.
    dependencies.database.addChangeListener(() => void ignoreFailure(this.deleteStaleImages()));
  }

  /** Returns null unless the copy still exists and the stored bytes are the ones it came from. */
  async findImage(fileId: string): Promise<ViewerContent | null> {
    const image = this.imagesByFileId.get(fileId);
    if (!image) return null;
    const isUsable = await this.isImageUsable(image);
    // The copy may have been deleted or replaced during the check.
    if (this.imagesByFileId.get(fileId) !== image) return null;
    if (!isUsable) {
      await this.deleteImage(fileId);
      return null;
    }
    this.imagesByFileId.delete(fileId);
    this.imagesByFileId.set(fileId, image);
    return image;
  }

  /** Takes ownership of `image.plaintextPath` and evicts the least recently used photos. */
  async addImage(image: CachedImage): Promise<void> {
    await this.deleteImage(image.file.id);
    this.imagesByFileId.set(image.file.id, image);
    const evictedFileIds = [...this.imagesByFileId.keys()].slice(0, -MAX_CACHED_IMAGE_COUNT);
    for (const fileId of evictedFileIds) await this.deleteImage(fileId);
    // The file may have been deleted while it was being decrypted.
    await this.deleteImageIfStale(image);
  }

  async deleteImage(fileId: string): Promise<void> {
    const image = this.imagesByFileId.get(fileId);
    this.imagesByFileId.delete(fileId);
    if (image) await this.dependencies.fileStore.deletePath(image.plaintextPath);
  }

  private async isImageUsable(image: CachedImage): Promise<boolean> {
    const { database, fileStore } = this.dependencies;
    const file = await findFile(database, image.file.id);
    return (
      file !== null &&
      (await fileStore.getFileStat(image.plaintextPath)) !== null &&
      (await fileStore.getFileStat(file.path)) !== null &&
      (await fileStore.computeSha256(file.path)) === image.file.sha256
    );
  }

  private async deleteStaleImages(): Promise<void> {
    for (const image of [...this.imagesByFileId.values()]) await this.deleteImageIfStale(image);
  }

  private async deleteImageIfStale(image: CachedImage): Promise<void> {
    const { id } = image.file;
    const file = await findFile(this.dependencies.database, id);
    const isStale = !isSameVersion(image.file, file) || file?.trashedAt !== image.file.trashedAt;
    if (isStale && this.imagesByFileId.get(id) === image) await this.deleteImage(id);
  }
}

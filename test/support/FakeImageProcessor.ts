import type { FileStore } from '@/types/fileStore';
import type { ImageProcessor, ImageSize, ImageTransform } from '@/types/imaging';
import { AppError, ignoreErrorCodes } from '@/utils/errors';
import { computeImageGeometry } from '@dev/fakes/imageGeometry';

import { createTestImage, readImageSize } from './testImages';

/** Writes a blank image of the right format and size, which is distinct for each source. */
export class FakeImageProcessor implements ImageProcessor {
  readonly transforms: (ImageTransform & { sourcePath: string })[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async transformImage(sourcePath: string, transform: ImageTransform): Promise<ImageSize> {
    this.transforms.push({ sourcePath, ...transform });
    // Android's decoder reports a missing file like a damaged one.
    const bytes = await ignoreErrorCodes(this.fileStore.readBytes(sourcePath), 'fileNotFound');
    const sourceSize = bytes && readImageSize(bytes);
    if (!sourceSize) {
      throw new AppError('imageUnreadable', `Not a JPEG or PNG file (sourcePath=${sourcePath})`);
    }
    const { crop, outputSize } = computeImageGeometry(sourceSize, transform);
    const sourceSha256 = await this.fileStore.computeSha256(sourcePath);
    const comment = JSON.stringify([sourceSha256, transform.rotationDegrees, crop]);
    const image = createTestImage({ ...outputSize, format: transform.format, comment });
    await this.fileStore.writeBytes(transform.outputPath, image);
    return outputSize;
  }
}

import type { FileStore } from '@/types/fileStore';
import type { ImageProcessor, ImageSize, ImageTransform } from '@/types/imaging';
import { AppError } from '@/utils/errors';
import { computeImageGeometry } from '@dev/fakes/imageGeometry';

import { createBlob } from './fileTransfer';

export function decodeImage(bytes: Uint8Array): Promise<ImageBitmap> {
  return createImageBitmap(createBlob(bytes)).catch((cause: unknown) => {
    throw new AppError('imageUnreadable', `Decoding failed (sizeBytes=${bytes.length})`, { cause });
  });
}

export class CanvasImageProcessor implements ImageProcessor {
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async transformImage(sourcePath: string, transform: ImageTransform): Promise<ImageSize> {
    const bitmap = await decodeImage(await this.fileStore.readBytes(sourcePath));
    return this.saveBitmap(bitmap, transform).finally(() => bitmap.close());
  }

  async saveBitmap(bitmap: ImageBitmap, transform: ImageTransform): Promise<ImageSize> {
    const { outputPath, format, quality, rotationDegrees = 0 } = transform;
    const { rotatedSize, crop, outputSize } = computeImageGeometry(bitmap, transform);
    const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('OffscreenCanvas has no 2d context');

    if (format === 'jpeg') {
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    // A canvas applies its transformations in reverse order.
    context.scale(outputSize.width / crop.width, outputSize.height / crop.height);
    context.translate(rotatedSize.width / 2 - crop.originX, rotatedSize.height / 2 - crop.originY);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);

    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
    await this.fileStore.writeBytes(outputPath, new Uint8Array(await blob.arrayBuffer()));
    return outputSize;
  }
}

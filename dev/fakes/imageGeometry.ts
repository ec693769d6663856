import type { CropRectangle, ImageSize, ImageTransform } from '@/types/imaging';
import { AppError } from '@/utils/errors';

interface ImageGeometry {
  rotatedSize: ImageSize;
  crop: CropRectangle;
  outputSize: ImageSize;
}

/** Returns the result of each step of `transform`. Like Android, it rejects a crop out of bounds. */
export function computeImageGeometry(
  { width, height }: ImageSize,
  transform: ImageTransform,
): ImageGeometry {
  const { rotationDegrees = 0, maxEdgePixels = Infinity } = transform;
  const rotatedSize =
    rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const crop = transform.crop ?? { originX: 0, originY: 0, ...rotatedSize };
  if (
    Math.min(crop.originX, crop.originY) < 0 ||
    crop.originX + crop.width > rotatedSize.width ||
    crop.originY + crop.height > rotatedSize.height
  ) {
    throw new AppError(
      'imageUnreadable',
      `crop=${JSON.stringify(crop)} exceeds rotatedSize=${JSON.stringify(rotatedSize)}`,
    );
  }
  const scale = Math.min(1, maxEdgePixels / Math.max(crop.width, crop.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return {
    rotatedSize,
    crop,
    outputSize: { width: scaleLength(crop.width), height: scaleLength(crop.height) },
  };
}

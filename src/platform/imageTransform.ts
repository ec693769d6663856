import { Buffer } from 'buffer';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageFormat, ImageSize, ImageTransform } from '@/types/imaging';
import { AppError } from '@/utils/errors';

import { imageModule } from '../../modules/app-storage';
import { fileStore } from './fileStore';
import { convertUriToPath } from './fileUris';
import { mapNativeErrors, mapStorageErrors } from './nativeErrors';

/** A `file:` URI or a reference to a native bitmap. */
type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

/** The last bytes of a complete file: JPEG's EOI marker, and PNG's IEND chunk type and CRC. */
const FILE_TRAILERS: Record<ImageFormat, Buffer> = {
  jpeg: Buffer.from('ffd9', 'hex'),
  png: Buffer.from('49454e44ae426082', 'hex'),
};

/**
 * Writes `source` to `transform.outputPath`, replacing a file that exists there. It releases every
 * native reference that it creates; `source` stays with the caller.
 */
export async function saveTransformedImage(
  source: ImageSource,
  transform: ImageTransform,
): Promise<ImageSize> {
  const { rotationDegrees, crop, maxEdgePixels = Infinity } = transform;
  // Two passes, because the size of a source is known only once it has been rendered.
  const croppedImage = await renderImage(source, (context) => {
    if (rotationDegrees) context.rotate(rotationDegrees);
    if (crop) context.crop(crop);
  });
  let outputImage = await renderImage(croppedImage, (context) => {
    for (const size of getDownscaleSteps(croppedImage, maxEdgePixels)) context.resize(size);
  }).finally(() => croppedImage.release());

  try {
    // A camera frame is passed as a reference, and is opaque.
    if (transform.format === 'jpeg' && typeof source === 'string') {
      outputImage = await removeTransparency(outputImage);
    }
    await writeImage(outputImage, transform);
    return { width: outputImage.width, height: outputImage.height };
  } finally {
    outputImage.release();
  }
}

function renderImage(
  source: ImageSource,
  addOperations?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  return mapNativeErrors(async () => {
    const context = ImageManipulator.manipulate(source);
    try {
      addOperations?.(context);
      return await context.renderAsync();
    } finally {
      context.release();
    }
  }, 'imageUnreadable');
}

/** Android encodes transparent pixels as black in a JPEG. `image` is released if it is replaced. */
async function removeTransparency(image: ImageRef): Promise<ImageRef> {
  const flattenedImage = await mapNativeErrors(
    () => imageModule.flattenImage(image),
    'imageUnreadable',
  );
  if (!flattenedImage) return image;
  // Only the manipulator's own references can be saved.
  const opaqueImage = await renderImage(flattenedImage).finally(() => flattenedImage.release());
  image.release();
  return opaqueImage;
}

/** Each step at most halves the size: beyond that, Android's bilinear filter aliases text. */
function getDownscaleSteps({ width, height }: ImageSize, maxEdgePixels: number): ImageSize[] {
  const targetScale = maxEdgePixels / Math.max(width, height);
  const steps: ImageSize[] = [];
  let scale = 1;
  while (scale > targetScale) {
    scale = Math.max(scale / 2, targetScale);
    steps.push({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
  }
  return steps;
}

async function writeImage(
  image: ImageRef,
  { outputPath, format, quality }: ImageTransform,
): Promise<void> {
  const { uri } = await mapStorageErrors(() =>
    image.saveAsync({ format: SAVE_FORMATS[format], compress: quality / 100 }),
  );
  // The library always writes to cache/ImageManipulator and never deletes from it.
  const temporaryPath = convertUriToPath(uri);
  try {
    await assertImageComplete(temporaryPath, format);
    await fileStore.deletePath(outputPath);
    await fileStore.renamePath(temporaryPath, outputPath);
  } catch (error) {
    await fileStore.deletePath(temporaryPath);
    throw error;
  }
}

/**
 * `saveAsync` ignores the result of `Bitmap.compress`, so on a full disk it resolves with a
 * partial file.
 */
async function assertImageComplete(path: string, format: ImageFormat): Promise<void> {
  const expectedTrailer = FILE_TRAILERS[format];
  const sizeBytes = (await fileStore.getFileStat(path))?.sizeBytes ?? 0;
  const actualTrailer = await fileStore.readBytes(path, {
    offset: Math.max(0, sizeBytes - expectedTrailer.length),
    length: expectedTrailer.length,
  });
  if (!expectedTrailer.equals(Buffer.from(actualTrailer))) {
    throw new AppError(
      'diskFull',
      `Encoded image is truncated (format=${format}, sizeBytes=${sizeBytes})`,
    );
  }
}

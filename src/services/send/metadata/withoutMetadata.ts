import { Buffer } from 'buffer';

import { MAX_PARSED_IMAGE_BYTES, ORIGINAL_JPEG_QUALITY } from '@/constants/sendLimits';
import { getFileSize } from '@/services/files/getFileSize';
import type { Services } from '@/services/Services';
import type { ImageFormat } from '@/types/imaging';

import { parseJpeg } from './parseJpeg';
import { parsePng } from './parsePng';

type Dependencies = Pick<Services, 'fileStore' | 'imageProcessor' | 'plaintextStore'>;

/** Returns null where only decoding gives an upright image that is known to have no metadata. */
function stripMetadata(bytes: Uint8Array): Uint8Array | null {
  const image = parseJpeg(bytes) ?? parsePng(bytes);
  return image?.isUpright ? Buffer.concat(image.imageParts) : null;
}

/**
 * Gives `operation` the photo at `sourcePath`, upright and without metadata. An upright JPEG or PNG
 * keeps its compressed pixels; any other photo is encoded again as `format`.
 */
export async function withoutMetadata<Result>(
  { fileStore, imageProcessor, plaintextStore }: Dependencies,
  { sourcePath, format }: { sourcePath: string; format: ImageFormat },
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const sizeBytes = await getFileSize(fileStore, sourcePath);
  const strippedBytes =
    sizeBytes <= MAX_PARSED_IMAGE_BYTES
      ? stripMetadata(await fileStore.readBytes(sourcePath))
      : null;
  if (strippedBytes?.length === sizeBytes) return operation(sourcePath);

  return plaintextStore.withWorkingFile(async (outputPath) => {
    if (strippedBytes) {
      await fileStore.writeBytes(outputPath, strippedBytes);
    } else {
      const transform = { outputPath, format, quality: ORIGINAL_JPEG_QUALITY };
      await imageProcessor.transformImage(sourcePath, transform);
    }
    return operation(outputPath);
  });
}

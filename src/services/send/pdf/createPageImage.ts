import { Buffer } from 'buffer';

import {
  MAX_DOWNSCALED_PAGE_BYTES,
  MAX_PARSED_IMAGE_BYTES,
  ORIGINAL_JPEG_QUALITY,
} from '@/constants/sendLimits';
import { getFileSize } from '@/services/files/getFileSize';
import type { Services } from '@/services/Services';
import type { ImageTransform } from '@/types/imaging';

import { parseJpeg } from '../metadata/parseJpeg';

type Dependencies = Pick<Services, 'fileStore' | 'imageProcessor' | 'plaintextStore'>;
type Encoding = Pick<ImageTransform, 'maxEdgePixels' | 'quality'>;

/** Tried in order until a page fits. 2200 pixels are 188 dpi on A4, and 1400 are 120 dpi. */
const DOWNSCALED_ENCODINGS: Encoding[] = [
  { maxEdgePixels: 2200, quality: 65 },
  { maxEdgePixels: 1800, quality: 55 },
  { maxEdgePixels: 1400, quality: 50 },
];
/** Even a square image of pure noise fits with this. */
const SMALLEST_ENCODING: Encoding = { maxEdgePixels: 900, quality: 40 };

/** Returns the source without its metadata, or null if it has to be encoded again. */
async function readEmbeddableJpeg(
  { fileStore }: Dependencies,
  sourcePath: string,
  maxBytes: number,
): Promise<Uint8Array | null> {
  if ((await getFileSize(fileStore, sourcePath)) > maxBytes) return null;
  const jpeg = parseJpeg(await fileStore.readBytes(sourcePath));
  return jpeg?.isUpright && jpeg.pdfCompatibleFrame ? Buffer.concat(jpeg.imageParts) : null;
}

function encodeJpeg(
  { fileStore, imageProcessor, plaintextStore }: Dependencies,
  sourcePath: string,
  encoding: Encoding,
): Promise<Uint8Array> {
  return plaintextStore.withWorkingFile(async (outputPath) => {
    await imageProcessor.transformImage(sourcePath, { ...encoding, outputPath, format: 'jpeg' });
    return fileStore.readBytes(outputPath);
  });
}

/** Returns the photo at `sourcePath` as an upright JPEG without metadata. */
export async function createPageImage(
  dependencies: Dependencies,
  sourcePath: string,
  { isOriginalQuality }: { isOriginalQuality: boolean },
): Promise<Uint8Array> {
  const maxSourceBytes = isOriginalQuality ? MAX_PARSED_IMAGE_BYTES : MAX_DOWNSCALED_PAGE_BYTES;
  const sourceBytes = await readEmbeddableJpeg(dependencies, sourcePath, maxSourceBytes);
  if (sourceBytes) return sourceBytes;
  if (isOriginalQuality) {
    return encodeJpeg(dependencies, sourcePath, { quality: ORIGINAL_JPEG_QUALITY });
  }
  for (const encoding of DOWNSCALED_ENCODINGS) {
    const bytes = await encodeJpeg(dependencies, sourcePath, encoding);
    if (bytes.length <= MAX_DOWNSCALED_PAGE_BYTES) return bytes;
  }
  return encodeJpeg(dependencies, sourcePath, SMALLEST_ENCODING);
}

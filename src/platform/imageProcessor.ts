import type { ImageProcessor } from '@/types/imaging';

import { convertPathToUri } from './fileUris';
import { saveTransformedImage } from './imageTransform';

export const imageProcessor: ImageProcessor = {
  // The manipulator decodes a URI through Glide, with the disk cache and the memory cache off.
  transformImage: (sourcePath, transform) =>
    saveTransformedImage(convertPathToUri(sourcePath), transform),
};

import type { CropRectangle, ImageSize } from '@/types/imaging';

import type { Settings } from '../settings/settingsSchema';

type AspectRatio = Settings['aspectRatio'];

/** The longer edge divided by the shorter edge. */
const EDGE_RATIOS: Record<AspectRatio, number> = { '4:3': 4 / 3, '16:9': 16 / 9, '1:1': 1 };

function fitSize(bounds: ImageSize, widthPerHeight: number): ImageSize {
  return {
    width: Math.min(bounds.width, Math.round(bounds.height * widthPerHeight)),
    height: Math.min(bounds.height, Math.round(bounds.width / widthPerHeight)),
  };
}

/** Returns the size of the portrait preview within `bounds`. */
export function getPreviewSize(
  bounds: ImageSize,
  aspectRatio: AspectRatio,
  previewScale: number,
): ImageSize {
  const { width, height } = fitSize(bounds, 1 / EDGE_RATIOS[aspectRatio]);
  return { width: width * previewScale, height: height * previewScale };
}

/**
 * Returns the center crop that the preview showed. A phone held sideways gives a landscape `frame`,
 * although the screen stays in portrait.
 */
export function getFrameCrop(frame: ImageSize, aspectRatio: AspectRatio): CropRectangle {
  const edgeRatio = EDGE_RATIOS[aspectRatio];
  const size = fitSize(frame, frame.width > frame.height ? edgeRatio : 1 / edgeRatio);
  return {
    ...size,
    originX: Math.floor((frame.width - size.width) / 2),
    originY: Math.floor((frame.height - size.height) / 2),
  };
}

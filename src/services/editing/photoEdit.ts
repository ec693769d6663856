import type { CropRectangle, ImageSize } from '@/types/imaging';

export const CROP_EDGES = ['left', 'top', 'right', 'bottom'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

/** The position of each edge, as a fraction of the rotated image from its top left corner. */
export type CropBounds = Record<CropEdge, number>;

export interface PhotoEdit {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  crop: CropBounds;
}

export interface CropDrag {
  edges: readonly CropEdge[];
  /** The displayed size of the image, in the same unit as the translation. */
  imageSize: ImageSize;
  translationX: number;
  translationY: number;
}

export const INITIAL_EDIT: PhotoEdit = {
  rotationDegrees: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

/** In dp. In a smaller frame the touch targets of the corners would overlap. */
const MIN_CROP_LENGTH = 48;

export function isCropped(crop: CropBounds): boolean {
  return CROP_EDGES.some((edge) => crop[edge] !== INITIAL_EDIT.crop[edge]);
}

export function hasChanges({ rotationDegrees, crop }: PhotoEdit): boolean {
  return rotationDegrees !== 0 || isCropped(crop);
}

/** The crop turns with the image, so it keeps its content. */
export function rotateClockwise({ rotationDegrees, crop }: PhotoEdit): PhotoEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateCounterclockwise(edit: PhotoEdit): PhotoEdit {
  return rotateClockwise(rotateClockwise(rotateClockwise(edit)));
}

export function rotateSize({ width, height }: ImageSize, rotationDegrees: number): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Moves `edges` as far as the image and the minimum size allow. All four move the whole frame. */
export function moveCropEdges(
  crop: CropBounds,
  { edges, imageSize, translationX, translationY }: CropDrag,
): CropBounds {
  'worklet';
  const movedCrop = { ...crop };
  const axes = [
    { start: 'left', end: 'right', length: imageSize.width, translation: translationX },
    { start: 'top', end: 'bottom', length: imageSize.height, translation: translationY },
  ] as const;

  for (const { start, end, length, translation } of axes) {
    const movesStart = edges.includes(start);
    const movesEnd = edges.includes(end);
    const maxShrinkage = Math.max(0, crop[end] - crop[start] - MIN_CROP_LENGTH / length);
    const minOffset = movesStart ? -crop[start] : -maxShrinkage;
    const maxOffset = movesEnd ? 1 - crop[end] : maxShrinkage;
    const offset = Math.min(maxOffset, Math.max(minOffset, translation / length));
    if (movesStart) movedCrop[start] += offset;
    if (movesEnd) movedCrop[end] += offset;
  }
  return movedCrop;
}

/** Returns whole pixels, at least one in each direction, because Android rejects anything else. */
export function getCropRectangle(crop: CropBounds, { width, height }: ImageSize): CropRectangle {
  const originX = Math.min(width - 1, Math.round(crop.left * width));
  const originY = Math.min(height - 1, Math.round(crop.top * height));
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(crop.right * width) - originX),
    height: Math.max(1, Math.round(crop.bottom * height) - originY),
  };
}

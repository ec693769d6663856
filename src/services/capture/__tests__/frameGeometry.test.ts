import { getFrameCrop, getPreviewSize } from '../frameGeometry';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

test.each([
  [PORTRAIT, '4:3', { originX: 0, originY: 0, width: 3000, height: 4000 }],
  [PORTRAIT, '16:9', { originX: 375, originY: 0, width: 2250, height: 4000 }],
  [PORTRAIT, '1:1', { originX: 0, originY: 500, width: 3000, height: 3000 }],
  [LANDSCAPE, '16:9', { originX: 0, originY: 375, width: 4000, height: 2250 }],
  [LANDSCAPE, '1:1', { originX: 500, originY: 0, width: 3000, height: 3000 }],
] as const)('crops the center of %j to %s', (frame, aspectRatio, expectedCrop) => {
  expect(getFrameCrop(frame, aspectRatio)).toEqual(expectedCrop);
});

test.each([
  ['4:3', 1, { width: 360, height: 480 }],
  ['16:9', 1, { width: 315, height: 560 }],
  ['1:1', 0.5, { width: 180, height: 180 }],
] as const)('fits a %s preview at scale %d', (aspectRatio, previewScale, expectedSize) => {
  expect(getPreviewSize({ width: 360, height: 560 }, aspectRatio, previewScale)).toEqual(
    expectedSize,
  );
});

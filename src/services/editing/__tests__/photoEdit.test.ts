import fc from 'fast-check';

import {
  CROP_EDGES,
  getCropRectangle,
  INITIAL_EDIT,
  moveCropEdges,
  rotateClockwise,
  rotateCounterclockwise,
  type CropBounds,
  type CropEdge,
} from '../photoEdit';

const IMAGE_SIZE = { width: 384, height: 384 };
const CROP: CropBounds = { left: 0.25, top: 0, right: 0.75, bottom: 0.25 };

test('turns the crop with the image', () => {
  expect(rotateClockwise({ rotationDegrees: 270, crop: CROP })).toEqual({
    rotationDegrees: 0,
    crop: { left: 0.75, top: 0.25, right: 1, bottom: 0.75 },
  });
});

test('undoes a rotation with the opposite one', () => {
  const edit = { rotationDegrees: 0, crop: CROP };

  expect(rotateCounterclockwise(rotateClockwise(edit))).toEqual(edit);
});

test.each<[string, readonly CropEdge[], number, Partial<CropBounds>]>([
  ['an edge along its own axis only', ['left'], 96, { left: 0.5 }],
  ['a corner along both axes', ['bottom', 'right'], 48, { right: 0.875, bottom: 0.375 }],
  ['an edge up to the border of the image', ['left'], -1000, { left: 0 }],
  ['an edge up to the minimum size', ['right'], -1000, { right: 0.375 }],
  ['the whole frame without resizing it', CROP_EDGES, -1000, { left: 0, right: 0.5 }],
])('moves %s', (_, edges, translation, expectedChanges) => {
  const drag = {
    edges,
    imageSize: IMAGE_SIZE,
    translationX: translation,
    translationY: translation,
  };

  expect(moveCropEdges(CROP, drag)).toEqual({ ...CROP, ...expectedChanges });
});

test('gives a rectangle inside the image after any drags and rotations', () => {
  const translation = fc.integer({ min: -500, max: 500 });
  const length = fc.integer({ min: 1, max: 5000 });
  const size = fc.record({ width: length, height: length });
  const edges = fc.subarray([...CROP_EDGES]);
  const drag = fc.record({
    edges,
    imageSize: size,
    translationX: translation,
    translationY: translation,
  });

  const property = fc.property(fc.array(drag), size, (drags, pixelSize) => {
    const { crop } = drags.reduce(
      (edit, nextDrag) => rotateClockwise({ ...edit, crop: moveCropEdges(edit.crop, nextDrag) }),
      INITIAL_EDIT,
    );
    const { originX, originY, width, height } = getCropRectangle(crop, pixelSize);

    expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
    expect(originX + width).toBeLessThanOrEqual(pixelSize.width);
    expect(originY + height).toBeLessThanOrEqual(pixelSize.height);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

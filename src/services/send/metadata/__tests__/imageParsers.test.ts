import fc from 'fast-check';

import { createTestImage, PLAINTEXT_MARKER } from '@test/support/testImages';
import {
  createBareJpeg,
  createExif,
  insertExif,
  insertSegment,
  METADATA_MARKER,
} from '@test/support/testSend';

import type { ParsedImage } from '../ParsedImage';
import { parseJpeg } from '../parseJpeg';
import { parsePng } from '../parsePng';

const JPEG = createBareJpeg();
const PNG = Buffer.from(createTestImage({ format: 'png' }));
const PNG_END_CHUNK_BYTES = 12;

function joinParts(image: ParsedImage | null): Buffer {
  return Buffer.concat(image?.imageParts ?? []);
}

function insertChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([
    Buffer.of(0, 0, 0, data.length),
    Buffer.from(type),
    data,
    Buffer.alloc(4),
  ]);
  return Buffer.concat([
    PNG.subarray(0, -PNG_END_CHUNK_BYTES),
    chunk,
    PNG.subarray(-PNG_END_CHUNK_BYTES),
  ]);
}

test.each([
  ['EXIF', insertExif(JPEG, createExif(1))],
  ['XMP', insertSegment(JPEG, 0xe1, `http://ns.adobe.com/xap/1.0/\0${METADATA_MARKER}`)],
  ['IPTC', insertSegment(JPEG, 0xed, `Photoshop 3.0\0${METADATA_MARKER}`)],
  ['a multi-picture index', insertSegment(JPEG, 0xe2, 'MPF\0')],
  ['a JFIF thumbnail', insertSegment(JPEG, 0xe0, `JFIF\0${METADATA_MARKER}`)],
  ['a comment after the scan', insertSegment(JPEG, 0xfe, METADATA_MARKER, JPEG.length - 2)],
  ['a trailing second image', Buffer.concat([JPEG, insertExif(JPEG, createExif(1))])],
])('removes %s from a JPEG and nothing else', (_, bytes) => {
  expect(joinParts(parseJpeg(bytes)).equals(JPEG)).toBe(true);
});

test.each([
  ['a color profile', insertSegment(JPEG, 0xe2, 'ICC_PROFILE\0')],
  [
    'stuffed bytes and restart markers',
    Buffer.concat([JPEG.subarray(0, -2), Buffer.from('ff0001ffd302ffd9', 'hex')]),
  ],
])('keeps %s in a JPEG', (_, bytes) => {
  expect(joinParts(parseJpeg(bytes)).equals(bytes)).toBe(true);
});

test.each([
  ['orientation 1', createExif(1), true],
  ['little-endian orientation 1', createExif(1, true), true],
  ['orientation 2', createExif(2), false],
  ['little-endian orientation 6', createExif(6, true), false],
  ['a truncated directory', createExif(1).subarray(0, 14), false],
])('reads EXIF with %s', (_, exif, isUpright) => {
  expect(parseJpeg(insertExif(JPEG, exif))).toHaveProperty('isUpright', isUpright);
  expect(parsePng(insertChunk('eXIf', exif))).toHaveProperty('isUpright', isUpright);
});

test.each([
  ['EXIF', insertChunk('eXIf', createExif(1))],
  ['XMP', insertChunk('iTXt', Buffer.from(METADATA_MARKER))],
  ['trailing data', Buffer.concat([PNG, Buffer.from(METADATA_MARKER)])],
])('removes comments and %s from a PNG', (_, bytes) => {
  const text = joinParts(parsePng(bytes)).toString('latin1');

  expect(text).toMatch(/IHDR.*IDAT.*IEND.{4}$/s);
  expect(text).not.toContain(METADATA_MARKER);
  expect(text).not.toContain(PLAINTEXT_MARKER);
});

test('rejects truncated images', () => {
  expect(parseJpeg(JPEG.subarray(0, -10))).toBeNull();
  expect(parsePng(PNG.subarray(0, -10))).toBeNull();
});

test.each([
  ['JPEG', insertExif(JPEG, createExif(1)), parseJpeg],
  ['PNG', PNG, parsePng],
])('never throws for, or enlarges, a %s with a changed header byte', (_, image, parseImage) => {
  fc.assert(
    fc.property(fc.nat(200), fc.nat(255), (offset, value) => {
      const bytes = Buffer.from(image).fill(value, offset, offset + 1);
      expect(joinParts(parseImage(bytes)).length).toBeLessThanOrEqual(bytes.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

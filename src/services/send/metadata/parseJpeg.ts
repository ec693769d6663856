import { Buffer } from 'buffer';

import type { ImageSize } from '@/types/imaging';

import { isExifUpright } from './exifOrientation';
import type { ParsedImage } from './ParsedImage';

const MARKER_PREFIX = 0xff;
const MARKERS = {
  stuffedByte: 0x00,
  baselineFrame: 0xc0,
  progressiveFrame: 0xc2,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  jfif: 0xe0,
  exif: 0xe1,
  iccProfile: 0xe2,
  adobe: 0xee,
};
const SEGMENT_HEADER_BYTES = 4;
const JFIF_BYTES_WITHOUT_THUMBNAIL = 14;
const EXIF_IDENTIFIER = 'Exif\0\0';

interface Segment {
  marker: number;
  payload: Uint8Array;
  /** From the marker up to the next segment, so a scan includes its entropy-coded data. */
  bytes: Uint8Array;
}

interface JpegFrame extends ImageSize {
  isGrayscale: boolean;
}

interface ParsedJpeg extends ParsedImage {
  /** Set for 8-bit gray or color with Huffman coding, which every PDF reader decodes. */
  pdfCompatibleFrame: JpegFrame | null;
}

function hasIdentifier({ payload }: Segment, identifier: string): boolean {
  return Buffer.from(payload.subarray(0, identifier.length)).toString('latin1') === identifier;
}

/** Returns the offset of the first marker after the entropy-coded data at `startOffset`. */
function findScanEnd(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset >= 0) {
    const marker = bytes[offset + 1] ?? MARKERS.stuffedByte;
    const isRestart = marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart;
    if (marker !== MARKERS.stuffedByte && marker !== MARKER_PREFIX && !isRestart) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return bytes.length;
}

/** Returns the segments between the start and the end of the first image, or null if malformed. */
function readSegments(bytes: Uint8Array): Segment[] | null {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const segments: Segment[] = [];
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    while (bytes[offset + 1] === MARKER_PREFIX) offset += 1;
    const marker = bytes[offset + 1] ?? MARKERS.stuffedByte;
    if (marker === MARKERS.endOfImage) return segments;
    if (marker < MARKERS.baselineFrame || offset + SEGMENT_HEADER_BYTES > bytes.length) return null;

    const payloadEnd = offset + 2 + view.getUint16(offset + 2);
    const end = marker === MARKERS.startOfScan ? findScanEnd(bytes, payloadEnd) : payloadEnd;
    const payload = bytes.subarray(offset + SEGMENT_HEADER_BYTES, payloadEnd);
    segments.push({ marker, payload, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  return null;
}

/** Of the comments and application segments, only those that define the colors are image data. */
function isImageSegment(segment: Segment): boolean {
  switch (segment.marker) {
    case MARKERS.jfif:
      return (
        hasIdentifier(segment, 'JFIF\0') && segment.payload.length === JFIF_BYTES_WITHOUT_THUMBNAIL
      );
    case MARKERS.iccProfile:
      return hasIdentifier(segment, 'ICC_PROFILE\0');
    case MARKERS.adobe:
      return hasIdentifier(segment, 'Adobe');
    default:
      return segment.marker < MARKERS.jfif;
  }
}

function isPdfCompatibleFrame({ marker, payload }: Segment): boolean {
  const bitsPerSample = payload[0];
  const componentCount = payload[5];
  return (
    marker <= MARKERS.progressiveFrame &&
    bitsPerSample === 8 &&
    (componentCount === 1 || componentCount === 3)
  );
}

function readFrame({ payload }: Segment): JpegFrame {
  const fields = Buffer.from(payload);
  return {
    height: fields.readUInt16BE(1),
    width: fields.readUInt16BE(3),
    isGrayscale: fields[5] === 1,
  };
}

/** Returns null unless `bytes` start with a complete JPEG. Data after its end counts as metadata. */
export function parseJpeg(bytes: Uint8Array): ParsedJpeg | null {
  const segments = readSegments(bytes);
  if (!segments) return null;
  const frameSegment = segments.find(isPdfCompatibleFrame);
  return {
    imageParts: [
      Uint8Array.of(MARKER_PREFIX, MARKERS.startOfImage),
      ...segments.filter(isImageSegment).map((segment) => segment.bytes),
      Uint8Array.of(MARKER_PREFIX, MARKERS.endOfImage),
    ],
    isUpright: segments
      .filter(
        (segment) => segment.marker === MARKERS.exif && hasIdentifier(segment, EXIF_IDENTIFIER),
      )
      .every(({ payload }) => isExifUpright(payload.subarray(EXIF_IDENTIFIER.length))),
    pdfCompatibleFrame: frameSegment ? readFrame(frameSegment) : null,
  };
}

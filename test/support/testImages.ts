import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

import type { ImageFormat, ImageSize } from '@/types/imaging';

/** Every generated image contains this text, so a search for it finds leaked plaintext. */
export const PLAINTEXT_MARKER = 'SEALFOLIO-TEST-PLAINTEXT';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const JPEG_START = Buffer.from('ffd8', 'hex');
const JPEG_END = Buffer.from('ffd9', 'hex');
const JPEG_MARKERS = {
  baselineFrame: 0xc0,
  progressiveFrame: 0xc2,
  huffmanTable: 0xc4,
  scan: 0xda,
  quantizationTable: 0xdb,
  comment: 0xfe,
};
const MAX_SEGMENT_BYTES = 65_533;

interface TestImageOptions extends Partial<ImageSize> {
  format?: ImageFormat;
  /** Stored in the image's metadata. The default is random, which makes each image distinct. */
  comment?: string;
  /** Enlarges the file by this many bytes. */
  paddingBytes?: number;
}

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function createJpegSegment(marker: number, data: Uint8Array | number[]): Buffer {
  return Buffer.concat([
    Buffer.of(0xff, marker),
    encodeInteger(data.length + 2, 2),
    Buffer.from(data),
  ]);
}

function encodeJpeg({ width, height }: ImageSize, comment: Buffer): Buffer {
  const commentSegments: Buffer[] = [];
  for (let offset = 0; offset < comment.length; offset += MAX_SEGMENT_BYTES) {
    const data = comment.subarray(offset, offset + MAX_SEGMENT_BYTES);
    commentSegments.push(createJpegSegment(JPEG_MARKERS.comment, data));
  }
  // Each Huffman table has one 1-bit code, so a gray 8 x 8 block is two zero bits.
  const huffmanTable = [1, ...Buffer.alloc(16)];
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  const dimensions = [...encodeInteger(height, 2), ...encodeInteger(width, 2)];
  return Buffer.concat([
    JPEG_START,
    createJpegSegment(JPEG_MARKERS.quantizationTable, [0, ...Buffer.alloc(64, 1)]),
    createJpegSegment(JPEG_MARKERS.baselineFrame, [8, ...dimensions, 1, 1, 0x11, 0]),
    ...commentSegments,
    createJpegSegment(JPEG_MARKERS.huffmanTable, [0x00, ...huffmanTable, 0x10, ...huffmanTable]),
    createJpegSegment(JPEG_MARKERS.scan, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil(blockCount / 4)),
    JPEG_END,
  ]);
}

function createPngChunk(type: string, ...data: Uint8Array[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([encodeInteger(body.length - 4, 4), body, encodeInteger(crc32(body), 4)]);
}

function encodePng({ width, height }: ImageSize, comment: Buffer): Buffer {
  // Each row is a filter byte and one bit per pixel.
  const rows = Buffer.alloc((1 + Math.ceil(width / 8)) * height);
  const dimensions = [encodeInteger(width, 4), encodeInteger(height, 4)];
  return Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', ...dimensions, Buffer.of(1, 0, 0, 0, 0)),
    createPngChunk('tEXt', Buffer.from('Comment\0'), comment),
    createPngChunk('IDAT', deflateSync(rows)),
    createPngChunk('IEND'),
  ]);
}

/** Returns a valid JPEG or PNG file of one color. */
export function createTestImage({
  format = 'jpeg',
  width = 1200,
  height = 1600,
  comment = randomUUID(),
  paddingBytes = 0,
}: TestImageOptions = {}): Uint8Array {
  const commentBytes = Buffer.from(`${PLAINTEXT_MARKER} ${comment}${' '.repeat(paddingBytes)}`);
  const encodeImage = format === 'jpeg' ? encodeJpeg : encodePng;
  return new Uint8Array(encodeImage({ width, height }, commentBytes));
}

/** Returns the dimensions in a JPEG or PNG header, or null for any other content. */
export function readImageSize(image: Uint8Array): ImageSize | null {
  const bytes = Buffer.from(image.buffer, image.byteOffset, image.length);
  if (bytes.length >= 24 && PNG_SIGNATURE.equals(bytes.subarray(0, 8))) {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  if (!JPEG_START.equals(bytes.subarray(0, 2))) return null;
  for (let offset = 2; offset + 9 <= bytes.length; offset += 2 + bytes.readUInt16BE(offset + 2)) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_MARKERS.baselineFrame || marker === JPEG_MARKERS.progressiveFrame) {
      return { width: bytes.readUInt16BE(offset + 7), height: bytes.readUInt16BE(offset + 5) };
    }
  }
  return null;
}

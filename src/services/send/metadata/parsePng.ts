import { Buffer } from 'buffer';

import { isExifUpright } from './exifOrientation';
import type { ParsedImage } from './ParsedImage';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;

const IMAGE_CHUNK_TYPES = new Set([
  ...['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS', 'bKGD', 'pHYs'],
  // Color space.
  ...['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'],
  // Animation.
  ...['acTL', 'fcTL', 'fdAT'],
]);

/** Returns null unless `bytes` start with a complete PNG. Data after its end counts as metadata. */
export function parsePng(bytes: Uint8Array): ParsedImage | null {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (buffer.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) return null;

  const imageParts = [bytes.subarray(0, SIGNATURE.length)];
  let isUpright = true;
  let offset = SIGNATURE.length;
  while (offset + CHUNK_HEADER_BYTES + CRC_BYTES <= bytes.length) {
    const dataStart = offset + CHUNK_HEADER_BYTES;
    const dataEnd = dataStart + buffer.readUInt32BE(offset);
    const type = buffer.toString('latin1', offset + 4, dataStart);
    if (IMAGE_CHUNK_TYPES.has(type)) imageParts.push(bytes.subarray(offset, dataEnd + CRC_BYTES));
    if (type === 'eXIf') isUpright = isExifUpright(bytes.subarray(dataStart, dataEnd));
    if (type === 'IEND') return { imageParts, isUpright };
    offset = dataEnd + CRC_BYTES;
  }
  return null;
}

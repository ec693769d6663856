import { KIB, MAX_HEADER_BYTES } from '@/constants/limits';
import { parseMessageHeader } from '@/security/packets/messageHeader';
import {
  isPacketStart,
  PacketTag,
  readCurrentFormatLength,
  readPacketHeader,
} from '@/security/packets/packet';

import type { ByteSource } from './byteSource';

const BEGIN_LINE = '-----BEGIN PGP MESSAGE-----';
const END_LINE = '-----END PGP MESSAGE-----';
const SIGNATURE_END_LINE = '-----END PGP SIGNATURE-----';
const LINE_DASHES = '-----';

const DATA_TAGS: number[] = [PacketTag.protectedData, PacketTag.ocbData, PacketTag.legacyData];
const MAX_PACKET_HEADER_BYTES = 6;
const READ_AHEAD_PART_COUNT = 30;
const MAX_READ_BYTES = 256 * KIB;
/** Bounds the work for malformed input. Real tools write parts of at least 512 bytes. */
const MIN_PART_BYTES = 64;
/** NUL, tab, line feed, carriage return and space. */
const BLANK_BYTES = [0, 9, 10, 13, 32];

/**
 * Returns a reader of the packet headers and length fields at ascending offsets. It reads ahead
 * where they are close together: GnuPG writes one every 8 KiB, and OpenKeychain one every 64 KiB.
 */
function createFieldReader(source: ByteSource) {
  let bytes: Uint8Array = new Uint8Array();
  let bytesOffset = 0;
  let previousOffset = 0;
  return async (offset: number): Promise<Uint8Array> => {
    if (offset + MAX_PACKET_HEADER_BYTES > bytesOffset + bytes.length) {
      const aheadBytes = (offset - previousOffset) * READ_AHEAD_PART_COUNT;
      const length = MAX_PACKET_HEADER_BYTES + (aheadBytes > MAX_READ_BYTES ? 0 : aheadBytes);
      bytes = await source.readRange(offset, length);
      bytesOffset = offset;
    }
    previousOffset = offset;
    return bytes.subarray(offset - bytesOffset);
  };
}

/** Follows the packet lengths to the end of the first data packet (RFC 9580, section 4.2). */
export async function findBinaryEnd(source: ByteSource): Promise<number> {
  const readField = createFieldReader(source);
  let remainingPartCount = source.sizeBytes / MIN_PART_BYTES;
  let offset = 0;
  while (offset < source.sizeBytes) {
    const field = await readField(offset);
    if (!isPacketStart(field, 0)) break;
    const { tag, ...firstPart } = readPacketHeader(field, 0);
    let part = firstPart;
    offset += 1 + part.fieldBytes + part.bodyBytes;
    while (!part.isDefinite && offset < source.sizeBytes && remainingPartCount > 0) {
      part = readCurrentFormatLength(await readField(offset), 0);
      offset += part.fieldBytes + part.bodyBytes;
      remainingPartCount -= 1;
    }
    if (DATA_TAGS.includes(tag)) break;
  }
  return offset;
}

async function findClearSignedEnd(source: ByteSource): Promise<number> {
  const endLineOffset = await source.findText(SIGNATURE_END_LINE, 0, source.sizeBytes);
  return endLineOffset === null ? 0 : endLineOffset + SIGNATURE_END_LINE.length;
}

/** Base64 has no dash, so the first dashes after the begin line start the end line. */
async function findArmorEnd(source: ByteSource): Promise<number> {
  const { sizeBytes } = source;
  const beginOffset = await source.findText(BEGIN_LINE, 0, MAX_HEADER_BYTES);
  if (beginOffset === null) return findClearSignedEnd(source);
  const bodyOffset = beginOffset + BEGIN_LINE.length;
  const endLineOffset = await source.findText(LINE_DASHES, bodyOffset, sizeBytes);
  return endLineOffset === null ? sizeBytes : endLineOffset + END_LINE.length;
}

function findMessageEnd(source: ByteSource, armor: boolean): Promise<number> {
  return armor ? findArmorEnd(source) : findBinaryEnd(source);
}

function isContentByte(byte: number): boolean {
  return !BLANK_BYTES.includes(byte);
}

/** True if more than white space and zeros follows the message that `source` starts with. */
export async function hasContentAfterMessage(source: ByteSource, armor: boolean): Promise<boolean> {
  const endOffset = await findMessageEnd(source, armor);
  for (let offset = endOffset; offset < source.sizeBytes; offset += MAX_READ_BYTES) {
    const bytes = await source.readRange(offset, MAX_READ_BYTES);
    if (bytes.some(isContentByte)) return true;
  }
  return false;
}

/** True if another message follows the first encrypted message of `source`. */
export async function hasSecondMessage(source: ByteSource, armor: boolean): Promise<boolean> {
  const endOffset = await findMessageEnd(source, armor);
  if (endOffset >= source.sizeBytes) return false;
  const bytes = await source.readRange(endOffset, MAX_READ_BYTES);
  const blankByteCount = bytes.findIndex(isContentByte);
  return (
    parseMessageHeader(bytes.subarray(Math.max(0, blankByteCount))).type === 'encrypted' ||
    (await source.findText(BEGIN_LINE, endOffset, source.sizeBytes)) !== null
  );
}

import { Buffer } from 'buffer';

/** Packet tags of RFC 9580, section 5. `ocbData` is a GnuPG extension. */
export const PacketTag = {
  publicKeySessionKey: 1,
  signature: 2,
  passphraseSessionKey: 3,
  onePassSignature: 4,
  secretKey: 5,
  publicKey: 6,
  compressedData: 8,
  legacyData: 9,
  marker: 10,
  literalData: 11,
  publicSubkey: 14,
  protectedData: 18,
  ocbData: 20,
} as const;

export const KEY_ID_BYTES = 8;

export interface Packet {
  tag: number;
  /** A view of the input. It holds only the start of the body unless `isComplete`. */
  body: Uint8Array;
  /** False when the input ends inside the body, or the length is partial or indeterminate. */
  isComplete: boolean;
}

interface BodyLength {
  /** Size of the length field itself. */
  fieldBytes: number;
  bodyBytes: number;
  isDefinite: boolean;
}

/** Reads a big-endian unsigned integer. Bytes past the end of `bytes` count as zero. */
export function readUint(bytes: Uint8Array, offset: number, byteCount = 1): number {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index++) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

export function encodeHex(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('hex').toUpperCase();
}

/** Reads the 1, 2 or 5 byte length that packets and signature subpackets share. */
export function readDefiniteLength(bytes: Uint8Array, offset: number): BodyLength {
  const firstByte = readUint(bytes, offset);
  if (firstByte < 192) return { fieldBytes: 1, bodyBytes: firstByte, isDefinite: true };
  if (firstByte < 255) {
    const bodyBytes = (firstByte - 192) * 256 + readUint(bytes, offset + 1) + 192;
    return { fieldBytes: 2, bodyBytes, isDefinite: true };
  }
  return { fieldBytes: 5, bodyBytes: readUint(bytes, offset + 1, 4), isDefinite: true };
}

export function readCurrentFormatLength(bytes: Uint8Array, offset: number): BodyLength {
  const firstByte = readUint(bytes, offset);
  const isPartial = firstByte >= 224 && firstByte < 255;
  return isPartial
    ? { fieldBytes: 1, bodyBytes: 2 ** (firstByte & 0x1f), isDefinite: false }
    : readDefiniteLength(bytes, offset);
}

function readLegacyFormatLength(bytes: Uint8Array, offset: number, lengthType: number): BodyLength {
  if (lengthType === 3) return { fieldBytes: 0, bodyBytes: Infinity, isDefinite: false };
  const fieldBytes = 2 ** lengthType;
  return { fieldBytes, bodyBytes: readUint(bytes, offset, fieldBytes), isDefinite: true };
}

/** Bit 7 is set in the tag byte of every packet. */
export function isPacketStart(bytes: Uint8Array, offset: number): boolean {
  return (readUint(bytes, offset) & 0x80) !== 0;
}

/** Reads the tag byte at `offset` and the length field after it. */
export function readPacketHeader(bytes: Uint8Array, offset: number): BodyLength & { tag: number } {
  const tagByte = readUint(bytes, offset);
  return (tagByte & 0x40) === 0
    ? { tag: (tagByte >> 2) & 0x0f, ...readLegacyFormatLength(bytes, offset + 1, tagByte & 0x03) }
    : { tag: tagByte & 0x3f, ...readCurrentFormatLength(bytes, offset + 1) };
}

/**
 * Yields the packets of `bytes` without copying (RFC 9580, section 4.2). It stops after an
 * incomplete packet. A byte that starts no packet yields an incomplete one with the reserved tag 0.
 */
export function* readPackets(bytes: Uint8Array): Generator<Packet> {
  let offset = 0;
  while (offset < bytes.length) {
    if (!isPacketStart(bytes, offset)) {
      yield { tag: 0, body: bytes.subarray(offset), isComplete: false };
      return;
    }
    const { tag, fieldBytes, bodyBytes, isDefinite } = readPacketHeader(bytes, offset);
    const bodyOffset = offset + 1 + fieldBytes;
    offset = bodyOffset + bodyBytes;
    const isComplete = isDefinite && offset <= bytes.length;
    yield { tag, body: bytes.subarray(bodyOffset, offset), isComplete };
    if (!isComplete) return;
  }
}

import { encodeHex, KEY_ID_BYTES, readDefiniteLength, readUint } from './packet';

const SubpacketType = {
  creationTime: 2,
  keyLifetime: 9,
  issuerKeyId: 16,
  keyFlags: 27,
  issuerFingerprint: 33,
} as const;

const HASHED_AREA_OFFSET = 4;
const AREA_LENGTH_BYTES = 2;
const ENCRYPTION_KEY_FLAGS = 0x0c;

export interface KeySignature {
  type: number;
  issuerKeyId: string | null;
  createdAtSeconds: number;
  /** Counted from the creation of the key. 0 means that the key does not expire. */
  keyLifetimeSeconds: number;
  allowsEncryption: boolean;
}

function readSubpacketArea(body: Uint8Array, offset: number): Uint8Array {
  const startOffset = offset + AREA_LENGTH_BYTES;
  return body.subarray(startOffset, startOffset + readUint(body, offset, AREA_LENGTH_BYTES));
}

function parseSubpackets(area: Uint8Array): Map<number, Uint8Array> {
  const dataByType = new Map<number, Uint8Array>();
  let offset = 0;
  while (offset < area.length) {
    const { fieldBytes, bodyBytes } = readDefiniteLength(area, offset);
    if (bodyBytes === 0) break;
    const typeOffset = offset + fieldBytes;
    offset = typeOffset + bodyBytes;
    // The top bit of the type is the critical flag.
    dataByType.set(readUint(area, typeOffset) & 0x7f, area.subarray(typeOffset + 1, offset));
  }
  return dataByType;
}

/** Parses a version 4 signature (RFC 9580, section 5.2.3) without verifying it. Others give null. */
export function parseKeySignature(body: Uint8Array): KeySignature | null {
  if (body[0] !== 4) return null;
  const hashedArea = readSubpacketArea(body, HASHED_AREA_OFFSET);
  const unhashedAreaOffset = HASHED_AREA_OFFSET + AREA_LENGTH_BYTES + hashedArea.length;
  const hashed = parseSubpackets(hashedArea);
  const unhashed = parseSubpackets(readSubpacketArea(body, unhashedAreaOffset));

  const issuer =
    hashed.get(SubpacketType.issuerFingerprint) ??
    hashed.get(SubpacketType.issuerKeyId) ??
    unhashed.get(SubpacketType.issuerKeyId);
  const creationTime = hashed.get(SubpacketType.creationTime);
  const keyLifetime = hashed.get(SubpacketType.keyLifetime);
  const keyFlags = hashed.get(SubpacketType.keyFlags);

  return {
    type: readUint(body, 1),
    issuerKeyId: issuer ? encodeHex(issuer.subarray(-KEY_ID_BYTES)) : null,
    createdAtSeconds: creationTime ? readUint(creationTime, 0, 4) : 0,
    keyLifetimeSeconds: keyLifetime ? readUint(keyLifetime, 0, 4) : 0,
    allowsEncryption: !keyFlags || (readUint(keyFlags, 0) & ENCRYPTION_KEY_FLAGS) !== 0,
  };
}

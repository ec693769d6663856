import { encodeHex, KEY_ID_BYTES, PacketTag, readUint, type Packet } from './packet';

/** `legacy` is a data packet without integrity protection (no MDC). */
type DataFormat = 'seipdV1' | 'seipdV2' | 'ocb' | 'legacy';

export interface EncryptionHeader {
  /** Distinct key IDs in packet order. They are usually subkey IDs. */
  recipientKeyIds: string[];
  hasHiddenRecipient: boolean;
  hasPassphrase: boolean;
  dataFormat: DataFormat | null;
}

const HIDDEN_KEY_ID = '0000000000000000';
// RSA, Elgamal, ECDH, X25519, X448, and the ML-KEM composites of GnuPG and of the IETF.
const ENCRYPTION_ALGORITHMS = new Set([1, 2, 16, 20, 18, 25, 26, 8, 35, 36]);
const MAX_CIPHER_ID = 13;
const STRING_TO_KEY_TYPES = new Set([0, 1, 3, 4]);
const MIN_ENCRYPTED_SESSION_KEY_BYTES = 32;
// The random prefix of a 64-bit block cipher and an empty literal packet.
const MIN_ENCRYPTED_DATA_BYTES = 18;

const PASSPHRASE_LAYOUT_BY_VERSION = new Map([
  [4, { cipherOffset: 1, stringToKeyOffset: 2 }],
  [5, { cipherOffset: 1, stringToKeyOffset: 3 }],
  [6, { cipherOffset: 2, stringToKeyOffset: 5 }],
]);

export function isSessionKeyPacket({ tag, body }: Packet): boolean {
  const version = readUint(body, 0);
  if (tag === PacketTag.publicKeySessionKey) return version === 3 || version === 6;
  return tag === PacketTag.passphraseSessionKey && PASSPHRASE_LAYOUT_BY_VERSION.has(version);
}

/** `field` is empty for a hidden recipient, and otherwise a key version and a fingerprint. */
function parseVersion6Recipient(field: Uint8Array): string | null {
  if (field.length === 0) return HIDDEN_KEY_ID;
  if (field[0] === 4 && field.length === 21) return encodeHex(field.subarray(-KEY_ID_BYTES));
  if (field[0] === 6 && field.length === 33) return encodeHex(field.subarray(1, 1 + KEY_ID_BYTES));
  return null;
}

/** Parses a public-key session key packet (RFC 9580, section 5.1). Null means malformed. */
function parseRecipientKeyId(body: Uint8Array): string | null {
  const isVersion3 = body[0] === 3;
  const algorithmOffset = isVersion3 ? 1 + KEY_ID_BYTES : 2 + readUint(body, 1);
  if (!ENCRYPTION_ALGORITHMS.has(readUint(body, algorithmOffset))) return null;
  if (body.length <= algorithmOffset + MIN_ENCRYPTED_SESSION_KEY_BYTES) return null;
  return isVersion3
    ? encodeHex(body.subarray(1, algorithmOffset))
    : parseVersion6Recipient(body.subarray(2, algorithmOffset));
}

function isValidPassphrasePacket(body: Uint8Array): boolean {
  const layout = PASSPHRASE_LAYOUT_BY_VERSION.get(readUint(body, 0));
  if (!layout || body.length <= layout.stringToKeyOffset + 1) return false;
  const cipherId = readUint(body, layout.cipherOffset);
  const stringToKeyType = readUint(body, layout.stringToKeyOffset);
  return cipherId >= 1 && cipherId <= MAX_CIPHER_ID && STRING_TO_KEY_TYPES.has(stringToKeyType);
}

function getDataFormat({ tag, body }: Packet): DataFormat | null {
  if (body.length < MIN_ENCRYPTED_DATA_BYTES) return null;
  if (tag === PacketTag.protectedData && body[0] === 1) return 'seipdV1';
  if (tag === PacketTag.protectedData && body[0] === 2) return 'seipdV2';
  if (tag === PacketTag.ocbData && body[0] === 1) return 'ocb';
  return tag === PacketTag.legacyData ? 'legacy' : null;
}

/**
 * Parses the session key packets that `packets` starts with and the data packet after them.
 * Returns null when one of them is missing, truncated or malformed.
 */
export function parseEncryptionHeader(packets: Packet[]): EncryptionHeader | null {
  const keyIds = new Set<string>();
  let hasPassphrase = false;

  for (const packet of packets) {
    if (!isSessionKeyPacket(packet)) {
      const dataFormat = getDataFormat(packet);
      if (dataFormat === null) return null;
      const hasHiddenRecipient = keyIds.delete(HIDDEN_KEY_ID);
      return { recipientKeyIds: [...keyIds], hasHiddenRecipient, hasPassphrase, dataFormat };
    }
    if (packet.tag === PacketTag.passphraseSessionKey) {
      if (!isValidPassphrasePacket(packet.body)) return null;
      hasPassphrase = true;
    } else {
      const keyId = parseRecipientKeyId(packet.body);
      if (keyId === null) return null;
      keyIds.add(keyId);
    }
  }
  return null;
}

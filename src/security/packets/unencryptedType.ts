import { PacketTag, readUint, type Packet } from './packet';

// A tag alone proves nothing: a PNG starts with the tag byte of a signature, and most non-ASCII
// UTF-8 characters start with that of another packet. Each check therefore reads the body too.

const MAX_COMPRESSION_ALGORITHM = 3;
const LITERAL_FORMATS = 'btum';
const LITERAL_FIXED_FIELD_BYTES = 6;

function hasKnownVersion(body: Uint8Array): boolean {
  const version = readUint(body, 0);
  return version >= 3 && version <= 6;
}

/** True for the types of a signature over a binary or text document, as opposed to a key. */
function isDocumentSignatureType(signatureType: number | undefined): boolean {
  return signatureType === 0 || signatureType === 1;
}

function isDocumentSignature({ tag, body }: Packet): boolean {
  if (tag !== PacketTag.signature || !hasKnownVersion(body)) return false;
  return isDocumentSignatureType(body[0] === 3 ? body[2] : body[1]);
}

function isContentPacket({ tag, body }: Packet, isLastPacket: boolean): boolean {
  if (tag === PacketTag.onePassSignature) {
    return hasKnownVersion(body) && isDocumentSignatureType(body[1]);
  }
  if (tag === PacketTag.compressedData) {
    return body.length > 1 && readUint(body, 0) <= MAX_COMPRESSION_ALGORITHM;
  }
  return (
    tag === PacketTag.literalData &&
    isLastPacket &&
    LITERAL_FORMATS.includes(String.fromCharCode(readUint(body, 0))) &&
    body.length >= LITERAL_FIXED_FIELD_BYTES + readUint(body, 1)
  );
}

/** Classifies `packets` that do not start with a session key packet. */
export function getUnencryptedType(packets: Packet[]) {
  const [firstPacket] = packets;
  if (!firstPacket) return 'notOpenPgp';
  if (hasKnownVersion(firstPacket.body)) {
    if (firstPacket.tag === PacketTag.publicKey) return 'publicKey';
    if (firstPacket.tag === PacketTag.secretKey) return 'secretKey';
  }
  // A message may carry its signatures in front of the content.
  const contentPacket = packets.find((packet) => !isDocumentSignature(packet));
  if (!contentPacket) return 'detachedSignature';
  const isLastPacket = contentPacket === packets[packets.length - 1];
  return isContentPacket(contentPacket, isLastPacket) ? 'unencrypted' : 'notOpenPgp';
}

import { Buffer } from 'buffer';

import { KIB, MAX_HEADER_BYTES } from '@/constants/limits';
import { isArmoredMessageEnding, skipByteOrderMark } from '@/security/packets/armor';
import {
  createHeader,
  parseMessageHeader,
  type MessageHeader,
} from '@/security/packets/messageHeader';
import { PacketTag, readPackets } from '@/security/packets/packet';

import type { ByteSource } from './byteSource';
import { hasContentAfterMessage } from './messageEnd';

const FIRST_READ_BYTES = 4 * KIB;
const LAST_READ_BYTES = 256;
const MAX_PUBLIC_DATA_BYTES = 256 * KIB;
const PUBLIC_BEGIN_LINE = /^BEGIN PGP (PUBLIC KEY BLOCK|SIGNATURE)$/;
const TRUST_TAG = 12;
const USER_ID_TAG = 13;
const USER_ATTRIBUTE_TAG = 17;
const PUBLIC_TAGS = new Set<number>([
  PacketTag.signature,
  PacketTag.publicKey,
  PacketTag.publicSubkey,
  PacketTag.marker,
  TRUST_TAG,
  USER_ID_TAG,
  USER_ATTRIBUTE_TAG,
]);

/**
 * `whole` also finds where an encrypted message ends. `ends` costs the same at any size. It is for
 * scans, the output of `encryptData`, a repeated inspection, and bytes that return to where they were.
 */
export type InspectionDepth = 'ends' | 'whole';

/** Returns the first `length` bytes of some content, or all of a shorter one. */
export type ReadLeadingBytes = (length: number) => Promise<Uint8Array>;

type OpenSource = () => Promise<ByteSource>;
type InspectedHeader = MessageHeader & { isPlaintextFree: boolean };

function hasOnlyPublicBlocks(bytes: Uint8Array): boolean {
  // Each block splits into the text before it, its begin line, its body and its end line.
  const parts = Buffer.from(skipByteOrderMark(bytes)).toString('latin1').split('-----');
  return (
    parts.length % 4 === 1 &&
    parts.every((part, index) => index % 4 !== 0 || part.trim() === '') &&
    parts.every((part, index) => index % 4 !== 1 || PUBLIC_BEGIN_LINE.test(part))
  );
}

function hasOnlyPublicPackets(bytes: Uint8Array): boolean {
  return [...readPackets(bytes)].every(({ tag, isComplete }) => isComplete && PUBLIC_TAGS.has(tag));
}

/** A saved mail can have a reply or a footer after an armored message of any length. */
async function hasContentAfterArmor(source: ByteSource): Promise<boolean> {
  const offset = Math.max(0, source.sizeBytes - LAST_READ_BYTES);
  return !isArmoredMessageEnding(await source.readRange(offset, LAST_READ_BYTES));
}

async function inspectMessage(
  header: MessageHeader,
  openSource: OpenSource | null,
  depth: InspectionDepth,
): Promise<InspectedHeader> {
  const isWhole = depth === 'whole';
  const source = isWhole || header.armor ? await openSource?.() : null;
  if (!source) return { ...header, isPlaintextFree: !isWhole };
  if (header.armor && (await hasContentAfterArmor(source))) {
    return { ...createHeader('notOpenPgp', false), isPlaintextFree: false };
  }
  const hasOtherContent = isWhole && (await hasContentAfterMessage(source, header.armor));
  return { ...header, isPlaintextFree: !hasOtherContent };
}

/**
 * Reads the OpenPGP header of some content. `isPlaintextFree` is true for ciphertext, signatures,
 * public keys and empty content. A `damaged` header proves nothing about the bytes after it.
 * `openSource` is null for content whose end cannot be read directly.
 */
export async function inspectOpenPgpContent(
  readLeadingBytes: ReadLeadingBytes,
  openSource: OpenSource | null,
  depth: InspectionDepth,
): Promise<InspectedHeader> {
  let header = parseMessageHeader(await readLeadingBytes(FIRST_READ_BYTES));
  if (header.type === 'damaged')
    header = parseMessageHeader(await readLeadingBytes(MAX_HEADER_BYTES));
  if (header.type === 'encrypted') return inspectMessage(header, openSource, depth);
  if (header.type !== 'publicKey' && header.type !== 'detachedSignature') {
    return { ...header, isPlaintextFree: header.type === 'empty' };
  }

  // Read to the end, because an exported key pair has its secret key after the public one.
  const bytes = await readLeadingBytes(MAX_PUBLIC_DATA_BYTES);
  const isPublic = header.armor ? hasOnlyPublicBlocks(bytes) : hasOnlyPublicPackets(bytes);
  return { ...header, isPlaintextFree: isPublic && bytes.length < MAX_PUBLIC_DATA_BYTES };
}

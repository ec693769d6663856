import { Buffer } from 'buffer';

import { KIB, MAX_HEADER_BYTES } from '@/constants/limits';
import type { FileStore } from '@/types/fileStore';

import { decodeArmor } from './armor';
import {
  isSessionKeyPacket,
  parseEncryptionHeader,
  type EncryptionHeader,
} from './encryptionHeader';
import { PacketTag, readPackets, readUint, type Packet } from './packet';
import { getUnencryptedType } from './unencryptedType';

const FIRST_READ_BYTES = 4 * KIB;
const MAX_HEADER_PACKET_COUNT = 1024;
/** "PGP" in ASCII. */
const MARKER_BODY = 0x504750;

/** The fields of `EncryptionHeader` are empty unless `type` is `encrypted`. */
export interface MessageHeader extends EncryptionHeader {
  /**
   * `encrypted` is a valid header; it says nothing about the integrity of the data after it.
   * `unencrypted` is a signed-only, compressed or literal message.
   * `damaged` starts as an encrypted message, but its header is truncated or malformed.
   */
  type:
    | 'encrypted'
    | 'unencrypted'
    | 'detachedSignature'
    | 'publicKey'
    | 'secretKey'
    | 'empty'
    | 'notOpenPgp'
    | 'damaged';
  armor: boolean;
}

export function createHeader(type: MessageHeader['type'], armor: boolean): MessageHeader {
  return {
    type,
    armor,
    recipientKeyIds: [],
    hasHiddenRecipient: false,
    hasPassphrase: false,
    dataFormat: null,
  };
}

function isMarkerPacket({ tag, body }: Packet): boolean {
  return tag === PacketTag.marker && body.length === 3 && readUint(body, 0, 3) === MARKER_BODY;
}

function readLeadingPackets(bytes: Uint8Array): Packet[] {
  const packets: Packet[] = [];
  for (const packet of readPackets(bytes)) {
    if (packets.length === MAX_HEADER_PACKET_COUNT) break;
    packets.push(packet);
  }
  return packets.filter((packet) => !isMarkerPacket(packet));
}

function parseLeadingBytes(bytes: Uint8Array): MessageHeader {
  if (bytes.length === 0) return createHeader('empty', false);

  const block = decodeArmor(bytes);
  const armor = block !== null;
  if (block?.label === 'SIGNED MESSAGE') return createHeader('unencrypted', armor);

  const packets = readLeadingPackets(block?.packetBytes ?? bytes);
  const [firstPacket] = packets;
  if (firstPacket && isSessionKeyPacket(firstPacket)) {
    const header = parseEncryptionHeader(packets);
    return header ? { type: 'encrypted', armor, ...header } : createHeader('damaged', armor);
  }

  const type = getUnencryptedType(packets);
  const isDamagedArmor = type === 'notOpenPgp' && block?.label === 'MESSAGE';
  return createHeader(isDamagedArmor ? 'damaged' : type, armor);
}

/**
 * Classifies content by its first 4 KiB, or by up to `MAX_HEADER_BYTES` when the header is longer.
 * Data after that is not examined. It never throws.
 */
export function parseMessageHeader(bytes: Uint8Array): MessageHeader {
  const header = parseLeadingBytes(bytes.subarray(0, FIRST_READ_BYTES));
  if (header.type !== 'damaged' || bytes.length <= FIRST_READ_BYTES) return header;
  return parseLeadingBytes(bytes.subarray(0, MAX_HEADER_BYTES));
}

/** Reads 4 KiB of `path`, and up to `MAX_HEADER_BYTES` in all when the header is longer. */
export async function readMessageHeader(
  fileStore: Pick<FileStore, 'readBytes'>,
  path: string,
): Promise<MessageHeader> {
  const firstBytes = await fileStore.readBytes(path, { offset: 0, length: FIRST_READ_BYTES });
  const header = parseMessageHeader(firstBytes);
  if (header.type !== 'damaged' || firstBytes.length < FIRST_READ_BYTES) return header;

  const remainingBytes = await fileStore.readBytes(path, {
    offset: FIRST_READ_BYTES,
    length: MAX_HEADER_BYTES - FIRST_READ_BYTES,
  });
  return parseMessageHeader(Buffer.concat([firstBytes, remainingBytes]));
}

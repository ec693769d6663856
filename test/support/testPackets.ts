import { Buffer } from 'buffer';

import * as openpgp from 'openpgp';

import { toBytes } from '@dev/fakes/openKeychain/openPgpData';

const { packet: PACKET_TAGS } = openpgp.enums;
const FILLER = new Uint8Array(96).fill(0xab);

const DATA_PACKETS = {
  seipdV1: createPacket(PACKET_TAGS.symEncryptedIntegrityProtectedData, [1], FILLER),
  seipdV2: createPacket(PACKET_TAGS.symEncryptedIntegrityProtectedData, [2], FILLER),
  ocb: createPacket(PACKET_TAGS.aeadEncryptedData, [1], FILLER),
  legacy: createPacket(PACKET_TAGS.symmetricallyEncryptedData, FILLER),
};

type BytesSource = Uint8Array | number[] | string;

export function concatBytes(...parts: BytesSource[]): Uint8Array {
  return toBytes(Buffer.concat(parts.map((part) => Buffer.from(part))));
}

/** Encodes a packet with a five-byte length. */
export function createPacket(tag: number, ...bodyParts: BytesSource[]): Uint8Array {
  const body = concatBytes(...bodyParts);
  const length = Buffer.alloc(4);
  length.writeUInt32BE(body.length);
  return concatBytes([0xc0 | tag, 0xff], length, body);
}

export function createSessionKeyPacket(keyId: string): Uint8Array {
  const fields = [[3], Buffer.from(keyId, 'hex'), [openpgp.enums.publicKey.ecdh], FILLER];
  return createPacket(PACKET_TAGS.publicKeyEncryptedSessionKey, ...fields);
}

/** Returns a message with a valid header and filler data, for formats that openpgp.js cannot write. */
export function createSyntheticMessage(
  keyIds: string[],
  dataFormat: keyof typeof DATA_PACKETS = 'seipdV1',
): Uint8Array {
  return concatBytes(...keyIds.map(createSessionKeyPacket), DATA_PACKETS[dataFormat]);
}

export async function encryptWithPassphrase(
  config: openpgp.PartialConfig = {},
): Promise<Uint8Array> {
  return openpgp.encrypt({
    message: await openpgp.createMessage({ binary: toBytes('content') }),
    passwords: 'passphrase',
    format: 'binary',
    config: { s2kIterationCountByte: 0, ...config },
  });
}

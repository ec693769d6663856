import { Buffer } from 'buffer';
import * as openpgp from 'openpgp';

export type OpenPgpMessage = openpgp.Message<Uint8Array | string>;

export function formatKeyId(keyId: openpgp.KeyID): string {
  return keyId.toHex().toUpperCase();
}

/** Copies `data` into a plain `Uint8Array` of this realm, which openpgp.js checks by prototype. */
export function toBytes(data: Uint8Array | string): Uint8Array {
  return new Uint8Array(typeof data === 'string' ? Buffer.from(data) : data);
}

/** Bit 7 is set in the first byte of every binary packet. */
export function isBinary(bytes: Uint8Array): boolean {
  return (bytes[0] ?? 0) >= 0x80;
}

export function parseMessage(bytes: Uint8Array): Promise<OpenPgpMessage> {
  return isBinary(bytes)
    ? openpgp.readMessage({ binaryMessage: toBytes(bytes) })
    : openpgp.readMessage({ armoredMessage: Buffer.from(bytes).toString() });
}

function createStream<Chunk>(chunk: Chunk): ReadableStream<Chunk> {
  return new ReadableStream({
    start(controller) {
      controller.enqueue(chunk);
      controller.close();
    },
  });
}

export function parseMessageAsStream(bytes: Uint8Array) {
  return isBinary(bytes)
    ? openpgp.readMessage({ binaryMessage: createStream(toBytes(bytes)) })
    : openpgp.readMessage({ armoredMessage: createStream(Buffer.from(bytes).toString()) });
}

export function parseSignature(bytes: Uint8Array): Promise<openpgp.Signature> {
  return isBinary(bytes)
    ? openpgp.readSignature({ binarySignature: toBytes(bytes) })
    : openpgp.readSignature({ armoredSignature: Buffer.from(bytes).toString() });
}

export function parseKeys(bytes: Uint8Array): Promise<openpgp.Key[]> {
  return isBinary(bytes)
    ? openpgp.readKeys({ binaryKeys: toBytes(bytes) })
    : openpgp.readKeys({ armoredKeys: Buffer.from(bytes).toString() });
}

/** openpgp.js reports a failed check by rejecting. */
export async function isFulfilled(check: Promise<unknown>): Promise<boolean> {
  const [result] = await Promise.allSettled([check]);
  return result.status === 'fulfilled';
}

export async function encryptMessage(
  options: openpgp.EncryptOptions,
  armor: boolean,
): Promise<Uint8Array> {
  return toBytes(
    armor
      ? await openpgp.encrypt({ ...options, format: 'armored' })
      : await openpgp.encrypt({ ...options, format: 'binary' }),
  );
}

export async function signMessage(
  options: openpgp.SignOptions & { message: openpgp.Message<Uint8Array> },
  armor: boolean,
): Promise<Uint8Array> {
  return toBytes(
    armor
      ? await openpgp.sign({ ...options, format: 'armored' })
      : await openpgp.sign({ ...options, format: 'binary' }),
  );
}

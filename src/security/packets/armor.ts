import { Buffer } from 'buffer';

import { readUint } from './packet';

export const BYTE_ORDER_MARK_BYTES = 3;
const BYTE_ORDER_MARK = 0xefbbbf;

// Anchored, so that text which quotes an armored block is not armor.
const BEGIN_LINE = /^[ \t\r\n]{0,1024}-----BEGIN PGP ([A-Z ]{1,32})-----/;
const HEADER_LINE = /^[\w-]+:/;
const BASE64_LINE = /^[A-Za-z0-9+/]*={0,2}$/;

interface ArmoredBlock {
  /** The words after `BEGIN PGP`, such as `MESSAGE`. */
  label: string;
  /** Decoded up to the checksum, the end line, the first malformed line or the end of the input. */
  packetBytes: Uint8Array;
}

export function hasByteOrderMark(bytes: Uint8Array): boolean {
  return readUint(bytes, 0, BYTE_ORDER_MARK_BYTES) === BYTE_ORDER_MARK;
}

/** Decodes the ASCII armor that `bytes` starts with (RFC 9580, section 6.2), or returns null. */
export function decodeArmor(bytes: Uint8Array): ArmoredBlock | null {
  const textBytes = hasByteOrderMark(bytes) ? bytes.subarray(BYTE_ORDER_MARK_BYTES) : bytes;
  if (readUint(textBytes, 0) >= 0x80) return null;

  const text = Buffer.from(textBytes).toString('latin1');
  const [beginLine, label] = BEGIN_LINE.exec(text) ?? [];
  if (beginLine === undefined || label === undefined) return null;

  let base64 = '';
  for (const paddedLine of text.slice(beginLine.length).split('\n')) {
    const line = paddedLine.trim();
    if (base64 === '' && HEADER_LINE.test(line)) continue;
    if (!BASE64_LINE.test(line)) break;
    base64 += line;
  }
  return { label, packetBytes: Buffer.from(base64, 'base64') };
}

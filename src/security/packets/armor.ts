import { Buffer } from 'buffer';

import { readUint } from './packet';

export const BYTE_ORDER_MARK_BYTES = 3;
const BYTE_ORDER_MARK = 0xefbbbf;

// Text that quotes an armored block is plaintext, so nothing may precede or follow the block.
const BEGIN_LINE = /^[ \t\r\n]{0,1024}-----BEGIN PGP ([A-Z ]{1,32})-----/;
const TEXT_AFTER_END_LINE = /-----END PGP [A-Z ]{1,32}-----\s*\S/;
// The end line of a message, or what a truncated or zero-filled one ends with.
const MESSAGE_ENDING = /-----END PGP MESSAGE-----\s*$|^[A-Za-z0-9+/=\r\n]*(-[-A-Z ]{0,23})?\0*$/;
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

export function skipByteOrderMark(bytes: Uint8Array): Uint8Array {
  return hasByteOrderMark(bytes) ? bytes.slice(BYTE_ORDER_MARK_BYTES) : bytes;
}

/** False if `trailingBytes`, the last bytes of an armored message, show other content after it. */
export function isArmoredMessageEnding(trailingBytes: Uint8Array): boolean {
  return MESSAGE_ENDING.test(Buffer.from(trailingBytes).toString('latin1'));
}

/** Decodes the ASCII armor that `bytes` starts with (RFC 9580, section 6.2), or returns null. */
export function decodeArmor(bytes: Uint8Array): ArmoredBlock | null {
  const textBytes = skipByteOrderMark(bytes);
  // Binary packets and images are rejected without the conversion to text.
  if (readUint(textBytes, 0) >= 0x80) return null;

  const text = Buffer.from(textBytes).toString('latin1');
  const [beginLine, label] = BEGIN_LINE.exec(text) ?? [];
  if (beginLine === undefined || label === undefined) return null;
  if (label === 'MESSAGE' && TEXT_AFTER_END_LINE.test(text)) return null;

  let base64 = '';
  for (const paddedLine of text.slice(beginLine.length).split('\n')) {
    const line = paddedLine.trim();
    if (base64 === '' && HEADER_LINE.test(line)) continue;
    if (!BASE64_LINE.test(line)) break;
    base64 += line;
  }
  return { label, packetBytes: Buffer.from(base64, 'base64') };
}

import { Buffer } from 'buffer';

import { computeCrc32 } from './crc32';

const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';
/** The Info-ZIP Unicode Path field has a version byte and the CRC of `nameBytes` before its name. */
const UNICODE_PATH_PREFIX_BYTES = 5;

function decodeCp437(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF.charAt(byte - 0x80),
  ).join('');
}

/** A name without the UTF-8 flag is CP437 by the specification, but macOS writes UTF-8 there. */
export function decodeEntryName(
  nameBytes: Buffer,
  hasUtf8Flag: boolean,
  unicodePathField: Buffer | undefined,
): string {
  if (
    unicodePathField &&
    unicodePathField.length > UNICODE_PATH_PREFIX_BYTES &&
    unicodePathField.readUInt32LE(1) === computeCrc32(nameBytes)
  ) {
    return unicodePathField.toString('utf8', UNICODE_PATH_PREFIX_BYTES);
  }
  const utf8Name = nameBytes.toString('utf8');
  return hasUtf8Flag || Buffer.from(utf8Name).equals(nameBytes) ? utf8Name : decodeCp437(nameBytes);
}

import CRC32 from 'crc-32';

/** Returns the unsigned CRC-32 of `bytes`, continuing from the `previousCrc` of earlier bytes. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  return CRC32.buf(bytes, previousCrc) >>> 0;
}

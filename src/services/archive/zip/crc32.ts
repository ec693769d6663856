const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ REVERSED_POLYNOMIAL : crc >>> 1;
  return crc;
});

/** Returns the CRC-32 of `bytes`, continuing from the `previousCrc` of the bytes before them. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  let crc = ~previousCrc;
  for (let index = 0, { length } = bytes; index < length; index++) {
    crc = (crc >>> 8) ^ (CRC_TABLE[(crc ^ (bytes[index] ?? 0)) & 0xff] ?? 0);
  }
  return ~crc >>> 0;
}

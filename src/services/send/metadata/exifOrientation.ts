const TIFF_HEADER_BYTES = 8;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;

/** Reads the first directory of the EXIF data `tiff`. Truncated data does not count as upright. */
export function isExifUpright(tiff: Uint8Array): boolean {
  if (tiff.length < TIFF_HEADER_BYTES) return false;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.length) return false;

  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const offset = directoryOffset + 2 + index * ENTRY_BYTES;
    if (offset + ENTRY_BYTES > tiff.length) return false;
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      // Some cameras write 0 for "undefined".
      return view.getUint16(offset + ENTRY_VALUE_OFFSET, isLittleEndian) <= UPRIGHT_ORIENTATION;
    }
  }
  return true;
}

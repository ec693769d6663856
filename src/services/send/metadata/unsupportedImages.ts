import { Buffer } from 'buffer';

import type { FileStore } from '@/types/fileStore';
import type { FileEntry } from '@/types/files';
import { getMimeTypeFromName, splitContentName } from '@/utils/contentTypes';

// These formats can hold a position, and the app can neither parse nor convert them.
const EXTENSION =
  /^\.(tiff?|dng|3fr|arw|cr[23w]|iiq|mrw|nef|nrw|orf|pef|raf|rw[2l]|srw|x3f|jp2|jx[lr]|psd)$/i;
const SIGNATURES = [
  // TIFF, BigTIFF and the raw formats that are TIFF.
  /^(II[*+]\0|MM\0[*+])/,
  // Raw formats of Olympus, Panasonic, Canon, Fujifilm, Minolta and Sigma.
  /^(IIR[OS]|MMOR|IIU\0|II.{4}HEAPCCDR|.{4}ftypcrx |FUJIFILMCCD|\0MRM|FOVb)/s,
  // JPEG 2000, JPEG XL, JPEG XR and Photoshop.
  /^(\0\0\0\x0c(jP {2}|JXL )|II\xbc|8BPS\0)/,
];
const SIGNATURE_BYTES = 16;

export function hasUnsupportedImageName({ kind, name }: FileEntry): boolean {
  return kind === 'document' && EXTENSION.test(splitContentName(name).extension);
}

export async function isUnsupportedImage(fileStore: FileStore, path: string): Promise<boolean> {
  const bytes = await fileStore.readBytes(path, { offset: 0, length: SIGNATURE_BYTES });
  const text = Buffer.from(bytes).toString('latin1');
  return SIGNATURES.some((signature) => signature.test(text));
}

/** True also for a document whose name gives no type, because only decryption shows its content. */
export function mayBeImage({ kind, name }: FileEntry): boolean {
  if (kind !== 'document') return kind === 'photo';
  return getMimeTypeFromName(name)?.startsWith('image/') ?? true;
}

import { Buffer } from 'buffer';

import { DOCUMENT_MIME_TYPES } from '@/constants/documentMimeTypes';
import type { FileKind } from '@/types/files';

import { getInnerFileName, parseFileName } from './fileNames';

export interface ContentType {
  kind: FileKind;
  mimeType: string;
  /** With its dot. Empty for unknown content whose name has no extension. */
  extension: string;
}

interface KnownFormat {
  kind: FileKind;
  mimeType: string;
  extensions: [string, ...string[]];
  /** Matches the leading bytes, decoded as Latin-1. */
  signature: RegExp;
}

export const CONTENT_SIGNATURE_BYTES = 512;
export const GENERIC_MIME_TYPE = 'application/octet-stream';
export const PDF_MIME_TYPE = 'application/pdf';

const PDF_SIGNATURE = /^(\xef\xbb\xbf)?\s*%PDF-/;
const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x1a]/;

// Browsers and mail apps number a copy before the last extension, or append another extension.
const SAVED_NAME =
  /^(.+?)(\.[a-z\d]+)( ?\(\d+\)|-\d+)?(?:\.(?:asc|gpg|pgp)(?:\.txt|\.bin|\.\d+| ?\(\d+\))?)?$/i;

function createPhotoFormat(
  mimeType: string,
  extensions: KnownFormat['extensions'],
  signature: RegExp,
): KnownFormat {
  return { kind: 'photo', mimeType, extensions, signature };
}

const KNOWN_FORMATS: KnownFormat[] = [
  createPhotoFormat('image/jpeg', ['.jpg', '.jpeg', '.jfif'], /^\xff\xd8/),
  createPhotoFormat('image/png', ['.png'], /^\x89PNG/),
  createPhotoFormat('image/gif', ['.gif'], /^GIF8[79]a/),
  createPhotoFormat('image/bmp', ['.bmp'], /^BM.{4}\0{4}/s),
  createPhotoFormat('image/webp', ['.webp'], /^RIFF.{4}WEBP/s),
  createPhotoFormat('image/avif', ['.avif'], /^.{4}ftyp(avi[fs]|mif1.{4,20}avif)/s),
  createPhotoFormat('image/heic', ['.heic', '.heif'], /^.{4}ftyp(he[iv][cx]|m[is]f1)/s),
  { kind: 'document', mimeType: PDF_MIME_TYPE, extensions: ['.pdf'], signature: PDF_SIGNATURE },
  { kind: 'zip', mimeType: 'application/zip', extensions: ['.zip'], signature: ZIP_SIGNATURE },
];

const TEXT_TYPE: ContentType = { kind: 'note', mimeType: 'text/plain', extension: '.txt' };

function findFormat(extension: string): Pick<ContentType, 'kind' | 'mimeType'> | undefined {
  if (extension === TEXT_TYPE.extension) return TEXT_TYPE;
  return KNOWN_FORMATS.find(({ extensions }) => extensions.includes(extension));
}

function findMimeType(extension: string): string | undefined {
  return findFormat(extension)?.mimeType ?? DOCUMENT_MIME_TYPES.get(extension);
}

function hasInnerExtension(fileName: string, extension: string): boolean {
  return parseFileName(fileName).innerExtension.toLowerCase() === extension;
}

/** Gives `.jpg` as the extension of `a.jpg.gpg`, and of `a.jpg (1).gpg` and `a.jpg.gpg.txt` too. */
export function splitContentName(fileName: string): { stem: string; extension: string } {
  const [, savedStem = '', extension = '', copyNumber = ''] = SAVED_NAME.exec(fileName) ?? [];
  if (findMimeType(extension.toLowerCase())) return { stem: savedStem + copyNumber, extension };
  const { stem, innerExtension } = parseFileName(fileName);
  return { stem, extension: innerExtension };
}

/** Identifies plaintext by its leading bytes. `fileName` decides only where they are ambiguous. */
export function detectContentType(leadingBytes: Uint8Array, fileName: string): ContentType {
  const text = Buffer.from(leadingBytes.subarray(0, CONTENT_SIGNATURE_BYTES)).toString('latin1');
  const extension = splitContentName(fileName).extension.toLowerCase();
  const documentMimeType = DOCUMENT_MIME_TYPES.get(extension);
  const format = KNOWN_FORMATS.find(({ signature }) => signature.test(text));
  const isText = !BINARY_CHARACTER.test(text);

  // A note may begin with the signature of another format, such as `%PDF-`.
  if (isText && hasInnerExtension(fileName, TEXT_TYPE.extension)) return TEXT_TYPE;
  if (format && !(format.kind === 'zip' && documentMimeType?.startsWith('application/'))) {
    const { kind, mimeType, extensions } = format;
    return {
      kind,
      mimeType,
      extension: extensions.includes(extension) ? extension : extensions[0],
    };
  }
  if (isText && ['', TEXT_TYPE.extension].includes(extension)) return TEXT_TYPE;
  return { kind: 'document', mimeType: documentMimeType ?? GENERIC_MIME_TYPE, extension };
}

/** Returns the kind of an encrypted file until its first decryption shows the content. */
export function getKindFromName(fileName: string): FileKind {
  return findFormat(splitContentName(fileName).extension.toLowerCase())?.kind ?? 'document';
}

export function getMimeTypeFromName(fileName: string): string | undefined {
  return findMimeType(splitContentName(fileName).extension.toLowerCase());
}

/** Returns `fileName` with the extension of its content and without an OpenPGP extension. */
export function getContentName(fileName: string, contentType: ContentType): string {
  if (hasInnerExtension(fileName, contentType.extension)) return getInnerFileName(fileName);
  const { stem, extension } = splitContentName(fileName);
  // A suffix that names no known format, as in `Lease.v2`, is part of the title.
  const title = findMimeType(extension.toLowerCase()) ? stem : stem + extension;
  return title + contentType.extension;
}

import { Buffer } from 'buffer';

import type { FileKind } from '@/types/files';

import { parseFileName } from './fileNames';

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

const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x1a]/;

const KNOWN_FORMATS: KnownFormat[] = [
  { kind: 'photo', mimeType: 'image/jpeg', extensions: ['.jpg', '.jpeg'], signature: /^\xff\xd8/ },
  { kind: 'photo', mimeType: 'image/png', extensions: ['.png'], signature: /^\x89PNG/ },
  { kind: 'photo', mimeType: 'image/gif', extensions: ['.gif'], signature: /^GIF8[79]a/ },
  { kind: 'photo', mimeType: 'image/webp', extensions: ['.webp'], signature: /^RIFF.{4}WEBP/s },
  { kind: 'photo', mimeType: 'image/heic', extensions: ['.heic'], signature: /^.{4}ftyphei[cx]/s },
  { kind: 'document', mimeType: 'application/pdf', extensions: ['.pdf'], signature: /^\s*%PDF-/ },
  { kind: 'zip', mimeType: 'application/zip', extensions: ['.zip'], signature: ZIP_SIGNATURE },
];

// Formats that only the name identifies. Most of them are ZIP containers.
const DOCUMENT_MIME_TYPES = new Map([
  ['.csv', 'text/csv'],
  ['.doc', 'application/msword'],
  ['.docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['.epub', 'application/epub+zip'],
  ['.odp', 'application/vnd.oasis.opendocument.presentation'],
  ['.ods', 'application/vnd.oasis.opendocument.spreadsheet'],
  ['.odt', 'application/vnd.oasis.opendocument.text'],
  ['.pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation'],
  ['.rtf', 'application/rtf'],
  ['.xls', 'application/vnd.ms-excel'],
  ['.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
]);

const TEXT_TYPE: ContentType = { kind: 'note', mimeType: 'text/plain', extension: '.txt' };

function getInnerExtension(fileName: string): string {
  return parseFileName(fileName).innerExtension.toLowerCase();
}

/** Identifies plaintext by its leading bytes. `fileName` decides only where they are ambiguous. */
export function detectContentType(leadingBytes: Uint8Array, fileName: string): ContentType {
  const text = Buffer.from(leadingBytes.subarray(0, CONTENT_SIGNATURE_BYTES)).toString('latin1');
  const extension = getInnerExtension(fileName);
  const documentMimeType = DOCUMENT_MIME_TYPES.get(extension);
  const format = KNOWN_FORMATS.find(({ signature }) => signature.test(text));
  const isText = !BINARY_CHARACTER.test(text);

  // A note may begin with the signature of another format, such as `%PDF-`.
  if (isText && extension === TEXT_TYPE.extension) return TEXT_TYPE;
  if (format && !(format.kind === 'zip' && documentMimeType)) {
    const { kind, mimeType, extensions } = format;
    return {
      kind,
      mimeType,
      extension: extensions.includes(extension) ? extension : extensions[0],
    };
  }
  if (isText && extension === '') return TEXT_TYPE;
  return { kind: 'document', mimeType: documentMimeType ?? GENERIC_MIME_TYPE, extension };
}

/** Returns the kind of an encrypted file until its first decryption shows the content. */
export function getKindFromName(fileName: string): FileKind {
  const extension = getInnerExtension(fileName);
  if (extension === TEXT_TYPE.extension) return 'note';
  return KNOWN_FORMATS.find(({ extensions }) => extensions.includes(extension))?.kind ?? 'document';
}

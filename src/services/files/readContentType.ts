import type { FileStore } from '@/types/fileStore';
import {
  CONTENT_SIGNATURE_BYTES,
  detectContentType,
  GENERIC_MIME_TYPE,
  type ContentType,
} from '@/utils/contentTypes';

export async function readContentType(
  fileStore: FileStore,
  plaintextPath: string,
  fileName: string,
): Promise<ContentType> {
  const range = { offset: 0, length: CONTENT_SIGNATURE_BYTES };
  return detectContentType(await fileStore.readBytes(plaintextPath, range), fileName);
}

/** True if the leading bytes alone identify an image, a PDF or a ZIP. */
export async function hasKnownFormat(fileStore: FileStore, path: string): Promise<boolean> {
  const { kind, mimeType } = await readContentType(fileStore, path, '');
  return kind !== 'note' && mimeType !== GENERIC_MIME_TYPE;
}

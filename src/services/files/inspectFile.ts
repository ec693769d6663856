import type { FileStore } from '@/types/fileStore';
import type { FileProperties } from '@/types/files';
import {
  CONTENT_SIGNATURE_BYTES,
  detectContentType,
  getKindFromName,
  type ContentType,
} from '@/utils/contentTypes';

import { isPlaintextFreeZip } from '../archive/isPlaintextFreeZip';
import { openFileSource } from './byteSource';
import { inspectOpenPgpContent, type InspectionDepth } from './inspectOpenPgpContent';

export async function readContentType(
  fileStore: FileStore,
  plaintextPath: string,
  fileName: string,
): Promise<ContentType> {
  const range = { offset: 0, length: CONTENT_SIGNATURE_BYTES };
  return detectContentType(await fileStore.readBytes(plaintextPath, range), fileName);
}

export function inspectOpenPgpFile(
  fileStore: FileStore,
  path: string,
  depth: InspectionDepth = 'ends',
) {
  return inspectOpenPgpContent(
    (length) => fileStore.readBytes(path, { offset: 0, length }),
    () => openFileSource(fileStore, path),
    depth,
  );
}

/** Classifies the file at `path`, to be listed as `fileName`, with range reads only. */
export async function inspectFile(
  fileStore: FileStore,
  path: string,
  fileName: string,
  depth: InspectionDepth = 'whole',
): Promise<FileProperties> {
  const { type, armor, recipientKeyIds, isPlaintextFree } = await inspectOpenPgpFile(
    fileStore,
    path,
    depth,
  );
  const encrypted = type === 'encrypted';
  const properties = { armor, recipientKeyIds, encrypted, containsPlaintext: !isPlaintextFree };

  switch (type) {
    case 'encrypted':
    case 'unencrypted':
    case 'damaged':
      return { ...properties, kind: getKindFromName(fileName) };
    case 'detachedSignature':
    case 'publicKey':
    case 'secretKey':
    case 'empty':
      return { ...properties, kind: 'document' };
    case 'notOpenPgp': {
      const { kind } = await readContentType(fileStore, path, fileName);
      const containsPlaintext =
        kind !== 'zip' || !(await isPlaintextFreeZip(fileStore, path, depth));
      return { ...properties, kind, containsPlaintext };
    }
  }
}

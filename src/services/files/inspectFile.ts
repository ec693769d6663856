import { readMessageHeader } from '@/security/packets/messageHeader';
import type { FileStore } from '@/types/fileStore';
import type { FileProperties } from '@/types/files';
import {
  CONTENT_SIGNATURE_BYTES,
  detectContentType,
  getKindFromName,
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

/** Classifies the file at `path`, to be listed as `fileName`, from its leading bytes. */
export async function inspectFile(
  fileStore: FileStore,
  path: string,
  fileName: string,
): Promise<FileProperties> {
  const { type, armor, recipientKeyIds } = await readMessageHeader(fileStore, path);
  const properties = { armor, recipientKeyIds, encrypted: false, containsPlaintext: false };

  switch (type) {
    case 'encrypted':
      return { ...properties, kind: getKindFromName(fileName), encrypted: true };
    case 'unencrypted':
      return { ...properties, kind: getKindFromName(fileName), containsPlaintext: true };
    case 'damaged': {
      // Without one whole recipient packet, the start may resemble OpenPGP only by chance.
      const encrypted = recipientKeyIds.length > 0;
      const kind = getKindFromName(fileName);
      return { ...properties, kind, encrypted, containsPlaintext: !encrypted };
    }
    case 'detachedSignature':
    case 'publicKey':
    case 'empty':
      return { ...properties, kind: 'document' };
    case 'secretKey':
      return { ...properties, kind: 'document', containsPlaintext: true };
    case 'notOpenPgp': {
      const { kind } = await readContentType(fileStore, path, fileName);
      return { ...properties, kind, containsPlaintext: true };
    }
  }
}

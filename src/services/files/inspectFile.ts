import type { FileStore } from '@/types/fileStore';
import type { FileEntry, FileProperties } from '@/types/files';
import { getKindFromName } from '@/utils/contentTypes';
import { parseFileName } from '@/utils/fileNames';

import { isPlaintextFreeZip } from '../archive/isPlaintextFreeZip';
import { readArmoredBlockHeader } from './armoredBlock';
import { openFileSource } from './byteSource';
import { inspectOpenPgpContent, type InspectionDepth } from './inspectOpenPgpContent';
import { hasKnownFormat, readContentType } from './readContentType';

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

/** Describes a text, such as a saved mail, that holds the encrypted message that `fileName` claims. */
async function inspectMessageInText(
  fileStore: FileStore,
  path: string,
  fileName: string,
): Promise<FileProperties | null> {
  if (parseFileName(fileName).pgpExtension === '') return null;
  if (await hasKnownFormat(fileStore, path)) return null;
  const header = await readArmoredBlockHeader(fileStore, path);
  if (header.type !== 'encrypted') return null;
  const { armor, recipientKeyIds } = header;
  const kind = getKindFromName(fileName);
  return { armor, recipientKeyIds, kind, encrypted: true, containsPlaintext: true };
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
      const messageProperties = await inspectMessageInText(fileStore, path, fileName);
      if (messageProperties) return messageProperties;
      const { kind } = await readContentType(fileStore, path, fileName);
      const containsPlaintext =
        kind !== 'zip' || !(await isPlaintextFreeZip(fileStore, path, depth));
      return { ...properties, kind, containsPlaintext };
    }
  }
}

/** True for a message in a text. It reads the file, because a 0.1.0 row lists it as not encrypted. */
export async function hasSurroundingText(
  fileStore: FileStore,
  { path, name, containsPlaintext }: FileEntry,
): Promise<boolean> {
  return (
    containsPlaintext &&
    (await inspectMessageInText(fileStore, path, name)) !== null &&
    (await inspectOpenPgpFile(fileStore, path)).type === 'notOpenPgp'
  );
}

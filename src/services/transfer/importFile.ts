import type { MessageHeader } from '@/security/packets/messageHeader';
import { readArmoredBlock } from '@/services/files/armoredBlock';
import { AttachmentNameMap } from '@/services/files/attachments';
import { inspectOpenPgpFile } from '@/services/files/inspectFile';
import { hasKnownFormat } from '@/services/files/readContentType';
import { readPublicKeyBytes } from '@/services/keys/importPublicKey';
import type { CryptoDependencies, Services } from '@/services/Services';
import type { ExternalFile } from '@/types/documents';
import type { FileStore } from '@/types/fileStore';
import { isSignatureName, normalizeSignatureName } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { getInnerFileName, parseFileName } from '@/utils/fileNames';
import { sanitizeFileName } from '@/utils/nameRules';

import { assertFileFits, getMaxFileBytes } from '../storage/freeSpace';
import { storeContent, type ImportSource, type StoredContent } from './storeContent';

export type ImportDependencies = CryptoDependencies & Pick<Services, 'documentStore'>;

export interface ImportedFile extends StoredContent {
  type: 'file';
  /** True for a signed-only message, of which only the content is stored. */
  isSignatureDropped: boolean;
  /** True for an armored block that was stored without the text around it. */
  isTextDropped: boolean;
}

/** A public key is not stored. The caller offers it to the key manager. */
export interface ImportedPublicKey {
  type: 'publicKey';
  name: string;
  keyBytes: Uint8Array;
}

export type ImportResult = ImportedFile | ImportedPublicKey;

async function assertImportable(
  fileStore: FileStore,
  { sourcePath, name }: ImportSource,
  type: MessageHeader['type'],
): Promise<void> {
  const message = `file cannot be imported (type=${type}, name=${name})`;
  if (type === 'empty') throw new AppError('fileEmpty', message);
  if (type === 'secretKey') throw new AppError('importSecretKey', message);

  // Encrypting a failed download would make it look like the file that the user expected.
  if (parseFileName(name).pgpExtension === '') return;
  if (type === 'damaged') throw new AppError('fileDamaged', message);
  if (type === 'notOpenPgp' && !(await hasKnownFormat(fileStore, sourcePath))) {
    throw new AppError('importNotOpenPgp', message);
  }
}

/**
 * Stores the content of a message that is signed or compressed but not encrypted. The key manager
 * cannot move a signature into a new message, and a nested message would not open as its content.
 */
function storeUnencryptedMessage(
  dependencies: ImportDependencies,
  { sourcePath, directoryId, name }: ImportSource,
): Promise<StoredContent & Pick<ImportedFile, 'isSignatureDropped'>> {
  const { fileStore, keyService, plaintextStore } = dependencies;
  return plaintextStore.withWorkingFile(async (outputPath) => {
    const { signature } = await keyService.decryptData({
      input: { path: sourcePath },
      outputPath,
      maxOutputBytes: await getMaxFileBytes(dependencies, directoryId),
      ownerKeys: null,
    });
    if (signature.status === 'invalid') {
      throw new AppError('importSignatureInvalid', `signature is invalid (name=${name})`);
    }
    const content = { sourcePath: outputPath, directoryId, name: getInnerFileName(name) };
    const { type } = await inspectOpenPgpFile(fileStore, outputPath);
    await assertImportable(fileStore, content, type);
    const stored = await storeContent(dependencies, content);
    return { ...stored, isSignatureDropped: signature.status !== 'none' };
  });
}

/** Classifies the working file `path`, after removing any text around the armor that `name` claims. */
async function prepareSource(fileStore: FileStore, path: string, name: string) {
  const { type } = await inspectOpenPgpFile(fileStore, path);
  const mayHaveBlock =
    (type === 'notOpenPgp' || type === 'damaged') &&
    (parseFileName(name).pgpExtension !== '' || isSignatureName(name)) &&
    !(await hasKnownFormat(fileStore, path));
  const block = mayHaveBlock ? await readArmoredBlock(fileStore, path) : null;
  if (!block) return { type, isTextDropped: false };
  await fileStore.writeBytes(path, block);
  return {
    type: (await inspectOpenPgpFile(fileStore, path)).type,
    isTextDropped: type === 'notOpenPgp',
  };
}

/**
 * Copies a file of another app into a directory. Its content, not its name, decides whether it is
 * encrypted on the way. Imports that share a `nameMap` keep their notes and signatures attached.
 */
export async function importFile(
  dependencies: ImportDependencies,
  externalFile: ExternalFile,
  directoryId: string,
  nameMap = new AttachmentNameMap(),
): Promise<ImportResult> {
  const { documentStore, fileStore, plaintextStore } = dependencies;
  await assertFileFits(dependencies, directoryId, externalFile.sizeBytes ?? 0);

  return plaintextStore.withWorkingFile(async (sourcePath) => {
    await documentStore.copyToPath(externalFile.uri, sourcePath);
    const validName = sanitizeFileName(externalFile.name);
    const { type, isTextDropped } = await prepareSource(fileStore, sourcePath, validName);
    const name = type === 'detachedSignature' ? normalizeSignatureName(validName) : validName;
    if (type === 'publicKey') {
      return { type, name, keyBytes: await readPublicKeyBytes(fileStore, sourcePath) };
    }

    const source = { sourcePath, directoryId, name: nameMap.resolveName(name) };
    await assertImportable(fileStore, source, type);
    const stored =
      type === 'unencrypted'
        ? await storeUnencryptedMessage(dependencies, source)
        : await storeContent(dependencies, source);
    nameMap.recordStoredName(name, stored.file.name);
    return { type: 'file', isSignatureDropped: false, isTextDropped, ...stored };
  });
}

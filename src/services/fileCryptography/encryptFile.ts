import { getDirectory } from '@/database/directories';
import { findFilesByName, getFile } from '@/database/files/fileLookups';
import type { FileEntry } from '@/types/files';
import {
  getNewAttachmentName,
  getSignatureNames,
  normalizeSignatureName,
  SIGNATURE_SUFFIX,
} from '@/utils/attachmentNames';
import { AppError, hasErrorCode } from '@/utils/errors';
import { getInnerFileName } from '@/utils/fileNames';
import { foldCase } from '@/utils/text';

import { addEncryptedFile } from '../files/addEncryptedFile';
import { addFile } from '../files/addFile';
import { listNotes, listSignatures } from '../files/attachments';
import { deleteFile } from '../files/deleteFile';
import { relocateFiles } from '../files/moveFile';
import { getOwnerKeyIds } from '../keys/keyLookup';
import type { CryptoDependencies, StorageDependencies } from '../Services';
import { getOwnerEncryptOptions } from '../settings/encryptOptions';
import { assertNotInvalid, withFileContent } from '../verification/fileContent';
import { assertUnchanged } from '../verification/fileHashes';
import type { Loss } from './losses';
import { hasOtherContent } from './otherContent';
import { planReencryption } from './planReencryption';

export interface Encryption {
  /** The plaintext file, with the hash that it had when it was encrypted. */
  original: FileEntry;
  encryptedFile: FileEntry;
  /** What is lost if `original` is deleted: the signatures of a message, and any text around it. */
  losses: Loss[];
}

/** The key manager reads `source` after any prompt, so it may have signed unchecked content. */
async function discardIfSourceChanged(
  dependencies: StorageDependencies,
  source: FileEntry,
  target: FileEntry,
): Promise<void> {
  try {
    await assertUnchanged(dependencies.fileStore, source);
  } catch (error) {
    // If `source` has vanished, `target` is the only copy and stays.
    if (hasErrorCode(error, 'fileChanged')) {
      await deleteFile(dependencies, target.id, { includeNotes: false });
    }
    throw error;
  }
}

function moveNotes(dependencies: StorageDependencies, source: FileEntry, target: FileEntry) {
  const { database, withStorageLock } = dependencies;
  return withStorageLock(async () => {
    const directory = await getDirectory(database, target.directoryId);
    const notes = await listNotes(database, source);
    await relocateFiles(dependencies, notes, directory, ({ name }) =>
      getNewAttachmentName(name, source.name, target.name),
    );
  });
}

/** `a.jpg.sig` covers the content of `a.jpg.asc` too, so only `a (2).jpg.asc` needs a copy. */
async function copySignature(
  dependencies: StorageDependencies,
  { path, modifiedAt }: FileEntry,
  { directoryId, name: targetName }: FileEntry,
): Promise<void> {
  const [, name] = getSignatureNames(targetName);
  if ((await findFilesByName(dependencies.database, directoryId, [name])).length > 0) return;
  await addFile(dependencies, { sourcePath: path, directoryId, name, modifiedAt });
}

/** The owner's signature is not added to someone else's, whose name it would hide. */
function shouldSign(dependencies: CryptoDependencies, { signerKeyId, sigStatus }: FileEntry) {
  if (signerKeyId === null) return dependencies.settingsStore.getSettings().signByDefault;
  return sigStatus === 'valid' && getOwnerKeyIds(dependencies).includes(signerKeyId);
}

/** A ZIP of ciphertext counts too, because the names of its entries are readable. */
export function isEncryptable({ containsPlaintext, encrypted, kind }: FileEntry): boolean {
  return containsPlaintext || (kind === 'zip' && !encrypted);
}

/** Writes the ciphertext of a plaintext file beside it, with its notes, signature and date. */
export function encryptFile(
  dependencies: CryptoDependencies,
  fileId: string,
  recipientKeyIds: string[],
): Promise<Encryption> {
  const { database, fileStore, settingsStore, thumbnailCache } = dependencies;
  return withFileContent(dependencies, fileId, async (content) => {
    const { file: original, contentPath, decryption } = content;
    assertNotInvalid(content);
    if (!isEncryptable(original)) {
      throw new AppError(
        'fileAlreadyEncrypted',
        `file needs no encryption (path=${original.path})`,
      );
    }
    const losses = decryption ? (await planReencryption(dependencies, content)).losses : [];
    if (decryption && (await hasOtherContent(fileStore, original))) {
      losses.push({ type: 'surroundingText' });
    }
    const innerFileName = decryption ? getInnerFileName(original.name) : original.name;
    const contentSignature = (await listSignatures(dependencies, original)).find(
      ({ name }) =>
        foldCase(normalizeSignatureName(name)) === foldCase(innerFileName + SIGNATURE_SUFFIX),
    );

    const sign = shouldSign(dependencies, original);
    const file = await addEncryptedFile(dependencies, {
      input: { path: contentPath },
      innerFileName,
      encryptOptions: { ...getOwnerEncryptOptions(settingsStore), recipientKeyIds, sign },
      directoryId: original.directoryId,
      capturedAt: original.capturedAt,
      modifiedAt: original.modifiedAt,
      attachmentNames: contentSignature && [normalizeSignatureName(contentSignature.name)],
    });
    if (!decryption) await discardIfSourceChanged(dependencies, original, file);
    await moveNotes(dependencies, original, file);
    if (contentSignature) await copySignature(dependencies, contentSignature, file);
    if (file.kind === 'photo') await thumbnailCache.ensureThumbnail(file, contentPath);
    return { original, encryptedFile: await getFile(database, file.id), losses };
  });
}

import { MAX_HEADER_BYTES } from '@/constants/limits';
import type { DataInput } from '@/security/KeyService';
import type { FileEntry } from '@/types/files';
import type { SignatureResult } from '@/types/keys';
import { isSignatureName, SIGNATURE_SUFFIX } from '@/utils/attachmentNames';
import { ignoreErrorCodes } from '@/utils/errors';
import { foldCase } from '@/utils/text';

import { listSignatures } from '../files/attachments';
import { deleteFile } from '../files/deleteFile';
import type { Services, StorageDependencies } from '../Services';

export interface DetachedSignature extends SignatureResult {
  signatureFile: FileEntry;
}

/** Verifies each signature of `file`. One over the decrypted content is skipped if `content` is null. */
export async function verifyDetachedSignatures(
  { database, fileStore, keyService }: Pick<Services, 'database' | 'fileStore' | 'keyService'>,
  file: FileEntry,
  content: DataInput | null,
): Promise<DetachedSignature[]> {
  const signatures: DetachedSignature[] = [];
  for (const signatureFile of await listSignatures({ database, fileStore }, file)) {
    const { name, path } = signatureFile;
    const coversStoredBytes =
      !isSignatureName(name) || foldCase(name) === foldCase(file.name + SIGNATURE_SUFFIX);
    const input = coversStoredBytes ? { path: file.path } : content;
    if (!input) continue;
    const range = { offset: 0, length: MAX_HEADER_BYTES };
    // Another app may have deleted it since the last scan.
    const signature = await ignoreErrorCodes(fileStore.readBytes(path, range), 'fileNotFound');
    if (!signature) continue;
    const request = { input, signature, allowPrompt: false };
    signatures.push({ ...(await keyService.verifyDetachedSignature(request)), signatureFile });
  }
  return signatures;
}

/** Call after the replacement, so that a failed one keeps the signatures. */
export async function deleteStaleSignatures(
  dependencies: StorageDependencies,
  staleSignatureIds: string[],
): Promise<void> {
  for (const id of staleSignatureIds) await deleteFile(dependencies, id, { includeNotes: false });
}

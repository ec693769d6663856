import type { FileEntry } from '@/types/files';
import { SIGNATURE_SUFFIX } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';

import { addFile } from '../files/addFile';
import { deleteFile } from '../files/deleteFile';
import { replaceFile } from '../files/replaceFile';
import { withStagingFile } from '../files/staging';
import { reconcileFiles, refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies } from '../Services';
import { verifyDetachedSignatures } from '../verification/detachedSignatures';
import { assertNotInvalid } from '../verification/fileContent';
import { assertUnchanged } from '../verification/fileHashes';
import { verifyFile } from '../verification/verifyFile';
import { listSignatureLosses, type ConfirmLosses } from './losses';
import { isValidSignatureBy, reencryptFile, type ChangeOutcome } from './reencryptFile';

/** A signature attaches by its exact name, so one that was sanitized or numbered is removed. */
async function addSignatureFile(
  dependencies: CryptoDependencies,
  attachmentTarget: FileEntry,
  sourcePath: string,
): Promise<void> {
  const { directoryId } = attachmentTarget;
  const name = attachmentTarget.name + SIGNATURE_SUFFIX;
  const signatureFile = await addFile(dependencies, {
    sourcePath,
    directoryId,
    name,
    attachmentTarget,
  });
  if (signatureFile.name === name) return;
  await deleteFile(dependencies, signatureFile.id, { includeNotes: false });
  throw new AppError('signatureNameUnusable', `signature name is invalid or taken (name=${name})`);
}

async function writeDetachedSignature(
  dependencies: CryptoDependencies,
  { id, directoryId, name }: FileEntry,
  confirmLosses: ConfirmLosses,
): Promise<ChangeOutcome> {
  const { fileStore, keyService, settingsStore } = dependencies;
  const { ownKeyId, armor } = settingsStore.getSettings();
  await reconcileFiles(dependencies, directoryId, [name + SIGNATURE_SUFFIX]);
  const { file } = await verifyFile(dependencies, id);
  assertNotInvalid({ file });

  const [existing] = await verifyDetachedSignatures(dependencies, file, null);
  if (isValidSignatureBy(ownKeyId, existing)) return 'unchanged';
  const losses = await listSignatureLosses(dependencies, existing ? [existing] : []);
  if (losses.length > 0 && !(await confirmLosses(file, losses))) return 'declined';

  const request = { input: { path: file.path }, ownerKeyId: ownKeyId, armor };
  const signature = await keyService.createDetachedSignature(request);
  await assertUnchanged(fileStore, file);
  await withStagingFile(dependencies, async (sourcePath) => {
    await fileStore.writeBytes(sourcePath, signature);
    if (!existing) return addSignatureFile(dependencies, file, sourcePath);
    await replaceFile(dependencies, existing.signatureFile, { sourcePath, hasSameContent: false });
  });
  await verifyFile(dependencies, id);
  return 'changed';
}

/** Embeds the owner's signature in an encrypted file, and writes `<name>.sig` for any other. */
export async function signFile(
  dependencies: CryptoDependencies,
  fileId: string,
  confirmLosses: ConfirmLosses,
): Promise<ChangeOutcome> {
  const file = await refreshFile(dependencies, fileId);
  return file.encrypted
    ? reencryptFile(dependencies, fileId, { addSignature: true, confirmLosses })
    : writeDetachedSignature(dependencies, file, confirmLosses);
}

import { MAX_NOTE_BYTES } from '@/constants/limits';
import { getFile } from '@/database/files/fileLookups';
import type { DataInput, EncryptOptions } from '@/security/KeyService';
import type { SignatureResult } from '@/types/keys';
import { AppError, ignoreErrorCodes } from '@/utils/errors';
import { getInnerFileName } from '@/utils/fileNames';

import { replaceFile } from '../files/replaceFile';
import { getWrittenSignatureState } from '../files/signatureStates';
import { withStagingFile } from '../files/staging';
import { listOwnerKeys } from '../keys/keyLookup';
import type { CryptoDependencies } from '../Services';
import type { FileCheck } from '../verification/checkFile';
import { deleteStaleSignatures } from '../verification/detachedSignatures';
import { assertNotInvalid, readFileBytes, withFileContent } from '../verification/fileContent';
import type { ConfirmLosses } from './losses';
import { assertSingleMessage } from './otherContent';
import { planReencryption, type ReencryptionPlan } from './planReencryption';

/** `unchanged`: the file was already as requested. `declined`: the user refused a loss. */
export type ChangeOutcome = 'changed' | 'unchanged' | 'declined';

interface ReencryptOptions {
  /** Primary key IDs besides the owner's. By default the file keeps its recipients. */
  recipientKeyIds?: string[];
  /** Also signs content that the owner had not signed. */
  addSignature?: boolean;
  confirmLosses: ConfirmLosses;
}

interface DecryptedFile extends FileCheck {
  input: DataInput;
}

export function isValidSignatureBy(keyId: string, signature: SignatureResult | undefined): boolean {
  return signature?.status === 'valid' && signature.signerKeyId === keyId;
}

export function assertEncrypted({ file, decryption }: FileCheck): void {
  if (!decryption || decryption.encryption === 'none') {
    throw new AppError('fileNotEncrypted', `file is not encrypted (path=${file.path})`);
  }
}

function hasExactRecipients(plan: ReencryptionPlan, keyIds: string[]): boolean {
  return (
    plan.losses.every(({ type }) => type === 'signature') &&
    plan.recipientKeyIds.length === keyIds.length &&
    plan.recipientKeyIds.every((keyId) => keyIds.includes(keyId))
  );
}

/** Encryption needs only a public key, so the owner's secret key is tried before the replacement. */
function replaceWithVerifiedCiphertext(
  dependencies: CryptoDependencies,
  { file, input }: DecryptedFile,
  { staleSignatureIds }: ReencryptionPlan,
  encryptOptions: EncryptOptions,
): Promise<void> {
  const { keyService } = dependencies;
  const request = { input, innerFileName: getInnerFileName(file.name) };
  return withStagingFile(dependencies, async (path) => {
    await keyService.encryptData({ ...encryptOptions, ...request, outputPath: path });
    await keyService.decryptData({ input: { path }, ownerKeys: await listOwnerKeys(dependencies) });
    const signature = getWrittenSignatureState(encryptOptions);
    await replaceFile(dependencies, file, {
      sourcePath: path,
      signature,
      hasSameContent: true,
      staleSignatureIds,
    });
  });
}

async function reencryptContent(
  dependencies: CryptoDependencies,
  content: DecryptedFile,
  { recipientKeyIds, addSignature = false, confirmLosses }: ReencryptOptions,
): Promise<ChangeOutcome> {
  assertNotInvalid(content);
  assertEncrypted(content);
  const { file, decryption } = content;
  const { ownKeyId } = dependencies.settingsStore.getSettings();
  const plan = await planReencryption(dependencies, content);

  const needsRecipients = recipientKeyIds && !hasExactRecipients(plan, recipientKeyIds);
  const needsSignature = addSignature && !isValidSignatureBy(ownKeyId, decryption?.signature);
  if (plan.isOwnerKeyCurrent && !needsRecipients && !needsSignature) return 'unchanged';
  await assertSingleMessage(dependencies.fileStore, file);
  if (plan.losses.length > 0 && !(await confirmLosses(file, plan.losses))) return 'declined';

  await replaceWithVerifiedCiphertext(dependencies, content, plan, {
    ownerKeyId: ownKeyId,
    recipientKeyIds: recipientKeyIds ?? plan.recipientKeyIds,
    sign: addSignature || plan.isSignedByOwner,
    armor: file.armor,
  });
  await deleteStaleSignatures(dependencies, plan.staleSignatureIds);
  return 'changed';
}

/** Decrypts a note into memory, so that its text never reaches the disk. Other files give null. */
async function readNoteBytes(dependencies: CryptoDependencies, fileId: string) {
  if ((await getFile(dependencies.database, fileId)).kind !== 'note') return null;
  return ignoreErrorCodes(readFileBytes(dependencies, fileId, MAX_NOTE_BYTES), 'contentTooLarge');
}

/**
 * Atomically replaces a file with the same content, encrypted to the current owner key and the
 * recipients. The name, format and date stay, and so does the owner's signature.
 */
export async function reencryptFile(
  dependencies: CryptoDependencies,
  fileId: string,
  options: ReencryptOptions,
): Promise<ChangeOutcome> {
  const note = await readNoteBytes(dependencies, fileId);
  if (note) {
    return reencryptContent(dependencies, { ...note, input: { bytes: note.bytes } }, options);
  }
  return withFileContent(dependencies, fileId, (content) =>
    reencryptContent(dependencies, { ...content, input: { path: content.contentPath } }, options),
  );
}

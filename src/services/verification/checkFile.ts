import { getFile } from '@/database/files/fileLookups';
import { listStaleSignatureIds } from '@/database/staleSignatures';
import type { DataInput, DecryptRequest, DecryptResult } from '@/security/KeyService';
import type { FileEntry } from '@/types/files';
import type { SignatureResult } from '@/types/keys';
import { AppError, hasErrorCode, OperationCanceled } from '@/utils/errors';

import { recoverReplacements } from '../files/replaceFile';
import { getInitialSignatureState } from '../files/signatureStates';
import { listOwnerKeys } from '../keys/keyLookup';
import { refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies } from '../Services';
import { deleteStaleSignatures, verifyDetachedSignatures } from './detachedSignatures';
import { findMessageInput, isKnownReadable } from './messageInput';
import { recordVerification } from './recordVerification';

export interface OpenOptions {
  /** When false, a file that needs a prompt rejects with `promptRequired`. Default true. */
  allowPrompt?: boolean;
  /** Lets the key manager try all its secret keys, not only the owner's. */
  tryOtherKeys?: boolean;
}

export interface FileCheck {
  /** The entry with the result of this check in `sigStatus` and `signerKeyId`. */
  file: FileEntry;
  /** The hash of the stored bytes now. It differs from `file.sha256` after an outside change. */
  actualSha256: string;
  /** Null for a file that is not an OpenPGP message. */
  decryption: DecryptResult | null;
}

type Output = Pick<DecryptRequest, 'outputPath' | 'maxOutputBytes'>;

const NO_SIGNATURE: SignatureResult = { status: 'none', signerKeyId: null };

/** Returns the worst result among `embedded` and the detached signatures of `file`. */
async function verifySignatures(
  dependencies: CryptoDependencies,
  file: FileEntry,
  embedded: SignatureResult,
  content: DataInput | null,
): Promise<SignatureResult> {
  const results = [embedded, ...(await verifyDetachedSignatures(dependencies, file, content))];
  const signatures = results.filter(({ status }) => status !== 'none');
  return signatures.find(({ status }) => status === 'invalid') ?? signatures[0] ?? NO_SIGNATURE;
}

function getDecryptedContent(decryption: DecryptResult | null, output: Output): DataInput | null {
  if (!decryption) return null;
  if (output.outputPath !== undefined) return { path: output.outputPath };
  return output.maxOutputBytes === undefined ? null : { bytes: decryption.bytes };
}

/** True for failures that say nothing about the bytes of the file. */
function isUnrelatedToContent(error: unknown): boolean {
  return (
    error instanceof OperationCanceled ||
    hasErrorCode(error, 'promptRequired', 'keyManagerUnavailable', 'keyManagerTimeout') ||
    hasErrorCode(error, 'diskFull', 'fileNotFound', 'storageFailed')
  );
}

/** Checks the bytes at the path of `file`, and records nothing. */
async function checkStoredBytes(
  dependencies: CryptoDependencies,
  file: FileEntry,
  output: Output,
  options: OpenOptions,
) {
  const { database, fileStore, keyService } = dependencies;
  const actualSha256 = await fileStore.computeSha256(file.path);
  const sha256 = file.sha256 ?? actualSha256;
  const isChanged = sha256 !== actualSha256;

  let decryption: DecryptResult | null = null;
  try {
    // What the row records about other bytes does not hold for these.
    const input = await findMessageInput(fileStore, isChanged ? { ...file, sha256: null } : file);
    if (input) {
      decryption = await keyService.decryptData({
        ...output,
        input,
        ownerKeys: options.tryOtherKeys ? null : await listOwnerKeys(dependencies),
        allowPrompt: options.allowPrompt,
      });
    }
  } catch (error) {
    const isDamaged = isChanged ? !isUnrelatedToContent(error) : hasErrorCode(error, 'fileDamaged');
    if (!isDamaged) throw error;
    throw new AppError('fileDamaged', `file does not decrypt (path=${file.path})`, {
      cause: error,
    });
  }

  // A crash may have come between a replacement and the deletion of the signatures that it ended.
  const staleSignatureIds = await listStaleSignatureIds(database, actualSha256);
  await deleteStaleSignatures(dependencies, staleSignatureIds);
  const { status, signerKeyId } = await verifySignatures(
    dependencies,
    file,
    decryption?.signature ?? NO_SIGNATURE,
    getDecryptedContent(decryption, output),
  );
  const sigStatus = isChanged ? 'invalid' : status;
  const isSingleMessage = file.encrypted && !isChanged;
  const verification = {
    sha256,
    signed: status !== 'none',
    sigStatus,
    signerKeyId,
    isSingleMessage,
  };
  return { verification, actualSha256, decryption };
}

/** True if the app has moved or replaced `file`, so that a check may have read other files. */
async function isOutdated({ database }: CryptoDependencies, file: FileEntry): Promise<boolean> {
  const { path, sha256 } = await getFile(database, file.id);
  return path !== file.path || sha256 !== file.sha256;
}

/**
 * Decrypts a stored file to `output`, checks its hash and its signatures, and records the result.
 * A changed hash or a bad signature gives `invalid`. Content that fails to decrypt rejects. A check
 * that overlaps the app's own change to the file is repeated.
 */
export async function checkFile(
  dependencies: CryptoDependencies,
  fileId: string,
  output: Output,
  options: OpenOptions = {},
): Promise<FileCheck> {
  const file = await refreshFile(dependencies, fileId);
  try {
    const { verification, ...check } = await checkStoredBytes(dependencies, file, output, options);
    // The cause may be a replacement by the app that is in progress or was interrupted.
    if (verification.sigStatus === 'invalid') await recoverReplacements(dependencies);
    if (!(await isOutdated(dependencies, file))) {
      return { ...check, file: await recordVerification(dependencies, file, verification) };
    }
  } catch (error) {
    if (hasErrorCode(error, 'fileHasSeveralBlocks') && isKnownReadable(file)) {
      // A 0.1.0 row describes only the first message.
      await recordVerification(dependencies, file, getInitialSignatureState(file));
    }
    if (!hasErrorCode(error, 'fileDamaged', 'fileNotFound')) throw error;
    await recoverReplacements(dependencies);
    if (!(await isOutdated(dependencies, file))) {
      if (hasErrorCode(error, 'fileDamaged')) {
        await recordVerification(dependencies, file, { sigStatus: 'invalid' });
      }
      throw error;
    }
  }
  return checkFile(dependencies, fileId, output, options);
}

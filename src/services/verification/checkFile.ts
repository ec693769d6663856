import { getFile } from '@/database/files/fileLookups';
import { listStaleSignatureIds } from '@/database/staleSignatures';
import type { DataInput, DecryptRequest, DecryptResult } from '@/security/KeyService';
import { readMessageHeader } from '@/security/packets/messageHeader';
import type { FileEntry } from '@/types/files';
import type { SignatureResult } from '@/types/keys';
import { AppError, hasErrorCode, OperationCanceled } from '@/utils/errors';
import { parseFileName } from '@/utils/fileNames';

import { verifyDetachedSignatures } from '../fileCryptography/detachedSignatures';
import { deleteStaleSignatures } from '../fileCryptography/planReencryption';
import { recoverReplacements } from '../files/replaceFile';
import { listOwnerKeys } from '../keys/keyLookup';
import { refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies } from '../Services';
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

/** True if the key manager must read `file`, or must name the cause why it cannot. */
async function isMessage({ fileStore }: CryptoDependencies, file: FileEntry): Promise<boolean> {
  if (file.encrypted) return true;
  const { type } = await readMessageHeader(fileStore, file.path);
  if (type === 'unencrypted' || type === 'empty') return true;
  const isUnknownContent =
    type === 'damaged' || (type === 'notOpenPgp' && file.kind === 'document');
  return isUnknownContent && parseFileName(file.name).pgpExtension !== '';
}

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

/**
 * Decrypts a stored file to `output`, checks its hash and its signatures, and records the result.
 * A changed hash or a bad signature gives `invalid`. Content that fails to decrypt rejects.
 */
export async function checkFile(
  dependencies: CryptoDependencies,
  fileId: string,
  output: Output,
  options: OpenOptions = {},
): Promise<FileCheck> {
  const { database, fileStore, keyService } = dependencies;
  const file = await refreshFile(dependencies, fileId);
  const actualSha256 = await fileStore.computeSha256(file.path);
  const sha256 = file.sha256 ?? actualSha256;
  const isChanged = sha256 !== actualSha256;
  if (isChanged) {
    // The change may be the app's own replacement, finished or interrupted just now.
    await recoverReplacements(dependencies);
    const wasReplaced = (await getFile(database, fileId)).sha256 !== sha256;
    if (wasReplaced) return checkFile(dependencies, fileId, output, options);
  }

  let decryption: DecryptResult | null = null;
  try {
    if (await isMessage(dependencies, file)) {
      decryption = await keyService.decryptData({
        ...output,
        input: { path: file.path },
        ownerKeys: options.tryOtherKeys ? null : await listOwnerKeys(dependencies),
        allowPrompt: options.allowPrompt,
      });
    }
  } catch (error) {
    const isDamaged = isChanged ? !isUnrelatedToContent(error) : hasErrorCode(error, 'fileDamaged');
    if (!isDamaged) throw error;
    await recordVerification(dependencies, file, { sigStatus: 'invalid' });
    throw new AppError('fileDamaged', `file does not decrypt (path=${file.path})`, {
      cause: error,
    });
  }

  // A crash may have come between a replacement and the deletion of the signatures that it ended.
  const staleSignatureIds = await listStaleSignatureIds(database, actualSha256);
  await deleteStaleSignatures(dependencies, { staleSignatureIds });
  const { status, signerKeyId } = await verifySignatures(
    dependencies,
    file,
    decryption?.signature ?? NO_SIGNATURE,
    getDecryptedContent(decryption, output),
  );
  const checkedFile = await recordVerification(dependencies, file, {
    sha256,
    signed: status !== 'none',
    sigStatus: isChanged ? 'invalid' : status,
    signerKeyId,
  });
  return { file: checkedFile, actualSha256, decryption };
}

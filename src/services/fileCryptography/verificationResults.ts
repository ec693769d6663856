import type { FileEntry } from '@/types/files';
import type { KeyRef, SignatureStatus } from '@/types/keys';
import { isSignatureName } from '@/utils/attachmentNames';
import { AppError, hasErrorCode } from '@/utils/errors';

import { findSignedFile } from '../files/attachments';
import { resolveKeyRef } from '../keys/keyLookup';
import type { CryptoDependencies, Services } from '../Services';
import type { FileCheck } from '../verification/checkFile';
import { acceptChangedFile, verifyFile } from '../verification/verifyFile';

/**
 * The index records three of these as `invalid`: `damaged` does not decrypt, `invalid` has a bad
 * signature, and `changed` has neither fault but another hash than the recorded one.
 */
export type VerificationStatus = SignatureStatus | 'damaged' | 'changed';

export interface VerificationResult {
  file: FileEntry;
  status: VerificationStatus;
  signer: KeyRef | null;
  /** For `changed`, the hash of the version that was checked. */
  changedSha256: string | null;
}

/** Replaces each signature by the file that it covers, if that exists, and lists every file once. */
export async function listVerificationTargets(
  dependencies: Pick<Services, 'database' | 'fileStore'>,
  files: FileEntry[],
): Promise<FileEntry[]> {
  const targetsById = new Map<string, FileEntry>();
  for (const file of files) {
    const target = (await findSignedFile(dependencies, file)) ?? file;
    targetsById.set(target.id, target);
  }
  return [...targetsById.values()];
}

/** Without the key in the key manager, the issuer ID is only a claim and names nobody. */
async function findSigner(dependencies: CryptoDependencies, { signerKeyId, sigStatus }: FileEntry) {
  if (signerKeyId === null || sigStatus === 'unknownKey') return null;
  // A changed hash gives `invalid` whatever the signature's own status is.
  if (sigStatus === 'invalid' && !(await dependencies.keyService.getKeyRef(signerKeyId)))
    return null;
  return resolveKeyRef(dependencies, signerKeyId);
}

async function describeCheck(
  dependencies: CryptoDependencies,
  { file, actualSha256 }: FileCheck,
): Promise<VerificationResult> {
  const { signed, signerKeyId, sigStatus, sha256 } = file;
  const signer = await findSigner(dependencies, file);
  const hasBadSignature = signed && signerKeyId === null;
  return sha256 === actualSha256 || hasBadSignature
    ? { file, signer, status: sigStatus, changedSha256: null }
    : { file, signer, status: 'changed', changedSha256: actualSha256 };
}

/** Verifies an entry of `listVerificationTargets`. Damage is a result here, not a failure. */
export async function verifyTarget(
  dependencies: CryptoDependencies,
  file: FileEntry,
): Promise<VerificationResult> {
  // `gpg --sign --output a.sig` gives a whole message that name, and it verifies by itself.
  if (isSignatureName(file.name) && !file.encrypted && !file.containsPlaintext) {
    throw new AppError('signedFileMissing', `signature has no target (path=${file.path})`);
  }
  try {
    return await describeCheck(dependencies, await verifyFile(dependencies, file.id));
  } catch (error) {
    if (!hasErrorCode(error, 'fileDamaged')) throw error;
    return { file, status: 'damaged', signer: null, changedSha256: null };
  }
}

/** Accepts only the version that `result` describes. A later change is reported as `changed` again. */
export async function acceptChange(
  dependencies: CryptoDependencies,
  result: VerificationResult,
): Promise<VerificationResult> {
  const { file, changedSha256 } = result;
  if (changedSha256 === null) return result;
  const check = await acceptChangedFile(dependencies, { file, actualSha256: changedSha256 });
  return describeCheck(dependencies, check);
}

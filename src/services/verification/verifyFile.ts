import { getFile } from '@/database/files/fileLookups';

import { listSignatures } from '../files/attachments';
import type { CryptoDependencies } from '../Services';
import { checkFile, type FileCheck, type OpenOptions } from './checkFile';
import { recordVerification } from './recordVerification';

/** Checks a file's hash, decryption and signatures. Plaintext is written only if a signature needs it. */
export async function verifyFile(
  dependencies: CryptoDependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<FileCheck> {
  const { database, plaintextStore } = dependencies;
  const signatures = await listSignatures(dependencies, await getFile(database, fileId));
  if (signatures.length === 0) return checkFile(dependencies, fileId, {}, options);
  return plaintextStore.withWorkingFile((outputPath) =>
    checkFile(dependencies, fileId, { outputPath }, options),
  );
}

/** Records the version that `check` saw as the expected one, then verifies the file again. */
export async function acceptChangedFile(
  dependencies: CryptoDependencies,
  { file, actualSha256 }: Pick<FileCheck, 'file' | 'actualSha256'>,
): Promise<FileCheck> {
  await recordVerification(dependencies, file, { sha256: actualSha256 });
  return verifyFile(dependencies, file.id);
}

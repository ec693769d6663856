import type { DecryptRequest, DecryptResult, EncryptRequest } from '@/security/KeyService';
import { hasErrorCode } from '@/utils/errors';

import { getFileSize } from '../files/getFileSize';
import { withStagingFile } from '../files/staging';
import { listOwnerKeys } from '../keys/keyLookup';
import { getOwnerEncryptOptions } from '../settings/encryptOptions';
import type { BackupContext } from './backupContext';

interface Ciphertext {
  path: string;
  sha256: string;
  sizeBytes: number;
}

/** Encrypts `request.input` to the owner and gives `operation` the ciphertext in a staging file. */
export function withOwnerCiphertext<Result>(
  context: BackupContext,
  request: Pick<EncryptRequest, 'input' | 'innerFileName' | 'sign'>,
  operation: (ciphertext: Ciphertext) => Promise<Result>,
): Promise<Result> {
  const { fileStore, keyService, settingsStore } = context;
  return withStagingFile(context, async (path) => {
    const options = { ...getOwnerEncryptOptions(settingsStore), armor: false };
    await keyService.encryptData({ ...options, ...request, outputPath: path });
    const sizeBytes = await getFileSize(fileStore, path);
    const sha256 = await fileStore.computeSha256(path);
    return operation({ path, sha256, sizeBytes });
  });
}

/** A new install does not know the owner's former keys, so the key manager's others are tried too. */
export async function decryptWithAnyKey(
  context: BackupContext,
  request: Omit<DecryptRequest, 'ownerKeys'>,
): Promise<DecryptResult> {
  const { keyService } = context;
  try {
    return await keyService.decryptData({ ...request, ownerKeys: await listOwnerKeys(context) });
  } catch (error) {
    if (!hasErrorCode(error, 'notEncryptedToOwner')) throw error;
    return keyService.decryptData({ ...request, ownerKeys: null });
  }
}

import { getFile } from '@/database/files/fileLookups';
import { buildFileDelete, buildFileUpdate } from '@/database/files/fileWrites';
import { getSignatureNames } from '@/utils/attachmentNames';
import { foldCase } from '@/utils/text';

import { setFavorite } from '../favorites/setFavorite';
import { listSignatures } from '../files/attachments';
import type { CryptoDependencies } from '../Services';
import { assertNotInvalid } from '../verification/fileContent';
import { assertUnchanged } from '../verification/fileHashes';
import { verifyFile } from '../verification/verifyFile';
import type { Encryption } from './encryptFile';
import type { ConfirmLosses } from './losses';
import type { ChangeOutcome } from './reencryptFile';

/**
 * Permanently deletes the plaintext that `encryptFile` read, provided that it is unchanged and
 * that the owner can decrypt the ciphertext. A signature that both files share stays.
 */
export async function deleteOriginal(
  dependencies: CryptoDependencies,
  { original, encryptedFile, losses }: Encryption,
  confirmLosses: ConfirmLosses,
): Promise<ChangeOutcome> {
  const { database, encryptedCache, fileStore, withStorageLock } = dependencies;
  if (losses.length > 0 && !(await confirmLosses(original, losses))) return 'declined';
  const check = await verifyFile(dependencies, encryptedFile.id);
  assertNotInvalid(check);
  const [, sharedSignatureName] = getSignatureNames(check.file.name);

  await withStorageLock(async () => {
    const current = await getFile(database, original.id);
    await assertUnchanged(fileStore, { path: current.path, sha256: original.sha256 });
    if (current.isFavorite) await setFavorite(dependencies, [encryptedFile], true);
    for (const member of [current, ...(await listSignatures(dependencies, current))]) {
      if (foldCase(member.name) === foldCase(sharedSignatureName)) {
        const changes = { signed: true, sigStatus: 'unchecked' } as const;
        await database.runStatements(buildFileUpdate(encryptedFile.id, changes));
      } else {
        await fileStore.deletePath(member.path);
        await database.runStatements(buildFileDelete(member.id));
      }
    }
    await encryptedCache.deleteOrphans();
  });
  return 'changed';
}

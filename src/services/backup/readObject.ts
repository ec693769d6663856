import { deleteObjectRecord } from '@/database/backup/objects';
import type { BackupObject } from '@/types/backup';
import { AppError } from '@/utils/errors';

import type { BackupContext } from './backupContext';
import { decryptWithAnyKey } from './backupCryptography';
import { getObjectPath } from './BackupRepository';

/** True if the object is the ciphertext of a file that is not itself encrypted. */
export function isWrapped({ sha256, objectSha256 }: BackupObject): boolean {
  return sha256 !== objectSha256;
}

/** Copies the object to the private `targetPath` and verifies its hash. */
export async function copyObjectToPath(
  { database, fileStore, repository }: BackupContext,
  { sha256, objectSha256, objectSizeBytes }: BackupObject,
  targetPath: string,
): Promise<void> {
  const item = await repository.findFile(getObjectPath(objectSha256));
  if (item && (item.sizeBytes ?? objectSizeBytes) === objectSizeBytes) {
    await repository.copyToPath(item, targetPath);
    if ((await fileStore.computeSha256(targetPath)) === objectSha256) return;
  }
  // Without its record, the next backup verifies the object and copies the file again.
  await deleteObjectRecord(database, repository.destination.id, sha256);
  throw new AppError(
    item ? 'backupObjectDamaged' : 'backupObjectMissing',
    `object is not intact (objectSha256=${objectSha256}, sizeBytes=${item?.sizeBytes})`,
  );
}

/** Decrypts the wrapped object at `objectPath` to `outputPath` and verifies the result. */
export async function unwrapObject(
  context: BackupContext,
  { sha256, sizeBytes }: BackupObject,
  objectPath: string,
  outputPath: string,
): Promise<void> {
  const input = { path: objectPath };
  await decryptWithAnyKey(context, { input, outputPath, maxOutputBytes: sizeBytes });
  if ((await context.fileStore.computeSha256(outputPath)) !== sha256) {
    throw new AppError('backupObjectDamaged', `content does not have sha256=${sha256}`);
  }
}

import { findObjectRecords, type ObjectRecord } from '@/database/backup/objects';
import { AppError } from '@/utils/errors';

import { withStagingFile } from '../files/staging';
import { openBackupContext, type RepositoryDependencies } from './backupContext';
import { copyObjectToPath, isWrapped, unwrapObject } from './readObject';

/**
 * Writes the verified stored bytes that have the hash `sha256` from the current destination to
 * `targetPath`. They are plaintext if the file was, so `targetPath` must be a working file.
 */
export async function fetchBackupObject(
  dependencies: RepositoryDependencies,
  sha256: string,
  targetPath: string,
): Promise<ObjectRecord> {
  const context = await openBackupContext(dependencies);
  const { database, repository } = context;
  const [object] = await findObjectRecords(database, repository.destination.id, [sha256]);
  if (!object) throw new AppError('backupObjectMissing', `no object has sha256=${sha256}`);

  if (isWrapped(object)) {
    await withStagingFile(context, async (objectPath) => {
      await copyObjectToPath(context, object, objectPath);
      await unwrapObject(context, object, objectPath, targetPath);
    });
  } else {
    await copyObjectToPath(context, object, targetPath);
  }
  return object;
}

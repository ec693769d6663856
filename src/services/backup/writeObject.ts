import {
  deleteObjectRecord,
  findObjectRecords,
  saveObjectRecord,
  type ObjectRecord,
} from '@/database/backup/objects';
import { getFile } from '@/database/files/fileLookups';
import type { BackupObject } from '@/types/backup';
import type { FileEntry } from '@/types/files';
import { AppError, hasErrorCode } from '@/utils/errors';

import { inspectFile } from '../files/inspectFile';
import { recoverReplacements } from '../files/replaceFile';
import { recordVerification } from '../verification/recordVerification';
import type { BackupContext } from './backupContext';
import { withOwnerCiphertext } from './backupCryptography';
import { getObjectPath } from './BackupRepository';

export type HashedFile = FileEntry & { sha256: string };

function getUnwrappedObject({ sha256, sizeBytes }: HashedFile): BackupObject {
  return { sha256, sizeBytes, objectSha256: sha256, objectSizeBytes: sizeBytes };
}

/** True if the destination lists `object` with the expected size. It reads no content. */
export async function isObjectListed(
  { repository }: BackupContext,
  { objectSha256, objectSizeBytes }: BackupObject,
): Promise<boolean> {
  return (await repository.findFile(getObjectPath(objectSha256)))?.sizeBytes === objectSizeBytes;
}

/** Finds the copy of `file`. One that this install has not verified is hashed first. */
export async function findVerifiedObject(
  context: BackupContext,
  file: HashedFile,
): Promise<ObjectRecord | null> {
  const { database, repository } = context;
  const destinationId = repository.destination.id;
  const [record] = await findObjectRecords(database, destinationId, [file.sha256]);
  if (record && (await isObjectListed(context, record))) return record;

  const objectSha256 = record?.objectSha256 ?? file.sha256;
  const item = await repository.findFile(getObjectPath(objectSha256));
  if (!item || (await repository.computeSha256(item)) !== objectSha256) {
    if (record) await deleteObjectRecord(database, destinationId, file.sha256);
    return null;
  }
  if (record) return record;

  // The size of a damaged `file` may differ from that of its good copy.
  const object = getUnwrappedObject({ ...file, sizeBytes: item.sizeBytes ?? file.sizeBytes });
  const newRecord = { ...object, verifiedModifiedAt: null };
  await saveObjectRecord(database, destinationId, newRecord);
  return newRecord;
}

/** Marks `file` as invalid and throws `errorCode` unless its bytes have the recorded hash. */
export async function assertSourceIntact(
  context: BackupContext,
  file: HashedFile,
  errorCode: 'backupSourceDamaged' | 'backupSourceDamagedCopyKept',
): Promise<void> {
  const actualSha256 = await context.fileStore.computeSha256(file.path);
  if (actualSha256 === file.sha256) return;

  // A replacement by the app may have renamed the file and not recorded it yet.
  await recoverReplacements(context);
  const current = await getFile(context.database, file.id);
  const message = `actualSha256=${actualSha256} differs from sha256=${file.sha256} (path=${file.path})`;
  if (current.sha256 !== file.sha256) throw new AppError('fileChanged', message);
  await recordVerification(context, file, { sigStatus: 'invalid' });
  throw new AppError(errorCode, message);
}

/** The signed manifest holds the hash of the ciphertext, so that needs no signature of its own. */
function writeWrappedObject(context: BackupContext, file: HashedFile): Promise<BackupObject> {
  const request = { input: { path: file.path }, innerFileName: file.name, sign: false };
  return withOwnerCiphertext(context, request, async ({ path, sha256, sizeBytes }) => {
    await assertSourceIntact(context, file, 'backupSourceDamaged');
    await context.repository.writeFile(getObjectPath(sha256), path, sha256);
    return { ...getUnwrappedObject(file), objectSha256: sha256, objectSizeBytes: sizeBytes };
  });
}

/** Copies `file` to the destination, and encrypts it on the way unless it is encrypted. */
export async function writeObject(context: BackupContext, file: HashedFile): Promise<BackupObject> {
  // The row is not trusted: an outside change can keep the size and the modification time.
  const { encrypted, containsPlaintext } = await inspectFile(
    context.fileStore,
    file.path,
    file.name,
  );
  if (!encrypted || containsPlaintext) return writeWrappedObject(context, file);
  try {
    // A copy that reads back with the recorded hash also proves that the source is intact.
    await context.repository.writeFile(getObjectPath(file.sha256), file.path, file.sha256);
    return getUnwrappedObject(file);
  } catch (error) {
    if (hasErrorCode(error, 'backupCopyMismatch')) {
      await assertSourceIntact(context, file, 'backupSourceDamaged');
    }
    throw error;
  }
}

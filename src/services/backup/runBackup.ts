import { MANIFEST_VERSION } from '@/constants/backup';
import {
  markFilesBackedUp,
  readCoveredFilePages,
  type CoveredDirectory,
  type CoveredFile,
} from '@/database/backup/coverage';
import { setDestinationError } from '@/database/backup/destinations';
import { insertOwnManifest } from '@/database/backup/manifests';
import { findObjectRecords, saveObjectRecord, type ObjectRecord } from '@/database/backup/objects';
import type { BackupObject } from '@/types/backup';
import {
  getErrorCode,
  hasErrorCode,
  ignoreFailure,
  OperationCanceled,
  throwIfCanceled,
} from '@/utils/errors';
import { getIsoTime } from '@/utils/getIsoTime';

import type { TaskControl } from '../batch/runBatch';
import { isLegacyLocation } from '../locations/locationAccess';
import { refreshFile } from '../scan/reconcileFiles';
import { recordVerification } from '../verification/recordVerification';
import { openBackupContext, type BackupContext, type BackupDependencies } from './backupContext';
import { scanCoveredLocations, type PathFailure } from './coveredLocations';
import { writeManifest } from './manifestFiles';
import type { Manifest, ManifestFile } from './manifestFormat';
import { isWrapped } from './readObject';
import { runResumableBatch } from './runResumableBatch';
import { assertSourceIntact, findVerifiedObject, isObjectListed, writeObject } from './writeObject';

export interface BackupResult {
  /** The number of files in the new manifest. */
  fileCount: number;
  failures: PathFailure[];
}

type EntriesByFileId = Map<string, ManifestFile>;

function createEntry(file: CoveredFile, object: BackupObject, modifiedAt: string): ManifestFile {
  const { manifestPath: path, kind, capturedAt, isFavorite } = file;
  const { sha256, sizeBytes, objectSha256, objectSizeBytes } = object;
  const wrapper = isWrapped(object)
    ? { sha256: objectSha256, sizeBytes: objectSizeBytes }
    : undefined;
  return { path, sha256, sizeBytes, wrapper, kind, capturedAt, modifiedAt, isFavorite };
}

/** Omits the roots, and the directories of other apps that a shared location holds. */
function createDirectoryEntries(directories: CoveredDirectory[]): Manifest['directories'] {
  return directories
    .filter(({ id, location }) => id !== location)
    .filter(({ location, isFavorite }) => isFavorite || !isLegacyLocation(location))
    .map(({ manifestPath, createdAt, isFavorite }) => ({
      path: manifestPath,
      createdAt,
      isFavorite,
    }));
}

function isUnchanged(file: CoveredFile, record: ObjectRecord): boolean {
  const hasVerifiedStat =
    file.modifiedAt === record.verifiedModifiedAt && file.sizeBytes === record.sizeBytes;
  return file.sigStatus !== 'invalid' && (file.isBackedUp || hasVerifiedStat);
}

/** Creates the entries of the files whose object is in place, and lists the rest. It hashes nothing. */
async function compareFiles(
  context: BackupContext,
  directories: CoveredDirectory[],
  signal: AbortSignal,
): Promise<{ entries: EntriesByFileId; pendingFiles: CoveredFile[] }> {
  const { database, repository } = context;
  const entries: EntriesByFileId = new Map();
  const pendingFiles: CoveredFile[] = [];

  for await (const files of readCoveredFilePages(database, directories)) {
    const hashes = files.flatMap(({ sha256 }) => sha256 ?? []);
    const records = await findObjectRecords(database, repository.destination.id, hashes);
    const recordsByHash = new Map(records.map((record) => [record.sha256, record]));
    for (const file of files) {
      throwIfCanceled(signal);
      const record = recordsByHash.get(file.sha256 ?? '');
      if (record && isUnchanged(file, record) && (await isObjectListed(context, record))) {
        entries.set(file.id, createEntry(file, record, file.modifiedAt));
      } else {
        pendingFiles.push(file);
      }
    }
  }
  return { entries, pendingFiles };
}

/** The entry keeps the path of `listedFile`, so that a rename during the backup splits no group. */
async function backUpFile(
  context: BackupContext,
  listedFile: CoveredFile,
  entries: EntriesByFileId,
): Promise<void> {
  const { database, fileStore, repository } = context;
  const currentFile = await refreshFile(context, listedFile.id);
  const sha256 = currentFile.sha256 ?? (await fileStore.computeSha256(currentFile.path));
  await recordVerification(context, currentFile, { sha256 });
  const file = { ...currentFile, sha256 };

  const existingObject = await findVerifiedObject(context, file);
  if (existingObject) {
    // Set first, so that the manifest points to the good copy if the file proves damaged.
    const modifiedAt = existingObject.verifiedModifiedAt ?? file.modifiedAt;
    entries.set(file.id, createEntry(listedFile, existingObject, modifiedAt));
    await assertSourceIntact(context, file, 'backupSourceDamagedCopyKept');
  }
  const object = existingObject ?? (await writeObject(context, file));
  const record = { ...object, verifiedModifiedAt: file.modifiedAt };
  await saveObjectRecord(database, repository.destination.id, record);
  entries.set(file.id, createEntry(listedFile, object, file.modifiedAt));
}

async function writeBackup(
  context: BackupContext,
  directories: CoveredDirectory[],
  control: Required<TaskControl>,
): Promise<BackupResult> {
  const { clock, database, repository } = context;
  const { entries, pendingFiles } = await compareFiles(context, directories, control.signal);
  const failures = await runResumableBatch(
    pendingFiles,
    (file) => backUpFile(context, file, entries),
    control,
  );

  const createdAt = getIsoTime(clock);
  const name = await writeManifest(context, {
    version: MANIFEST_VERSION,
    createdAt,
    directories: createDirectoryEntries(directories),
    files: [...entries.values()],
  });
  await insertOwnManifest(database, repository.destination.id, {
    name,
    origin: 'written',
    createdAt,
  });
  await markFilesBackedUp(
    database,
    [...entries].map(([id, entry]) => ({ ...entry, id })),
  );
  return {
    fileCount: entries.size,
    failures: failures.map(({ item, error }) => ({ path: item.manifestPath, error })),
  };
}

/**
 * Copies what the current destination lacks, then writes a new manifest. It records each copy at
 * once, so the next backup continues an interrupted one.
 */
export function runBackup(dependencies: BackupDependencies): Promise<BackupResult> {
  const { database, maintenanceRunner } = dependencies;
  return maintenanceRunner.runTask('backup', async (control) => {
    const context = await openBackupContext(dependencies);
    const { id } = context.repository.destination;
    try {
      const scan = await scanCoveredLocations(dependencies, control.signal);
      const result = await writeBackup(context, scan.directories, control);
      const failures = [...scan.failures, ...result.failures];
      await setDestinationError(database, id, failures.length > 0 ? 'backupIncomplete' : null);
      return { ...result, failures };
    } catch (error) {
      // Access is checked whenever it is shown, so a stored access error would only go stale.
      const isTransient =
        error instanceof OperationCanceled ||
        hasErrorCode(error, 'backupDriveMissing', 'backupAccessRevoked');
      // On a full disk this write fails too, which must not replace `error`.
      await ignoreFailure(
        setDestinationError(database, id, isTransient ? null : getErrorCode(error)),
      );
      throw error;
    }
  });
}

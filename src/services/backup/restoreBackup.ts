import { MIN_FREE_BYTES } from '@/constants/limits';
import { markFilesBackedUp } from '@/database/backup/coverage';
import { findCurrentDestination, setCurrentDestination } from '@/database/backup/destinations';
import { insertOwnManifest, listOwnManifestNames } from '@/database/backup/manifests';
import { buildFileUpdate } from '@/database/files/fileWrites';
import type { FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';

import type { TaskControl } from '../batch/runBatch';
import { setFavorite } from '../favorites/setFavorite';
import { getWritableBytes } from '../storage/freeSpace';
import { recordVerification } from '../verification/recordVerification';
import { openBackupContext, type BackupDependencies } from './backupContext';
import { isInsideApp } from './chooseDestination';
import { scanCoveredLocations, type PathFailure } from './coveredLocations';
import { DirectoryRestorer } from './DirectoryRestorer';
import { FileRestorer, sortEntries } from './FileRestorer';
import type { OpenBackup } from './listBackups';
import { getEntryObject, type ManifestFile } from './manifestFormat';
import { matchStoredFiles } from './matchStoredFiles';
import { runResumableBatch } from './runResumableBatch';

export interface RestoreResult {
  restoredCount: number;
  /** The number of files that were on this device already. */
  skippedCount: number;
  failures: PathFailure[];
}

// While a file is added, its object and its decrypted content exist too.
const TEMPORARY_COPY_COUNT = 2;

/** Leaves `MIN_FREE_BYTES`, so that the camera still works after the restore. */
async function assertEntriesFit(
  dependencies: BackupDependencies,
  entries: ManifestFile[],
): Promise<void> {
  if (entries.length === 0) return;
  const sizes = entries.map(({ sizeBytes, wrapper }) =>
    Math.max(sizeBytes, wrapper?.sizeBytes ?? 0),
  );
  const largestBytes = sizes.reduce((largest, size) => Math.max(largest, size));
  const totalBytes = sizes.reduce((sum, size) => sum + size);
  const requiredBytes = totalBytes + TEMPORARY_COPY_COUNT * largestBytes + MIN_FREE_BYTES;
  const freeBytes = await getWritableBytes(
    dependencies,
    dependencies.storagePaths.appPublicDirectory,
  );
  if (requiredBytes > freeBytes) {
    throw new AppError(
      'restoreNeedsSpace',
      `requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`,
    );
  }
}

/** Adds what only the index holds, which a crash or the loss of the database may have dropped. */
async function restoreIndexFields(
  dependencies: BackupDependencies,
  file: FileEntry,
  entry: ManifestFile,
): Promise<void> {
  const { capturedAt, isFavorite, kind } = entry;
  if (file.sha256 === null) {
    const isOriginal = file.sizeBytes === entry.sizeBytes;
    const sha256 = isOriginal ? entry.sha256 : getEntryObject(entry).objectSha256;
    await recordVerification(dependencies, file, { sha256, kind });
  }
  if (file.capturedAt === null && capturedAt !== null) {
    await dependencies.database.runStatements(buildFileUpdate(file.id, { capturedAt }));
  }
  if (isFavorite && !file.isFavorite) await setFavorite(dependencies, [file], true);
}

/** A new install continues the owner's backup. Resolves to whether `destination` is the current one. */
async function adoptDestination(
  { database, storagePaths }: BackupDependencies,
  { destination, manifest }: OpenBackup,
): Promise<boolean> {
  const currentDestination = await findCurrentDestination(database);
  if (currentDestination) return currentDestination.id === destination.id;
  if (!manifest.isSignedByOwner || isInsideApp(storagePaths, destination)) return false;
  await setCurrentDestination(database, destination.id);
  return true;
}

async function restoreManifest(
  dependencies: BackupDependencies,
  backup: OpenBackup,
  control: Required<TaskControl>,
): Promise<RestoreResult> {
  const { database, fileStore, storagePaths } = dependencies;
  const { destination, manifest } = backup;
  const { signal } = control;
  const context = await openBackupContext(dependencies, destination);
  // A deleted root cannot be listed, so its rows would stay and count as stored files.
  await fileStore.createDirectory(storagePaths.appPublicDirectory);
  const { directories } = await scanCoveredLocations(dependencies, signal);
  const storedFiles = await matchStoredFiles(dependencies, manifest.files, directories, signal);
  const pendingEntries = sortEntries(manifest.files.filter((entry) => !storedFiles.has(entry)));
  await assertEntriesFit(dependencies, pendingEntries);
  const isCurrentDestination = await adoptDestination(dependencies, backup);

  // Once this install knows a manifest, any difference from it is the user's own change.
  const isNewManifest = !(await listOwnManifestNames(database, destination.id)).includes(
    manifest.name,
  );
  if (isNewManifest) {
    for (const [entry, file] of storedFiles) await restoreIndexFields(dependencies, file, entry);
  }

  const directoryRestorer = new DirectoryRestorer(context, manifest, directories, isNewManifest);
  const fileRestorer = new FileRestorer(context, directoryRestorer, storedFiles);
  const restoreEntry = async (entry: ManifestFile) => {
    const file = await fileRestorer.restoreFile(entry);
    await restoreIndexFields(dependencies, file, entry);
    if (isCurrentDestination) await markFilesBackedUp(database, [file]);
  };
  const fileFailures = await runResumableBatch(pendingEntries, restoreEntry, control);
  const directoryFailures = await runResumableBatch(
    directoryRestorer.listPendingPaths(),
    (path) => directoryRestorer.ensureDirectory(path),
    { signal },
  );
  await insertOwnManifest(database, destination.id, { ...manifest, origin: 'restored' });

  return {
    restoredCount: pendingEntries.length - fileFailures.length,
    skippedCount: storedFiles.size,
    failures: [
      ...fileFailures.map(({ item, error }) => ({ path: item.path, error })),
      ...directoryFailures.map(({ item, error }) => ({ path: item, error })),
    ],
  };
}

/** Adds the files of `backup` that this device lacks. It overwrites nothing, and can be repeated. */
export function restoreBackup(
  dependencies: BackupDependencies,
  backup: OpenBackup,
): Promise<RestoreResult> {
  return dependencies.maintenanceRunner.runTask('restore', (control) =>
    restoreManifest(dependencies, backup, control),
  );
}

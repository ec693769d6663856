import { listCoveredDirectories, type CoveredDirectory } from '@/database/backup/coverage';
import { STORAGE_LOCATIONS, type StorageLocation } from '@/types/files';
import { hasErrorCode } from '@/utils/errors';

import { recoverReplacements } from '../files/replaceFile';
import { getLegacyAccess, isLegacyLocation } from '../locations/locationAccess';
import { scanDirectory } from '../scan/scanDirectory';
import type { BackupDependencies } from './backupContext';
import { runResumableBatch } from './runResumableBatch';

export interface PathFailure {
  /** The path as in a manifest. */
  path: string;
  error: unknown;
}

/** Includes Download, Pictures and DCIM only while the app may use them. It never prompts. */
export async function listCoveredLocations(
  dependencies: Pick<BackupDependencies, 'device' | 'storagePaths'>,
): Promise<StorageLocation[]> {
  const hasLegacyAccess = (await getLegacyAccess(dependencies)) === 'granted';
  return STORAGE_LOCATIONS.filter((location) => hasLegacyAccess || !isLegacyLocation(location));
}

/** Reconciles every covered directory. One that cannot be read does not stop the others. */
export async function scanCoveredLocations(
  dependencies: BackupDependencies,
  signal: AbortSignal,
): Promise<{ directories: CoveredDirectory[]; failures: PathFailure[] }> {
  const { database } = dependencies;
  const locations = await listCoveredLocations(dependencies);
  await recoverReplacements(dependencies);
  const failures = await runResumableBatch(
    await listCoveredDirectories(database, locations),
    ({ id }) => scanDirectory(dependencies, id, { isForced: true }),
    { signal },
  );
  // `scanDirectory` also scans each new subdirectory, but does not report why that fails.
  const directories = await listCoveredDirectories(database, locations);
  const failedIds = new Set(failures.map(({ item }) => item.id));
  const newFailures = await runResumableBatch(
    directories.filter(
      ({ id, scannedModifiedAtMs }) => scannedModifiedAtMs === null && !failedIds.has(id),
    ),
    ({ id }) => scanDirectory(dependencies, id),
    { signal },
  );

  return {
    directories,
    failures: [...failures, ...newFailures]
      .filter(({ error }) => !hasErrorCode(error, 'directoryNotFound', 'fileNotFound'))
      .map(({ item, error }) => ({ path: item.manifestPath, error })),
  };
}

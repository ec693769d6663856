import { listCoveredDirectories, type CoveredDirectory } from '@/database/backup/coverage';
import { hasErrorCode } from '@/utils/errors';

import { recoverReplacements } from '../files/replaceFile';
import { listAccessibleLocations } from '../locations/locationAccess';
import { scanDirectory } from '../scan/scanDirectory';
import type { BackupDependencies } from './backupContext';
import { runResumableBatch } from './runResumableBatch';

export interface PathFailure {
  /** The path as in a manifest. */
  path: string;
  error: unknown;
}

/** Reconciles every covered directory. One that cannot be read does not stop the others. */
export async function scanCoveredLocations(
  dependencies: BackupDependencies,
  signal: AbortSignal,
): Promise<{ directories: CoveredDirectory[]; failures: PathFailure[] }> {
  const { database } = dependencies;
  const locations = await listAccessibleLocations(dependencies);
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

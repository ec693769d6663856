import { skipToken, useQuery } from '@tanstack/react-query';

import type { ErrorCode } from '@/constants/errorMessages';
import { useServices } from '@/contexts/ServicesContext';
import { getBackupTotals } from '@/database/backup/coverage';
import { findCurrentDestination } from '@/database/backup/destinations';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { ACCESS_ERROR_CODES } from '@/services/backup/BackupRepository';
import { listAccessibleLocations } from '@/services/locations/locationAccess';
import type { BackupDestination, BackupTotals } from '@/types/backup';
import type { StorageLocation } from '@/types/files';

export interface BackupStatus extends BackupTotals {
  destination: BackupDestination | null;
}

// Connecting a drive sends the app no event.
const ACCESS_POLL_INTERVAL_MS = 3000;

export function useBackupStatus() {
  return useIndexQuery<BackupStatus>(['backupStatus'], async (services) => ({
    ...(await getBackupTotals(services.database, await listAccessibleLocations(services))),
    destination: await findCurrentDestination(services.database),
  }));
}

/** All totals are 0 until the query has loaded. */
export function useBackupTotals(location: StorageLocation): BackupTotals {
  const { data } = useIndexQuery(['backupTotals', location], ({ database }) =>
    getBackupTotals(database, [location]),
  );
  return data ?? { fileCount: 0, sizeBytes: 0, pendingCount: 0 };
}

/** Returns why `destination` cannot be used now, or else why its last backup failed. */
export function useDestinationError(destination: BackupDestination | null): ErrorCode | null {
  const { documentStore } = useServices();
  const { data: access = 'available' } = useQuery({
    queryKey: ['destinationAccess', destination?.uri],
    queryFn: destination ? () => documentStore.getDirectoryAccess(destination.uri) : skipToken,
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  });
  return ACCESS_ERROR_CODES[access] ?? destination?.errorCode ?? null;
}

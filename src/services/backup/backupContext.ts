import { getCurrentDestination } from '@/database/backup/destinations';
import type { BackupDestination } from '@/types/backup';

import type { CryptoDependencies, Services } from '../Services';
import { BackupRepository } from './BackupRepository';

export type RepositoryDependencies = CryptoDependencies & Pick<Services, 'documentStore'>;

export type BackupDependencies = RepositoryDependencies &
  Pick<Services, 'device' | 'maintenanceRunner'>;

/** What the steps of one operation on one destination share. */
export type BackupContext = RepositoryDependencies & { repository: BackupRepository };

/** Opens `destination`, by default the current one. */
export async function openBackupContext(
  dependencies: RepositoryDependencies,
  destination?: BackupDestination,
): Promise<BackupContext> {
  const repository = await BackupRepository.openRepository(
    dependencies.documentStore,
    destination ?? (await getCurrentDestination(dependencies.database)),
  );
  return { ...dependencies, repository };
}

import type { BackupDestination } from '@/types/backup';

import { openBackupContext, type RepositoryDependencies } from './backupContext';
import {
  listManifestNames,
  parseManifestName,
  readManifest,
  type ManifestSummary,
  type VerifiedManifest,
} from './manifestFiles';

export interface OpenBackup {
  destination: BackupDestination;
  manifest: VerifiedManifest;
}

/** Lists the backups at `destination`, newest first, without the key manager. */
export async function listBackups(
  dependencies: RepositoryDependencies,
  destination: BackupDestination,
): Promise<ManifestSummary[]> {
  const names = await listManifestNames(await openBackupContext(dependencies, destination));
  return names.flatMap((name) => parseManifestName(name) ?? []);
}

export async function openBackup(
  dependencies: RepositoryDependencies,
  destination: BackupDestination,
  manifestName: string,
): Promise<OpenBackup> {
  const context = await openBackupContext(dependencies, destination);
  return { destination, manifest: await readManifest(context, manifestName) };
}

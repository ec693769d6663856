import { markFilesBackedUp } from '@/database/backup/coverage';
import { listOwnManifestNames } from '@/database/backup/manifests';
import {
  countGroupFiles,
  deleteMissingRows,
  listGroupFiles,
  type GroupFilter,
} from '@/database/health/healthGroups';
import type { FileEntry } from '@/types/files';
import type { RepairableGroup } from '@/types/health';
import { hasErrorCode, ignoreFailure } from '@/utils/errors';

import { openBackupContext } from '../backup/backupContext';
import { readManifest } from '../backup/manifestFiles';
import type { BatchFailure } from '../batch/runBatch';
import { findSignedFile } from '../files/attachments';
import type { StorageDependencies } from '../Services';
import { checkFileHealth } from './checkFileHealth';
import { isTaskFailure, processFiles } from './processFiles';
import { repairFile, type Repair, type RepairDependencies } from './repairFile';
import { assertAccessible, scanAllFiles } from './scanAllFiles';

export interface RepairReport {
  repairedCount: number;
  /** Changed versions that may be intact and were kept under a numbered name. */
  keptCopyCount: number;
  failures: BatchFailure<{ name: string }>[];
}

async function repairAndCheckFile(dependencies: RepairDependencies, listedFile: FileEntry) {
  await assertAccessible(dependencies, listedFile);
  const repair = await repairFile(dependencies, listedFile.id);
  await checkFileHealth(dependencies, repair.file);
  // A damaged signature had made its file `invalid` too.
  const signedFile = await findSignedFile(dependencies, repair.file);
  if (signedFile) await checkFileHealth(dependencies, signedFile);
  return repair;
}

function affectsEveryRepair(error: unknown): boolean {
  return (
    isTaskFailure(error) ||
    hasErrorCode(error, 'keyManagerTimeout', 'backupDriveMissing', 'backupAccessRevoked')
  );
}

/** A copy on the drive is not enough: an interrupted backup leaves copies that no manifest names. */
async function markRepairsBackedUp(dependencies: RepairDependencies, files: FileEntry[]) {
  if (files.length === 0) return;
  const context = await openBackupContext(dependencies);
  const [name] = await listOwnManifestNames(context.database, context.repository.destination.id);
  if (!name) return;
  const manifest = await readManifest(context, name);
  const hashes = new Set(manifest.files.map(({ sha256 }) => sha256));
  await markFilesBackedUp(
    context.database,
    files.filter(({ sha256 }) => sha256 !== null && hashes.has(sha256)),
  );
}

/** Repairs each file of `group` that the backup holds, and continues past those that fail. */
export function repairGroup(
  dependencies: RepairDependencies,
  group: RepairableGroup,
): Promise<RepairReport> {
  const { database, maintenanceRunner } = dependencies;
  return maintenanceRunner.runTask('repair', async (control) => {
    // An interrupted repair, or the user, may have brought files and directories back already.
    await scanAllFiles(dependencies, control.signal);

    const filter: GroupFilter = { group, subset: 'repairable' };
    const repairs: Repair[] = [];
    const failures: RepairReport['failures'] = [];
    await processFiles(
      {
        initialProgress: { completedCount: 0, totalCount: await countGroupFiles(database, filter) },
        listPage: (page) => listGroupFiles(database, filter, page),
        async processFile(file) {
          try {
            repairs.push(await repairAndCheckFile(dependencies, file));
          } catch (error) {
            if (affectsEveryRepair(error)) throw error;
            failures.push({ item: { name: file.name }, error });
          }
        },
      },
      control,
    );
    const repairedFiles = repairs.map(({ file }) => file);
    // The files are repaired even if this fails, and the next backup marks them.
    await ignoreFailure(markRepairsBackedUp(dependencies, repairedFiles));
    const keptCopyCount = repairs.filter(({ hasKeptCopy }) => hasKeptCopy).length;
    return { repairedCount: repairs.length, keptCopyCount, failures };
  });
}

/** Stops reporting the missing file `fileId` or, without one, every missing file. */
export function dismissMissingFiles(
  { database, encryptedCache, withStorageLock }: StorageDependencies,
  fileId?: string,
): Promise<void> {
  return withStorageLock(async () => {
    await deleteMissingRows(database, fileId);
    await encryptedCache.deleteOrphans();
  });
}

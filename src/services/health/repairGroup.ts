import {
  countGroupFiles,
  deleteMissingRows,
  listGroupFiles,
  type GroupFilter,
} from '@/database/health/healthGroups';
import type { FileEntry } from '@/types/files';
import type { RepairableGroup } from '@/types/health';
import { hasErrorCode } from '@/utils/errors';

import type { BatchFailure } from '../batch/runBatch';
import { findSignedFile } from '../files/attachments';
import type { StorageDependencies } from '../Services';
import { checkFileHealth } from './checkFileHealth';
import { isTaskFailure, processFiles } from './processFiles';
import { repairFile, type RepairDependencies } from './repairFile';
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
  const signedFile = await findSignedFile(dependencies.database, repair.file);
  if (signedFile) await checkFileHealth(dependencies, signedFile);
  return repair;
}

function affectsEveryRepair(error: unknown): boolean {
  return (
    isTaskFailure(error) ||
    hasErrorCode(error, 'keyManagerTimeout', 'backupDriveMissing', 'backupAccessRevoked')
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
    const report: RepairReport = { repairedCount: 0, keptCopyCount: 0, failures: [] };
    await processFiles(
      {
        initialProgress: { completedCount: 0, totalCount: await countGroupFiles(database, filter) },
        listPage: (page) => listGroupFiles(database, filter, page),
        async processFile(file) {
          try {
            const { hasKeptCopy } = await repairAndCheckFile(dependencies, file);
            report.repairedCount += 1;
            if (hasKeptCopy) report.keptCopyCount += 1;
          } catch (error) {
            if (affectsEveryRepair(error)) throw error;
            report.failures.push({ item: { name: file.name }, error });
          }
        },
      },
      control,
    );
    return report;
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

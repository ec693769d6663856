import { countGroupFiles, listGroupFiles, type GroupFilter } from '@/database/health/healthGroups';
import {
  beginRotation,
  countZipFiles,
  finishRotation,
  hasPendingRotation,
  saveRotationFailure,
} from '@/database/health/keyRotations';
import type { FileEntry } from '@/types/files';
import { getErrorCode, hasErrorCode } from '@/utils/errors';

import type { ConfirmLosses } from '../fileCryptography/losses';
import { reencryptFile } from '../fileCryptography/reencryptFile';
import { checkFileHealth, type HealthDependencies } from './checkFileHealth';
import { countOldKeyFiles, listFormerSubkeyIds } from './healthSummary';
import { isTaskFailure, processFiles } from './processFiles';
import { assertAccessible, scanAllFiles } from './scanAllFiles';

export interface RotationReport {
  rotatedCount: number;
  /** Files that failed or were declined. The group `oldKey` names each one with its cause. */
  remainingCount: number;
  /** The entries of a ZIP keep the encryption that they had. */
  zipCount: number;
  unreadableDirectoryCount: number;
}

/** Resolves to true if `file` was replaced. Otherwise the cause is stored. */
async function rotateFile(
  dependencies: HealthDependencies,
  file: FileEntry,
  confirmLosses: ConfirmLosses,
): Promise<boolean> {
  const { database } = dependencies;
  try {
    await assertAccessible(dependencies, file);
    const outcome = await reencryptFile(dependencies, file.id, { confirmLosses });
    if (outcome === 'declined') await saveRotationFailure(database, file.id, 'rotationDeclined');
    return outcome === 'changed';
  } catch (error) {
    if (isTaskFailure(error)) throw error;
    await saveRotationFailure(database, file.id, getErrorCode(error));
    if (hasErrorCode(error, 'keyManagerTimeout')) throw error;
    return false;
  }
}

/**
 * Encrypts every file that names a former owner key to the current one, the trash included. After
 * Stop, a failure or a restart, the next call continues with the files that it has not tried.
 */
export function rotateOwnerKey(
  dependencies: HealthDependencies,
  confirmLosses: ConfirmLosses,
): Promise<RotationReport> {
  const { database, maintenanceRunner, settingsStore } = dependencies;
  return maintenanceRunner.runTask('keyRotation', async (control) => {
    const { ownKeyId } = settingsStore.getSettings();
    if (!(await hasPendingRotation(database, ownKeyId))) await beginRotation(database, ownKeyId);
    const unreadableDirectoryCount = await scanAllFiles(dependencies, control.signal);

    const filter: GroupFilter = {
      group: 'oldKey',
      formerSubkeyIds: await listFormerSubkeyIds(dependencies),
      subset: 'withoutRotationFailure',
    };
    let rotatedCount = 0;
    await processFiles(
      {
        initialProgress: { completedCount: 0, totalCount: await countGroupFiles(database, filter) },
        listPage: (page) => listGroupFiles(database, filter, page),
        async processFile(file) {
          if (!(await rotateFile(dependencies, file, confirmLosses))) return;
          rotatedCount += 1;
          await checkFileHealth(dependencies, file);
        },
      },
      control,
    );

    await finishRotation(database);
    return {
      rotatedCount,
      remainingCount: await countOldKeyFiles(dependencies),
      zipCount: await countZipFiles(database),
      unreadableDirectoryCount,
    };
  });
}

import {
  beginCheck,
  finishCheck,
  getCheckProgress,
  listRemainingFiles,
} from '@/database/health/integrityChecks';
import { getIsoTime } from '@/utils/getIsoTime';

import type { TaskControl } from '../batch/runBatch';
import { checkFileHealth, type HealthDependencies } from './checkFileHealth';
import { processFiles } from './processFiles';
import { scanAllFiles } from './scanAllFiles';

/** Scans, then checks each file that the current check has not reached. */
async function checkRemainingFiles(
  dependencies: HealthDependencies,
  control: Required<TaskControl>,
) {
  const { database } = dependencies;
  const unreadableDirectoryCount = await scanAllFiles(dependencies, control.signal);
  let vanishedCount = 0;
  await processFiles(
    {
      initialProgress: await getCheckProgress(database),
      listPage: ({ after, limit }) => listRemainingFiles(database, after?.id ?? '', limit),
      async processFile(file) {
        const { errorCode } = await checkFileHealth(dependencies, file);
        if (errorCode === 'fileNotFound') vanishedCount += 1;
      },
    },
    control,
  );
  return { unreadableDirectoryCount, vanishedCount };
}

/**
 * Checks every file, the trash included. Each result is stored at once, so after Stop, a failure
 * or a restart the next call continues with the remaining files.
 */
export function runIntegrityCheck(dependencies: HealthDependencies): Promise<void> {
  const { clock, database, encryptedCache, maintenanceRunner, withStorageLock } = dependencies;
  return maintenanceRunner.runTask('integrityCheck', async (control) => {
    await beginCheck(database);
    const firstPass = await checkRemainingFiles(dependencies, control);
    // A file that vanished after the scan may have moved, which only another scan shows.
    const { unreadableDirectoryCount } =
      firstPass.vanishedCount > 0 ? await checkRemainingFiles(dependencies, control) : firstPass;

    const finishedAt = getIsoTime(clock);
    await withStorageLock(() => finishCheck(database, { finishedAt, unreadableDirectoryCount }));
    await encryptedCache.deleteOrphans();
  });
}

import { router } from 'expo-router';

import { showFailures } from '@/components/batch/showFailures';
import { chooseDestination, findAvailableDestination } from '@/services/backup/chooseDestination';
import { runBackup } from '@/services/backup/runBackup';
import type { Services } from '@/services/Services';
import { showErrorToast, showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/format';

import { nameFailures } from './manifestPaths';

/** Runs a backup and reports its outcome, on whichever screen the user is by then. */
export async function startBackup(services: Services): Promise<void> {
  const { fileCount, failures } = await runBackup(services);
  if (failures.length === 0) {
    showToast({ message: 'Backup finished', tone: 'success' });
    return;
  }
  const shouldRetry = await showFailures({
    title: `${formatCount(failures.length, 'item')} could not be backed up`,
    message: `The new backup holds ${formatCount(fileCount, 'file')}.`,
    failures: nameFailures(failures),
    canRetry: true,
  });
  if (shouldRetry) await startBackup(services);
}

export async function changeDestination(services: Services): Promise<void> {
  if (await chooseDestination(services)) await startBackup(services);
}

/** Opens the backup screen, and starts a backup unless the screen has to ask for something first. */
export async function openBackupScreenAndStart(services: Services): Promise<void> {
  router.navigate('/backup');
  const destination = await findAvailableDestination(services);
  if (!destination || services.maintenanceRunner.state.getState().task) return;
  // Not awaited, so that the button opens the screen again while the backup runs.
  startBackup(services).catch(showErrorToast);
}

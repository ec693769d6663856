import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { showFailures } from '@/components/batch/showFailures';
import { startIntegrityCheck } from '@/components/health/startIntegrityCheck';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import type { OpenBackup } from '@/services/backup/listBackups';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { Services } from '@/services/Services';
import { getUserMessage, OperationCanceled } from '@/utils/errors';
import { formatByteSize, formatCount, formatDateTime } from '@/utils/format';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { nameFailures } from './manifestPaths';
import { pickBackup } from './pickBackup';

function confirmRestore({ manifest }: OpenBackup): Promise<boolean> {
  const { createdAt, files, isSignedByOwner } = manifest;
  const countText = formatCount(files.length, 'file');
  const sizeText = formatByteSize(sumSizeBytes(files));
  if (!isSignedByOwner) {
    return showConfirmation({
      icon: TriangleAlert,
      tone: 'warning',
      title: 'Not signed with your key',
      message: `This backup has no valid signature of yours, so someone else may have made it. Restore its ${countText} (${sizeText}) only if you know where it came from.`,
      confirmLabel: 'Restore anyway',
    });
  }
  return showConfirmation({
    icon: History,
    title: 'Restore this backup?',
    message: `Your backup of ${formatDateTime(createdAt)} holds ${countText} (${sizeText}). Only files that this phone lacks are added. Nothing is overwritten.`,
    confirmLabel: 'Restore',
  });
}

/** Restores `backup`, again for as long as the user retries. Returns the number of added files. */
async function runRestore(services: Services, backup: OpenBackup): Promise<number> {
  const { restoredCount, skippedCount, failures } = await restoreBackup(services, backup);
  if (failures.length > 0) {
    const shouldRetry = await showFailures({
      title: `${formatCount(failures.length, 'item')} could not be restored`,
      message: `This phone now has ${formatCount(restoredCount + skippedCount, 'file')} from the backup.`,
      failures: nameFailures(failures),
      canRetry: true,
    });
    return restoredCount + (shouldRetry ? await runRestore(services, backup) : 0);
  }
  if (restoredCount === 0) {
    await showMessageDialog({
      icon: BadgeCheck,
      tone: 'success',
      title: 'No files to add',
      message: 'Every file in this backup is already on this phone.',
    });
  }
  return restoredCount;
}

/** A dialog, because after a toast an unfinished restore would look like a finished one. */
function showInterruption(error: unknown): Promise<void> {
  const cause = error instanceof OperationCanceled ? [] : [getUserMessage(error)];
  return showMessageDialog({
    icon: TriangleAlert,
    tone: 'warning',
    title: 'The restore is not finished',
    message: [...cause, 'Restore the same backup again to add the remaining files.'].join('\n\n'),
  });
}

export async function startRestore(services: Services): Promise<void> {
  const backup = await pickBackup(services);
  if (!backup || !(await confirmRestore(backup))) return;
  router.navigate('/backup');
  const restoredCount = await runRestore(services, backup).catch(showInterruption);
  if (!restoredCount) return;

  const shouldCheck = await showConfirmation({
    icon: BadgeCheck,
    tone: 'success',
    title: `${formatCount(restoredCount, 'file')} restored`,
    message: 'A check confirms that your key opens each file, and brings back the thumbnails.',
    confirmLabel: 'Check files',
    cancelLabel: 'Later',
    isPersistent: true,
  });
  if (shouldCheck) await startIntegrityCheck(services);
}

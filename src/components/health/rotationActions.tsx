import KeyRound from 'lucide-react-native/icons/key-round';

import { openBackupScreenAndStart } from '@/components/backup/startBackup';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { createBatchConfirmation } from '@/components/fileCryptography/confirmLosses';
import { describeListedRecipients } from '@/components/fileCryptography/describeListedRecipients';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { countOldKeyFiles, listOldKeyRecipientKeyIds } from '@/services/health/healthSummary';
import { rotateOwnerKey, type RotationReport } from '@/services/health/rotateOwnerKey';
import { scanAllFiles } from '@/services/health/scanAllFiles';
import type { Services } from '@/services/Services';
import { showErrorToast } from '@/store/toastStore';
import { formatCount } from '@/utils/format';

import { describeGroup } from './groupDescriptions';
import { openHealthGroup } from './openHealthGroup';
import { RotationReportRows } from './RotationReportRows';

async function showRotationReport(services: Services, report: RotationReport): Promise<void> {
  const content = {
    icon: KeyRound,
    title: `${formatCount(report.rotatedCount, 'file')} moved to your current key`,
    message: 'Keep your old key in OpenKeychain. You still need it for:',
    children: <RotationReportRows report={report} />,
    cancelLabel: 'Close',
    isPersistent: true,
  };
  if (report.remainingCount > 0) {
    if (await showConfirmation({ ...content, tone: 'warning', confirmLabel: 'Show files' })) {
      openHealthGroup('oldKey');
    }
  } else if (await showConfirmation({ ...content, tone: 'success', confirmLabel: 'Back up' })) {
    await openBackupScreenAndStart(services);
  }
}

async function confirmRecipients(services: Services): Promise<boolean> {
  // The rotation includes files that are not indexed yet, so their recipients must be named too.
  await runWithProgress('Looking for files', ({ signal }) => scanAllFiles(services, signal));
  const recipientKeyIds = await listOldKeyRecipientKeyIds(services);
  const names = await describeListedRecipients(services, [{ recipientKeyIds }]);
  if (names === null) return true;
  return showConfirmation({
    icon: KeyRound,
    title: 'Some files are for other people too',
    message: `Anything addressed to ${names} is encrypted for them again.`,
    confirmLabel: 'Continue',
  });
}

/** Starts or resumes the rotation, and then reports what still needs the old key. */
export async function startRotation(services: Services): Promise<void> {
  if (!(await confirmRecipients(services))) return;
  const confirmLosses = createBatchConfirmation(await countOldKeyFiles(services));
  await showRotationReport(services, await rotateOwnerKey(services, confirmLosses));
}

/** Resolves once the user has answered. The rotation continues on its own screen. */
export async function offerRotation(services: Services): Promise<void> {
  const fileCount = await countOldKeyFiles(services);
  if (fileCount === 0) return;
  const explanation = describeGroup({ group: 'oldKey', fileCount, repairableCount: 0 });
  const isConfirmed = await showConfirmation({
    icon: KeyRound,
    title: `Move ${formatCount(fileCount, 'file')} to your current key?`,
    message: `${explanation} You can also do this later in Backup and health.`,
    confirmLabel: 'Move now',
    cancelLabel: 'Later',
  });
  if (!isConfirmed) return;
  openHealthGroup('oldKey');
  startRotation(services).catch(showErrorToast);
}

import FileX from 'lucide-react-native/icons/file-x';

import { showFailures } from '@/components/batch/showFailures';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { dismissMissingFiles, repairGroup, type RepairReport } from '@/services/health/repairGroup';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import type { FileEntry } from '@/types/files';
import type { RepairableGroup } from '@/types/health';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatCount } from '@/utils/format';

function describeRepairs({ repairedCount, keptCopyCount }: RepairReport): string {
  const repairs = `${formatCount(repairedCount, 'file')} repaired`;
  if (keptCopyCount === 0) return repairs;
  return `${repairs}, ${formatCount(keptCopyCount, 'changed version')} kept under a new name`;
}

export async function startRepair(services: Services, group: RepairableGroup): Promise<void> {
  const report = await repairGroup(services, group);
  const { failures, repairedCount } = report;
  const message = repairedCount > 0 ? describeRepairs(report) : undefined;
  if (failures.length === 0) {
    if (message) showToast({ message, tone: 'success' });
    return;
  }
  const title = `${formatCount(failures.length, 'file')} could not be repaired`;
  const shouldRetry = await showFailures({ title, message, failures, canRetry: true });
  if (shouldRetry) await startRepair(services, group);
}

/** Asks first. Without `file`, it dismisses every missing file. */
export async function confirmDismissal(services: Services, file?: FileEntry): Promise<void> {
  const isConfirmed = await showConfirmation({
    icon: FileX,
    tone: 'warning',
    title: file
      ? `Stop listing “${getDisplayName(file.name)}”?`
      : 'Stop listing all missing files?',
    message: `Sealfolio will no longer list or repair ${file ? 'it' : 'them'}. Your backup stays as it is.`,
    confirmLabel: 'Stop listing',
  });
  if (isConfirmed) await dismissMissingFiles(services, file?.id);
}

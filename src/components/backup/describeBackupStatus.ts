import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import { ERROR_MESSAGES, type ErrorCode } from '@/constants/errorMessages';
import type { BackupStatus } from '@/hooks/backup/useBackupStatus';
import { formatCount, formatDateTime } from '@/utils/format';

import type { StatusCardContent } from './StatusCard';

const PROBLEMS: Partial<Record<ErrorCode, Partial<StatusCardContent>>> = {
  backupDriveMissing: { title: 'Drive not connected', icon: Unplug, tone: 'warning' },
  backupAccessRevoked: { title: 'No access to the backup' },
  backupDriveFull: { title: 'Drive full' },
  backupIncomplete: { title: 'Backup incomplete', tone: 'warning' },
};

export function describeBackupProblem(errorCode: ErrorCode): StatusCardContent {
  return {
    icon: TriangleAlert,
    tone: 'error',
    title: 'The last backup failed',
    subtitle: ERROR_MESSAGES[errorCode],
    ...PROBLEMS[errorCode],
  };
}

export function describeBackupStatus({
  destination,
  pendingCount,
}: BackupStatus): StatusCardContent {
  if (!destination) {
    return {
      icon: HardDrive,
      tone: 'warning',
      title: 'No backup yet',
      subtitle:
        'Uninstalling Sealfolio deletes its files. Keep encrypted copies on a USB drive or SD card, or in a synced folder.',
    };
  }
  const { name, lastBackupAt } = destination;
  if (lastBackupAt === null) {
    return { icon: HardDrive, title: 'No finished backup yet', subtitle: `Backups go to ${name}` };
  }
  const subtitle = `${name} · ${formatDateTime(lastBackupAt)}`;
  return pendingCount === 0
    ? { icon: BadgeCheck, tone: 'success', title: 'All files are backed up', subtitle }
    : {
        icon: HardDrive,
        title: `${formatCount(pendingCount, 'file')} not backed up yet`,
        subtitle,
      };
}

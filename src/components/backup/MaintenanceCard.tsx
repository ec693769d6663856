import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';

import { Button } from '@/components/primitives/Button';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useMaintenanceTask } from '@/hooks/backup/useMaintenanceTask';
import type { MaintenanceTask, MaintenanceType } from '@/services/batch/MaintenanceRunner';
import { formatCount } from '@/utils/format';

import { StatusCard } from './StatusCard';

interface TaskAppearance {
  icon: LucideIcon;
  title: string;
  noun?: string;
  pastParticiple: string;
}

const TASK_APPEARANCES: Record<MaintenanceType, TaskAppearance> = {
  backup: {
    icon: HardDrive,
    title: 'Backing up',
    noun: 'new file',
    pastParticiple: 'copied and checked',
  },
  restore: { icon: History, title: 'Restoring a backup', pastParticiple: 'restored' },
  prune: { icon: Eraser, title: 'Removing old copies', pastParticiple: 'removed' },
  integrityCheck: { icon: ShieldCheck, title: 'Checking your files', pastParticiple: 'checked' },
  repair: { icon: Wrench, title: 'Repairing from your backup', pastParticiple: 'repaired' },
  keyRotation: {
    icon: KeyRound,
    title: 'Moving files to your current key',
    pastParticiple: 'moved',
  },
};

function describeProgress({ type, completedCount, totalCount }: MaintenanceTask): string {
  if (totalCount === 0) return 'Getting ready';
  const { noun = 'file', pastParticiple } = TASK_APPEARANCES[type];
  const completedText = Math.floor(completedCount).toLocaleString();
  return `${completedText} of ${formatCount(totalCount, noun)} ${pastParticiple}`;
}

/** Shows the running task of any type, and nothing while there is none. */
export function MaintenanceCard() {
  const { maintenanceRunner } = useServices();
  const task = useMaintenanceTask();
  const destination = useBackupStatus().data?.destination;
  if (!task) return null;

  const { icon, title } = TASK_APPEARANCES[task.type];
  return (
    <StatusCard
      icon={icon}
      title={task.type === 'backup' && destination ? `${title} to ${destination.name}` : title}
      subtitle={describeProgress(task)}
    >
      <ProgressBar label={title} value={task.completedCount} max={task.totalCount} />
      <Button
        isCompact
        variant="neutral"
        label="Stop"
        onPress={() => maintenanceRunner.stopTask()}
      />
    </StatusCard>
  );
}

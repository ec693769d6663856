import { Button } from '@/components/primitives/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useDestinationError, type BackupStatus } from '@/hooks/backup/useBackupStatus';

import { describeBackupProblem, describeBackupStatus } from './describeBackupStatus';
import { changeDestination, startBackup } from './startBackup';
import { StatusCard } from './StatusCard';

/** The state of the backup while no task runs, with the next step. */
export function BackupCard({ status }: { status: BackupStatus }) {
  const services = useServices();
  const { destination, pendingCount } = status;
  const errorCode = useDestinationError(destination);
  const content = errorCode ? describeBackupProblem(errorCode) : describeBackupStatus(status);

  return (
    <StatusCard {...content}>
      {!destination || errorCode === 'backupAccessRevoked' ? (
        <Button
          isCompact
          label="Choose backup folder"
          onPress={() => changeDestination(services)}
        />
      ) : (
        <Button
          isCompact
          variant={errorCode || pendingCount > 0 ? 'primary' : 'tonal'}
          label={errorCode ? 'Try again' : 'Back up now'}
          onPress={() => startBackup(services)}
        />
      )}
    </StatusCard>
  );
}

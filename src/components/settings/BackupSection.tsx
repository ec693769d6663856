import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { describeBackupStatus } from '@/components/backup/describeBackupStatus';
import { RestoreRow } from '@/components/backup/RestoreRow';
import { ListRow } from '@/components/primitives/ListRow';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';

import { SettingsSection } from './SettingsSection';

export function BackupSection() {
  const { data: status } = useBackupStatus();
  return (
    <SettingsSection title="Backup">
      <ListRow
        icon={HardDrive}
        title="Backup and health"
        subtitle={status && describeBackupStatus(status).title}
        onPress={() => router.navigate('/backup')}
      />
      <RestoreRow />
    </SettingsSection>
  );
}

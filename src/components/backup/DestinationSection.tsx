import Eraser from 'lucide-react-native/icons/eraser';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { ListRow } from '@/components/primitives/ListRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';

import { removeOldCopies } from './removeOldCopies';
import { changeDestination } from './startBackup';

export function DestinationSection({ destinationName }: { destinationName: string }) {
  const services = useServices();
  const isRunning = useIsMaintenanceRunning();
  return (
    <SettingsSection title="Backup folder">
      <ListRow
        icon={FolderOpen}
        title="Change backup folder"
        subtitle={destinationName}
        isDisabled={isRunning}
        onPress={() => changeDestination(services)}
      />
      <ListRow
        icon={Eraser}
        title="Remove old copies"
        subtitle="Frees space, keeps the latest backup"
        isDisabled={isRunning}
        onPress={() => removeOldCopies(services)}
      />
    </SettingsSection>
  );
}

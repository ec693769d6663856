import History from 'lucide-react-native/icons/history';

import { ListRow } from '@/components/primitives/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';

import { startRestore } from './startRestore';

export function RestoreRow() {
  const services = useServices();
  const isRunning = useIsMaintenanceRunning();
  return (
    <ListRow
      icon={History}
      title="Restore a backup"
      subtitle="Adds files, never overwrites"
      isDisabled={isRunning}
      onPress={() => startRestore(services)}
    />
  );
}

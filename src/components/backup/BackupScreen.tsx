import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { HealthSection } from '@/components/health/HealthSection';
import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { RADII } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { formatByteSize, formatCount } from '@/utils/format';

import { BackupCard } from './BackupCard';
import { DestinationSection } from './DestinationSection';
import { MaintenanceCard } from './MaintenanceCard';
import { RestoreRow } from './RestoreRow';
import { showKeyBackupSheet } from './showKeyBackupSheet';

const CARD_SKELETON_HEIGHT = 126;

export function BackupScreen() {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { data: status, error, refetch } = useBackupStatus();
  const isRunning = useIsMaintenanceRunning();

  function renderCard() {
    if (isRunning) return <MaintenanceCard />;
    if (status) return <BackupCard status={status} />;
    if (!error) return <Skeleton height={CARD_SKELETON_HEIGHT} borderRadius={RADII.card} />;
    return <ErrorNotice error={error} onRetry={refetch} />;
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title="Backup and health"
          subtitle={
            status &&
            `${formatCount(status.fileCount, 'file')} · ${formatByteSize(status.sizeBytes)}`
          }
          onBack={closeScreen}
        />
      }
    >
      {renderCard()}
      {/* It reads the same database, so it would repeat the card's error. */}
      {(status || !error) && <HealthSection coveredFileCount={status?.fileCount} />}
      <SettingsSection title="If you lose this phone">
        <ListRow
          hasChevron
          icon={LifeBuoy}
          title="Back up your key"
          subtitle="Without it, nobody can open these files"
          onPress={() => showKeyBackupSheet(services)}
        />
        <RestoreRow />
      </SettingsSection>
      {status?.destination && <DestinationSection destinationName={status.destination.name} />}
    </Screen>
  );
}

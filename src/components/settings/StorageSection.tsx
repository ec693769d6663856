import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { ListRow } from '@/components/primitives/ListRow';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { RADII } from '@/constants/layout';
import { MIN_FREE_BYTES } from '@/constants/limits';
import { useCaches } from '@/hooks/settings/useCaches';
import { useStorageUsage } from '@/hooks/settings/useStorageUsage';
import { formatByteSize, formatCount } from '@/utils/format';

import { SettingsSection } from './SettingsSection';
import { StorageChart } from './StorageChart';

const CARD_SKELETON_HEIGHT = 440;

export function StorageSection() {
  const { data: usage, error, refetch } = useStorageUsage();
  const cacheBytes = useCaches().totalBytes;

  if (!usage) {
    return (
      <>
        <SectionHeader title="Storage" />
        {error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <Skeleton height={CARD_SKELETON_HEIGHT} borderRadius={RADII.card} />
        )}
      </>
    );
  }

  const { totals, freeBytes } = usage;
  const isLow = freeBytes < MIN_FREE_BYTES;
  return (
    <SettingsSection title="Storage">
      <StorageChart totals={totals} />
      <ListRow
        icon={Trash2}
        title="Trash"
        subtitle={`${formatCount(totals.trash.fileCount, 'file')} · ${formatByteSize(totals.trash.sizeBytes)}`}
        onPress={() => router.navigate('/trash')}
      />
      <ListRow icon={Layers} title="Caches" subtitle={formatByteSize(cacheBytes)} />
      <ListRow
        icon={HardDrive}
        iconTone={isLow ? 'warning' : undefined}
        title="Free space"
        subtitle={`${formatByteSize(freeBytes)} ${isLow ? '· Too little to take photos' : 'on this phone'}`}
        subtitleTone={isLow ? 'warning' : undefined}
      />
    </SettingsSection>
  );
}

import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ListRow } from '@/components/primitives/ListRow';
import { Skeleton } from '@/components/primitives/Skeleton';
import { SIZES } from '@/constants/layout';
import { MIN_FREE_BYTES } from '@/constants/limits';
import { useCaches } from '@/hooks/settings/useCaches';
import { useStorageUsage } from '@/hooks/settings/useStorageUsage';
import { getUserMessage } from '@/utils/errors';
import { formatByteSize, formatCount } from '@/utils/format';

import { SettingsSection } from './SettingsSection';
import { StorageChart } from './StorageChart';

export function StorageSection() {
  const { data: usage, error, refetch } = useStorageUsage();
  const cacheBytes = useCaches().totalBytes;

  if (!usage) {
    return (
      <SettingsSection title="Storage">
        {error ? (
          <ListRow
            icon={TriangleAlert}
            iconTone="error"
            title="Try again"
            subtitle={getUserMessage(error)}
            onPress={() => refetch()}
          />
        ) : (
          <Skeleton height={SIZES.row} />
        )}
      </SettingsSection>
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

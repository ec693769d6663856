import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { ListRow } from '@/components/primitives/ListRow';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { useCaches } from '@/hooks/settings/useCaches';
import { useSetting } from '@/hooks/useSetting';
import type { CacheSetting } from '@/services/cache/clearCaches';
import { showToast } from '@/store/toastStore';
import { formatByteSize } from '@/utils/format';

import { SettingsSection } from './SettingsSection';

interface CacheDescription {
  setting: CacheSetting;
  icon: LucideIcon;
  title: string;
  description: string;
}

interface CacheRowProps extends CacheDescription {
  sizeBytes?: number;
  onChange: (setting: CacheSetting, isEnabled: boolean) => unknown;
}

const CACHES: CacheDescription[] = [
  {
    setting: 'thumbCache',
    icon: LayoutGrid,
    title: 'Thumbnail cache',
    description: 'Encrypted previews',
  },
  {
    setting: 'noteCache',
    icon: FileText,
    title: 'Note cache',
    description: 'Notes reopen without your passphrase',
  },
  {
    setting: 'imageCache',
    icon: Images,
    title: 'Image cache',
    description: 'Viewed photos stay decrypted until a minute after you leave the app',
  },
];

function CacheRow({ setting, icon, title, description, sizeBytes, onChange }: CacheRowProps) {
  const [isEnabled] = useSetting(setting);
  return (
    <SwitchRow
      icon={icon}
      title={title}
      subtitle={sizeBytes ? `${description} · ${formatByteSize(sizeBytes)}` : description}
      value={isEnabled}
      onChange={(value) => onChange(setting, value)}
    />
  );
}

export function PrivacySection() {
  const { sizes, totalBytes, setCacheEnabled, clearCaches } = useCaches();

  async function requestClear() {
    const isConfirmed = await showConfirmation({
      icon: Eraser,
      title: 'Clear caches?',
      message:
        'This removes thumbnails, cached notes and plain copies. Your files and unsaved notes stay. A thumbnail comes back when you open its photo.',
      confirmLabel: 'Clear',
    });
    if (!isConfirmed) return;
    await clearCaches();
    showToast({ message: 'Caches cleared', tone: 'success' });
  }

  return (
    <SettingsSection title="Privacy">
      {CACHES.map((cache) => (
        <CacheRow
          key={cache.setting}
          {...cache}
          sizeBytes={sizes?.[cache.setting]}
          onChange={setCacheEnabled}
        />
      ))}
      <ListRow
        icon={Eraser}
        title="Clear caches"
        subtitle={sizes ? `Caches and plain copies use ${formatByteSize(totalBytes)}` : undefined}
        onPress={requestClear}
      />
    </SettingsSection>
  );
}

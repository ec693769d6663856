import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import Terminal from 'lucide-react-native/icons/terminal';

import { ListRow } from '@/components/primitives/ListRow';
import { useServices } from '@/contexts/ServicesContext';

import { getStorageTopic, GNUPG_TOPIC } from './helpTopics';
import { SettingsSection } from './SettingsSection';
import { showHelpSheet } from './showHelpSheet';

export function AboutSection() {
  const { device, storagePaths } = useServices();
  const storageTopic = getStorageTopic(storagePaths);
  return (
    <SettingsSection title="About">
      <ListRow
        icon={Folder}
        title={storageTopic.title}
        subtitle="On this phone only"
        onPress={() => showHelpSheet(storageTopic)}
      />
      <ListRow
        icon={Terminal}
        title={GNUPG_TOPIC.title}
        subtitle="With gpg or any OpenPGP tool"
        onPress={() => showHelpSheet(GNUPG_TOPIC)}
      />
      <ListRow icon={Info} title="Sealfolio" subtitle={`Version ${device.appVersion}`} />
    </SettingsSection>
  );
}

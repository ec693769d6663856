import FileLock from 'lucide-react-native/icons/file-lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';

import { ListRow } from '@/components/primitives/ListRow';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { pickRecipients } from '@/components/recipients/pickRecipients';
import { useRecipientSummary } from '@/components/recipients/useRecipientSummary';
import { useSetting } from '@/hooks/useSetting';

import { SegmentedRow } from './SegmentedRow';
import { SettingsSection } from './SettingsSection';

const ARMOR_OPTIONS = [
  { value: true, label: 'Armored' },
  { value: false, label: 'Binary' },
];

export function EncryptionSection() {
  const [armor, setArmor] = useSetting('armor');
  const [signByDefault, setSignByDefault] = useSetting('signByDefault');
  const [keyIds, setKeyIds] = useSetting('defaultRecipientKeyIds');
  const { summary, hasUnusableKey } = useRecipientSummary(keyIds);

  async function changeDefaultRecipients() {
    const pickedKeyIds = await pickRecipients({ keyIds, confirmLabel: 'Save as default' });
    if (pickedKeyIds) await setKeyIds(pickedKeyIds);
  }

  return (
    <SettingsSection title="Encryption">
      <SegmentedRow
        icon={FileLock}
        title="Format"
        subtitle={armor ? 'Text, .asc' : 'Smaller, .gpg'}
        options={ARMOR_OPTIONS}
        value={armor}
        onChange={setArmor}
      />
      <SwitchRow
        icon={PenLine}
        title="Sign by default"
        subtitle="Shows that files came from you"
        value={signByDefault}
        onChange={setSignByDefault}
      />
      <ListRow
        icon={Users}
        title="Default recipients"
        subtitle={hasUnusableKey ? `${summary}. A key can no longer be used.` : summary}
        subtitleTone={hasUnusableKey ? 'error' : 'muted'}
        onPress={changeDefaultRecipients}
      />
    </SettingsSection>
  );
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useStore } from 'zustand';

import { ListRow } from '@/components/primitives/ListRow';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLockEnabled } from '@/hooks/lock/useIsLockEnabled';
import { useSetting } from '@/hooks/useSetting';

import { SettingsSection } from './SettingsSection';

export function SecuritySection() {
  const { appLock } = useServices();
  const hasScreenLock = useStore(appLock.state, (state) => state.hasScreenLock);
  const [, setIsLockRequested] = useSetting('appLock');
  const [blockScreenshots, setBlockScreenshots] = useSetting('blockScreenshots');
  const isLockEnabled = useIsLockEnabled();

  return (
    <SettingsSection title="Security">
      <SwitchRow
        icon={ShieldCheck}
        title="App lock"
        subtitle={
          hasScreenLock
            ? 'Asks for your screen lock at launch and after a minute away'
            : 'This phone has no screen lock. Set one in system settings to use App lock.'
        }
        value={isLockEnabled}
        isDisabled={!hasScreenLock}
        onChange={setIsLockRequested}
      />
      {isLockEnabled && (
        <ListRow
          icon={Lock}
          title="Lock now"
          hasChevron={false}
          onPress={() => appLock.lockApp()}
        />
      )}
      <SwitchRow
        icon={EyeOff}
        title="Block screenshots"
        subtitle="Also hides your files in recent apps"
        value={blockScreenshots}
        onChange={setBlockScreenshots}
      />
    </SettingsSection>
  );
}

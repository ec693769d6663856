import { LargeHeader } from '@/components/primitives/LargeHeader';
import { Screen } from '@/components/primitives/Screen';

import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { CaptureSection } from './CaptureSection';
import { EncryptionSection } from './EncryptionSection';
import { InterfaceSection } from './InterfaceSection';
import { OwnerKeySection } from './OwnerKeySection';
import { PrivacySection } from './PrivacySection';
import { SecuritySection } from './SecuritySection';
import { StorageSection } from './StorageSection';

export function SettingsScreen() {
  return (
    <Screen
      isScrollable
      hasTabBar
      header={<LargeHeader title="Settings" subtitle="Key, capture and privacy" />}
    >
      <OwnerKeySection />
      <CaptureSection />
      <EncryptionSection />
      <SecuritySection />
      <PrivacySection />
      <BackupSection />
      <StorageSection />
      <InterfaceSection />
      <AboutSection />
    </Screen>
  );
}

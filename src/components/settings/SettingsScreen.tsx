import { LargeHeader } from '@/components/primitives/LargeHeader';
import { Screen } from '@/components/primitives/Screen';

import { AboutSection } from './AboutSection';
import { CaptureSection } from './CaptureSection';
import { EncryptionSection } from './EncryptionSection';
import { InterfaceSection } from './InterfaceSection';
import { OwnerKeySection } from './OwnerKeySection';
import { PrivacySection } from './PrivacySection';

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
      <PrivacySection />
      <InterfaceSection />
      <AboutSection />
    </Screen>
  );
}

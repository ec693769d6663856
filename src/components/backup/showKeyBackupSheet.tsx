import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { KeyBackupSteps } from '@/components/setup/KeyBackupSteps';
import { SPACING } from '@/constants/layout';
import type { Services } from '@/services/Services';
import { showOverlay } from '@/store/overlayStore';

export async function showKeyBackupSheet({ openKeychainLauncher }: Services): Promise<void> {
  await showOverlay((close) => (
    <Sheet
      title="Back up your key"
      footer={<Button label="Open OpenKeychain" onPress={() => openKeychainLauncher.openApp()} />}
      onClose={() => close(null)}
    >
      <Text tone="muted" style={styles.introduction}>
        Your key is in OpenKeychain and is not part of a Sealfolio backup. If you lose it, nobody
        can open your files or their backup.
      </Text>
      <KeyBackupSteps />
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: SPACING.md },
});

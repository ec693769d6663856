import Camera from 'lucide-react-native/icons/camera';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Logo } from '@/components/primitives/Logo';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { MAX_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import { useUnlock } from '@/hooks/lock/useUnlock';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { AuthenticationResult } from '@/types/adapters';

import { LockedCamera } from './LockedCamera';

const FAILURE_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  lockedOut: 'Too many attempts. Wait a moment, then try again.',
  failed: 'Your phone could not confirm that it is you. Try again.',
};

export function LockScreen() {
  const { requestUnlock, result } = useUnlock();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const failureMessage = result && FAILURE_MESSAGES[result];
  const closeCamera = () => setIsCameraOpen(false);

  // Unhandled, Back would reach the router and close a hidden screen.
  useBackHandler(isCameraOpen ? closeCamera : () => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  if (isCameraOpen) return <LockedCamera onClose={closeCamera} />;
  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <>
          {failureMessage ? <Notice tone="error" message={failureMessage} /> : null}
          <Button label="Unlock" icon={LockOpen} onPress={requestUnlock} />
          <Button
            label="Take a photo"
            icon={Camera}
            variant="neutral"
            onPress={() => setIsCameraOpen(true)}
          />
        </>
      }
    >
      <Logo size={SIZES.logo} />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        Sealfolio is locked
      </Text>
      <Text tone="muted" align="center" style={styles.message}>
        Unlock to see your files. You can take an encrypted photo without unlocking.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.xl },
  message: { maxWidth: MAX_WIDTHS.headline, marginTop: SPACING.md },
});

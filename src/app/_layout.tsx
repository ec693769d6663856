import { Stack } from 'expo-router';

import { LockGate } from '@/components/lock/LockGate';
import { OverlayHost } from '@/components/primitives/OverlayHost';
import { DoubleTapGuard } from '@/components/shell/DoubleTapGuard';
import { StartupScreen } from '@/components/shell/StartupScreen';
import { ThemedStack } from '@/components/shell/ThemedStack';
import { ThemedWindow } from '@/components/shell/ThemedWindow';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useIndexInvalidation } from '@/hooks/useIndexInvalidation';
import { useSetting } from '@/hooks/useSetting';
import { useSetupStatus } from '@/hooks/useSetupStatus';

export { FailureScreen as ErrorBoundary } from '@/components/shell/FailureScreen';

export default function RootLayout() {
  const [theme] = useSetting('theme');
  const [toasts] = useSetting('toasts');
  const { connectionStatus, isReady } = useSetupStatus();
  useAppLifecycle();
  useIndexInvalidation();

  return (
    <ThemeProvider preference={theme}>
      <ThemedWindow />
      <LockGate>
        <DoubleTapGuard>
          <OverlayHost areStatusToastsEnabled={toasts}>
            {connectionStatus === 'checking' ? (
              <StartupScreen />
            ) : (
              <ThemedStack>
                <Stack.Protected guard={isReady}>
                  <Stack.Screen name="(main)" />
                </Stack.Protected>
                <Stack.Protected guard={!isReady}>
                  <Stack.Screen name="(setup)/setup" />
                </Stack.Protected>
              </ThemedStack>
            )}
          </OverlayHost>
        </DoubleTapGuard>
      </LockGate>
    </ThemeProvider>
  );
}

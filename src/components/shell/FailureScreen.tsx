import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { cancelOverlays } from '@/store/overlayStore';
import { getUserMessage } from '@/utils/errors';

/** Shown when the app cannot start or a route throws. The props are expo-router's. */
export function FailureScreen({ error, retry }: { error: unknown; retry: () => unknown }) {
  function retryWithoutOverlays() {
    // An overlay that caused `error` would throw again as soon as the app mounts.
    cancelOverlays();
    return retry();
  }

  return (
    <ThemeProvider preference="system">
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Sealfolio had to stop"
          message={`${getUserMessage(error)} Your encrypted files are not affected.`}
        >
          <Button label="Try again" onPress={retryWithoutOverlays} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}

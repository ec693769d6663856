import { ExpoRoot } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/shell/AppProviders';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { StartupScreen } from '@/components/shell/StartupScreen';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/Services';
import type { Adapters } from '@/types/adapters';

interface AppProps {
  createAdapters: () => Promise<Adapters>;
}

const routeContext = require.context('./app');

// Android mounts the root again when it recreates the activity, while jobs keep running in the
// process. A second set of services would purge their files, so the first set is kept.
let servicesPromise: Promise<Services> | undefined;

function AppContent({ createAdapters }: AppProps) {
  const [startup, setStartup] = useState<{ services?: Services; error?: unknown }>({});

  const startServices = useCallback(() => {
    servicesPromise ??= createAdapters().then(createServices);
    return servicesPromise.then(
      (services) => setStartup({ services }),
      (error: unknown) => {
        servicesPromise = undefined;
        setStartup({ error });
      },
    );
  }, [createAdapters]);

  useEffect(() => void startServices(), [startServices]);

  if (startup.error) return <FailureScreen error={startup.error} retry={startServices} />;
  if (!startup.services) return <StartupScreen />;
  return (
    <AppProviders services={startup.services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

export function App({ createAdapters }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider preference="system">
          <AppContent createAdapters={createAdapters} />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

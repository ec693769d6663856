import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/Services';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/**
 * Renders the real routes on `services`. expo-router's `renderRouter` would install fake timers,
 * which stall openpgp.js, and would replace the reanimated mock.
 */
export async function renderApp(services: Services, initialUrl = '/'): Promise<void> {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={initialUrl} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryByLabelText('Starting Sealfolio')).not.toBeOnTheScreen());
}

/** Emits the event that Android sends when the activity pauses or resumes. */
export async function setAppState(appState: 'active' | 'background'): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/Services';
import type { Availability } from '@dev/fakes/openKeychain/KeychainState';

import { createTestAdapters, type TestAdapters } from './createTestAdapters';

export const EMPTY_INDEX_TEXT = 'No files here yet. Tap the camera to capture.';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/**
 * Renders the real routes on `services`. expo-router's `renderRouter` would install fake timers,
 * which stall openpgp.js, and would replace the reanimated mock.
 */
export async function renderApp(services: Services): Promise<void> {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./src/app')} location="/" />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryByLabelText('Starting Sealfolio')).not.toBeOnTheScreen());
}

export async function renderFirstRun(availability: Availability): Promise<TestAdapters> {
  const adapters = await createTestAdapters();
  adapters.openKeychain.setAvailability(availability);
  await renderApp(await createServices(adapters));
  return adapters;
}

export async function openRoute(url: string): Promise<void> {
  await act(async () => router.navigate(url));
}

/** Emits the event that Android sends when the activity pauses or resumes. */
export async function setAppState(appState: 'active' | 'background'): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

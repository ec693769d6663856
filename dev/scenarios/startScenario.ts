import { clear, get, set } from 'idb-keyval';

import type { Adapters } from '@/types/adapters';
import { createBrowserAdapters, type BrowserAdapters } from '@dev/browser/createBrowserAdapters';
import { demoteOpenPgpLogs } from '@dev/browser/demoteOpenPgpLogs';
import { showKeychainPrompt } from '@dev/browser/showKeychainPrompt';
import { listenForPanelCommands } from '@dev/panel/panelCommands';

import { LAUNCH_URL } from './launchUrl';
import { getScenario } from './scenarios';
import { seedScenario } from './seedScenario';
import { writeProblemFiles } from './writeProblemFiles';

declare global {
  interface Window {
    /** The simulated device, for injecting faults from the browser console or from a test. */
    previewAdapters: BrowserAdapters;
  }
}

const STORAGE_KEY = 'scenario';

let adaptersPromise: Promise<Adapters> | undefined;

async function createScenarioAdapters(): Promise<Adapters> {
  const requestedName = LAUNCH_URL.searchParams.get('scenario');
  const storedName = await get<string>(STORAGE_KEY);
  const scenario = getScenario(requestedName ?? storedName);
  const needsSeeding = requestedName !== null || storedName === undefined;

  demoteOpenPgpLogs();
  if (needsSeeding) await clear();
  const adapters = await createBrowserAdapters(scenario);
  if (needsSeeding) {
    await seedScenario(adapters, scenario);
    if (scenario.hasProblemFiles) await writeProblemFiles(adapters);
    await set(STORAGE_KEY, scenario.name);
  }

  if (scenario.freeBytes !== undefined) adapters.fileStore.setFreeBytes(scenario.freeBytes);
  if (scenario.isAppLocked) adapters.authenticator.queueResults('canceled');
  adapters.openKeychain.setPromptHandler(showKeychainPrompt);
  listenForPanelCommands(adapters);
  window.previewAdapters = adapters;
  return adapters;
}

/** Resumes the stored state, or resets it when the URL names a scenario. It runs once per page. */
export function startScenario(): Promise<Adapters> {
  adaptersPromise ??= createScenarioAdapters();
  // The app shows only a generic message for this failure.
  adaptersPromise.catch(reportError);
  return adaptersPromise;
}

import { useState } from 'react';

import { OWNER_KEY_PROBLEMS } from '@/constants/keyProblems';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';
import { chooseOwnerKey } from '@/services/setup/chooseOwnerKey';
import { getSetupStep, type SetupStep } from '@/services/setup/setupStep';
import { getUserMessage, OperationCanceled } from '@/utils/errors';

interface SetupNotice {
  tone: 'info' | 'warning' | 'error';
  message: string;
}

type SetupAction = (services: Services) => Promise<SetupNotice | void>;

async function chooseKey(services: Services, source: 'existing' | 'demo'): ReturnType<SetupAction> {
  const choice = await chooseOwnerKey(services, source);
  if (choice === 'canceled') {
    return {
      tone: 'info',
      message: 'No key was chosen. You can create or import one in OpenKeychain.',
    };
  }
  if (choice !== 'chosen') return { tone: 'error', message: OWNER_KEY_PROBLEMS[choice] };
}

async function connectKeyManager(services: Services): ReturnType<SetupAction> {
  // OpenKeychain drops an app's allowed keys with its access. Registering again would leave signing
  // refused, whereas choosing the key restores both.
  if (services.settingsStore.getSettings().ownKeyId) return chooseKey(services, 'existing');
  try {
    await services.keyService.requestConnection();
  } catch (error) {
    if (!(error instanceof OperationCanceled)) throw error;
    return {
      tone: 'warning',
      message:
        'Access was not granted. If OpenKeychain showed an error, remove Sealfolio from its “Apps” list and connect again.',
    };
  }
}

async function openStorePage({ openKeychainLauncher }: Services): ReturnType<SetupAction> {
  try {
    await openKeychainLauncher.openStorePage();
  } catch {
    return {
      tone: 'error',
      message: 'No app store could be opened. Install OpenKeychain from F-Droid or Google Play.',
    };
  }
}

async function recheckStatus({ setupCheck }: Services): ReturnType<SetupAction> {
  await setupCheck.refreshStatus();
  const step = getSetupStep(setupCheck.state.getState());
  if (step === 'install') return { tone: 'info', message: 'OpenKeychain was still not found.' };
  if (step === 'launch') {
    return {
      tone: 'warning',
      message: 'Still no answer. In system settings, let OpenKeychain start in the background.',
    };
  }
}

const SETUP_ACTIONS = {
  openStorePage,
  openKeyManager: ({ openKeychainLauncher }) => openKeychainLauncher.openApp(),
  recheckStatus,
  connectKeyManager,
  chooseExistingKey: (services) => chooseKey(services, 'existing'),
  createDemoKey: (services) => chooseKey(services, 'demo'),
  finishSetup: ({ settingsStore }) => settingsStore.updateSettings({ hasFinishedSetup: true }),
} satisfies Record<string, SetupAction>;

export type SetupActionName = keyof typeof SETUP_ACTIONS;
export type SetupActions = ReturnType<typeof useSetupActions>;

/** Runs the actions of Setup check. An action's notice shows only during the step that it led to. */
export function useSetupActions(step: SetupStep) {
  const services = useServices();
  const [pendingActionName, setPendingActionName] = useState<SetupActionName | null>(null);
  const [outcome, setOutcome] = useState<{ step: SetupStep; notice: SetupNotice } | null>(null);

  async function runAction(name: SetupActionName) {
    const { setupCheck } = services;
    setPendingActionName(name);
    setOutcome(null);
    const notice = await SETUP_ACTIONS[name](services).catch((error: unknown): SetupNotice => ({
      tone: 'error',
      message: getUserMessage(error),
    }));
    if (name !== 'recheckStatus') await setupCheck.refreshStatus();
    if (notice) setOutcome({ step: getSetupStep(setupCheck.state.getState()), notice });
    setPendingActionName(null);
  }

  return { runAction, pendingActionName, notice: outcome?.step === step ? outcome.notice : null };
}

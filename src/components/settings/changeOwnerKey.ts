import KeyRound from 'lucide-react-native/icons/key-round';

import { offerRotation } from '@/components/health/rotationActions';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { OWNER_KEY_PROBLEMS } from '@/constants/keyProblems';
import type { Services } from '@/services/Services';
import { chooseOwnerKey } from '@/services/setup/chooseOwnerKey';
import { showToast } from '@/store/toastStore';

import { DEMO_KEY_TOPIC } from './helpTopics';
import { showHelpSheet } from './showHelpSheet';

async function runKeyChoice(services: Services, source: 'existing' | 'demo'): Promise<void> {
  const { settingsStore } = services;
  const previousKeyId = settingsStore.getSettings().ownKeyId;
  const choice = await chooseOwnerKey(services, source);
  if (choice === 'canceled') return;
  if (choice === 'chosen') {
    const isSameKey = settingsStore.getSettings().ownKeyId === previousKeyId;
    showToast({ message: isSameKey ? 'This is already your key' : 'Key changed', tone: 'success' });
    // A demo key has no passphrase, so moving existing files to it is not suggested.
    if (!isSameKey && source === 'existing') await offerRotation(services);
    return;
  }
  await showMessageDialog({
    icon: KeyRound,
    tone: 'error',
    title: 'Your key was not changed',
    message: OWNER_KEY_PROBLEMS[choice],
  });
}

export function changeOwnerKey(services: Services): Promise<void> {
  return runKeyChoice(services, 'existing');
}

export async function offerDemoKey(services: Services): Promise<void> {
  if (await showHelpSheet(DEMO_KEY_TOPIC)) await runKeyChoice(services, 'demo');
}

import { markKeysUsed, saveKeyRef } from '@/database/keyRefs';
import { createServices } from '@/services/createServices';
import type { BrowserAdapters } from '@dev/browser/createBrowserAdapters';
import { getTestKeys, toKeyRef } from '@test/support/testKeys';

import { indexSampleFiles } from './indexSampleFiles';
import { addSampleKeys } from './sampleKeys';
import type { Scenario } from './scenarios';
import { duplicateSampleFiles, writeSampleFiles } from './writeSampleFiles';

/** Creates the stored state of `scenario` on an empty device. */
export async function seedScenario(adapters: BrowserAdapters, scenario: Scenario): Promise<void> {
  const { openKeychain } = adapters;
  const { owner, accountant, lawOffice, clinic } = await getTestKeys();
  await addSampleKeys(openKeychain);
  openKeychain.grantAccess(owner.keyId);

  const services = await createServices(adapters);
  const { database, settingsStore, setupCheck } = services;
  await settingsStore.updateSettings({
    hasFinishedSetup: !scenario.needsSetup,
    appLock: scenario.isAppLocked ?? false,
  });
  await setupCheck.setOwnerKey(toKeyRef(owner, true));

  if (scenario.files !== 'none') {
    for (const keyPair of [accountant, lawOffice, clinic]) {
      await saveKeyRef(database, toKeyRef(keyPair));
    }
    const usedKeyIds = [accountant.keyId, lawOffice.keyId, clinic.keyId];
    await markKeysUsed(database, usedKeyIds, new Date().toISOString());
    await writeSampleFiles(adapters);
    if (scenario.fileCount) await duplicateSampleFiles(adapters, scenario.fileCount);
    await indexSampleFiles(services);
  }

  if (scenario.needsSetup) {
    // As a former key, it still opens the samples if the user continues with a demo key.
    await settingsStore.updateSettings({ ownKeyId: '', formerOwnKeyIds: [owner.keyId] });
    openKeychain.revokeAccess();
  }
  if (scenario.isKeyManagerMissing) openKeychain.setAvailability('notInstalled');
  if (scenario.isPassphraseRequired) openKeychain.requirePassphrase();
  await openKeychain.saveState();
}

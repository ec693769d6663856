import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { stripKeyPair } from '@test/support/testKeys';

import { chooseOwnerKey } from '../chooseOwnerKey';
import { getSetupStep, type SetupStep } from '../setupStep';

const KEY_STATES: [SetupStep, string, (context: TestContext) => unknown][] = [
  ['backUpKey', 'the secret key is complete', () => undefined],
  [
    'backUpKey',
    'only the signing key is stripped',
    async ({ openKeychain, keys }) =>
      openKeychain.addSecretKey(await stripKeyPair(keys.owner, 'signing')),
  ],
  [
    'chooseKey',
    'only the public key is left',
    ({ openKeychain, keys }) => openKeychain.removeSecretKey(keys.owner.keyId),
  ],
  [
    'chooseKey',
    'the encryption subkey is stripped',
    async ({ openKeychain, keys }) =>
      openKeychain.addSecretKey(await stripKeyPair(keys.owner, 'encryption')),
  ],
  [
    'chooseKey',
    'only the public key is left, and the app is not allowed to use it',
    ({ openKeychain, keys }) => {
      openKeychain.removeSecretKey(keys.owner.keyId);
      openKeychain.revokeAccess();
      openKeychain.grantAccess();
    },
  ],
];

describe.each([false, true])('with isPassphraseRequired=%s', (isPassphraseRequired) => {
  test.each(KEY_STATES)(
    'Setup check gives the step %s, without a prompt, when %s',
    async (expectedStep, _description, changeKey) => {
      const context = await createTestServices();
      const { openKeychain, services } = context;
      await changeKey(context);
      if (isPassphraseRequired) openKeychain.requirePassphrase();

      await services.setupCheck.refreshStatus();

      expect(getSetupStep(services.setupCheck.state.getState())).toBe(expectedStep);
      expect(openKeychain.promptLog).toEqual([]);
    },
  );

  test('a key whose encryption subkey is stripped cannot become the owner key', async () => {
    const { services, openKeychain, keys } = await createTestServices();
    const keyIds = [keys.unknown.keyId];
    openKeychain.addSecretKey(await stripKeyPair(keys.unknown, 'encryption'));
    openKeychain.setPromptChoice('selectSigningKey', { result: 'confirmed', keyIds });
    if (isPassphraseRequired) openKeychain.requirePassphrase();

    expect(await chooseOwnerKey(services, 'existing')).toBe('secretMissing');
    expect(services.settingsStore.getSettings().ownKeyId).toBe(keys.owner.keyId);
  });
});

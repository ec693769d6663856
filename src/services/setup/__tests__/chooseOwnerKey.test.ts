import { generateKey } from 'openpgp';

import { DEMO_USER_ID } from '@/constants/keys';
import { toKeyPair } from '@dev/fakes/openKeychain/generateKeys';
import type { PromptChoice } from '@dev/fakes/openKeychain/prompts';
import { createTestServices } from '@test/support/createTestServices';

import { chooseOwnerKey } from '../chooseOwnerKey';

async function generateSigningOnlyKey() {
  const { privateKey } = await generateKey({
    type: 'ecc',
    curve: 'curve25519Legacy',
    userIDs: { name: 'Owner' },
    subkeys: [],
    format: 'object',
  });
  return toKeyPair(privateKey);
}

test('keeps the previous key as a former key', async () => {
  const { services, openKeychain, keys } = await createTestServices();
  openKeychain.addSecretKey(keys.unknown);
  openKeychain.setPromptChoice('selectSigningKey', {
    result: 'confirmed',
    keyIds: [keys.unknown.keyId],
  });

  expect(await chooseOwnerKey(services, 'existing')).toBe('chosen');
  expect(services.settingsStore.getSettings()).toMatchObject({
    ownKeyId: keys.unknown.keyId,
    formerOwnKeyIds: [keys.owner.keyId],
  });
});

test('has the key manager generate the demo key', async () => {
  const { services } = await createTestServices({ settings: { ownKeyId: '' } });

  await chooseOwnerKey(services, 'demo');

  expect(services.setupCheck.state.getState().ownerKey?.userId).toContain(DEMO_USER_ID);
});

test.each<[string, PromptChoice]>([
  ['is canceled', { result: 'canceled' }],
  ['returns no key', { result: 'confirmed', keyIds: [] }],
])('keeps the owner key when the picker %s', async (_description, choice) => {
  const { services, openKeychain, keys } = await createTestServices();
  openKeychain.setPromptChoice('selectSigningKey', choice);

  expect(await chooseOwnerKey(services, 'existing')).toBe('canceled');
  expect(services.settingsStore.getSettings().ownKeyId).toBe(keys.owner.keyId);
});

test('refuses a key that can sign but not encrypt', async () => {
  const { services, openKeychain, keys } = await createTestServices();
  const signingOnlyKey = await generateSigningOnlyKey();
  openKeychain.addSecretKey(signingOnlyKey);
  openKeychain.setPromptChoice('selectSigningKey', {
    result: 'confirmed',
    keyIds: [signingOnlyKey.keyId],
  });

  expect(await chooseOwnerKey(services, 'existing')).toBe('unusable');
  expect(services.settingsStore.getSettings().ownKeyId).toBe(keys.owner.keyId);
});

test('removes the chosen key from the default recipients', async () => {
  const { services, keys } = await createTestServices({ settings: { ownKeyId: '' } });
  const { settingsStore } = services;
  await settingsStore.updateSettings({
    defaultRecipientKeyIds: [keys.owner.keyId, keys.accountant.keyId],
  });

  await chooseOwnerKey(services, 'existing');

  expect(settingsStore.getSettings().defaultRecipientKeyIds).toEqual([keys.accountant.keyId]);
});

import { isDemoKey } from '@/security/demoKey';
import { parseMessageHeader } from '@/security/packets/messageHeader';
import { createTestKeyService } from '@test/support/createTestKeyService';
import { revokeKeyPair, toKeyRef } from '@test/support/testKeys';

describe('key selection', () => {
  test('returns the chosen owner key with its fingerprint and subkey IDs', async () => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    openKeychain.revokeAccess();

    expect(await keyService.selectOwnerKey()).toEqual(toKeyRef(keys.owner, true));
  });

  test.each([
    ['the picker is canceled', 'canceled'],
    ['"None" is chosen', 'confirmed'],
  ] as const)('returns no owner key when %s', async (_, result) => {
    const { keyService, openKeychain } = await createTestKeyService();
    openKeychain.setPromptChoice('selectSigningKey', { result, keyIds: [] });

    expect(await keyService.selectOwnerKey()).toBeNull();
  });

  test('recognizes only a generated demo key as one', async () => {
    const { keyService, keys } = await createTestKeyService();

    const demoKey = await keyService.createDemoKey();

    expect(demoKey && isDemoKey(demoKey)).toBe(true);
    expect(isDemoKey(keys.owner)).toBe(false);
  });

  test('returns the chosen recipients, after registering if necessary', async () => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    const keyIds = [keys.accountant.keyId];
    openKeychain.revokeAccess();
    openKeychain.setPromptChoice('selectRecipients', { result: 'confirmed', keyIds });

    expect(await keyService.selectPublicKeys()).toEqual([toKeyRef(keys.accountant)]);
  });

  test('returns no recipients when the picker is canceled', async () => {
    const { keyService, openKeychain } = await createTestKeyService();
    openKeychain.setPromptChoice('selectRecipients', { result: 'canceled' });

    expect(await keyService.selectPublicKeys()).toEqual([]);
  });
});

describe('key lookup', () => {
  test('exports only the public part of the owner key, armored', async () => {
    const { keyService, keys } = await createTestKeyService();

    const bytes = await keyService.exportPublicKey(keys.owner.keyId);

    expect(parseMessageHeader(bytes)).toMatchObject({ type: 'publicKey', armor: true });
  });

  test('never opens the keyserver prompt for an unknown key', async () => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    const { keyId } = keys.unknown;

    expect(await keyService.getKeyRef(keyId)).toBeNull();
    await expect(keyService.exportPublicKey(keyId)).rejects.toMatchObject({ code: 'keyMissing' });
    expect(openKeychain.promptLog).toEqual([]);
  });

  test.each(['getKeyRef', 'getKeyUsability', 'exportPublicKey'] as const)(
    '%s does not report revoked access as a missing key',
    async (method) => {
      const { keyService, openKeychain, keys } = await createTestKeyService();
      openKeychain.revokeAccess();

      const lookup = keyService[method](keys.owner.keyId);

      await expect(lookup).rejects.toMatchObject({ code: 'promptRequired' });
    },
  );
});

describe('getKeyUsability', () => {
  test.each([
    ['usable', 'accountant'],
    ['expired', 'clinic'],
    ['revoked', 'lawOffice'],
    ['missing', 'unknown'],
  ] as const)('reports a key that is %s', async (usability, role) => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    openKeychain.addPublicKey(await revokeKeyPair(keys.lawOffice));

    expect(await keyService.getKeyUsability(keys[role].keyId)).toBe(usability);
  });

  test('reports a refused key with valid self-signatures as unusable', async () => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    openKeychain.failNextRequest('ENCRYPT');

    expect(await keyService.getKeyUsability(keys.accountant.keyId)).toBe('unusable');
  });
});

import { Buffer } from 'buffer';
import { readKey } from 'openpgp';

import { createTestServices } from '@test/support/createTestServices';

import { sharePublicKey } from '../sharePublicKey';

test("shares the owner's key without its secret part", async () => {
  const { services, shareSheet, keys } = await createTestServices();

  await sharePublicKey(services);

  const armoredKey = Buffer.from(shareSheet.sharedFiles[0]?.bytes ?? []).toString();
  const key = await readKey({ armoredKey });
  expect(key.getFingerprint().toUpperCase()).toBe(keys.owner.fingerprint);
  expect(key.isPrivate()).toBe(false);
});

test('rejects with keyMissing when the key manager lacks the key', async () => {
  const { services, openKeychain, keys } = await createTestServices();
  openKeychain.removeKey(keys.owner.keyId);

  await expect(sharePublicKey(services)).rejects.toMatchObject({ code: 'keyMissing' });
});

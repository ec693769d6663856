import type { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import { getTestKeys } from '@test/support/testKeys';

/** Stores the owner's secret key and three public keys. It grants the app no access. */
export async function addSampleKeys(openKeychain: FakeOpenKeychain): Promise<void> {
  const { owner, accountant, lawOffice, clinic } = await getTestKeys();
  openKeychain.addSecretKey(owner);
  for (const keyPair of [accountant, lawOffice, clinic]) openKeychain.addPublicKey(keyPair);
}

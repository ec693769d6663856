import type { DecryptRequest, EncryptRequest } from '@/security/KeyService';
import { OpenKeychainKeyService } from '@/security/openKeychain/OpenKeychainKeyService';
import { FakeClock } from '@dev/fakes/FakeClock';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import { toBytes } from '@dev/fakes/openKeychain/openPgpData';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';

import { encryptBytes, getTestKeys } from './testKeys';

export const CONTENT = toBytes('Policy #A12\n'.repeat(100));
export const INPUT_PATH = '/cache/input';
export const OUTPUT_PATH = '/cache/output';

/**
 * Returns a connected key service without the rest of the app, and a request of each kind that
 * succeeds. The key manager holds the owner's secret key and two public keys, of which `clinic` has
 * expired.
 */
export async function createTestKeyService() {
  const keys = await getTestKeys();
  const fileStore = new MemoryFileStore();
  await fileStore.createDirectory('/cache');

  const openKeychain = new FakeOpenKeychain(fileStore);
  openKeychain.addSecretKey(keys.owner);
  openKeychain.addPublicKey(keys.accountant);
  openKeychain.addPublicKey(keys.clinic);
  openKeychain.grantAccess(keys.owner.keyId);

  const onUnavailable = jest.fn();
  const keyService = new OpenKeychainKeyService({
    openKeychain,
    fileStore,
    cryptoProvider: new WebCryptoProvider(),
    clock: new FakeClock(),
    onUnavailable,
  });

  const encryptRequest: EncryptRequest = {
    input: { bytes: CONTENT },
    outputPath: OUTPUT_PATH,
    innerFileName: 'policy.txt',
    ownerKeyId: keys.owner.keyId,
    recipientKeyIds: [],
    sign: true,
    armor: true,
  };
  const decryptRequest: DecryptRequest = {
    input: { bytes: await encryptBytes(CONTENT, { recipients: [keys.owner] }) },
    outputPath: OUTPUT_PATH,
    ownerKeys: [keys.owner],
  };
  return {
    keys,
    fileStore,
    openKeychain,
    onUnavailable,
    keyService,
    encryptRequest,
    decryptRequest,
  };
}

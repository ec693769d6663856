import * as openpgp from 'openpgp';

import { parseMessageHeader } from '@/security/packets/messageHeader';
import { parsePublicKey } from '@/security/packets/publicKey';
import { toKeyPair, type KeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { formatKeyId, parseMessage } from '@dev/fakes/openKeychain/openPgpData';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';
import { encryptBytes, getTestKeys } from '@test/support/testKeys';

type KeyOptions = Partial<Parameters<typeof openpgp.generateKey>[0]>;

async function generateKey(options: KeyOptions): Promise<KeyPair> {
  const { privateKey } = await openpgp.generateKey({
    userIDs: { name: 'Accountant' },
    subkeys: [{ sign: true }, {}],
    ...options,
    format: 'object',
  });
  return toKeyPair(privateKey);
}

async function getExpectedKeyIds(bytes: Uint8Array): Promise<string[]> {
  return (await parseMessage(bytes)).getEncryptionKeyIDs().map(formatKeyId);
}

describe.each([
  ['RSA', { type: 'rsa', rsaBits: 2048 }],
  ['Curve25519', { type: 'ecc', curve: 'curve25519Legacy' }],
] as const)('%s', (_, keyOptions) => {
  let keyPair: KeyPair;

  beforeAll(async () => {
    keyPair = await generateKey(keyOptions);
  });

  test('the fingerprint and key IDs agree with openpgp.js', async () => {
    const { keyId, fingerprint, subkeyIds, publicKey } = keyPair;

    const parsedKey = await parsePublicKey(publicKey.write(), new WebCryptoProvider());

    expect(parsedKey).toMatchObject({ keyId, fingerprint, subkeyIds });
  });

  test.each([false, true])('the recipients agree with openpgp.js (armor=%s)', async (armor) => {
    const { owner } = await getTestKeys();
    const bytes = await encryptBytes('content', { recipients: [keyPair, owner], armor });

    expect(parseMessageHeader(bytes)).toEqual({
      type: 'encrypted',
      armor,
      recipientKeyIds: await getExpectedKeyIds(bytes),
      hasHiddenRecipient: false,
      hasPassphrase: false,
      dataFormat: 'seipdV1',
    });
  });
});

test.each([false, true])('SEIPDv2 recipients agree with openpgp.js (v6Keys=%s)', async (v6Keys) => {
  const keyPair = await generateKey({ type: 'curve25519', config: { v6Keys, aeadProtect: true } });
  const bytes = await encryptBytes('content', { recipients: [keyPair] });

  expect(parseMessageHeader(bytes)).toMatchObject({
    dataFormat: 'seipdV2',
    recipientKeyIds: await getExpectedKeyIds(bytes),
  });
});

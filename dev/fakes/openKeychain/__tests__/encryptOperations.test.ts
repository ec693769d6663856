import * as openpgp from 'openpgp';

import { toKeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { parseMessage } from '@dev/fakes/openKeychain/openPgpData';
import { decryptBytes, isDetachedSignatureValid, revokeKeyPair } from '@test/support/testKeys';

import { CONTENT, createFixture } from './createFixture';

test('SIGN_AND_ENCRYPT adds the sender to the recipients', async () => {
  const { owner, accountant, sendRequest, readOutput } = await createFixture();

  await sendRequest({
    action: 'SIGN_AND_ENCRYPT',
    keyIds: [accountant.keyId],
    signKeyId: owner.keyId,
    originalFilename: 'scan.jpg',
  });

  expect(await decryptBytes(await readOutput(), { recipient: owner, signer: owner })).toEqual({
    bytes: CONTENT,
    fileName: 'scan.jpg',
    signerKeyIds: [owner.keyId],
  });
});

test('ENCRYPT does not add the sender to the recipients', async () => {
  const { owner, accountant, sendRequest, readOutput } = await createFixture();

  await sendRequest({ action: 'ENCRYPT', keyIds: [accountant.keyId], signKeyId: owner.keyId });

  const output = await readOutput();
  expect((await decryptBytes(output, { recipient: accountant })).bytes).toEqual(CONTENT);
  await expect(decryptBytes(output, { recipient: owner })).rejects.toThrow();
});

test('SIGN_AND_ENCRYPT without recipients succeeds with signed plaintext', async () => {
  const { owner, sendRequest, readOutput } = await createFixture();

  const response = await sendRequest({
    action: 'SIGN_AND_ENCRYPT',
    keyIds: [],
    signKeyId: owner.keyId,
  });

  const message = await parseMessage(await readOutput());
  expect(response.status).toBe('success');
  expect(message.getLiteralData()).toEqual(CONTENT);
});

test('writes AES-256 and SEIPDv1 for a key that prefers AES-128 and SEIPDv2', async () => {
  const { openKeychain, sendRequest, readOutput } = await createFixture();
  const { privateKey } = await openpgp.generateKey({
    userIDs: { name: 'Bank' },
    format: 'object',
    config: { aeadProtect: true, preferredSymmetricAlgorithm: openpgp.enums.symmetric.aes128 },
  });
  const recipient = toKeyPair(privateKey);
  openKeychain.addPublicKey(recipient);

  await sendRequest({ action: 'ENCRYPT', keyIds: [recipient.keyId] });

  const message = await parseMessage(await readOutput());
  expect(message.packets[1]).toMatchObject({ version: 1 });
  expect(await openpgp.decryptSessionKeys({ message, decryptionKeys: privateKey })).toMatchObject([
    { algorithm: 'aes256' },
  ]);
});

test.each([
  [undefined, true],
  [false, false],
])('enableCompression=%s gives compressed output: %s', async (enableCompression, expected) => {
  const { owner, sendRequest, readOutput } = await createFixture();

  await sendRequest({ action: 'ENCRYPT', keyIds: [owner.keyId], enableCompression });

  expect((await readOutput()).length < CONTENT.length).toBe(expected);
});

test.each([
  ['missing', 'unknown'],
  ['expired', 'clinic'],
  ['revoked', 'lawOffice'],
] as const)('gives the generic error ID when a recipient is %s', async (_, role) => {
  const { keys, openKeychain, sendRequest } = await createFixture();
  openKeychain.addPublicKey(await revokeKeyPair(keys.lawOffice));

  const response = await sendRequest({
    action: 'ENCRYPT',
    keyIds: [keys.owner.keyId, keys[role].keyId],
  });

  expect(response).toMatchObject({ status: 'error', errorId: 0 });
});

test('DETACHED_SIGN returns a valid signature', async () => {
  const { owner, sendRequest } = await createFixture();

  const response = await sendRequest({ action: 'DETACHED_SIGN', signKeyId: owner.keyId });

  const signature = response.status === 'success' ? response.detachedSignature : undefined;
  expect(signature && (await isDetachedSignatureValid(CONTENT, { signature, signer: owner }))).toBe(
    true,
  );
});

test('a signing key that is not allowed fails without a prompt', async () => {
  const { lawOffice, openKeychain, sendRequest } = await createFixture();
  openKeychain.addSecretKey(lawOffice);

  const response = await sendRequest({ action: 'DETACHED_SIGN', signKeyId: lawOffice.keyId });

  expect(response).toMatchObject({ status: 'error', errorId: 0 });
});

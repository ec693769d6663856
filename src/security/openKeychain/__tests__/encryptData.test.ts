import { parseMessageHeader } from '@/security/packets/messageHeader';
import { CONTENT, createTestKeyService, OUTPUT_PATH } from '@test/support/createTestKeyService';
import { decryptBytes, revokeKeyPair } from '@test/support/testKeys';

test.each(['owner', 'accountant'] as const)('the %s can decrypt unsigned output', async (role) => {
  const { keyService, encryptRequest, fileStore, keys } = await createTestKeyService();
  const recipientKeyIds = [keys.accountant.keyId];

  await keyService.encryptData({ ...encryptRequest, recipientKeyIds, sign: false });

  const output = await fileStore.readBytes(OUTPUT_PATH);
  expect(await decryptBytes(output, { recipient: keys[role] })).toEqual({
    bytes: CONTENT,
    fileName: 'policy.txt',
    signerKeyIds: [],
  });
});

test('signs with the owner key', async () => {
  const { keyService, encryptRequest, fileStore, keys } = await createTestKeyService();

  await keyService.encryptData(encryptRequest);

  const output = await fileStore.readBytes(OUTPUT_PATH);
  const result = await decryptBytes(output, { recipient: keys.owner, signer: keys.owner });
  expect(result.signerKeyIds).toEqual([keys.owner.keyId]);
});

test.each([true, false])('writes the requested format (armor=%s)', async (armor) => {
  const { keyService, encryptRequest, fileStore } = await createTestKeyService();

  await keyService.encryptData({ ...encryptRequest, armor });

  expect(parseMessageHeader(await fileStore.readBytes(OUTPUT_PATH)).armor).toBe(armor);
});

test.each([
  ['scan.jpg', false],
  ['scan.JPEG', false],
  ['scan.png', false],
  ['scan.pdf', false],
  ['scans.zip', false],
  ['scan.jpg.asc.note.txt', true],
])('sends %s with enableCompression=%s', async (innerFileName, enableCompression) => {
  const { keyService, encryptRequest, openKeychain } = await createTestKeyService();

  await keyService.encryptData({ ...encryptRequest, innerFileName });

  expect(openKeychain.requestLog).toMatchObject([{ enableCompression }]);
});

test.each(['', '0000000000000000'])('refuses ownerKeyId=%p without a call', async (ownerKeyId) => {
  const { keyService, encryptRequest, openKeychain } = await createTestKeyService();

  const encryption = keyService.encryptData({ ...encryptRequest, ownerKeyId });

  await expect(encryption).rejects.toMatchObject({ code: 'noRecipients' });
  expect(openKeychain.requestLog).toEqual([]);
});

test.each([
  ['is signed plaintext', 0],
  ['lacks a recipient', 1],
])('deletes output that %s although the key manager reports success', async (_, keyCount) => {
  const { keyService, encryptRequest, openKeychain, fileStore, keys } =
    await createTestKeyService();
  const executeRequest = openKeychain.executeRequest.bind(openKeychain);
  jest
    .spyOn(openKeychain, 'executeRequest')
    .mockImplementation((request) =>
      executeRequest({ ...request, keyIds: request.keyIds?.slice(0, keyCount) }),
    );
  const recipientKeyIds = [keys.accountant.keyId];

  const encryption = keyService.encryptData({ ...encryptRequest, recipientKeyIds });

  await expect(encryption).rejects.toMatchObject({ code: 'encryptionFailed' });
  expect(await fileStore.getFileStat(OUTPUT_PATH)).toBeNull();
});

describe('after an error', () => {
  test.each([
    ['expired', 'clinic'],
    ['missing', 'unknown'],
  ] as const)('names a recipient key that is %s', async (usability, role) => {
    const { keyService, encryptRequest, keys } = await createTestKeyService();
    const recipientKeyIds = [keys.accountant.keyId, keys[role].keyId];

    const encryption = keyService.encryptData({ ...encryptRequest, recipientKeyIds });

    await expect(encryption).rejects.toMatchObject({
      code: 'recipientKeyUnusable',
      message: expect.stringContaining(`keyId=${keys[role].keyId}, usability=${usability}`),
    });
  });

  test('reports a revoked owner key', async () => {
    const { keyService, encryptRequest, openKeychain, keys } = await createTestKeyService();
    openKeychain.addSecretKey(await revokeKeyPair(keys.owner));

    const encryption = keyService.encryptData(encryptRequest);

    await expect(encryption).rejects.toMatchObject({ code: 'ownerKeyUnusable' });
  });

  test('reports an owner key that encrypts but cannot sign', async () => {
    const { keyService, encryptRequest, openKeychain, keys } = await createTestKeyService();
    openKeychain.removeSecretKey(keys.owner.keyId);

    const encryption = keyService.encryptData(encryptRequest);

    await expect(encryption).rejects.toMatchObject({ code: 'signingFailed' });
  });

  test('names no key when every probe succeeds', async () => {
    const { keyService, encryptRequest, openKeychain } = await createTestKeyService();
    openKeychain.failNextRequest('SIGN_AND_ENCRYPT');

    const encryption = keyService.encryptData(encryptRequest);

    await expect(encryption).rejects.toMatchObject({ code: 'encryptionFailed' });
  });
});

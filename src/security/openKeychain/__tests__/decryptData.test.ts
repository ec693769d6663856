import { MIB } from '@/constants/limits';
import { toBytes } from '@dev/fakes/openKeychain/openPgpData';
import {
  CONTENT,
  createTestKeyService,
  INPUT_PATH,
  OUTPUT_PATH,
} from '@test/support/createTestKeyService';
import { encryptBytes, revokeKeyPair, signBytes, type TestKeys } from '@test/support/testKeys';
import {
  concatBytes,
  createSyntheticMessage,
  encryptWithPassphrase,
} from '@test/support/testPackets';

const SIGNER_KEY_ID = 'F123456789ABCDEF';

test('decrypts a file to outputPath and reports its signer', async () => {
  const { keyService, decryptRequest, fileStore, keys } = await createTestKeyService();
  const options = { recipients: [keys.owner], signer: keys.accountant, fileName: 'policy.txt' };
  await fileStore.writeBytes(INPUT_PATH, await encryptBytes(CONTENT, options));

  const result = await keyService.decryptData({ ...decryptRequest, input: { path: INPUT_PATH } });

  expect(result).toEqual({
    signature: { status: 'valid', signerKeyId: keys.accountant.keyId },
    encryption: 'strong',
    innerFileName: 'policy.txt',
    bytes: new Uint8Array(),
  });
  expect(await fileStore.readBytes(OUTPUT_PATH)).toEqual(CONTENT);
});

test('returns the content in memory without writing a file', async () => {
  const { keyService, decryptRequest, fileStore } = await createTestKeyService();
  const { input, ownerKeys } = decryptRequest;

  const { bytes } = await keyService.decryptData({ input, ownerKeys, maxOutputBytes: MIB });

  expect(bytes).toEqual(CONTENT);
  expect(await fileStore.listDirectory('/cache')).toEqual([]);
});

test('deletes output that exceeds maxOutputBytes', async () => {
  const { keyService, decryptRequest, fileStore } = await createTestKeyService();

  const decryption = keyService.decryptData({ ...decryptRequest, maxOutputBytes: 10 });

  await expect(decryption).rejects.toMatchObject({ code: 'contentTooLarge' });
  expect(await fileStore.getFileStat(OUTPUT_PATH)).toBeNull();
});

test.each(['path', 'bytes'])(
  'opens armor with a byte order mark, given as %s',
  async (inputType) => {
    const { keyService, decryptRequest, fileStore, keys } = await createTestKeyService();
    const message = await encryptBytes(CONTENT, { recipients: [keys.owner], armor: true });
    const bytes = concatBytes('\ufeff', message);
    await fileStore.writeBytes(INPUT_PATH, bytes);
    const input = inputType === 'path' ? { path: INPUT_PATH } : { bytes };

    await keyService.decryptData({ ...decryptRequest, input });

    expect(await fileStore.readBytes(OUTPUT_PATH)).toEqual(CONTENT);
  },
);

test.each<[string, (keys: TestKeys) => Promise<Uint8Array> | Uint8Array | string]>([
  ['fileEmpty', () => ''],
  ['notOpenPgp', () => '<!doctype html><title>Sign in</title>'],
  ['notOpenPgpMessage', ({ owner }) => owner.publicKey.armor()],
  ['fileDamaged', ({ owner }) => createSyntheticMessage(owner.subkeyIds).subarray(0, 50)],
  ['passphraseOnly', () => encryptWithPassphrase()],
  [
    'hiddenRecipient',
    ({ owner }) => encryptBytes('a', { recipients: [owner], hideRecipients: true }),
  ],
  ['notEncryptedToOwner', ({ accountant }) => encryptBytes('a', { recipients: [accountant] })],
  ['ocbUnsupported', ({ owner }) => createSyntheticMessage(owner.subkeyIds, 'ocb')],
  ['formatUnsupported', ({ owner }) => createSyntheticMessage(owner.subkeyIds, 'seipdV2')],
])('reports %s from the header, without a call', async (code, createContent) => {
  const { keyService, decryptRequest, openKeychain, keys } = await createTestKeyService();
  const bytes = toBytes(await createContent(keys));

  const decryption = keyService.decryptData({ ...decryptRequest, input: { bytes } });

  await expect(decryption).rejects.toMatchObject({ code });
  expect(openKeychain.requestLog).toEqual([]);
});

describe('after an error', () => {
  test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['modified', (bytes) => bytes.map((byte, index) => (index === 600 ? byte ^ 1 : byte))],
    ['truncated', (bytes) => bytes.subarray(0, 600)],
  ])('reports a %s message as damaged and deletes its plaintext', async (_, damageMessage) => {
    const { keyService, decryptRequest, fileStore, keys } = await createTestKeyService();
    const bytes = damageMessage(await encryptBytes(CONTENT, { recipients: [keys.owner] }));

    const decryption = keyService.decryptData({ ...decryptRequest, input: { bytes } });

    await expect(decryption).rejects.toMatchObject({ code: 'fileDamaged' });
    expect(await fileStore.getFileStat(OUTPUT_PATH)).toBeNull();
  });

  test.each(['removeKey', 'removeSecretKey'] as const)(
    'reports a missing key after %s',
    async (method) => {
      const { keyService, decryptRequest, openKeychain, keys } = await createTestKeyService();
      openKeychain[method](keys.owner.keyId);

      const decryption = keyService.decryptData(decryptRequest);

      await expect(decryption).rejects.toMatchObject({ code: 'secretKeyMissing' });
    },
  );

  test('does not report damage for an API version error', async () => {
    const { keyService, decryptRequest, openKeychain } = await createTestKeyService();
    jest.spyOn(openKeychain, 'executeRequest').mockResolvedValue({ status: 'error', errorId: 1 });

    const decryption = keyService.decryptData(decryptRequest);

    await expect(decryption).rejects.toMatchObject({ code: 'keyManagerFailed' });
  });
});

describe('with ownerKeys=null', () => {
  test('opens a message to another secret key', async () => {
    const { keyService, openKeychain, keys } = await createTestKeyService();
    openKeychain.addSecretKey(keys.unknown);
    const input = { bytes: await encryptBytes(CONTENT, { recipients: [keys.unknown] }) };

    const { bytes } = await keyService.decryptData({ input, ownerKeys: null, maxOutputBytes: MIB });

    expect(bytes).toEqual(CONTENT);
  });

  test('reports a failure as notEncryptedToOwner', async () => {
    const { keyService, keys } = await createTestKeyService();
    const input = { bytes: await encryptBytes(CONTENT, { recipients: [keys.unknown] }) };

    const decryption = keyService.decryptData({ input, ownerKeys: null });

    await expect(decryption).rejects.toMatchObject({ code: 'notEncryptedToOwner' });
  });
});

describe('result', () => {
  test.each([
    ['valid', 'owner'],
    ['unknownKey', 'unknown'],
    ['expiredKey', 'clinic'],
    ['revokedKey', 'lawOffice'],
  ] as const)('has the status %s for a signature by %s', async (status, role) => {
    const { keyService, decryptRequest, openKeychain, keys } = await createTestKeyService();
    openKeychain.addPublicKey(await revokeKeyPair(keys.lawOffice));
    const bytes = await encryptBytes(CONTENT, { recipients: [keys.owner], signer: keys[role] });

    const { signature } = await keyService.decryptData({ ...decryptRequest, input: { bytes } });

    expect(signature).toEqual({ status, signerKeyId: keys[role].keyId });
  });

  test.each([
    ['none', -1, null],
    ['invalid', 0, null],
    ['weakKey', 6, SIGNER_KEY_ID],
  ])('has the status %s for signatureResult=%d', async (status, signatureResult, signerKeyId) => {
    const { keyService, decryptRequest, openKeychain } = await createTestKeyService();
    jest.spyOn(openKeychain, 'executeRequest').mockResolvedValue({
      status: 'success',
      decryptionResult: 1,
      signatureResult,
      signatureKeyId: signerKeyId ?? '0000000000000000',
    });

    const { signature } = await keyService.decryptData(decryptRequest);

    expect(signature).toEqual({ status, signerKeyId });
  });

  test('marks a signed-only message as not encrypted', async () => {
    const { keyService, decryptRequest, keys } = await createTestKeyService();
    const bytes = await signBytes(CONTENT, { signer: keys.accountant });

    const { encryption } = await keyService.decryptData({ ...decryptRequest, input: { bytes } });

    expect(encryption).toBe('none');
  });

  test.each([
    ['an insecure cipher', 'seipdV1', 0],
    ['a missing MDC that the key manager accepts', 'legacy', 1],
  ] as const)('marks %s as weak', async (_, dataFormat, decryptionResult) => {
    const { keyService, decryptRequest, openKeychain, keys } = await createTestKeyService();
    jest
      .spyOn(openKeychain, 'executeRequest')
      .mockResolvedValue({ status: 'success', signatureResult: 1, decryptionResult });
    const bytes = createSyntheticMessage(keys.owner.subkeyIds, dataFormat);

    const { encryption } = await keyService.decryptData({ ...decryptRequest, input: { bytes } });

    expect(encryption).toBe('weak');
  });

  test('is rejected when the response has no decryption result', async () => {
    const { keyService, decryptRequest, openKeychain } = await createTestKeyService();
    jest.spyOn(openKeychain, 'executeRequest').mockResolvedValue({ status: 'success' });

    const decryption = keyService.decryptData(decryptRequest);

    await expect(decryption).rejects.toMatchObject({ code: 'keyManagerFailed' });
  });
});

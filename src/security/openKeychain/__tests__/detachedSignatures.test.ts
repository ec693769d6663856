import { MIB } from '@/constants/limits';
import { CONTENT, createTestKeyService } from '@test/support/createTestKeyService';
import { isDetachedSignatureValid, signBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';

const input = { bytes: CONTENT };

test.each([true, false])(
  'creates a signature that openpgp.js accepts (armor=%s)',
  async (armor) => {
    const { keyService, keys } = await createTestKeyService();
    const ownerKeyId = keys.owner.keyId;

    const signature = await keyService.createDetachedSignature({ input, ownerKeyId, armor });

    expect(await isDetachedSignatureValid(CONTENT, { signature, signer: keys.owner })).toBe(true);
  },
);

test.each([
  ['ownerKeyUnusable', 'removeKey'],
  ['signingFailed', 'removeSecretKey'],
] as const)('signing fails with %s after %s', async (code, method) => {
  const { keyService, openKeychain, keys } = await createTestKeyService();
  const ownerKeyId = keys.owner.keyId;
  openKeychain[method](ownerKeyId);

  const signing = keyService.createDetachedSignature({ input, ownerKeyId, armor: false });

  await expect(signing).rejects.toMatchObject({ code });
});

test.each([
  ['a signature', ''],
  ['a signature with a byte order mark', '\ufeff'],
])('verifies %s and names its signer', async (_, prefix) => {
  const { keyService, keys } = await createTestKeyService();
  const options = { signer: keys.accountant, detached: true, armor: true };
  const signature = concatBytes(prefix, await signBytes(CONTENT, options));

  const result = await keyService.verifyDetachedSignature({ input, signature });

  expect(result).toEqual({ status: 'valid', signerKeyId: keys.accountant.keyId });
});

test('reports a signature of other content as invalid', async () => {
  const { keyService, keys } = await createTestKeyService();
  const signature = await signBytes('other', { signer: keys.accountant, detached: true });

  const { status } = await keyService.verifyDetachedSignature({ input, signature });

  expect(status).toBe('invalid');
});

test.each<[string, (signature: Uint8Array) => Uint8Array]>([
  ['empty', () => new Uint8Array()],
  ['truncated', (signature) => signature.subarray(0, 80)],
  ['oversized', (signature) => concatBytes(signature, '\n'.repeat(MIB))],
])('reports a signature that is %s as invalid', async (_, damageSignature) => {
  const { keyService, keys } = await createTestKeyService();
  const options = { signer: keys.accountant, detached: true, armor: true };
  const signature = damageSignature(await signBytes(CONTENT, options));

  const { status } = await keyService.verifyDetachedSignature({ input, signature });

  expect(status).toBe('invalid');
});

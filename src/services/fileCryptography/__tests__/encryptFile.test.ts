import * as openpgp from 'openpgp';

import { setFavorite } from '@/services/favorites/setFavorite';
import { verifyFile } from '@/services/verification/verifyFile';
import type { KeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { createTestServices } from '@test/support/createTestServices';
import {
  addDetachedSignature,
  decryptStoredFile,
  mockConfirmLosses,
  modifyDuringPrompt,
  PHOTO_BYTES,
} from '@test/support/fileCryptography';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
  modifyByte,
} from '@test/support/testFiles';
import { signBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';
import { listScopeNames } from '@test/support/testTrash';

import { deleteOriginal } from '../deleteOriginal';
import { encryptFile } from '../encryptFile';

const declineLosses = mockConfirmLosses(false);

async function createFixture() {
  const context = await createTestServices();
  const original = await addExternalFile(context.services, 'Lease.jpg', PHOTO_BYTES);
  context.clock.advanceTime(60_000);
  const encryptOriginal = (recipientKeyIds: string[] = []) =>
    encryptFile(context.services, original.id, recipientKeyIds);
  return { ...context, original, encryptOriginal };
}

describe('encryptFile', () => {
  test('writes signed ciphertext for the recipients beside the original', async () => {
    const fixture = await createFixture();
    const { services, keys } = fixture;

    const { encryptedFile } = await fixture.encryptOriginal([keys.accountant.keyId]);

    expect(await listFileNames(services)).toEqual(['Lease.jpg', 'Lease.jpg.asc']);
    expect(await decryptStoredFile(fixture, encryptedFile, keys.accountant)).toEqual({
      bytes: PHOTO_BYTES,
      signerKeyIds: [keys.owner.keyId],
    });
  });

  test('gives the ciphertext the note, the date and a thumbnail', async () => {
    const { services, original, encryptOriginal } = await createFixture();
    await addTestFile(services, 'Lease.jpg.note.txt', { content: 'Ends in May' });

    const { encryptedFile } = await encryptOriginal();

    expect(encryptedFile).toMatchObject({
      hasNote: true,
      modifiedAt: original.modifiedAt,
      thumbnailId: expect.any(String),
    });
  });

  test('refuses a file that changed after it was verified', async () => {
    const { services, fileStore, original, encryptOriginal } = await createFixture();
    await verifyFile(services, original.id);
    await modifyByte(fileStore, original.path);

    await expect(encryptOriginal()).rejects.toMatchObject({ code: 'fileInvalid' });
  });

  test('keeps no ciphertext of a file that changes while the passphrase prompt is open', async () => {
    const { services, fileStore, openKeychain, original, encryptOriginal } = await createFixture();
    modifyDuringPrompt({ fileStore, openKeychain }, original);

    await expect(encryptOriginal()).rejects.toMatchObject({ code: 'fileChanged' });
    expect(await listFileNames(services)).toEqual(['Lease.jpg']);
  });

  test('refuses a file that is already encrypted', async () => {
    const { services } = await createTestServices();
    const { id } = await addTestFile(services, 'Lease.jpg');

    await expect(encryptFile(services, id, [])).rejects.toMatchObject({
      code: 'fileAlreadyEncrypted',
    });
  });
});

describe('deleteOriginal', () => {
  test('leaves the ciphertext, its note and no plaintext', async () => {
    const { services, encryptOriginal } = await createFixture();
    await addTestFile(services, 'Lease.jpg.note.txt', { content: 'Ends in May' });

    await deleteOriginal(services, await encryptOriginal(), declineLosses);

    expect(await listFileNames(services)).toEqual(['Lease.jpg.asc', 'Lease.jpg.asc.note.txt.asc']);
    expect(await findPlaintextPaths(services)).toEqual([]);
  });

  test.each([
    { otherName: 'Receipt.jpg', name: 'Lease.jpg.asc' },
    { otherName: 'Lease.jpg', name: 'Lease (2).jpg.asc' },
  ])('keeps the detached signature for $name', async ({ otherName, name }) => {
    const fixture = await createFixture();
    const { services, keys } = fixture;
    await addTestFile(services, otherName, { content: 'Other' });
    await addDetachedSignature(fixture, 'Lease.jpg.sig', keys.lawOffice);
    const encryption = await fixture.encryptOriginal();

    await deleteOriginal(services, encryption, declineLosses);

    const { file } = await verifyFile(services, encryption.encryptedFile.id);
    expect(file).toMatchObject({ name, sigStatus: 'valid', signerKeyId: keys.lawOffice.keyId });
    expect(await listFileNames(services)).toHaveLength(3);
  });

  test.each([
    { changedFile: 'original', code: 'fileChanged' },
    { changedFile: 'encryptedFile', code: 'fileDamaged' },
  ] as const)(
    'keeps the original if $changedFile changed meanwhile',
    async ({ changedFile, code }) => {
      const { services, fileStore, encryptOriginal } = await createFixture();
      const encryption = await encryptOriginal();
      await modifyByte(fileStore, encryption[changedFile].path);

      await expect(deleteOriginal(services, encryption, declineLosses)).rejects.toMatchObject({
        code,
      });
      expect(await listFileNames(services)).toContain('Lease.jpg');
    },
  );

  test('keeps the original if the owner’s secret key is gone', async () => {
    const { services, openKeychain, keys, encryptOriginal } = await createFixture();
    const encryption = await encryptOriginal();
    openKeychain.removeSecretKey(keys.owner.keyId);

    await expect(deleteOriginal(services, encryption, declineLosses)).rejects.toThrow();
    expect(await listFileNames(services)).toContain('Lease.jpg');
  });

  test('asks before it deletes a signed-only message with someone else’s signature', async () => {
    const context = await createTestServices();
    const { services, keys } = context;
    const message = await signBytes(PHOTO_BYTES, { signer: keys.lawOffice });
    const { id } = await addExternalFile(services, 'Lease.jpg.gpg', message);
    const encryption = await encryptFile(services, id, []);

    expect(await deleteOriginal(services, encryption, declineLosses)).toBe('declined');
    expect(await listFileNames(services)).toEqual(['Lease.jpg.asc', 'Lease.jpg.gpg']);
    expect((await decryptStoredFile(context, encryption.encryptedFile)).bytes).toEqual(PHOTO_BYTES);
  });
});

test('the ciphertext replaces a deleted original in Favorites', async () => {
  const { services, original, encryptOriginal } = await createFixture();
  await setFavorite(services, [original], true);

  await deleteOriginal(services, await encryptOriginal(), declineLosses);

  expect(await listScopeNames(services, { type: 'favorites' })).toEqual(['Lease.jpg.asc']);
});

describe.each<[string, (signer: KeyPair, text: string) => Promise<Uint8Array | string>]>([
  ['binary', (signer, text) => signBytes(text, { signer })],
  ['armored', (signer, text) => signBytes(text.repeat(10_000), { signer, armor: true })],
  [
    'clear-signed',
    async ({ privateKey }, text) =>
      openpgp.sign({
        message: await openpgp.createCleartextMessage({ text }),
        signingKeys: privateKey,
      }),
  ],
])('a signed message that is %s', (_, signText) => {
  test.each([
    ['\n', []],
    ['\nSent from my phone', [{ type: 'surroundingText' }]],
  ])('and followed by %j has losses=%j', async (suffix, losses) => {
    const { services, keys } = await createTestServices();
    const content = concatBytes(await signText(keys.owner, 'Policy #A12'), suffix);
    const { id } = await addExternalFile(services, 'a.txt.asc', content);

    expect(await encryptFile(services, id, [])).toMatchObject({ losses });
  });
});

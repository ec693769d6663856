import { deleteOriginal } from '@/services/fileCryptography/deleteOriginal';
import { encryptFile } from '@/services/fileCryptography/encryptFile';
import { listVerificationTargets } from '@/services/fileCryptography/verificationResults';
import { deleteFile } from '@/services/files/deleteFile';
import { renameFile } from '@/services/files/moveFile';
import { planSend } from '@/services/send/planSend';
import type { FileEntry } from '@/types/files';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addExternalFile, addTestFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { concatBytes } from '@test/support/testPackets';
import { restoreAllEntries, trashEntry } from '@test/support/testTrash';

import { verifyFile } from '../verifyFile';

const PHOTO = createTestImage();

let services: TestContext['services'];
let keys: TestContext['keys'];
let photo: FileEntry;

async function addSignature(bytes = PHOTO, name = 'a.jpg.asc'): Promise<FileEntry> {
  const request = { input: { bytes }, ownerKeyId: keys.owner.keyId, armor: true };
  const signature = await services.keyService.createDetachedSignature(request);
  return addExternalFile(services, name, signature);
}

async function getSignatureStatus({ id }: FileEntry) {
  return (await verifyFile(services, id)).file.sigStatus;
}

beforeEach(async () => {
  ({ services, keys } = await createTestServices());
  photo = await addExternalFile(services, 'a.jpg', PHOTO);
});

test.each([
  ['valid', PHOTO],
  ['invalid', concatBytes(PHOTO, 'x')],
])('the signature a.jpg.asc can make a.jpg %s', async (expectedStatus, signedBytes) => {
  await addSignature(signedBytes);

  expect(await getSignatureStatus(photo)).toBe(expectedStatus);
});

test('Verify on the signature checks its file', async () => {
  const targets = await listVerificationTargets(services, [await addSignature()]);

  expect(targets).toMatchObject([{ id: photo.id }]);
});

test('the signature follows a rename as a .sig', async () => {
  await addSignature();

  await renameFile(services, photo.id, 'b');

  expect(await listFileNames(services)).toEqual(['b.jpg', 'b.jpg.sig']);
});

test('the signature is deleted with its file', async () => {
  await addSignature();

  await deleteFile(services, photo.id, { includeNotes: false });

  expect(await listFileNames(services)).toEqual([]);
});

test('a file and its signature return from Trash numbered if the .sig name is taken', async () => {
  const file = await addTestFile(services, 'b.jpg', { armor: false });
  await addSignature(PHOTO, 'b.jpg.gpg.asc');
  await trashEntry(services, file);
  await addSignature(PHOTO, 'b.jpg.gpg.sig');

  await restoreAllEntries(services);

  expect(await listFileNames(services)).toEqual(
    expect.arrayContaining(['b (2).jpg.gpg', 'b (2).jpg.gpg.sig']),
  );
});

test('the signature survives the encryption of its file', async () => {
  await addSignature();

  await deleteOriginal(services, await encryptFile(services, photo.id, []), async () => true);

  expect(await listFileNames(services)).toEqual(['a (2).jpg.asc', 'a (2).jpg.sig']);
});

test('Send leaves the signature out', async () => {
  const selection = { files: [photo, await addSignature()], directories: [] };

  const { defaultContent } = await planSend(services, selection);

  expect(defaultContent.files).toMatchObject([{ id: photo.id }]);
});

test('a public key with the name of a signature is not one', async () => {
  await addExternalFile(services, 'a.jpg.asc', concatBytes(keys.owner.publicKey.armor()));

  const sigStatus = await getSignatureStatus(photo);
  await deleteFile(services, photo.id, { includeNotes: false });

  expect(sigStatus).toBe('none');
  expect(await listFileNames(services)).toEqual(['a.jpg.asc']);
});

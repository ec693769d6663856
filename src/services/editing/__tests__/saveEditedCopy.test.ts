import { getFile } from '@/database/files/fileLookups';
import { resolveKeyRef } from '@/services/keys/keyLookup';
import { OperationCanceled } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import {
  addDetachedSignature,
  addReceivedPhoto,
  decryptStoredFile,
  mockConfirmLosses,
  PHOTO_BYTES,
} from '@test/support/fileCryptography';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
} from '@test/support/testFiles';
import { createTestImage, readImageSize } from '@test/support/testImages';

import { saveEditedCopy } from '../saveEditedCopy';

const REQUEST = {
  edit: { rotationDegrees: 90, crop: { left: 0.5, top: 0, right: 1, bottom: 0.25 } },
  confirmLosses: async () => true,
};

test.each([
  { format: 'jpeg', name: 'Lease.jpg', expectedName: 'Lease edited.jpg.asc' },
  { format: 'png', name: 'Lease.png', expectedName: 'Lease edited.png.asc' },
  { format: 'jpeg', name: 'Lease edited.jpg', expectedName: 'Lease edited (2).jpg.asc' },
] as const)(
  'rotates and crops $name into $expectedName',
  async ({ format, name, expectedName }) => {
    const context = await createTestServices();
    const content = createTestImage({ format, width: 400, height: 300 });
    const original = await addTestFile(context.services, name, { content });

    const copy = await saveEditedCopy(context.services, original.id, REQUEST);

    const { bytes } = await decryptStoredFile(context, copy);
    expect(copy.name).toBe(expectedName);
    expect(readImageSize(bytes)).toMatchObject({ width: 150, height: 100 });
  },
);

test('leaves the original unchanged, a thumbnail and no plaintext', async () => {
  const { services, fileStore } = await createTestServices();
  const original = await addTestFile(services, 'Lease.jpg');

  const { id } = await saveEditedCopy(services, original.id, REQUEST);

  expect(await fileStore.computeSha256(original.path)).toBe(original.sha256);
  expect((await getFile(services.database, id)).thumbnailId).not.toBeNull();
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test.each([true, false])('keeps the recipients and sign=%s of the original', async (sign) => {
  const context = await createTestServices({ settings: { signByDefault: !sign } });
  const { services, keys } = context;
  await resolveKeyRef(services, keys.accountant.keyId);
  const recipientKeyIds = [keys.accountant.keyId];
  const original = await addTestFile(services, 'Lease.jpg', { recipientKeyIds, sign });

  const copy = await saveEditedCopy(services, original.id, REQUEST);

  const { signerKeyIds } = await decryptStoredFile(context, copy, keys.accountant);
  expect(signerKeyIds).toEqual(sign ? [keys.owner.keyId] : []);
});

test('does not sign a photo that someone else signed', async () => {
  const context = await createTestServices();
  const original = await addReceivedPhoto(context, { signer: context.keys.accountant });

  const copy = await saveEditedCopy(context.services, original.id, REQUEST);

  expect((await decryptStoredFile(context, copy)).signerKeyIds).toEqual([]);
});

test('stores nothing if the user declines to drop a signature', async () => {
  const context = await createTestServices();
  const original = await addReceivedPhoto(context, { signer: context.keys.accountant });
  const request = { ...REQUEST, confirmLosses: mockConfirmLosses(false) };

  await expect(saveEditedCopy(context.services, original.id, request)).rejects.toThrow(
    OperationCanceled,
  );

  expect(await listFileNames(context.services)).toEqual([original.name]);
});

test('refuses a photo whose signature is invalid', async () => {
  const context = await createTestServices();
  const original = await addReceivedPhoto(context);
  await addDetachedSignature(context, 'Lease.jpg.sig', context.keys.owner, createTestImage());

  await expect(saveEditedCopy(context.services, original.id, REQUEST)).rejects.toMatchObject({
    code: 'fileInvalid',
  });
});

test('encrypts the copy of a plaintext photo', async () => {
  const { services } = await createTestServices();
  const original = await addExternalFile(services, 'Scan.jpg', PHOTO_BYTES);

  await saveEditedCopy(services, original.id, REQUEST);

  expect(await listFileNames(services)).toEqual(['Scan edited.jpg.asc', 'Scan.jpg']);
  expect(await findPlaintextPaths(services)).toEqual([original.path]);
});

test('leaves no file and no plaintext when encryption fails', async () => {
  const { services } = await createTestServices();
  const original = await addTestFile(services, 'Lease.jpg');
  jest.spyOn(services.keyService, 'encryptData').mockRejectedValue(new Error('injected failure'));

  await expect(saveEditedCopy(services, original.id, REQUEST)).rejects.toThrow('injected failure');

  expect(await listFileNames(services)).toEqual([original.name]);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

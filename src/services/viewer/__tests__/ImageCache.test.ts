import { deleteFile } from '@/services/files/deleteFile';
import { replaceEncryptedFile } from '@/services/files/replaceFile';
import { getOwnerEncryptOptions } from '@/services/settings/encryptOptions';
import { createTestLoader, flushMicrotasks } from '@test/support/createTestLoader';
import { addTestFile, findPlaintextPaths, modifyByte } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

import { MAX_CACHED_IMAGE_COUNT } from '../ImageCache';

test('opens a photo again without decrypting it', async () => {
  const { firstFile, viewFile, listDecryptedPaths } = await createTestLoader({
    imageCache: true,
  });
  await viewFile(firstFile.id);

  expect(await viewFile(firstFile.id)).toMatchObject({ status: 'loaded' });
  expect(listDecryptedPaths()).toHaveLength(1);
});

test('decrypts again after a purge', async () => {
  const { services, firstFile, viewFile } = await createTestLoader({ imageCache: true });
  await viewFile(firstFile.id);

  await services.plaintextStore.purgePlaintext();
  await viewFile(firstFile.id);

  expect(await findPlaintextPaths(services)).toHaveLength(1);
});

test('deletes the copies of a deleted and of a replaced file', async () => {
  const { services, firstFile, secondFile, viewFile } = await createTestLoader({
    imageCache: true,
  });
  await viewFile(firstFile.id);
  await viewFile(secondFile.id);

  await deleteFile(services, firstFile.id, { includeNotes: true });
  await replaceEncryptedFile(services, secondFile, {
    input: { bytes: createTestImage() },
    encryptOptions: getOwnerEncryptOptions(services.settingsStore),
    hasSameContent: false,
  });

  await flushMicrotasks();
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('does not hide damage to the stored file', async () => {
  const { services, fileStore, firstFile, viewFile } = await createTestLoader({
    imageCache: true,
  });
  await viewFile(firstFile.id);

  await modifyByte(fileStore, firstFile.path);

  expect(await viewFile(firstFile.id)).toMatchObject({ error: { code: 'fileDamaged' } });
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('holds at most MAX_CACHED_IMAGE_COUNT photos', async () => {
  const { services, viewFile } = await createTestLoader({ imageCache: true });

  for (let index = 0; index <= MAX_CACHED_IMAGE_COUNT; index += 1) {
    await viewFile((await addTestFile(services, `Page ${index}.jpg`, { sign: false })).id);
  }

  expect(await findPlaintextPaths(services)).toHaveLength(MAX_CACHED_IMAGE_COUNT);
});

test('does not return a copy that was deleted while its file was being hashed', async () => {
  const { services, fileStore, firstFile, viewFile } = await createTestLoader({ imageCache: true });
  await viewFile(firstFile.id);
  jest.spyOn(fileStore, 'computeSha256').mockImplementationOnce(async (path) => {
    await services.imageCache.deleteImage(firstFile.id);
    return fileStore.computeSha256(path);
  });

  expect(await services.imageCache.findImage(firstFile.id)).toBeNull();
});

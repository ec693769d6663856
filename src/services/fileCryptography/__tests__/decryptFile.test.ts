import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { addReceivedPhoto, PHOTO_BYTES } from '@test/support/fileCryptography';
import { addTestFile, findPlaintextPaths, listFileNames } from '@test/support/testFiles';

import { decryptToPlainCopy, decryptToSharedDirectory } from '../decryptFile';
import { deletePlainCopy, listPlainCopies, loadPlainCopy } from '../plainCopies';

async function createPlainCopy(
  innerFileName = 'Lease.jpg',
  content: Buffer | string = PHOTO_BYTES,
) {
  const context = await createTestServices();
  const file = await addTestFile(context.services, innerFileName, { content });
  await decryptToPlainCopy(context.services, file.id);
  return { ...context, file };
}

describe('a plain copy', () => {
  test('is the only plaintext, however often the file is decrypted', async () => {
    const { services, file } = await createPlainCopy();

    await decryptToPlainCopy(services, file.id);

    const path = `${services.plaintextStore.getAreaPath('plainCopies')}/${file.id}/Lease.jpg`;
    expect(await findPlaintextPaths(services)).toEqual([path]);
    expect(await listPlainCopies(services)).toMatchObject([{ name: 'Lease.jpg', path }]);
  });

  test('gets the extension of its content', async () => {
    const { services } = await createPlainCopy('Lease.pdf');

    expect(await listPlainCopies(services)).toMatchObject([{ name: 'Lease.jpg' }]);
  });

  test('of a note loads as text', async () => {
    const { services, file } = await createPlainCopy('Policy.txt', 'Policy #A12');

    expect(await loadPlainCopy(services, file.id)).toMatchObject({ text: 'Policy #A12' });
  });

  test('is not found through a relative path', async () => {
    const { services, file } = await createPlainCopy();

    expect(await loadPlainCopy(services, `../plainCopies/${file.id}`)).toBeNull();
  });

  test('is deleted without its encrypted file', async () => {
    const { services, file } = await createPlainCopy();

    await deletePlainCopy(services, file.id);

    expect(await findPlaintextPaths(services)).toEqual([]);
    expect(await listFileNames(services)).toEqual([file.name]);
  });

  test.each([
    { elapsedMs: BACKGROUND_TIMEOUT_MS - 1, copyCount: 1 },
    { elapsedMs: BACKGROUND_TIMEOUT_MS, copyCount: 0 },
  ])(
    'counts $copyCount after $elapsedMs ms in the background',
    async ({ elapsedMs, copyCount }) => {
      const { services, clock } = await createPlainCopy();

      await enterBackground(services);
      clock.advanceTime(elapsedMs);
      await enterForeground(services);

      expect(await listPlainCopies(services)).toHaveLength(copyCount);
    },
  );

  test('is gone after a restart', async () => {
    const { services } = await startTestServices((await createPlainCopy()).adapters);

    expect(await findPlaintextPaths(services)).toEqual([]);
  });

  test('is not made of an invalid file', async () => {
    const context = await createTestServices();
    const { services } = context;
    const { id } = await addTestFile(services, 'Lease.jpg', { armor: false });
    await addReceivedPhoto(context);

    await expect(decryptToPlainCopy(services, id)).rejects.toMatchObject({ code: 'fileInvalid' });
    expect(await findPlaintextPaths(services)).toEqual([]);
  });
});

describe('decryptToSharedDirectory', () => {
  test.each(['download', 'pictures', 'dcim'])(
    'writes beside the file in %s and never overwrites',
    async (directoryId) => {
      const { services, fileStore } = await createTestServices({ isOlderDevice: true });
      const { id } = await addTestFile(services, 'Lease.jpg', {
        directoryId,
        content: PHOTO_BYTES,
      });

      await decryptToSharedDirectory(services, id);
      const { path } = await decryptToSharedDirectory(services, id);

      expect(Buffer.from(await fileStore.readBytes(path))).toEqual(PHOTO_BYTES);
      expect(await listFileNames(services, directoryId)).toEqual([
        'Lease (2).jpg',
        'Lease.jpg',
        'Lease.jpg.asc',
      ]);
    },
  );

  test.each(['appPublic', 'private'])('refuses the location %s', async (directoryId) => {
    const { services } = await createTestServices({ isOlderDevice: true });
    const { id } = await addTestFile(services, 'Lease.jpg', { directoryId });

    await expect(decryptToSharedDirectory(services, id)).rejects.toMatchObject({
      code: 'plaintextNotAllowed',
    });
    expect(await findPlaintextPaths(services)).toEqual([]);
  });
});

import { getSubtreeTotals } from '@/database/directoryTotals';
import type { Services } from '@/services/Services';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile, listFileNames, listPathsBelow } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { decryptBytes, signBytes } from '@test/support/testKeys';

import { addFile, type NewFile } from '../addFile';

async function addBytes(services: Services, bytes: Uint8Array, options: Partial<NewFile> = {}) {
  const sourcePath = `${services.storagePaths.cacheDirectory}/source`;
  await services.fileStore.writeBytes(sourcePath, bytes);
  return addFile(services, { sourcePath, directoryId: 'appPublic', name: 'a.jpg.gpg', ...options });
}

describe('the shared storage guard', () => {
  test.each(['appPublic', 'download', 'pictures', 'dcim'])(
    'refuses an image in %s, whatever its name',
    async (directoryId) => {
      const { services } = await createTestServices({ isOlderDevice: true });

      const result = addBytes(services, createTestImage(), { directoryId });

      await expect(result).rejects.toMatchObject({ code: 'plaintextNotAllowed' });
      expect(await listFileNames(services, directoryId)).toEqual([]);
    },
  );

  test('refuses a message that is signed but not encrypted', async () => {
    const { services, keys } = await createTestServices();
    const message = await signBytes(createTestImage(), { signer: keys.owner, armor: true });

    await expect(addBytes(services, message)).rejects.toMatchObject({
      code: 'plaintextNotAllowed',
    });
  });

  test.each([{ directoryId: 'private' }, { isPlaintextConfirmed: true }])(
    'accepts plaintext with %j',
    async (options) => {
      const { services } = await createTestServices();

      const file = await addBytes(services, createTestImage(), options);

      expect(file).toMatchObject({ kind: 'photo', encrypted: false, containsPlaintext: true });
    },
  );
});

test('stores a message that the recipient decrypts to the original bytes and name', async () => {
  const { services, fileStore, keys } = await createTestServices();
  const content = createTestImage();

  const file = await addTestFile(services, 'Lease.jpg', {
    content,
    recipientKeyIds: [keys.accountant.keyId],
  });

  const ciphertext = await fileStore.readBytes(file.path);
  const { bytes, fileName } = await decryptBytes(ciphertext, {
    recipient: keys.accountant,
    signer: keys.owner,
  });
  expect(Buffer.from(bytes)).toEqual(Buffer.from(content));
  expect(fileName).toBe('Lease.jpg');
});

test.each(['appPublic', 'private'])(
  'numbers a name in %s that differs only in case',
  async (directoryId) => {
    const { services } = await createTestServices();
    await addTestFile(services, 'reçu.jpg', { directoryId });

    const file = await addTestFile(services, 'REÇU.jpg', { directoryId });

    expect(file.name).toBe('REÇU (2).jpg.asc');
  },
);

test('gives concurrent files of one name distinct names', async () => {
  const { services } = await createTestServices();

  await Promise.all([1, 2, 3].map(() => addTestFile(services, 'a.jpg')));

  expect(await listFileNames(services)).toEqual(['a (2).jpg.asc', 'a (3).jpg.asc', 'a.jpg.asc']);
});

test('does not adopt an orphaned note', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Orphan' });

  const file = await addTestFile(services, 'a.jpg');

  expect(file).toMatchObject({ name: 'a (2).jpg.asc', hasNote: false });
});

test('keeps a name with path segments inside the directory', async () => {
  const { services, storagePaths } = await createTestServices();

  const file = await addTestFile(services, '../../a.jpg');

  expect(file.path).toBe(`${storagePaths.appPublicDirectory}/_._.._a.jpg.asc`);
});

test('leaves nothing behind on a full disk', async () => {
  const { services, fileStore, storagePaths } = await createTestServices();
  fileStore.setFreeBytes(10, ['shared']);

  await expect(addTestFile(services, 'a.jpg')).rejects.toMatchObject({ code: 'diskFull' });

  expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toEqual([]);
  expect(await listPathsBelow(fileStore, storagePaths.cacheDirectory)).toEqual([]);
});

test('counts each file in the totals of its location', async () => {
  const { services, storagePaths } = await createTestServices();
  const photo = await addTestFile(services, 'a.jpg');
  const plaintext = await addBytes(services, createTestImage(), { isPlaintextConfirmed: true });

  expect(await getSubtreeTotals(services.database, storagePaths.appPublicDirectory)).toEqual({
    fileCount: 2,
    encryptedCount: 1,
    sizeBytes: photo.sizeBytes + plaintext.sizeBytes,
  });
});

test('makes as many queries for the tenth copy of a name as for the second', async () => {
  const { services, sqlConnection } = await createTestServices();
  const queryRows = jest.spyOn(sqlConnection, 'queryRows');
  const queryCounts: number[] = [];

  while (queryCounts.length < 10) {
    queryRows.mockClear();
    await addTestFile(services, 'Scan.jpg');
    queryCounts.push(queryRows.mock.calls.length);
  }

  expect(queryCounts[9]).toBe(queryCounts[1]);
});

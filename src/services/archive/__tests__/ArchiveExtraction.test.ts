import { getFile } from '@/database/files/fileLookups';
import { readFileBytes } from '@/services/verification/fileContent';
import { AppError } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import {
  buildZip,
  CIPHERTEXT,
  createCiphertext,
  createTestExtraction,
  unzipTestBytes,
  unzipTestFile,
} from '@test/support/testArchives';
import { addExternalFile, addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { signBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';

import { CHUNK_BYTES } from '../zip/zipLimits';

const PHOTO = createTestImage();
const THREE_PHOTOS = buildZip(
  ...['a.jpg', 'b.jpg', 'c.jpg'].map((name) => ({ name, content: PHOTO })),
);
const THREE_PATHS = ['a.jpg.asc', 'b.jpg.asc', 'c.jpg.asc'];

async function prepareEncryptedArchive() {
  const context = await createTestServices();
  const archive = await addTestFile(context.services, 'Photos.zip', { content: THREE_PHOTOS });
  return { ...context, ...(await createTestExtraction(context.services, archive.id)) };
}

test.each([
  ['stored', 0, 2 * CHUNK_BYTES + 1],
  ['deflated', 8, 2 * CHUNK_BYTES + 1],
  ['deflated', 8, 2 * CHUNK_BYTES],
])('restores a %s entry (method %d, %d bytes) byte for byte', async (_, method, sizeBytes) => {
  const { services, fileStore } = await createTestServices();
  const content = createCiphertext(sizeBytes);

  const { directory } = await unzipTestBytes(
    services,
    buildZip({ name: 'a.gpg', content, method }),
  );

  expect(content.equals(await fileStore.readBytes(`${directory.path}/a.gpg`))).toBe(true);
});

test('leaves no plaintext of an encrypted archive on disk', async () => {
  const { services, extraction, listOutputPaths } = await prepareEncryptedArchive();

  await extraction.extractEntries();

  expect(await listOutputPaths()).toEqual(THREE_PATHS);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('encrypts a photo from a plain archive, unsigned and with a thumbnail', async () => {
  const { services } = await createTestServices();

  const { files } = await unzipTestBytes(services, buildZip({ name: 'a.jpg', content: PHOTO }));

  const { file, bytes } = await readFileBytes(services, files[0]?.id ?? '', PHOTO.length);
  expect(file).toMatchObject({ encrypted: true, signed: false, thumbnailId: expect.any(String) });
  expect(Buffer.from(bytes).equals(PHOTO)).toBe(true);
});

test('keeps a detached signature valid when its target is encrypted and numbered', async () => {
  const { services, keys } = await createTestServices();
  const signature = await signBytes(PHOTO, { signer: keys.accountant, detached: true });
  const bytes = buildZip(
    { name: 'a.jpg.sig', content: signature },
    { name: 'a.jpg', content: PHOTO },
  );
  const archive = await addExternalFile(services, 'Signed.zip', bytes);
  const { extraction, directory } = await createTestExtraction(services, archive.id);
  await addTestFile(services, 'a.jpg', { directoryId: directory.id });

  const { results } = await extraction.extractEntries();

  const { file } = await readFileBytes(services, results[0]?.file.id ?? '', PHOTO.length);
  expect(file).toMatchObject({ name: 'a (2).jpg.asc', sigStatus: 'valid' });
});

test.each(['a', 'A'])('keeps each note with its own target among "a" and "%s"', async (stem) => {
  const { services } = await createTestServices();
  const secondNote = concatBytes(CIPHERTEXT, [0]);
  const bytes = buildZip('a.jpg.gpg.note.txt.gpg', 'a.jpg.gpg', `${stem}.jpg.gpg`, {
    name: `${stem}.jpg.gpg.note.txt.gpg`,
    content: secondNote,
  });

  const { files } = await unzipTestBytes(services, bytes);

  expect(files.slice(2)).toMatchObject([
    { noteTargetId: files[0]?.id, sizeBytes: CIPHERTEXT.length },
    { noteTargetId: files[1]?.id, sizeBytes: secondNote.length },
  ]);
});

test('rejects the note of a damaged entry', async () => {
  const { services } = await createTestServices();
  const bytes = buildZip({ name: 'a.gpg', crc32: 1 }, 'a.gpg.note.txt.gpg');

  const { rejections } = await unzipTestBytes(services, bytes);

  expect(rejections).toContainEqual(['a.gpg.note.txt.gpg', 'zipEntryTargetFailed']);
});

test('keeps the finished entries and no plaintext after Cancel', async () => {
  const { services, extraction, listOutputPaths } = await prepareEncryptedArchive();
  const controller = new AbortController();

  const { isCanceled } = await extraction.extractEntries({
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount > 1 && controller.abort(),
  });

  expect(isCanceled).toBe(true);
  expect(await listOutputPaths()).toEqual(['a.jpg.asc']);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('stores only the failed entries on a retry', async () => {
  const { fileStore, extraction, listOutputPaths } = await prepareEncryptedArchive();
  jest.spyOn(fileStore, 'appendBytes').mockRejectedValueOnce(new AppError('diskFull', 'ENOSPC'));

  const { failures } = await extraction.extractEntries();
  await extraction.extractEntries();

  expect(failures).toMatchObject([{ item: { name: 'a.jpg' }, error: { code: 'diskFull' } }]);
  expect(await listOutputPaths()).toEqual(THREE_PATHS);
});

test('continues without duplicates after a purge deletes the decrypted archive', async () => {
  const { services, extraction, listOutputPaths } = await prepareEncryptedArchive();
  let purge: Promise<void> | undefined;

  const { failures } = await extraction.extractEntries({
    onProgress: ({ completedCount }) => {
      if (completedCount > 1) purge ??= services.plaintextStore.purgePlaintext();
    },
  });

  expect(failures).toEqual([]);
  expect(await listOutputPaths()).toEqual(THREE_PATHS);
});

test.each(['internal', 'shared'] as const)(
  'refuses content that exceeds the free %s space before writing any',
  async (volume) => {
    const { services, fileStore } = await createTestServices();
    const bytes = buildZip('a.gpg', { name: 'b', content: new Uint8Array(CHUNK_BYTES) });
    fileStore.setFreeBytes(CHUNK_BYTES, [volume]);

    await expect(unzipTestBytes(services, bytes)).rejects.toMatchObject({ code: 'diskFull' });
  },
);

test('refuses an archive whose signature is invalid', async () => {
  const { services, keys } = await createTestServices();
  const { id } = await addExternalFile(services, 'a.zip', THREE_PHOTOS);
  const signature = await signBytes('other content', { signer: keys.accountant, detached: true });
  await addExternalFile(services, 'a.zip.sig', signature);

  await expect(unzipTestFile(services, id)).rejects.toMatchObject({ code: 'fileInvalid' });
  expect(await getFile(services.database, id)).toMatchObject({ sigStatus: 'invalid' });
});

test('attaches an armored signature that GnuPG has named like ciphertext', async () => {
  const { keys, services } = await createTestServices();
  const signature = await signBytes(PHOTO, {
    signer: keys.accountant,
    detached: true,
    armor: true,
  });
  const zip = buildZip(
    { name: 'a.jpg.asc', content: signature },
    { name: 'a.jpg', content: PHOTO },
  );

  const { files, paths } = await unzipTestBytes(services, zip);

  expect(paths).toEqual(['a.jpg.asc', 'a.jpg.sig']);
  expect((await readFileBytes(services, files[0]?.id ?? '', PHOTO.length)).file.sigStatus).toBe(
    'valid',
  );
});

test('rejects and names a secret key', async () => {
  const { keys, services } = await createTestServices();
  const zip = buildZip('a.gpg', { name: 'key.asc', content: keys.unknown.privateKey.armor() });

  expect(await unzipTestBytes(services, zip)).toMatchObject({
    paths: ['a.gpg'],
    rejections: [['key.asc', 'importSecretKey']],
  });
});

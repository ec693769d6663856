import { DEFAULT_LOCATION } from '@/constants/locations';
import { ArchiveExtraction } from '@/services/archive/ArchiveExtraction';
import { createDirectory } from '@/services/directories/createDirectory';
import { getBaseName } from '@/utils/paths';
import { selectDirectory } from '@/utils/selection';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addExternalFile, addTestFile, listFileNames, listFiles } from '@test/support/testFiles';
import {
  addTestPages,
  createBareJpeg,
  createExif,
  decryptSharedFile,
  getSharedBytes,
  insertExif,
  METADATA_MARKER,
  readZipEntries,
  sendTestFiles,
} from '@test/support/testSend';
import { decryptBytes } from '@test/support/testKeys';

const BARE_JPEG = createBareJpeg();
const TAGGED_JPEG = insertExif(BARE_JPEG, createExif(1));

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices();
});

test.each([
  ['a document', 'Lease.pdf', Buffer.from('%PDF-1.7'), 'Tax.pdf.gpg'],
  ['a photo without metadata', 'Receipt.jpg', BARE_JPEG, 'Tax.jpg.gpg'],
])('sends %s as itself', async (_, name, content, expectedName) => {
  await sendTestFiles(context, [await addTestFile(context.services, name, { content })]);

  expect((await decryptSharedFile(context)).equals(content)).toBe(true);
  expect(context.shareSheet.sharedFiles.map(({ path }) => getBaseName(path))).toEqual([
    expectedName,
  ]);
});

test('removes the metadata of a photo and leaves the stored file unchanged', async () => {
  const file = await addTestFile(context.services, 'a.jpg', { content: TAGGED_JPEG });

  await sendTestFiles(context, [file]);

  expect((await decryptSharedFile(context)).equals(BARE_JPEG)).toBe(true);
  expect(await context.fileStore.computeSha256(file.path)).toBe(file.sha256);
});

test('keeps the metadata on request', async () => {
  const file = await addTestFile(context.services, 'a.jpg', { content: TAGGED_JPEG });

  await sendTestFiles(context, [file], { keepMetadata: true });

  expect((await decryptSharedFile(context)).equals(TAGGED_JPEG)).toBe(true);
});

test('encodes a rotated photo again, so that it stays upright without its metadata', async () => {
  const content = insertExif(BARE_JPEG, createExif(6));

  await sendTestFiles(context, [await addTestFile(context.services, 'a.jpg', { content })]);

  expect(context.imageProcessor.transforms).toMatchObject([{ format: 'jpeg' }]);
  expect((await decryptSharedFile(context)).includes(METADATA_MARKER)).toBe(false);
});

test('puts the plaintext of a directory in a ZIP, without notes or photo metadata', async () => {
  const { services } = context;
  const directory = await createDirectory(services, DEFAULT_LOCATION, '2026');
  const directoryId = directory.id;
  await addTestFile(services, 'a.jpg', { directoryId, content: TAGGED_JPEG });
  await addTestFile(services, 'b.pdf', { directoryId, content: '%PDF-1.7' });
  await addTestFile(services, 'a.jpg.asc.note.txt', { directoryId, content: 'Private' });

  await sendTestFiles(context, selectDirectory(directory));

  expect(await readZipEntries(await decryptSharedFile(context))).toEqual({
    '2026/a.jpg': BARE_JPEG,
    '2026/b.pdf': Buffer.from('%PDF-1.7'),
  });
});

test('a sent note attaches to its own photo, not to a stored one with the same name', async () => {
  const { services } = context;
  const { id: directoryId } = await createDirectory(services, DEFAULT_LOCATION, 'Received');
  await addTestFile(services, 'a.jpg', { directoryId });
  const photo = await addTestFile(services, 'a.jpg');
  const note = await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Paid' });
  await sendTestFiles(context, [photo], {
    format: 'zip',
    files: [photo, note].map((file) => ({ ...file, directoryNames: [] })),
  });
  const archive = await addExternalFile(services, 'Tax.zip.gpg', getSharedBytes(context));

  await new ArchiveExtraction(services, { fileId: archive.id, directoryId }).extractEntries();

  expect(await listFileNames(services, directoryId)).toEqual([
    'a (2).jpg.asc',
    'a (2).jpg.asc.note.txt.asc',
    'a.jpg.asc',
  ]);
});

test('leaves the signature out on request', async () => {
  await sendTestFiles(context, await addTestPages(context, [100]), { sign: false });

  const message = await decryptBytes(getSharedBytes(context), { recipient: context.keys.owner });
  expect(message.signerKeyIds).toEqual([]);
});

test('writes the result to the document that the user picks', async () => {
  context.systemPicker.queueSaveTarget();

  await sendTestFiles(context, await addTestPages(context, [100, 200]), {
    destination: 'systemPicker',
  });

  const [target] = context.systemPicker.saveTargets;
  const ciphertext = await context.documentStore.readDocument(target?.uri ?? '');
  expect(target?.fileName).toBe('Tax.pdf.gpg');
  expect(await decryptBytes(ciphertext, { recipient: context.keys.accountant })).toHaveProperty(
    'fileName',
    'Tax.pdf',
  );
});

test('stores a PDF as a signed document beside its pages', async () => {
  await sendTestFiles(context, await addTestPages(context, [100, 200]), {
    destination: 'location',
  });

  expect(await listFiles(context.services)).toContainEqual(
    expect.objectContaining({
      name: 'Tax.pdf.gpg',
      kind: 'document',
      encrypted: true,
      signed: true,
    }),
  );
});

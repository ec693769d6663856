import { addFile } from '@/services/files/addFile';
import { moveFile } from '@/services/files/moveFile';
import { exportToDirectory, exportToSaveTarget } from '@/services/transfer/exportFile';
import { importFile } from '@/services/transfer/importFile';
import { shareFile } from '@/services/transfer/shareFile';
import type { FileEntry } from '@/types/files';
import type { TestContext } from '@test/support/createTestServices';
import { LeakScanner } from '@test/support/LeakScanner';
import { buildZip } from '@test/support/testArchives';
import { backUpToDrive } from '@test/support/testBackup';
import { addTestFile } from '@test/support/testFiles';
import { createTestImage, PLAINTEXT_MARKER } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';

let scanner: LeakScanner;
let context: TestContext;

beforeEach(async () => {
  scanner = await LeakScanner.createScanner();
  ({ context } = scanner);
});

afterEach(() => jest.restoreAllMocks());

async function addDocument(name: string, bytes: Uint8Array) {
  const { documentStore } = context;
  const externalFile = await documentStore.addFile(name, bytes);
  const path = documentStore.getPath(externalFile.uri);
  scanner.allowedPaths.push(path);
  return { ...externalFile, path };
}

describe('plaintext that the index lists as encrypted', () => {
  let file: FileEntry;

  beforeEach(async () => {
    file = await addTestFile(context.services, 'a.jpg', { directoryId: 'private', sign: false });
    const source = await addDocument('a.jpg', Buffer.concat([createTestImage()], file.sizeBytes));
    await context.fileStore.copyFile(source.path, file.path, Date.parse(file.modifiedAt));
    scanner.allowedPaths.push(file.path);
    context.systemPicker.queueSaveTarget();
  });

  test.each<[string, (context: TestContext) => Promise<unknown>]>([
    ['a move to a shared location', ({ services }) => moveFile(services, file.id, 'appPublic')],
    ['Share', ({ services }) => shareFile(services, file)],
    ['Copy out to a file', ({ services }) => exportToSaveTarget(services, file)],
    [
      'Copy out to a directory',
      async ({ documentStore, services }) => {
        const { uri } = await documentStore.addDirectory('Drive');
        return exportToDirectory(services, { ...file, directoryUri: uri });
      },
    ],
  ])('is refused by %s', async (_, runOperation) => {
    await expect(runOperation(context)).rejects.toMatchObject({ code: 'plaintextNotAllowed' });
    expect(await scanner.findLeaks()).toEqual([]);
  });

  test('never reaches the backup drive', async () => {
    const { failures } = await backUpToDrive(context);

    expect(failures).toMatchObject([{ error: { code: 'backupSourceDamaged' } }]);
    expect(await scanner.findLeaks()).toEqual([]);
  });
});

describe('an armored message that is longer than its header read', () => {
  let message: Uint8Array;

  beforeEach(async () => {
    const recipients = [context.keys.owner];
    message = await encryptBytes(createTestImage(), { recipients, armor: true });
  });

  test.each<[string, () => Uint8Array]>([
    ['a reply', () => concatBytes(message, `\nThe number is ${PLAINTEXT_MARKER}\n`)],
    ['a long reply', () => concatBytes(message, PLAINTEXT_MARKER, '\nKind regards'.repeat(100))],
    ['a photo', () => concatBytes(message, createTestImage())],
    [
      'a secret key',
      () => concatBytes(message, PLAINTEXT_MARKER, context.keys.owner.privateKey.armor()),
    ],
    [
      'a reply, in a ZIP',
      () => buildZip({ name: 'a', content: concatBytes(message, PLAINTEXT_MARKER), method: 0 }),
    ],
  ])('is encrypted by Copy in if it is followed by %s', async (_, createContent) => {
    const externalFile = await addDocument('Mail.txt', createContent());

    await importFile(context.services, externalFile, 'appPublic');

    expect(await scanner.findLeaks()).toEqual([]);
  });

  test.each<[string, () => Uint8Array]>([
    ['followed by blank lines', () => concatBytes(message, '\r\n \r\n')],
    ['truncated in its body', () => message.subarray(0, -500)],
    ['truncated in its end line', () => message.subarray(0, -10)],
    ['zero-filled at its end', () => concatBytes(message.subarray(0, -100), new Uint8Array(100))],
  ])('still counts as ciphertext if it is %s', async (_, createContent) => {
    const { path, name } = await addDocument('a.jpg.asc', createContent());

    const newFile = { sourcePath: path, name, directoryId: 'appPublic' };

    expect(await addFile(context.services, newFile)).toMatchObject({ encrypted: true });
  });
});

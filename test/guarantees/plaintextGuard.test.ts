import { addFile } from '@/services/files/addFile';
import { moveFile } from '@/services/files/moveFile';
import { exportToDirectory, exportToSaveTarget } from '@/services/transfer/exportFile';
import { importFile } from '@/services/transfer/importFile';
import { shareFile } from '@/services/transfer/shareFile';
import type { FileEntry } from '@/types/files';
import { OperationCanceled } from '@/utils/errors';
import type { TestContext } from '@test/support/createTestServices';
import { LeakScanner } from '@test/support/LeakScanner';
import { buildZip } from '@test/support/testArchives';
import { backUpToDrive } from '@test/support/testBackup';
import { addExternalFile, addTestFile } from '@test/support/testFiles';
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

async function replaceUnnoticed(): Promise<FileEntry> {
  const file = await addTestFile(context.services, 'a.jpg', {
    directoryId: 'private',
    sign: false,
  });
  const source = await addDocument('a.jpg', Buffer.concat([createTestImage()], file.sizeBytes));
  await context.fileStore.copyFile(source.path, file.path, Date.parse(file.modifiedAt));
  return file;
}

/** Returns content that has a message at its start, and one at its end too if it is armored. */
async function createMixedContent(armor: boolean): Promise<Uint8Array> {
  const message = await encryptBytes(createTestImage(), {
    recipients: [context.keys.owner],
    armor,
  });
  return concatBytes(message, PLAINTEXT_MARKER, armor ? message : []);
}

async function scanMixedFile(armor: boolean): Promise<FileEntry> {
  const { services, storagePaths } = context;
  scanner.allowedPaths.push(`${storagePaths.appPublicDirectory}/a.gpg`);
  return addExternalFile(services, 'a.gpg', await createMixedContent(armor));
}

describe.each([
  ['that the index lists as encrypted', replaceUnnoticed],
  ['after a binary message', () => scanMixedFile(false)],
  ['between two armored messages', () => scanMixedFile(true)],
])('plaintext %s', (_, createFile) => {
  let file: FileEntry;

  beforeEach(async () => {
    file = await createFile();
    scanner.allowedPaths.push(file.path);
    context.systemPicker.queueSaveTarget();
  });

  test.each<[string, (context: TestContext) => Promise<unknown>]>([
    [
      'a copy in a shared location',
      ({ services }) =>
        addFile(services, { sourcePath: file.path, name: 'b.gpg', directoryId: 'appPublic' }),
    ],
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

  test.each([
    ['Share', shareFile],
    ['Copy out', exportToSaveTarget],
  ])('stays in the app if the user declines its %s', async (_, exportFile) => {
    const result = exportFile(context.services, file, async () => false);

    await expect(result).rejects.toBeInstanceOf(OperationCanceled);
    expect(await scanner.findLeaks()).toEqual([]);
  });

  test('never reaches the backup drive', async () => {
    await backUpToDrive(context);

    expect(await scanner.findLeaks()).toEqual([]);
  });
});

test('a confirmed Share of plaintext after a message stages no copy', async () => {
  const file = await scanMixedFile(false);

  await shareFile(context.services, file, async () => true);

  expect(context.shareSheet.sharedFiles).toMatchObject([{ path: file.path }]);
});

test('plaintext that the index lists as encrypted cannot move to a shared location', async () => {
  const { id } = await replaceUnnoticed();

  const move = moveFile(context.services, id, 'appPublic');

  await expect(move).rejects.toMatchObject({ code: 'plaintextNotAllowed' });
});

test.each([false, true])(
  'Copy in encrypts a message with armor=%s and plaintext',
  async (armor) => {
    const externalFile = await addDocument('a.jpg.gpg', await createMixedContent(armor));

    await importFile(context.services, externalFile, 'appPublic');

    expect(await scanner.findLeaks()).toEqual([]);
  },
);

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

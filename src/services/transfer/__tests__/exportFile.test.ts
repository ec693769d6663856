import { runBatch } from '@/services/batch/runBatch';
import { createDirectory } from '@/services/directories/createDirectory';
import { deleteFile } from '@/services/files/deleteFile';
import { expandSelection } from '@/services/files/expandSelection';
import { exportToDirectory, exportToSaveTarget } from '@/services/transfer/exportFile';
import { prepareExport } from '@/services/transfer/prepareExport';
import { shareFile } from '@/services/transfer/shareFile';
import type { FileSelection } from '@/types/files';
import { AppError, OperationCanceled } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listPathsBelow,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

let context: TestContext;
let driveUri: string;

beforeEach(async () => {
  context = await createTestServices();
  driveUri = (await context.documentStore.addDirectory('Drive')).uri;
});

async function exportSelection(selection: FileSelection) {
  const { services } = context;
  const content = await expandSelection(services, selection, { includeAttachments: true });
  const items = await prepareExport(services, content, driveUri);
  return runBatch(items, (item) => exportToDirectory(services, item));
}

async function listDrivePaths(): Promise<string[]> {
  const drivePath = context.documentStore.getPath(driveUri);
  const paths = await listPathsBelow(context.fileStore, drivePath);
  return paths.map((path) => path.slice(drivePath.length + 1));
}

describe('exportToSaveTarget', () => {
  test('writes the stored bytes under the stored name', async () => {
    const { services, systemPicker, documentStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    systemPicker.queueSaveTarget('Drive');

    await exportToSaveTarget(services, file);

    const hashes = systemPicker.saveTargets.map(({ uri }) => documentStore.computeSha256(uri));
    expect(await listDrivePaths()).toEqual(['a.jpg.asc']);
    expect(await Promise.all(hashes)).toEqual([file.sha256]);
  });

  test('treats a dismissed picker as a cancel', async () => {
    const file = await addTestFile(context.services, 'a.jpg');

    await expect(exportToSaveTarget(context.services, file)).rejects.toThrow(OperationCanceled);
  });

  test('leaves no partial document on a full drive', async () => {
    const { services, systemPicker, documentStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    systemPicker.queueSaveTarget('Drive');
    documentStore.freeBytes = 10;

    await expect(exportToSaveTarget(services, file)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await listDrivePaths()).toEqual([]);
  });

  test('empties and reports a partial document that the provider cannot delete', async () => {
    const { services, systemPicker, documentStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    systemPicker.queueSaveTarget('Drive');
    documentStore.freeBytes = 10;
    const error = new AppError('storageFailed', 'Delete not supported');
    jest.spyOn(documentStore, 'deleteDocument').mockRejectedValue(error);

    const result = exportToSaveTarget(services, file);

    await expect(result).rejects.toMatchObject({ code: 'exportIncomplete' });
    expect(await documentStore.listDirectory(driveUri)).toMatchObject([{ sizeBytes: 0 }]);
  });

  async function declinePlaintext(): Promise<void> {
    const file = await addExternalFile(context.services, 'a.jpg', createTestImage());
    const source = { ...file, containsPlaintext: false };
    await exportToSaveTarget(context.services, source, async () => false);
  }

  async function exportDeletedFile(): Promise<void> {
    const file = await addExternalFile(context.services, 'a.jpg', createTestImage());
    await context.fileStore.deletePath(file.path);
    await exportToSaveTarget(context.services, file);
  }

  test('leaves no empty document after a cancel', async () => {
    context.systemPicker.queueSaveTarget('Drive');

    await expect(declinePlaintext()).rejects.toThrow(OperationCanceled);
    expect(await listDrivePaths()).toEqual([]);
  });

  describe('a document to overwrite', () => {
    beforeEach(async () => {
      const target = await context.documentStore.addFile('Drive/Old.asc', new Uint8Array(10));
      jest.spyOn(context.systemPicker, 'pickSaveTarget').mockResolvedValue(target);
    });

    test.each([
      ['a cancel', declinePlaintext],
      ['a failure before the first byte', exportDeletedFile],
    ])('survives %s', async (_cause, runExport) => {
      await expect(runExport()).rejects.toThrow();

      const documents = await context.documentStore.listDirectory(driveUri);
      expect(documents).toMatchObject([{ name: 'Old.asc', sizeBytes: 10 }]);
    });

    test('is deleted once it is partly overwritten, even at its old size', async () => {
      const file = await addTestFile(context.services, 'a.jpg');
      context.documentStore.freeBytes = 10;

      const result = exportToSaveTarget(context.services, file);

      await expect(result).rejects.toMatchObject({ code: 'diskFull' });
      expect(await listDrivePaths()).toEqual([]);
    });
  });
});

describe('exportToDirectory', () => {
  test('keeps the structure, empty directories included', async () => {
    const { services, documentStore, fileStore } = context;
    const parent = await createDirectory(services, 'appPublic', 'Tax');
    const child = await createDirectory(services, parent.id, '2026');
    await createDirectory(services, parent.id, 'Empty');
    await addTestFile(services, 'a.jpg', { directoryId: child.id });

    await exportSelection({ files: [], directories: [parent] });

    const emptyPath = `${documentStore.getPath(driveUri)}/Tax/Empty`;
    expect(await listDrivePaths()).toEqual(['Tax/2026/a.jpg.asc']);
    expect(await fileStore.getFileStat(emptyPath)).toMatchObject({ isDirectory: true });
  });

  test('numbers a whole group when one of its names is taken', async () => {
    const { services, documentStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Note' });
    await addExternalFile(services, 'a.jpg.sig', 'signature');
    await documentStore.addFile('Drive/A.JPG.asc', new Uint8Array(1));

    await exportSelection({ files: [file], directories: [] });

    expect(await listDrivePaths()).toEqual([
      'A.JPG.asc',
      'a (2).jpg.asc',
      'a (2).jpg.asc.note.txt.asc',
      'a (2).jpg.sig',
    ]);
  });

  test('keeps a note with its own target among same-named files of two directories', async () => {
    const { services } = context;
    const fileWithNote = await addTestFile(services, 'a.jpg');
    await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Note' });
    const otherFile = await addTestFile(services, 'a.jpg', { directoryId: 'private' });

    await exportSelection({ files: [fileWithNote, otherFile], directories: [] });

    expect(await listDrivePaths()).toEqual([
      'a (2).jpg.asc',
      'a.jpg.asc',
      'a.jpg.asc.note.txt.asc',
    ]);
  });

  test('does not merge into an existing directory', async () => {
    const directory = await createDirectory(context.services, 'appPublic', 'Tax');
    await addTestFile(context.services, 'a.jpg', { directoryId: directory.id });
    await context.documentStore.addDirectory('Drive/Tax');

    await exportSelection({ files: [], directories: [directory] });

    expect(await listDrivePaths()).toEqual(['Tax (2)/a.jpg.asc']);
  });

  test('does not use the final name while a file is incomplete', async () => {
    const file = await addTestFile(context.services, 'a.jpg');
    let pathsDuringCopy: string[] = [];
    jest.spyOn(context.documentStore, 'copyFromPath').mockImplementation(async () => {
      pathsDuringCopy = await listDrivePaths();
    });

    await exportSelection({ files: [file], directories: [] });

    expect(pathsDuringCopy).toEqual(['Unfinished copy.partial']);
  });

  test('writes in place if the provider cannot rename', async () => {
    const { services, documentStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    const error = new AppError('storageFailed', 'Rename not supported');
    jest.spyOn(documentStore, 'renameDocument').mockRejectedValue(error);

    await exportSelection({ files: [file], directories: [] });

    expect(await documentStore.listDirectory(driveUri)).toMatchObject([
      { name: 'a.jpg.asc', sizeBytes: file.sizeBytes },
    ]);
  });

  test('refuses the write in place if the source has become plaintext', async () => {
    const { services, documentStore, fileStore } = context;
    const file = await addTestFile(services, 'a.jpg');
    jest.spyOn(documentStore, 'renameDocument').mockImplementation(async () => {
      await fileStore.writeBytes(file.path, createTestImage());
      throw new AppError('storageFailed', 'Rename not supported');
    });

    const { failures } = await exportSelection({ files: [file], directories: [] });

    expect(failures).toMatchObject([{ error: { code: 'plaintextNotAllowed' } }]);
    expect(await listDrivePaths()).toEqual([]);
  });

  test('keeps only complete files when the drive fills up', async () => {
    const firstFile = await addTestFile(context.services, 'a.jpg');
    const secondFile = await addTestFile(context.services, 'b.jpg');
    context.documentStore.freeBytes = firstFile.sizeBytes + 10;

    const { failures } = await exportSelection({ files: [firstFile, secondFile], directories: [] });

    expect(failures).toMatchObject([{ item: { name: 'b.jpg.asc' }, error: { code: 'diskFull' } }]);
    expect(await listDrivePaths()).toEqual(['a.jpg.asc']);
  });
});

describe('shareFile', () => {
  test('lets the receiver read a file that the user has deleted since', async () => {
    const { services, shareSheet, fileStore } = context;
    const file = await addTestFile(services, 'a.jpg');

    await shareFile(services, file);
    await deleteFile(services, file.id, { includeNotes: false });

    const hashes = shareSheet.sharedFiles.map(({ path }) => fileStore.computeSha256(path));
    expect(await Promise.all(hashes)).toEqual([file.sha256]);
  });

  test('makes no second copy of plaintext', async () => {
    const file = await addExternalFile(context.services, 'a.jpg', createTestImage());

    await shareFile(context.services, file);

    expect(context.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
    expect(await findPlaintextPaths(context.services)).toEqual([file.path]);
  });
});

test('keeps notes attached when two exported directories have one name', async () => {
  const { services } = context;
  const directories = [];
  for (const location of ['appPublic', 'private']) {
    const directory = await createDirectory(services, location, 'Tax');
    await addTestFile(services, 'a.jpg', { directoryId: directory.id });
    directories.push(directory);
  }
  const noteOptions = { directoryId: directories[1]?.id, content: 'Note' };
  await addTestFile(services, 'a.jpg.asc.note.txt', noteOptions);

  await exportSelection({ files: [], directories });

  expect(await listDrivePaths()).toEqual([
    'Tax/a (2).jpg.asc',
    'Tax/a (2).jpg.asc.note.txt.asc',
    'Tax/a.jpg.asc',
  ]);
});

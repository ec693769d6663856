import { MAX_ZIP_BYTES } from '@/constants/archiveLimits';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { createDirectory } from '@/services/directories/createDirectory';
import type { Services } from '@/services/Services';
import type { FileSelection } from '@/types/files';
import { OperationCanceled } from '@/utils/errors';
import { selectDirectory, selectFile } from '@/utils/selection';
import { createTestServices } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
  listPathsBelow,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

import { createArchive } from '../createArchive';
import { listArchiveEntries } from '../openArchive';

let services: Services;
beforeEach(async () => {
  ({ services } = await createTestServices());
});

async function zipSelection(selection: FileSelection) {
  const { archive, failures } = await createArchive(services, selection);
  const entries = await listArchiveEntries(services, archive?.file.id ?? '');
  return {
    file: archive?.file,
    failures,
    entryNames: entries.map(({ rawName }) => rawName).sort(),
  };
}

test('zips a directory with its empty subdirectories into a file beside it', async () => {
  const directory = await createDirectory(services, DEFAULT_LOCATION, 'Tax');
  await createDirectory(services, directory.id, 'Empty');
  await addTestFile(services, 'a.jpg', { directoryId: directory.id });

  expect(await zipSelection(selectDirectory(directory))).toMatchObject({
    file: { name: 'Tax.zip', directoryId: DEFAULT_LOCATION, containsPlaintext: false },
    entryNames: ['Tax/Empty/', 'Tax/a.jpg.asc'],
  });
});

test('numbers a file together with its note when two directories have its name', async () => {
  const { id: directoryId } = await createDirectory(services, DEFAULT_LOCATION, 'Tax');
  const files = [
    await addTestFile(services, 'a.jpg'),
    await addTestFile(services, 'a.jpg', { directoryId }),
  ];
  await addTestFile(services, 'a.jpg.asc.note.txt', { directoryId, content: 'Policy #A12' });

  const { entryNames } = await zipSelection({ files, directories: [] });

  expect(entryNames).toEqual(['a (2).jpg.asc', 'a (2).jpg.asc.note.txt.asc', 'a.jpg.asc']);
});

test('encrypts an archive that holds plaintext', async () => {
  const photo = await addExternalFile(services, 'Scan.jpg', createTestImage());

  const { file } = await zipSelection(selectFile(photo));

  expect(file).toMatchObject({ name: 'Scan.zip.asc', kind: 'zip', encrypted: true });
  expect(await findPlaintextPaths(services)).toEqual([photo.path]);
});

test('names a file that has vanished and zips the rest', async () => {
  const missingFile = await addTestFile(services, 'a.jpg');
  const files = [missingFile, await addTestFile(services, 'b.jpg')];
  await services.fileStore.deletePath(missingFile.path);

  expect(await zipSelection({ files, directories: [] })).toMatchObject({
    failures: [{ item: { name: 'a.jpg.asc' }, error: { code: 'fileNotFound' } }],
    entryNames: ['b.jpg.asc'],
  });
});

test('leaves no partial archive after Cancel', async () => {
  const selection = selectFile(await addTestFile(services, 'a.jpg'));
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createArchive(services, selection, control)).rejects.toThrow(OperationCanceled);

  expect(await listFileNames(services)).toEqual(['a.jpg.asc']);
  expect(await listPathsBelow(services.fileStore, services.storagePaths.cacheDirectory)).toEqual(
    [],
  );
});

test('refuses a selection above the size limit without reading it', async () => {
  const file = { ...(await addTestFile(services, 'a.jpg')), sizeBytes: MAX_ZIP_BYTES + 1 };
  const readBytes = jest.spyOn(services.fileStore, 'readBytes');

  await expect(createArchive(services, selectFile(file))).rejects.toMatchObject({
    code: 'zipTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

import { getFile } from '@/database/files/fileLookups';
import { runBatch } from '@/services/batch/runBatch';
import { createDirectory } from '@/services/directories/createDirectory';
import { countDeletion } from '@/services/transfer/countDeletion';
import { listSelectionItems, moveItem } from '@/services/transfer/selectionItems';
import { selectDirectory, selectFile } from '@/utils/selection';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile, listFileNames } from '@test/support/testFiles';

async function createFixture() {
  const { services } = await createTestServices();
  const directory = await createDirectory(services, 'appPublic', 'Tax');
  const { id } = await addTestFile(services, 'a.jpg');
  const note = await addTestFile(services, 'a.jpg.asc.note.txt', { content: 'Note' });
  return { services, directory, note, photo: await getFile(services.database, id) };
}

test('moves a note that is selected together with its photo', async () => {
  const { services, directory, photo, note } = await createFixture();
  const items = listSelectionItems({ files: [note, photo], directories: [] });

  const { failures } = await runBatch(items, (item) => moveItem(services, item, directory.id));

  expect(failures).toEqual([]);
  expect(await listFileNames(services, directory.id)).toEqual([photo.name, note.name]);
});

test('refuses to move an attached note alone', async () => {
  const { services, directory, note } = await createFixture();

  await expect(moveItem(services, note, directory.id)).rejects.toMatchObject({
    code: 'noteFollowsTarget',
  });
});

test('counts nested files that are not indexed yet', async () => {
  const { services, directory } = await createFixture();
  await services.fileStore.createDirectory(`${directory.path}/2026`);
  await services.fileStore.writeBytes(`${directory.path}/2026/b.txt`, new Uint8Array(1));

  const counts = await countDeletion(services, selectDirectory(directory));

  expect(counts).toMatchObject({ nestedDirectoryCount: 1, nestedFileCount: 1 });
});

test('counts an attached note only when it is not selected', async () => {
  const { services, photo, note } = await createFixture();

  const photoCounts = await countDeletion(services, selectFile(photo));
  const groupCounts = await countDeletion(services, { files: [photo, note], directories: [] });

  expect(photoCounts.unselectedNoteIds).toEqual([note.id]);
  expect(groupCounts.unselectedNoteIds).toEqual([]);
});

test('leaves out a file whose directory is selected too', async () => {
  const { services, directory, photo } = await createFixture();
  const nestedFile = await addTestFile(services, 'b.jpg', { directoryId: directory.id });

  const items = listSelectionItems({ files: [photo, nestedFile], directories: [directory] });

  expect(items).toEqual([directory, photo]);
});

import { moveFile, renameFile } from '@/services/files/moveFile';
import { scanDirectory } from '@/services/scan/scanDirectory';
import { countDeletion } from '@/services/transfer/countDeletion';
import { deleteItem } from '@/services/transfer/selectionItems';
import { deleteForever } from '@/services/trash/deleteForever';
import { verifyFile } from '@/services/verification/verifyFile';
import { selectDirectory } from '@/utils/selection';
import {
  createTestServices,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import { FaultInjector } from '@test/support/FaultInjector';
import { readStoredContents } from '@test/support/storedContents';
import { addStoredGroup, getGroupContents, type StoredGroup } from '@test/support/storedGroup';
import { listFileNames } from '@test/support/testFiles';
import { loadNoteFile, readNoteBody, saveNoteChanges } from '@test/support/testNotes';
import { trashEntry } from '@test/support/testTrash';

const GROUP = getGroupContents('appPublic/Tax/a');
const DISK_FULL = { code: 'diskFull' };

let context: TestContext;
let group: StoredGroup;
beforeEach(async () => {
  context = await createTestServices();
  group = await addStoredGroup(context.services);
});

/** Every write fails, that of the index included, whatever is deleted. */
async function restartWithFullDisk() {
  const injector = new FaultInjector(context.adapters, 'diskFull');
  void injector.scheduleFault(0);
  return (await startTestServices(injector.createAdapters())).services;
}

test('the app starts after a full disk has interrupted a replacement', async () => {
  const note = await loadNoteFile(context.services, group.note);
  context.fileStore.setFreeBytes(0, ['shared']);
  const saving = saveNoteChanges(context.services, note, {
    body: 'Longer text '.repeat(1000),
    sign: true,
  });
  await expect(saving).rejects.toMatchObject(DISK_FULL);

  const services = await restartWithFullDisk();

  expect(services.setupCheck.state.getState().ownerKey).not.toBeNull();
  expect(await readNoteBody(services, group.note)).toBe(note.savedFields.body);
});

test('a directory opens and a file in it can be verified', async () => {
  const services = await restartWithFullDisk();

  await scanDirectory(services, group.directory.id);

  expect(await listFileNames(services, group.directory.id)).toHaveLength(3);
  expect((await verifyFile(services, group.note.id)).file.sigStatus).toBe('none');
});

test('the files of a directory are counted for the confirmation of Delete', async () => {
  const services = await restartWithFullDisk();

  const counts = await countDeletion(services, selectDirectory(group.directory));

  expect(counts.nestedFileCount).toBe(3);
});

describe.each(['photo', 'directory'] as const)('a %s', (type) => {
  test('that the trash has no space for can be deleted permanently', async () => {
    const services = await restartWithFullDisk();
    await expect(trashEntry(services, group[type])).rejects.toMatchObject(DISK_FULL);

    await Promise.allSettled([deleteItem(services, group[type], { includeNotes: true })]);

    expect(await readStoredContents(services)).toEqual({});
  });

  test('in the trash can be deleted', async () => {
    await trashEntry(context.services, group[type]);
    const services = await restartWithFullDisk();

    await Promise.allSettled([deleteForever(services, group[type])]);

    expect(await readStoredContents(services)).toEqual({});
  });
});

test('a rename is refused and changes nothing', async () => {
  const services = await restartWithFullDisk();

  await expect(renameFile(services, group.photo.id, 'b')).rejects.toMatchObject(DISK_FULL);

  expect(await readStoredContents(services)).toEqual(GROUP);
});

test('a move to a location with space for the photo but not its note is undone at once', async () => {
  const { fileStore, services } = context;
  fileStore.setFreeBytes(group.photo.sizeBytes, ['internal']);

  await expect(moveFile(services, group.photo.id, 'private')).rejects.toMatchObject(DISK_FULL);

  expect(await readStoredContents(services)).toEqual(GROUP);
});

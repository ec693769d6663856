import { createDirectory } from '@/services/directories/createDirectory';
import { deleteDirectory } from '@/services/directories/deleteDirectory';
import {
  createTestServices,
  restartWithoutDatabase,
  startTestServices,
} from '@test/support/createTestServices';
import { addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import {
  addTestDraft,
  loadNoteFile,
  saveNoteChanges,
  STANDALONE_ADDRESS,
} from '@test/support/testNotes';

import { listDrafts } from '../drafts';
import { DraftWriter } from '../DraftWriter';
import { createDraft, loadDraft, loadNote } from '../loadNote';

const body = 'Policy #A12';

test('a draft is restored when its note opens after a restart', async () => {
  const { services, adapters } = await createTestServices();
  const file = await addTestFile(services, 'Questions.txt', { content: 'Old' });
  await addTestDraft(services, { type: 'note', id: file.id }, { body });

  const restarted = await startTestServices(adapters);

  expect(await loadNoteFile(restarted.services, file)).toMatchObject({
    savedFields: { body: 'Old' },
    restoredDraft: { fields: { body }, isDetached: false },
  });
});

test('a draft is encrypted on disk', async () => {
  const { services } = await createTestServices();

  await addTestDraft(services, STANDALONE_ADDRESS, { body });

  expect(await findPlaintextPaths(services, body)).toEqual([]);
});

test('a draft survives one failure of the Keystore', async () => {
  const { services, adapters, secretStore } = await createTestServices();
  await addTestDraft(services, STANDALONE_ADDRESS, { body });
  const restarted = await startTestServices(adapters);

  jest.spyOn(secretStore, 'getItem').mockResolvedValueOnce(null);
  await listDrafts(restarted.services);

  expect(await listDrafts(restarted.services)).toMatchObject([{ fields: { body } }]);
});

describe('a draft becomes a new standalone note', () => {
  test('when its target and its directory were deleted', async () => {
    const { services } = await createTestServices();
    const directory = await createDirectory(services, 'appPublic', 'House');
    const { id } = await addTestFile(services, 'Lease.jpg', { directoryId: directory.id });
    const draftId = await addTestDraft(services, { type: 'file', id }, { body });

    await deleteDirectory(services, directory.id);

    expect(await loadDraft(services, draftId)).toMatchObject({
      address: STANDALONE_ADDRESS,
      restoredDraft: { fields: { title: 'Lease note', body }, isDetached: true },
    });
  });

  test('when its note has a newer version', async () => {
    const { services } = await createTestServices();
    const file = await addTestFile(services, 'Questions.txt', { content: 'Old' });
    const draftId = await addTestDraft(services, { type: 'note', id: file.id }, { body });

    await saveNoteChanges(services, await loadNoteFile(services, file), { body: 'Newer' });

    expect(await loadDraft(services, draftId)).toMatchObject({
      stored: null,
      restoredDraft: { fields: { body }, isDetached: true },
    });
  });

  test('when the database was lost', async () => {
    const context = await createTestServices();
    const { id } = await addTestFile(context.services, 'Lease.jpg');
    const draftId = await addTestDraft(context.services, { type: 'file', id }, { body });

    const { services } = await restartWithoutDatabase(context);

    expect((await loadDraft(services, draftId)).restoredDraft).toMatchObject({ fields: { body } });
  });
});

describe('DraftWriter', () => {
  async function createWriterWithPendingDraft() {
    const context = await createTestServices();
    const note = await loadNote(context.services, STANDALONE_ADDRESS);
    const onSettled = jest.fn();
    const writer = new DraftWriter(context.services, note.draftId, onSettled);
    writer.scheduleUpdate(createDraft(note, { ...note.savedFields, body }));
    return { ...context, writer, onSettled };
  }

  test('reports a failed write and retries it on the next flush', async () => {
    const { services, fileStore, writer, onSettled } = await createWriterWithPendingDraft();
    fileStore.setFreeBytes(0);
    await writer.flushUpdate();
    fileStore.setFreeBytes(1_000_000);
    await writer.flushUpdate();

    expect(onSettled.mock.calls).toMatchObject([[{ code: 'diskFull' }], [null]]);
    expect(await listDrafts(services)).toMatchObject([{ fields: { body } }]);
  });

  test('leaves no draft when it is discarded during a write', async () => {
    const { services, writer } = await createWriterWithPendingDraft();

    await Promise.all([writer.flushUpdate(), writer.discardDraft()]);

    expect(await listDrafts(services)).toEqual([]);
  });
});

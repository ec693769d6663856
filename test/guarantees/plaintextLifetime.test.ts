import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { clearCaches } from '@/services/cache/clearCaches';
import { createDirectory } from '@/services/directories/createDirectory';
import { decryptToPlainCopy } from '@/services/fileCryptography/decryptFile';
import { scanDirectory } from '@/services/scan/scanDirectory';
import { deleteItem } from '@/services/transfer/selectionItems';
import { loadContent } from '@/services/viewer/loadContent';
import { openInOtherApp } from '@/services/viewer/openInOtherApp';
import { joinPath } from '@/utils/paths';
import { flushMicrotasks } from '@test/support/createTestLoader';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { createUnlockedServices } from '@test/support/testLock';
import { trashEntry } from '@test/support/testTrash';

type Fixture = Awaited<ReturnType<typeof createFixture>>;

const COPY_COUNT = 3;
const SECOND_MS = 1000;

/** Gives one photo a plain copy, a cached image and a copy for another app. */
async function createFixture() {
  const context = await createUnlockedServices({ imageCache: true });
  const { clock, services } = context;
  const directory = await createDirectory(services, 'appPublic', 'Tax');
  const file = await addTestFile(services, 'a.jpg', { directoryId: directory.id, sign: false });
  await decryptToPlainCopy(services, file.id);
  await loadContent(services, file.id, {}, () => true);
  await openInOtherApp(services, file.id);
  clock.advanceTime(SECOND_MS);
  return { ...context, directory, file };
}

async function leaveApp({ clock, services }: Fixture, durationMs: number): Promise<void> {
  await services.settingsStore.updateSettings({ appLock: false });
  await enterBackground(services);
  clock.advanceTime(durationMs);
}

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['trashing the file', ({ services, file }) => trashEntry(services, file)],
  ['trashing its directory', ({ services, directory }) => trashEntry(services, directory)],
  ['deleting the file', ({ services, file }) => deleteItem(services, file, { includeNotes: true })],
  ['locking the app', ({ services }) => services.appLock.lockApp()],
  ['clearing the caches', ({ services }) => clearCaches(services)],
  ['a restart', ({ adapters }) => startTestServices(adapters)],
  [
    'the purge job, while the other app is still open,',
    async (fixture) => {
      await leaveApp(fixture, BACKGROUND_TIMEOUT_MS);
      await fixture.purgeScheduler.runPendingPurge();
    },
  ],
  [
    'a return after the timeout, if Android postponed the purge job,',
    async (fixture) => {
      await leaveApp(fixture, BACKGROUND_TIMEOUT_MS);
      await enterForeground(fixture.services);
    },
  ],
])('%s deletes every copy that the user asked for', async (_, runEvent) => {
  const fixture = await createFixture();

  await runEvent(fixture);
  await flushMicrotasks();

  expect(await findPlaintextPaths(fixture.services)).toEqual([]);
});

test('a return before the timeout keeps the copies', async () => {
  const fixture = await createFixture();

  await leaveApp(fixture, BACKGROUND_TIMEOUT_MS - 1);
  await enterForeground(fixture.services);

  expect(await findPlaintextPaths(fixture.services)).toHaveLength(COPY_COUNT);
});

test('trashing another file keeps the copies', async () => {
  const { services } = await createFixture();

  await trashEntry(services, await addTestFile(services, 'b.jpg', { sign: false }));
  await flushMicrotasks();

  expect(await findPlaintextPaths(services)).toHaveLength(COPY_COUNT);
});

test('a copy that was opened from the trash outlives later commits', async () => {
  const { clock, file, services } = await createFixture();
  await trashEntry(services, file);
  clock.advanceTime(SECOND_MS);

  await openInOtherApp(services, file.id);
  await createDirectory(services, 'appPublic', 'Health');
  await flushMicrotasks();

  expect(await findPlaintextPaths(services)).toHaveLength(1);
});

test('a scan deletes the partial plaintext that a crash left in the private location', async () => {
  const { fileStore, services, storagePaths } = await createTestServices();
  const path = joinPath(storagePaths.filesDirectory, 'private', '.sealfolio-partial-1');
  await fileStore.writeBytes(path, createTestImage());

  await scanDirectory(services, 'private');

  expect(await findPlaintextPaths(services)).toEqual([]);
});

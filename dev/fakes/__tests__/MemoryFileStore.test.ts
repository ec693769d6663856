import { FakeClock } from '@dev/fakes/FakeClock';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { createStorageDirectories } from '@dev/fakes/storagePaths';

async function createStore() {
  const store = new MemoryFileStore({ clock: new FakeClock() });
  const paths = await createStorageDirectories(store, {});
  await store.writeBytes(`${paths.cacheDirectory}/file`, Uint8Array.of(1));
  await store.writeBytes(`${paths.appPublicDirectory}/file`, Uint8Array.of(1));
  return { store, ...paths };
}

test('ignores letter case in shared storage only', async () => {
  const { store, cacheDirectory, appPublicDirectory } = await createStore();

  expect(await store.getFileStat(`${appPublicDirectory}/FILE`)).not.toBeNull();
  expect(await store.getFileStat(`${cacheDirectory}/FILE`)).toBeNull();
});

test('rejects a rename across volumes', async () => {
  const { store, cacheDirectory, appPublicDirectory } = await createStore();

  const renaming = store.renamePath(`${cacheDirectory}/file`, `${appPublicDirectory}/moved`);

  await expect(renaming).rejects.toMatchObject({ code: 'storageFailed' });
});

test('rejects with diskFull when earlier writes have used the free bytes', async () => {
  const { store, cacheDirectory } = await createStore();
  store.setFreeBytes(10);
  await store.writeBytes(`${cacheDirectory}/first`, new Uint8Array(6));

  const writing = store.writeBytes(`${cacheDirectory}/second`, new Uint8Array(6));

  await expect(writing).rejects.toMatchObject({ code: 'diskFull' });
});

test('changes the modification time of a directory while the clock stands still', async () => {
  const { store, cacheDirectory } = await createStore();
  const previousStat = await store.getFileStat(cacheDirectory);

  await store.deletePath(`${cacheDirectory}/file`);

  expect(await store.getFileStat(cacheDirectory)).not.toEqual(previousStat);
});

import { createTestServices } from '@test/support/createTestServices';
import { listPathsBelow } from '@test/support/testFiles';
import {
  addFileGroup,
  DAY_MS,
  GROUP_PATHS,
  listStoredPaths,
  listTrashNames,
  restoreAllEntries,
  trashEntry,
} from '@test/support/testTrash';

import { deleteForever, deleteTrashItem } from '../deleteForever';
import { countDaysLeft } from '../retention';
import { listAllTrashItems, scanTrash } from '../scanTrash';

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createFixture(type: 'file' | 'directory') {
  const context = await createTestServices();
  const group = await addFileGroup(context.services);
  await context.services.encryptedCache.writeEntry('thumbnail', group.file.id, new Uint8Array(8));
  await trashEntry(context.services, group[type]);
  return { ...context, entry: group[type] };
}

const REMOVALS: Record<string, (fixture: Fixture) => Promise<void>> = {
  'Delete forever': ({ services, entry }) => deleteForever(services, entry),
  'Empty trash': async ({ services }) => {
    for (const { id } of await listAllTrashItems(services)) await deleteTrashItem(services, id);
  },
  'expiry after 30 days': ({ services, clock }) => {
    clock.advanceTime(30 * DAY_MS);
    return scanTrash(services);
  },
};

describe.each(['file', 'directory'] as const)('a trashed %s', (type) => {
  test.each(Object.entries(REMOVALS))(
    'is removed with its cache entries by %s',
    async (_name, removeItem) => {
      const fixture = await createFixture(type);
      const { services, fileStore, storagePaths } = fixture;

      await removeItem(fixture);

      expect(await listTrashNames(services)).toEqual([]);
      expect(await listStoredPaths(services)).toEqual({ livePaths: [], trashPaths: [] });
      expect(await listPathsBelow(fileStore, `${storagePaths.filesDirectory}/caches`)).toEqual([]);
    },
  );

  test('stays until the last millisecond of its 30 days', async () => {
    const { services, clock, entry } = await createFixture(type);
    clock.advanceTime(30 * DAY_MS - 1);

    await scanTrash(services);

    expect(await listTrashNames(services)).toEqual([entry.name]);
  });

  test('that was restored meanwhile is not deleted forever', async () => {
    const { services, entry } = await createFixture(type);
    await restoreAllEntries(services);

    await deleteForever(services, entry);

    expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
  });

  test('causes no listing at startup', async () => {
    const { services, fileStore } = await createFixture(type);
    const listDirectory = jest.spyOn(fileStore, 'listDirectory');

    await scanTrash(services);

    expect(listDirectory).not.toHaveBeenCalled();
  });
});

test.each([
  [-DAY_MS, 30],
  [0, 30],
  [DAY_MS - 1, 30],
  [DAY_MS, 29],
  [30 * DAY_MS - 1, 1],
  [31 * DAY_MS, 0],
])('%i ms after its deletion an item has %i days left', (elapsedMs, expectedCount) => {
  expect(countDaysLeft(new Date(0).toISOString(), { timeMs: elapsedMs, jumps: [] })).toBe(
    expectedCount,
  );
});

test('Delete forever spares a file that Undo is restoring', async () => {
  const { services, fileStore, entry } = await createFixture('file');
  const renamePath = fileStore.renamePath.bind(fileStore);
  let deletion: Promise<void> | undefined;
  jest.spyOn(fileStore, 'renamePath').mockImplementationOnce((...paths) => {
    deletion = deleteForever(services, entry);
    return renamePath(...paths);
  });

  await restoreAllEntries(services);
  await deletion;

  expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
});

import { scanSubtree } from '@/services/scan/scanDirectory';
import { getParentPath } from '@/utils/paths';
import {
  createTestServices,
  restartWithoutDatabase,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import {
  addFileGroup,
  DAY_MS,
  GROUP_PATHS,
  listScopeEntries,
  listStoredPaths,
  listTrashNames,
  restoreAllEntries,
  trashEntry,
} from '@test/support/testTrash';

import { scanTrash } from '../scanTrash';

const UUID = '00000000-0000-4000-8000-000000000000';

async function writeTrashFile({ fileStore, storagePaths }: TestContext, relativePath: string) {
  const path = `${storagePaths.appPublicDirectory}/.sealfolio-trash/${relativePath}`;
  await fileStore.createDirectory(getParentPath(path));
  await fileStore.writeBytes(path, new Uint8Array());
}

/** Does what the app does after a restart, and then restores all that Trash lists. */
async function recoverGroup({ services }: TestContext) {
  await scanSubtree(services, 'appPublic');
  await scanTrash(services);
  await restoreAllEntries(services);
  return listStoredPaths(services);
}

describe.each(['file', 'directory'] as const)('a %s', (type) => {
  async function createTrashedGroup(context: TestContext) {
    const entry = (await addFileGroup(context.services))[type];
    await trashEntry(context.services, entry);
    return entry;
  }

  test('keeps its deletion time and original path after the loss of the database', async () => {
    const context = await createTestServices();
    const { name } = await createTrashedGroup(context);
    const trashedAt = new Date(context.clock.getTimeMs()).toISOString();
    context.clock.advanceTime(10 * DAY_MS);

    const { services } = await restartWithoutDatabase(context);
    await scanTrash(services);

    expect(await listScopeEntries(services, { type: 'trash' })).toMatchObject([
      { name, trashedAt },
    ]);
    await restoreAllEntries(services);
    expect((await listStoredPaths(services)).livePaths).toEqual(GROUP_PATHS);
  });

  test('expires after the loss of the database', async () => {
    const context = await createTestServices();
    await createTrashedGroup(context);
    context.clock.advanceTime(30 * DAY_MS);

    const { services } = await restartWithoutDatabase(context);
    await scanTrash(services);

    expect((await listStoredPaths(services)).trashPaths).toEqual([]);
  });

  test('can be restored after the path of its location changed', async () => {
    const context = await createTestServices();
    await createTrashedGroup(context);
    const { appPublicDirectory } = context.storagePaths;
    const storagePaths = { ...context.storagePaths, appPublicDirectory: `${appPublicDirectory}2` };
    await context.fileStore.renamePath(appPublicDirectory, storagePaths.appPublicDirectory);

    const restarted = await startTestServices({ ...context.adapters, storagePaths });

    expect(await recoverGroup(restarted)).toEqual({ livePaths: GROUP_PATHS, trashPaths: [] });
  });

  test('leaves the list when a file manager deletes the trash', async () => {
    const context = await createTestServices();
    await createTrashedGroup(context);
    await context.fileStore.deletePath(
      `${context.storagePaths.appPublicDirectory}/.sealfolio-trash`,
    );

    await scanTrash(context.services, { isForced: true });

    expect(await listTrashNames(context.services)).toEqual([]);
  });
});

test.each([
  ['has no entry name', 'Photos/a.jpg.asc'],
  ['has a time out of range', `${'9'.repeat(30)}-file-0-${UUID}/a.jpg.asc`],
  ['claims to be the root of the location', `0-directory-0-${UUID}/a.jpg.asc`],
  ['is less deep than it claims', `0-file-2-${UUID}/Tax/a.jpg.asc`],
  ['leads into a hidden directory', `0-file-1-${UUID}/.sealfolio-trash/a.jpg.asc`],
])('neither lists nor deletes an entry that %s', async (_description, relativePath) => {
  const context = await createTestServices();
  await writeTrashFile(context, relativePath);

  await scanTrash(context.services);

  expect(await listTrashNames(context.services)).toEqual([]);
  expect((await listStoredPaths(context.services)).trashPaths).toHaveLength(1);
});

test('expires an entry that is dated in the future 30 days after finding it', async () => {
  const context = await createTestServices();
  await writeTrashFile(context, `${'9'.repeat(15)}-file-0-${UUID}/a.jpg.asc`);
  await scanTrash(context.services);

  context.clock.advanceTime(30 * DAY_MS);
  await scanTrash(context.services);

  expect((await listStoredPaths(context.services)).trashPaths).toEqual([]);
});

test('sanitizes the names that it restores', async () => {
  const context = await createTestServices();
  await writeTrashFile(
    context,
    `${context.clock.getTimeMs()}-file-1-${UUID}/a\u202eb/c\u202ed.jpg.asc`,
  );

  expect((await recoverGroup(context)).livePaths).toEqual(['a_b/c_d.jpg.asc']);
});

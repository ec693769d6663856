import { pruneBackups } from '@/services/backup/pruneBackups';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { runBackup } from '@/services/backup/runBackup';
import { createDirectory } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { deleteFile } from '@/services/files/deleteFile';
import { moveFile } from '@/services/files/moveFile';
import { getBaseName } from '@/utils/paths';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { FAULT_TYPES, injectFaults } from '@test/support/faultInjection';
import {
  backUpToDrive,
  copyDrive,
  describeTree,
  getDriveObjectPath,
  getPrunePlan,
  listDrivePaths,
  openTestBackup,
  restoreFromDrive,
} from '@test/support/testBackup';
import { addExternalFile, addTestFile, listPathsBelow } from '@test/support/testFiles';

/** Adds a favorite photo with a note in a directory, and a file that is not encrypted. */
async function addFiles({ services }: TestContext): Promise<void> {
  const directory = await createDirectory(services, 'appPublic', 'House');
  const photo = await addTestFile(services, 'Lease.jpg', { directoryId: directory.id });
  await addTestFile(services, `${photo.name}.note.txt`, {
    directoryId: directory.id,
    content: 'A',
  });
  await moveFile(services, (await addExternalFile(services, 'List.txt', 'Milk')).id, 'private');
  await setFavorite(services, [directory, photo], true);
}

async function hashStoredFiles({ fileStore, storagePaths }: TestContext): Promise<string[]> {
  const paths = [
    ...(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)),
    ...(await listPathsBelow(fileStore, storagePaths.filesDirectory)),
  ];
  return Promise.all(paths.map((path) => fileStore.computeSha256(path)));
}

/** Checks that each object has the hash in its name, and that each manifest has all its objects. */
async function expectConsistentDrive(context: TestContext): Promise<void> {
  const objectPaths = await listDrivePaths(context, 'objects');
  for (const path of objectPaths.filter((objectPath) => !objectPath.endsWith('.partial'))) {
    expect(await context.fileStore.computeSha256(path)).toBe(getBaseName(path));
  }
  const manifestPaths = await listDrivePaths(context, 'manifests');
  for (const index of manifestPaths.filter((path) => path.endsWith('.gpg')).keys()) {
    for (const file of (await openTestBackup(context, index)).manifest.files) {
      expect(objectPaths).toContain(getDriveObjectPath(file.wrapper ?? file));
    }
  }
}

describe.each(FAULT_TYPES)('with the fault %s at each write', (faultType) => {
  test('a backup loses no file and the next one completes it', async () => {
    const faultCount = await injectFaults(faultType, {
      async prepareState(context) {
        await addTestFile(context.services, 'Earlier.jpg');
        await backUpToDrive(context);
        await addFiles(context);
        return hashStoredFiles(context);
      },
      runOperation: ({ services }) => runBackup(services),
      async verifyState(context, expectedHashes) {
        expect(await hashStoredFiles(context)).toEqual(expectedHashes);
        await expectConsistentDrive(context);
        expect(await backUpToDrive(context)).toEqual({ fileCount: 4, failures: [] });
        await expectConsistentDrive(context);
      },
    });

    expect(faultCount).toBeGreaterThan(15);
  });

  test('a restore overwrites no file and the next one completes it', async () => {
    const source = await createTestServices();
    await addFiles(source);
    await backUpToDrive(source);
    const sourceTree = await describeTree(source);

    const faultCount = await injectFaults(faultType, {
      async prepareState(context) {
        await copyDrive(source, context);
        await addTestFile(context.services, 'Existing.jpg');
        return { backup: await openTestBackup(context), tree: await describeTree(context) };
      },
      runOperation: ({ services }, { backup }) => restoreBackup(services, backup),
      async verifyState(context, { tree }) {
        expect(await restoreFromDrive(context)).toMatchObject({ failures: [] });
        expect(new Set(await describeTree(context))).toEqual(new Set([...tree, ...sourceTree]));
      },
    });

    expect(faultCount).toBeGreaterThan(15);
  });

  test('removing old copies breaks no remaining backup and can be finished', async () => {
    const faultCount = await injectFaults(faultType, {
      async prepareState(context) {
        await addTestFile(context.services, 'Kept.jpg');
        const { id } = await addTestFile(context.services, 'Deleted.jpg');
        await backUpToDrive(context);
        await deleteFile(context.services, id, { includeNotes: true });
        await backUpToDrive(context);
        return getPrunePlan(context);
      },
      runOperation: ({ services }, plan) => pruneBackups(services, plan),
      async verifyState(context) {
        await expectConsistentDrive(context);
        await pruneBackups(context.services, await getPrunePlan(context));
        expect(await listDrivePaths(context, 'objects')).toHaveLength(1);
      },
    });

    expect(faultCount).toBeGreaterThan(2);
  });
});

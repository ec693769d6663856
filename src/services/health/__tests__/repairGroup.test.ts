import { createDirectory } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { dismissMissingFiles, repairGroup } from '@/services/health/repairGroup';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import { readFileBytes } from '@/services/verification/fileContent';
import type { RepairableGroup } from '@/types/health';
import { PROVIDER_STORAGE_PATH } from '@dev/fakes/storagePaths';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addDetachedSignature } from '@test/support/fileCryptography';
import { backUpToDrive, countPendingFiles } from '@test/support/testBackup';
import { addTestFile, listFiles, listPathsBelow, modifyByte } from '@test/support/testFiles';
import { getGroupNames, listGroup } from '@test/support/testHealth';
import { encryptBytes } from '@test/support/testKeys';

async function createBackedUpPhoto() {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'A.jpg');
  await backUpToDrive(context);
  return { ...context, file };
}

describe('a damaged file', () => {
  test.each([
    ['header', 0],
    ['content', undefined],
  ])('gets its recorded bytes and date back after a change in the %s', async (_part, offset) => {
    const { services, fileStore, file } = await createBackedUpPhoto();
    await modifyByte(fileStore, file.path, offset);
    await runIntegrityCheck(services);

    await repairGroup(services, 'damaged');

    expect(await fileStore.computeSha256(file.path)).toBe(file.sha256);
    expect(await listGroup(services, 'intact')).toMatchObject([
      { id: file.id, kind: 'photo', modifiedAt: file.modifiedAt },
    ]);
  });

  test.each(['owner', 'accountant'] as const)('that the %s can open is kept too', async (role) => {
    const { services, fileStore, file, keys } = await createBackedUpPhoto();
    await fileStore.writeBytes(file.path, await encryptBytes('Edit', { recipients: [keys[role]] }));
    const editedSha256 = await fileStore.computeSha256(file.path);
    await runIntegrityCheck(services);

    expect(await repairGroup(services, 'damaged')).toMatchObject({ keptCopyCount: 1 });

    expect(await fileStore.computeSha256(file.path)).toBe(file.sha256);
    expect(await fileStore.computeSha256(file.path.replace('A.', 'A (2).'))).toBe(editedSha256);
  });

  test.each<[string, (context: TestContext) => Promise<Uint8Array>]>([
    ['text', async () => Buffer.from('Sent from my phone')],
    ['a message', ({ keys }) => encryptBytes('Page 2', { recipients: [keys.owner], armor: true })],
  ])('that has %s appended is kept whole, inside a new message', async (_, createSuffix) => {
    const context = await createBackedUpPhoto();
    const { services, fileStore, file } = context;
    await fileStore.appendBytes(file.path, await createSuffix(context));
    const changedBytes = await fileStore.readBytes(file.path);
    await runIntegrityCheck(services);

    await repairGroup(services, 'damaged');

    const copies = (await listFiles(services)).filter(({ id }) => id !== file.id);
    const contents = await Promise.all(
      copies.map(({ id }) => readFileBytes(services, id, changedBytes.length)),
    );
    expect(contents.map(({ bytes }) => Buffer.compare(bytes, changedBytes))).toEqual([0]);
    expect(await fileStore.computeSha256(file.path)).toBe(file.sha256);
  });

  test('stays as it is if the copy in the backup is damaged too', async () => {
    const { services, fileStore, file } = await createBackedUpPhoto();
    const backupPaths = await listPathsBelow(fileStore, PROVIDER_STORAGE_PATH);
    for (const path of backupPaths) await fileStore.appendBytes(path, new Uint8Array(1));
    await modifyByte(fileStore, file.path);
    const damagedSha256 = await fileStore.computeSha256(file.path);
    await runIntegrityCheck(services);

    const { failures } = await repairGroup(services, 'damaged');

    expect(failures).toMatchObject([
      { item: { name: file.name }, error: { code: 'backupObjectDamaged' } },
    ]);
    expect(await fileStore.computeSha256(file.path)).toBe(damagedSha256);
  });

  test('is not repairable if only its signature is wrong', async () => {
    const context = await createBackedUpPhoto();
    await addDetachedSignature(context, 'A.jpg.asc.sig', context.keys.accountant);

    await runIntegrityCheck(context.services);

    expect(await listGroup(context.services, 'damaged')).toMatchObject([{ isRepairable: false }]);
  });
});

describe('a missing file', () => {
  test('returns to its vanished directory with its date and favorite', async () => {
    const context = await createTestServices();
    const { services, fileStore } = context;
    const parent = await createDirectory(services, 'appPublic', 'Tax');
    const directory = await createDirectory(services, parent.id, '2026');
    const file = await addTestFile(services, 'A.jpg', { directoryId: directory.id });
    await setFavorite(services, [file], true);
    await backUpToDrive(context);
    await fileStore.deletePath(parent.path);
    await runIntegrityCheck(services);

    await repairGroup(services, 'missing');

    const { path, sha256, modifiedAt } = file;
    expect(await listGroup(services, 'intact')).toMatchObject([
      { path, sha256, modifiedAt, isFavorite: true },
    ]);
    expect(await listGroup(services, 'missing')).toEqual([]);
  });

  test('whose name was taken gets a number and keeps its note', async () => {
    const context = await createBackedUpPhoto();
    const { services, fileStore, file } = context;
    const note = await addTestFile(services, 'A.jpg.asc.note.txt', { content: 'Text' });
    await backUpToDrive(context);
    await Promise.all([fileStore.deletePath(file.path), fileStore.deletePath(note.path)]);
    await runIntegrityCheck(services);
    await addTestFile(services, 'A.jpg');

    await repairGroup(services, 'missing');

    expect(await getGroupNames(services)).toEqual({
      intact: ['A (2).jpg.asc', 'A (2).jpg.asc.note.txt.asc'],
      unchecked: ['A.jpg.asc'],
    });
  });

  test('stays listed while the drive is not connected', async () => {
    const { services, fileStore, documentStore, file } = await createBackedUpPhoto();
    await fileStore.deletePath(file.path);
    await runIntegrityCheck(services);
    documentStore.access = 'missing';

    const repair = repairGroup(services, 'missing');

    await expect(repair).rejects.toMatchObject({ code: 'backupDriveMissing' });
    expect(await getGroupNames(services)).toEqual({ missing: [file.name] });
  });

  test('is not reported again once it is dismissed', async () => {
    const { services, fileStore, file } = await createBackedUpPhoto();
    await fileStore.deletePath(file.path);
    await fileStore.deletePath((await addTestFile(services, 'B.jpg')).path);
    await runIntegrityCheck(services);

    await dismissMissingFiles(services, file.id);
    await runIntegrityCheck(services);

    expect(await getGroupNames(services)).toEqual({ missing: ['B.jpg.asc'] });
    expect(await listFiles(services)).toEqual([]);
  });
});

describe.each<[RepairableGroup, (context: TestContext, path: string) => Promise<void>]>([
  ['damaged', ({ fileStore }, path) => fileStore.writeBytes(path, new Uint8Array(8))],
  ['missing', ({ fileStore }, path) => fileStore.deletePath(path)],
])('a %s file, after its repair,', (group, destroyFile) => {
  async function destroyAndRepair(context: TestContext, path: string): Promise<void> {
    await destroyFile(context, path);
    await runIntegrityCheck(context.services);
    expect(await repairGroup(context.services, group)).toMatchObject({ repairedCount: 1 });
  }

  test('counts as backed up', async () => {
    const context = await createBackedUpPhoto();

    await destroyAndRepair(context, context.file.path);

    expect(await countPendingFiles(context)).toBe(0);
  });

  test('does not count as backed up if its backup stopped before the manifest', async () => {
    const context = await createBackedUpPhoto();
    const file = await addTestFile(context.services, 'B.jpg');
    context.openKeychain.failNextRequest('SIGN_AND_ENCRYPT');
    await expect(backUpToDrive(context)).rejects.toMatchObject({ code: 'encryptionFailed' });

    await destroyAndRepair(context, file.path);

    expect(await countPendingFiles(context)).toBe(1);
  });
});

import fc from 'fast-check';

import { runBackup } from '@/services/backup/runBackup';
import { moveFile } from '@/services/files/moveFile';
import { repairGroup } from '@/services/health/repairGroup';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import { refreshFile } from '@/services/scan/reconcileFiles';
import { exportToDirectory } from '@/services/transfer/exportFile';
import type { FileEntry } from '@/types/files';
import { ignoreErrorCodes } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { backUpToDrive, getDriveObjectPath } from '@test/support/testBackup';
import { addTestFile, listFiles } from '@test/support/testFiles';
import { trashEntry } from '@test/support/testTrash';

/** The packet headers and the armor lines are this close to an end of the file. */
const EDGE_BYTES = 110;
// The length fields of a binary message for one Curve25519 key.
const SESSION_KEY_LENGTH_OFFSET = 1;
const DATA_LENGTH_OFFSET = 97;

const damageArbitrary = fc.record({
  armor: fc.boolean(),
  sign: fc.boolean(),
  // A negative offset counts from the end.
  offset: fc.oneof(fc.integer({ min: -EDGE_BYTES, max: EDGE_BYTES }), fc.nat()),
  xorMask: fc.integer({ min: 1, max: 255 }),
  keepsModifiedAt: fc.boolean(),
});

const EXAMPLES = [
  { armor: false, offset: SESSION_KEY_LENGTH_OFFSET, xorMask: 0x40 },
  { armor: false, offset: DATA_LENGTH_OFFSET, xorMask: 0x10 },
  { armor: true, offset: 0, xorMask: 0x40 },
  { armor: true, offset: -1, xorMask: 0x40 },
  { armor: true, offset: -10, xorMask: 0x40 },
].map((damage) => ({ ...damage, sign: true, keepsModifiedAt: false }));

type Damage = (typeof EXAMPLES)[number];
type DamagedContext = TestContext & { file: FileEntry; damagedSha256: string };

/** Returns a backed up photo of which one byte has changed since. */
async function createDamagedPhoto(damage: Damage): Promise<DamagedContext> {
  const { armor, sign, offset, xorMask, keepsModifiedAt } = damage;
  const context = await createTestServices({ settings: { thumbCache: false } });
  const { clock, fileStore, services } = context;
  const { id, path, modifiedAt } = await addTestFile(services, 'A.jpg', { armor, sign });
  await backUpToDrive(context);

  const bytes = Buffer.from(await fileStore.readBytes(path));
  const index = (offset + bytes.length) % bytes.length;
  bytes.writeUInt8(bytes.readUInt8(index) ^ xorMask, index);
  const sourcePath = `${context.storagePaths.cacheDirectory}/damaged`;
  await fileStore.writeBytes(sourcePath, bytes);
  const modifiedAtMs = keepsModifiedAt ? Date.parse(modifiedAt) : clock.getTimeMs();
  await fileStore.copyFile(sourcePath, path, modifiedAtMs);

  const damagedSha256 = await fileStore.computeSha256(path);
  return { ...context, file: await refreshFile(services, id), damagedSha256 };
}

function assertForAnyDamage(verifyOutcome: (context: DamagedContext) => Promise<void>) {
  const property = fc.asyncProperty(damageArbitrary, async (damage) =>
    verifyOutcome(await createDamagedPhoto(damage)),
  );
  const examples = EXAMPLES.map((damage): [Damage] => [damage]);
  return fc.assert(property, { seed: 1, numRuns: 15, examples });
}

test('Copy out delivers the bytes of a damaged file', () =>
  assertForAnyDamage(async ({ documentStore, services, file, damagedSha256 }) => {
    const { uri: directoryUri } = await documentStore.addDirectory('Export');

    await exportToDirectory(services, { ...file, directoryUri }, async () => true);

    const items = await documentStore.listDirectory(directoryUri);
    const hashes = await Promise.all(items.map(({ uri }) => documentStore.computeSha256(uri)));
    expect(hashes).toEqual([damagedSha256]);
  }));

test('Repair brings back the recorded bytes of a damaged file', () =>
  assertForAnyDamage(async ({ fileStore, services, file }) => {
    await runIntegrityCheck(services);

    expect(await repairGroup(services, 'damaged')).toMatchObject({ failures: [] });

    expect(await fileStore.computeSha256(file.path)).toBe(file.sha256);
    expect(await refreshFile(services, file.id)).toMatchObject({ kind: 'photo' });
  }));

test('Backup names a damaged file and keeps its good copy', () =>
  assertForAnyDamage(async ({ fileStore, services, file }) => {
    await runIntegrityCheck(services);

    const { failures } = await runBackup(services);

    expect(failures).toMatchObject([{ error: { code: 'backupSourceDamagedCopyKept' } }]);
    expect(await fileStore.computeSha256(getDriveObjectPath(file))).toBe(file.sha256);
  }));

test('Move takes a damaged file to private storage, and back unless it may hold plaintext', () =>
  assertForAnyDamage(async ({ fileStore, services, file, damagedSha256 }) => {
    await moveFile(services, file.id, 'private');
    await ignoreErrorCodes(moveFile(services, file.id, 'appPublic'), 'plaintextNotAllowed');

    const { path, sha256 } = await refreshFile(services, file.id);
    expect(await fileStore.computeSha256(path)).toBe(damagedSha256);
    expect(sha256).toBe(file.sha256);
  }));

test('Delete removes a damaged file', () =>
  assertForAnyDamage(async ({ fileStore, services, file }) => {
    await trashEntry(services, file);

    expect(await listFiles(services)).toEqual([]);
    expect(await fileStore.getFileStat(file.path)).toBeNull();
  }));

import { createDirectory } from '@/services/directories/createDirectory';
import { repairGroup } from '@/services/health/repairGroup';
import { rotateOwnerKey } from '@/services/health/rotateOwnerKey';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import type { Services } from '@/services/Services';
import { generateKeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { FAULT_TYPES, injectFaults } from '@test/support/faultInjection';
import {
  addDetachedSignature,
  decryptStoredFile,
  PHOTO_BYTES,
  switchOwnerKey,
} from '@test/support/fileCryptography';
import { backUpToDrive } from '@test/support/testBackup';
import { addTestFile, listPathsBelow, modifyByte } from '@test/support/testFiles';
import { getGroupNames, listGroup } from '@test/support/testHealth';

const declineLosses = async () => false;

async function repairAllFiles(services: Services): Promise<void> {
  await repairGroup(services, 'damaged');
  await repairGroup(services, 'missing');
}

test.each(FAULT_TYPES)('a repair completes after %s at any write', async (faultType) => {
  const faultCount = await injectFaults(faultType, {
    settings: { thumbCache: false },
    async prepareState(context) {
      const { services, fileStore } = context;
      const directory = await createDirectory(services, 'appPublic', 'Tax');
      const damagedFile = await addTestFile(services, 'A.jpg');
      const missingFile = await addTestFile(services, 'B.jpg', { directoryId: directory.id });
      await backUpToDrive(context);
      await modifyByte(fileStore, damagedFile.path);
      await fileStore.deletePath(directory.path);
      await runIntegrityCheck(services);
      return [damagedFile, missingFile];
    },
    runOperation: ({ services }) => repairAllFiles(services),
    async verifyState({ services, fileStore, storagePaths }, files) {
      await repairAllFiles(services);
      await runIntegrityCheck(services);

      const paths = await listPathsBelow(fileStore, storagePaths.appPublicDirectory);
      const hashes = await Promise.all(paths.map((path) => fileStore.computeSha256(path)));
      expect(paths).toEqual(files.map(({ path }) => path));
      expect(hashes).toEqual(files.map(({ sha256 }) => sha256));
      expect(await getGroupNames(services)).toEqual({ intact: files.map(({ name }) => name) });
    },
  });

  expect(faultCount).toBeGreaterThan(10);
});

test.each(FAULT_TYPES)(
  'key rotation loses no file and resumes after %s at any write',
  async (faultType) => {
    const newKey = await generateKeyPair('Owner <new@example.org>');
    const faultCount = await injectFaults(faultType, {
      settings: { thumbCache: false },
      async prepareState(context) {
        const { services, fileStore, keys } = context;
        const photo = await addTestFile(services, 'A.jpg', { content: PHOTO_BYTES });
        const note = await addTestFile(services, 'B.txt', { content: 'Text' });
        const storedBytes = await fileStore.readBytes(photo.path);
        await addDetachedSignature(context, `${photo.name}.sig`, keys.owner, storedBytes);
        await switchOwnerKey(context, newKey);
        return { photo, note };
      },
      runOperation: ({ services }) => rotateOwnerKey(services, declineLosses),
      async verifyState(context, { photo, note }) {
        const { services, fileStore, storagePaths } = context;
        await rotateOwnerKey(services, declineLosses);
        await runIntegrityCheck(services);

        const paths = await listPathsBelow(fileStore, storagePaths.appPublicDirectory);
        expect(paths).toEqual([photo.path, note.path]);
        expect((await decryptStoredFile(context, photo, newKey)).bytes).toEqual(PHOTO_BYTES);
        expect(String((await decryptStoredFile(context, note, newKey)).bytes)).toBe('Text');
        expect(await listGroup(services, 'intact')).toMatchObject(
          [photo, note].map(({ id, modifiedAt }) => ({ id, modifiedAt })),
        );
      },
    });

    expect(faultCount).toBeGreaterThan(10);
  },
);

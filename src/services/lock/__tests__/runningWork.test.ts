import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { encryptFile } from '@/services/fileCryptography/encryptFile';
import { importFile } from '@/services/transfer/importFile';
import { readFileBytes } from '@/services/verification/fileContent';
import { loadContent } from '@/services/viewer/loadContent';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import type { TestContext } from '@test/support/createTestServices';
import { runTestBurst, startTestBurst } from '@test/support/testCapture';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFiles,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { createUnlockedServices } from '@test/support/testLock';

const PHOTO = Buffer.from(createTestImage());

let context: TestContext;
let services: TestContext['services'];

beforeEach(async () => {
  context = await createUnlockedServices();
  services = context.services;
});

/** Locks during the held request, then lets its operation run as far as the lock allows. */
async function lockDuringRequest(hold: Hold): Promise<void> {
  await hold.started;
  await services.appLock.lockApp();
  hold.release();
  // Requests run in order, so this one ends after the held one.
  await services.keyService.getConnectionStatus();
  await flushMicrotasks();
}

async function decryptStoredFiles(): Promise<Buffer[]> {
  const files = (await listFiles(services)).filter(({ encrypted }) => encrypted);
  const contents = await Promise.all(
    files.map(({ id }) => readFileBytes(services, id, PHOTO.length)),
  );
  return contents.map(({ bytes }) => Buffer.from(bytes));
}

test.each(['viewer', 'imageCache', 'plainCopies', 'otherApps'] as const)(
  'locking deletes the plaintext in %s',
  async (area) => {
    await services.plaintextStore.withWorkingFile(async (path) => {
      await services.fileStore.writeBytes(path, PHOTO);
      await services.plaintextStore.retainFile(path, area, 'Lease.jpg');
    });

    await services.appLock.lockApp();

    expect(await findPlaintextPaths(services)).toEqual([]);
  },
);

test('locking drops the thumbnails in memory', async () => {
  const [file] = await runTestBurst(context);
  const thumbnailId = file?.thumbnailId ?? '';
  expect(await services.thumbnailCache.loadUri(thumbnailId)).not.toBeNull();

  await services.appLock.lockApp();

  expect(services.thumbnailCache.getLoadedUri(thumbnailId)).toBeNull();
});

test('a frame that awaits encryption is stored while locked', async () => {
  // The signing attempt fails, so the frame is read again after the lock.
  context.openKeychain.requirePassphrase();
  const hold = context.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');
  const burst = startTestBurst(context);

  await lockDuringRequest(hold);

  expect(await burst).toMatchObject([{ encrypted: true }]);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('a decryption that completes after the lock leaves nothing, and repeats after unlock', async () => {
  const { id } = await addTestFile(services, 'Lease.jpg');
  const hold = context.openKeychain.holdNextRequest('DECRYPT_VERIFY');
  const loading = loadContent(services, id, {}, () => true);

  await lockDuringRequest(hold);
  expect(await findPlaintextPaths(services)).toEqual([]);
  await services.appLock.requestUnlock();

  expect([(await loading)?.plaintextPath]).toEqual(await findPlaintextPaths(services));
});

test('Copy in repeats after unlock when the lock deleted its working file', async () => {
  const { documentStore } = context;
  const copyToPath = documentStore.copyToPath.bind(documentStore);
  const hold = new Hold();
  jest
    .spyOn(documentStore, 'copyToPath')
    .mockImplementationOnce((...args) => copyToPath(...args).then(() => hold.waitForRelease()));
  const externalFile = await documentStore.addFile('Download/Lease.jpg', PHOTO);
  const importing = importFile(services, externalFile, 'appPublic');

  await lockDuringRequest(hold);
  await services.appLock.requestUnlock();
  await importing;

  expect(await decryptStoredFiles()).toEqual([PHOTO]);
});

test.each([false, true])(
  'an encryption survives the lock and prompts only after unlock (needsPassphrase=%s)',
  async (needsPassphrase) => {
    const { id } = await addExternalFile(services, 'Lease.jpg', PHOTO);
    if (needsPassphrase) context.openKeychain.requirePassphrase();
    const hold = context.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');
    const encrypting = encryptFile(services, id, []);

    await lockDuringRequest(hold);
    expect(context.openKeychain.promptLog).toEqual([]);
    await services.appLock.requestUnlock();
    await encrypting;

    expect(await decryptStoredFiles()).toEqual([PHOTO]);
  },
);

test('the share sheet opens only after unlock', async () => {
  const { path } = await addTestFile(services, 'Lease.jpg');
  await services.appLock.lockApp();

  const sharing = services.shareSheet.shareFile(path, 'application/octet-stream');
  await flushMicrotasks();
  expect(context.shareSheet.sharedFiles).toHaveLength(0);
  await services.appLock.requestUnlock();
  await sharing;

  expect(context.shareSheet.sharedFiles).toHaveLength(1);
});

import { chooseOwnerKey } from '@/services/setup/chooseOwnerKey';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import {
  createTestServices,
  restartWithoutDatabase,
  startTestServices,
} from '@test/support/createTestServices';
import { runTestBurst, startTestBurst, waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles, listPathsBelow } from '@test/support/testFiles';

const CRASH_POINTS = ['before the write', 'before the row', 'before the frame is deleted'] as const;

/** Takes a photo for the accountant, and stops the job for good at `crashPoint`. */
async function interruptCapture(crashPoint: (typeof CRASH_POINTS)[number]) {
  const context = await createTestServices();
  const { fileStore, imageProcessor, keys } = context;
  const crash = new Hold();
  function stopProcess(): Promise<never> {
    void crash.waitForRelease();
    return new Promise(() => undefined);
  }

  const renamePath = fileStore.renamePath.bind(fileStore);
  if (crashPoint === 'before the frame is deleted') {
    jest.spyOn(imageProcessor, 'transformImage').mockImplementationOnce(stopProcess);
  } else if (crashPoint === 'before the write') {
    jest.spyOn(fileStore, 'copyFile').mockImplementationOnce(stopProcess);
  } else {
    jest.spyOn(fileStore, 'renamePath').mockImplementationOnce(async (...parameters) => {
      await renamePath(...parameters);
      return stopProcess();
    });
  }
  void startTestBurst(context, { recipientKeyIds: [keys.accountant.keyId] });
  await crash.started;
  const purgeFrames = () =>
    fileStore.deletePath(context.services.plaintextStore.getAreaPath('frames'));
  return { ...context, purgeFrames };
}

test.each(CRASH_POINTS)('stores exactly one file after a crash %s', async (crashPoint) => {
  const { adapters, fileStore, storagePaths } = await interruptCapture(crashPoint);

  const { services } = await startTestServices(adapters);
  await waitForCaptureJobs(services);

  expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toHaveLength(1);
  expect(await listFiles(services)).toMatchObject([{ recipientKeyIds: { length: 2 } }]);
  expect(await findPlaintextPaths(services)).toEqual([]);
  expect(services.captureJobStore.getJobs()).toEqual([]);
});

test('signs a recovered photo as its job requested', async () => {
  const { adapters } = await interruptCapture('before the write');

  const { services } = await startTestServices(adapters);
  await waitForCaptureJobs(services);

  expect(await listFiles(services)).toMatchObject([{ signed: true }]);
});

test('keeps the frame until Setup check passes, and lets its prompt open', async () => {
  const { adapters, openKeychain } = await interruptCapture('before the write');
  openKeychain.revokeAccess();
  const { services } = await startTestServices(adapters);
  expect(services.captureJobStore.getJobs()).toMatchObject([{ state: 'captured' }]);

  await chooseOwnerKey(services, 'existing');
  await waitForCaptureJobs(services);

  expect(await listFiles(services)).toHaveLength(1);
});

test('reports a job whose frame is gone, even without a key manager', async () => {
  const { adapters, openKeychain, purgeFrames } = await interruptCapture('before the write');
  await purgeFrames();
  openKeychain.setAvailability('notInstalled');

  const { services } = await startTestServices(adapters);

  expect(services.captureJobStore.getJobs()).toMatchObject([
    { state: 'failed', error: 'frameLost' },
  ]);
});

test('does not report a written photo whose frame is gone', async () => {
  const { adapters, purgeFrames } = await interruptCapture('before the row');
  await purgeFrames();

  const { services } = await startTestServices(adapters);

  expect(services.captureJobStore.getJobs()).toEqual([]);
  expect(await listFiles(services)).toHaveLength(1);
});

test('encrypts a frame that has no job to the owner alone', async () => {
  const { services } = await restartWithoutDatabase(await interruptCapture('before the write'));

  await waitForCaptureJobs(services);

  expect(await listFiles(services)).toMatchObject([
    { kind: 'photo', recipientKeyIds: { length: 1 } },
  ]);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('does not prompt for a passphrase at startup', async () => {
  const { adapters, openKeychain } = await interruptCapture('before the write');
  openKeychain.requirePassphrase();

  const { services } = await startTestServices(adapters);
  await waitForCaptureJobs(services);

  expect(openKeychain.promptLog).toEqual([]);
  expect(services.captureJobStore.getJobs()).toMatchObject([{ state: 'written', isSigned: false }]);
});

test('still reports a failed job after a restart', async () => {
  const context = await createTestServices();
  context.camera.queueFrames('failure');
  await runTestBurst(context);

  const { services } = await startTestServices(context.adapters);

  expect(services.captureJobStore.getJobs()).toMatchObject([{ error: 'cameraFailed' }]);
});

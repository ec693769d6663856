import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { AppError } from '@/utils/errors';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import {
  createTestServices,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import { flushMicrotasks } from '@test/support/createTestLoader';
import { runTestBurst, startTestBurst, waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles, listPathsBelow } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { decryptBytes } from '@test/support/testKeys';

const PHOTO = createTestImage();

/** Takes a photo, and stops its job before the key manager has read the frame. */
async function pauseCapture() {
  const context = await createTestServices();
  const { keyService } = context.services;
  const hold = new Hold();
  jest.spyOn(keyService, 'encryptData').mockImplementationOnce(async (request) => {
    await hold.waitForRelease();
    return keyService.encryptData(request);
  });
  context.camera.queueFrames(PHOTO);
  void startTestBurst(context);
  await hold.started;
  return { ...context, hold };
}

async function runPurgeJob({ clock, purgeScheduler, services }: TestContext): Promise<void> {
  await enterBackground(services);
  clock.advanceTime(BACKGROUND_TIMEOUT_MS);
  await purgeScheduler.runPendingPurge();
}

async function expectStoredPhoto({ fileStore, keys, services }: TestContext): Promise<void> {
  await waitForCaptureJobs(services);
  const photos = (await listFiles(services)).map(async ({ path }) => {
    const { bytes } = await decryptBytes(await fileStore.readBytes(path), {
      recipient: keys.owner,
    });
    return Buffer.from(bytes).equals(PHOTO);
  });

  expect(await Promise.all(photos)).toEqual([true]);
  expect(services.captureJobStore.getJobs()).toEqual([]);
  expect(await findPlaintextPaths(services)).toEqual([]);
  expect(
    await listPathsBelow(fileStore, services.plaintextStore.getEncryptedFrameDirectory()),
  ).toEqual([]);
}

test('the purge job leaves no plaintext frame, even when the capture job continues', async () => {
  const context = await pauseCapture();

  await runPurgeJob(context);
  context.hold.release();
  await flushMicrotasks();

  expect(await findPlaintextPaths(context.services)).toEqual([]);
  expect(context.services.captureJobStore.getJobs()).toMatchObject([{ state: 'captured' }]);
});

describe('a photo survives the purge job', () => {
  test('when Android has frozen the app', async () => {
    const context = await pauseCapture();
    await runPurgeJob(context);

    context.hold.release();
    await enterForeground(context.services);

    await expectStoredPhoto(context);
  });

  test('when the key manager has already opened its frame', async () => {
    const context = await createTestServices();
    const hold = context.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');
    context.camera.queueFrames(PHOTO);
    void startTestBurst(context);
    await hold.started;

    await runPurgeJob(context);
    hold.release();

    await expectStoredPhoto(context);
  });

  test('when the app was killed', async () => {
    const context = await pauseCapture();
    await runPurgeJob(context);

    await expectStoredPhoto(await startTestServices(context.adapters));
  });

  test('when the user has left Setup check to install the key manager', async () => {
    const { adapters, openKeychain } = await pauseCapture();
    openKeychain.setAvailability('notInstalled');
    const context = await startTestServices(adapters);
    await runPurgeJob(context);

    openKeychain.setAvailability('available');
    await enterForeground(context.services);

    await expectStoredPhoto(context);
  });

  test('when the disk is full at the next start', async () => {
    const context = await pauseCapture();
    await runPurgeJob(context);
    context.fileStore.setFreeBytes(0);
    await waitForCaptureJobs((await startTestServices(context.adapters)).services);

    context.fileStore.setFreeBytes(Infinity);

    await expectStoredPhoto(await startTestServices(context.adapters));
  });

  test('when the job deletes the output of the encoder', async () => {
    const context = await createTestServices();
    context.camera.queueFrames(PHOTO);
    const frame = await context.camera.captureFrame();
    jest.spyOn(context.camera, 'captureFrame').mockResolvedValue(frame);
    jest.spyOn(frame, 'saveImage').mockImplementationOnce(async () => {
      await runPurgeJob(context);
      throw new AppError('fileNotFound', 'Injected failure');
    });
    const schedulePurge = jest.spyOn(context.purgeScheduler, 'schedulePurge');

    await runTestBurst(context);

    await expectStoredPhoto(context);
    expect(schedulePurge).toHaveBeenCalledTimes(2);
  });
});

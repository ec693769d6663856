import { listCaptureJobs } from '@/database/captureJobs';
import type { CameraFrame } from '@/types/imaging';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import { createTestServices } from '@test/support/createTestServices';
import { runTestBurst } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { decryptBytes } from '@test/support/testKeys';
import { listTrashNames } from '@test/support/testTrash';

import { MAX_BITMAP_COUNT } from '../CaptureQueue';

test('stores the frame signed and encrypted to the owner and the recipient', async () => {
  const context = await createTestServices();
  const { camera, fileStore, keys } = context;
  const image = createTestImage();
  camera.queueFrames(image);

  const [file] = await runTestBurst(context, { recipientKeyIds: [keys.accountant.keyId] });

  const ciphertext = await fileStore.readBytes(file?.path ?? '');
  for (const recipient of [keys.owner, keys.accountant]) {
    const { bytes } = await decryptBytes(ciphertext, { recipient, signer: keys.owner });
    expect(Buffer.from(bytes).equals(image)).toBe(true);
  }
});

test('leaves a thumbnail, and no plaintext, bitmap or job', async () => {
  const context = await createTestServices();

  const files = await runTestBurst(context);

  expect(files).toMatchObject([{ thumbnailId: expect.any(String) }]);
  expect(await findPlaintextPaths(context.services)).toEqual([]);
  expect(context.camera.frames).toMatchObject([{ isReleased: true }]);
  expect(await listCaptureJobs(context.services.database)).toEqual([]);
});

test('encodes the frame once, with the format, quality and ratio of the settings', async () => {
  const context = await createTestServices({ settings: { jpegQuality: 70, aspectRatio: '1:1' } });

  await runTestBurst(context);

  const crop = { originX: 0, originY: 200, width: 1200, height: 1200 };
  expect(context.camera.frames[0]?.savedImages).toMatchObject([
    { transform: { format: 'jpeg', quality: 70, crop } },
  ]);
});

test('reads at most 128 KiB of a 4 MB photo into JavaScript', async () => {
  const context = await createTestServices();
  context.camera.queueFrames(createTestImage({ paddingBytes: 4_000_000 }));
  const readBytes = jest.spyOn(context.fileStore, 'readBytes');

  await runTestBurst(context);

  // The whole frame is read twice, by the stand-ins for native code: key manager and thumbnailer.
  const wholeReads = readBytes.mock.calls.filter(
    ([path, range]) => !range && !path.includes('/working/'),
  );
  expect(wholeReads).toEqual(Array(2).fill([expect.stringContaining('/frames/')]));
  const rangeBytes = readBytes.mock.calls.reduce((sum, [, range]) => sum + (range?.length ?? 0), 0);
  expect(rangeBytes).toBeLessThanOrEqual(128 * 1024);
});

test('continues the burst after a failed frame', async () => {
  const context = await createTestServices();
  context.camera.queueFrames('success', 'failure', 'success');

  await runTestBurst(context, { frameCount: 3 });

  expect(await listFiles(context.services)).toHaveLength(2);
  expect(context.services.captureJobStore.getJobs()).toMatchObject([
    { burstIndex: 1, state: 'failed', error: 'cameraFailed' },
  ]);
});

test('takes every frame while the first is still being encrypted', async () => {
  const context = await createTestServices();
  const hold = context.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');
  const frameCount = MAX_BITMAP_COUNT + 1;

  const files = await runTestBurst(context, { frameCount, onFramesCaptured: () => hold.release() });

  expect(files).toHaveLength(frameCount);
});

test('bounds the bitmaps in memory when encoding is slow', async () => {
  const context = await createTestServices();
  const { camera, services } = context;
  const encoding = new Hold();
  const bitmapCounts: number[] = [];
  async function captureFrame(): Promise<CameraFrame> {
    const frame = await camera.captureFrame();
    bitmapCounts.push(camera.frames.filter(({ isReleased }) => !isReleased).length);
    return {
      ...frame,
      saveImage: (transform) => encoding.waitForRelease().then(() => frame.saveImage(transform)),
    };
  }
  // Encoding resumes only in the event loop turn after the burst could have exceeded the bound.
  const waitForCapacity = services.captureQueue.waitForBitmapCapacity.bind(services.captureQueue);
  jest.spyOn(services.captureQueue, 'waitForBitmapCapacity').mockImplementation(() => {
    if (camera.frames.length === MAX_BITMAP_COUNT) setImmediate(() => encoding.release());
    return waitForCapacity();
  });

  await runTestBurst(context, { session: { captureFrame }, frameCount: MAX_BITMAP_COUNT + 1 });

  expect(Math.max(...bitmapCounts)).toBe(MAX_BITMAP_COUNT);
});

test('keeps the frames that started before the burst was aborted', async () => {
  const context = await createTestServices();
  const abortController = new AbortController();

  const files = await runTestBurst(context, {
    frameCount: 5,
    signal: abortController.signal,
    onFrameStart: (frameNumber) => frameNumber === 2 && abortController.abort(),
  });

  expect(files).toHaveLength(2);
});

test.each([
  { vibrate: true, expectedCount: 1 },
  { vibrate: false, expectedCount: 0 },
])(
  'vibrates $expectedCount times for a burst when vibrate=$vibrate',
  async ({ vibrate, expectedCount }) => {
    const context = await createTestServices({ settings: { vibrate } });

    await runTestBurst(context, { frameCount: 2 });

    expect(context.device.vibrationCount).toBe(expectedCount);
  },
);

test.each(['internal', 'shared'] as const)(
  'refuses below 50 MB on the %s volume',
  async (volume) => {
    const context = await createTestServices();
    context.fileStore.setFreeBytes(49_999_999, [volume]);

    await expect(runTestBurst(context)).rejects.toMatchObject({ code: 'lowStorage' });

    expect(context.camera.frames).toEqual([]);
  },
);

test('moves a retaken photo to the trash only after its replacement is committed', async () => {
  const context = await createTestServices();
  const [oldFile] = await runTestBurst(context);
  const hold = context.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');

  const retake = runTestBurst(context, { replacedFileId: oldFile?.id });
  await hold.started;
  expect(await listFiles(context.services)).toEqual([oldFile]);
  hold.release();

  const newFiles = await retake;
  expect(await listFiles(context.services)).toEqual(newFiles);
  expect(await listTrashNames(context.services)).toEqual([oldFile?.name]);
});

test('keeps a retaken photo when its replacement fails', async () => {
  const context = await createTestServices();
  const [oldFile] = await runTestBurst(context);
  context.camera.queueFrames('failure');

  await runTestBurst(context, { replacedFileId: oldFile?.id });

  expect(await listFiles(context.services)).toEqual([oldFile]);
});

import type { CameraFrame } from '@/types/imaging';

import { captureFrameWithTimeout, FRAME_TIMEOUT_MS, waitForFrameInterval } from '../frameTiming';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('times out a capture and releases the frame that arrives later', async () => {
  const frame: CameraFrame = {
    width: 3,
    height: 4,
    saveImage: jest.fn(),
    releaseBitmap: jest.fn(),
  };
  const captureFrame = () =>
    new Promise<CameraFrame>((resolve) => setTimeout(() => resolve(frame), 2 * FRAME_TIMEOUT_MS));

  const [result] = await Promise.allSettled([
    captureFrameWithTimeout({ captureFrame }),
    jest.runAllTimersAsync(),
  ]);

  expect(result).toMatchObject({ reason: { code: 'cameraTimeout' } });
  expect(frame.releaseBitmap).toHaveBeenCalledTimes(1);
});

test('spaces frames 300 ms apart', async () => {
  const onElapsed = jest.fn();
  void waitForFrameInterval(undefined).then(onElapsed);

  await jest.advanceTimersByTimeAsync(299);
  expect(onElapsed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onElapsed).toHaveBeenCalled();
});

test('ends the interval on abort while timers are stopped', async () => {
  const abortController = new AbortController();
  const intervalElapsed = waitForFrameInterval(abortController.signal);

  abortController.abort();

  await expect(intervalElapsed).resolves.toBeUndefined();
});

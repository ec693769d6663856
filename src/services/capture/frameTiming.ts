import type { CameraFrame, CameraSession } from '@/types/imaging';
import { AppError } from '@/utils/errors';

const FRAME_INTERVAL_MS = 300;
export const FRAME_TIMEOUT_MS = 10_000;

/** Resolves after `FRAME_INTERVAL_MS`, or on abort, because timers stop in the background. */
export function waitForFrameInterval(signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const endInterval = () => {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', endInterval);
      resolve();
    };
    const timeoutId = setTimeout(endInterval, FRAME_INTERVAL_MS);
    signal?.addEventListener('abort', endInterval);
  });
}

/** Rejects with `cameraTimeout` after `FRAME_TIMEOUT_MS`, and releases a frame that arrives later. */
export function captureFrameWithTimeout(session: CameraSession): Promise<CameraFrame> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timeoutId = setTimeout(() => {
      hasTimedOut = true;
      reject(new AppError('cameraTimeout', `captureFrame exceeded timeoutMs=${FRAME_TIMEOUT_MS}`));
    }, FRAME_TIMEOUT_MS);
    session
      .captureFrame()
      .finally(() => clearTimeout(timeoutId))
      .then((frame) => (hasTimedOut ? frame.releaseBitmap() : resolve(frame)), reject);
  });
}

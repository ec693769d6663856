import { MIN_FREE_BYTES } from '@/constants/limits';
import type { FileEntry, StorageLocation } from '@/types/files';
import type { CameraFrame, CameraSession, ImageFormat } from '@/types/imaging';
import { AppError, ignoreErrorCodes, ignoreFailure } from '@/utils/errors';
import { getParentPath } from '@/utils/paths';

import { getLocationPath } from '../directories/locationRoots';
import type { CaptureDependencies, Services } from '../Services';
import type { Settings } from '../settings/settingsSchema';
import { getWritableBytes } from '../storage/freeSpace';
import { trashFile } from '../trash/moveToTrash';
import { createCaptureJob, type CaptureTarget } from './createCaptureJob';
import { getFrameCrop } from './frameGeometry';
import { captureFrameWithTimeout, waitForFrameInterval } from './frameTiming';

type Dependencies = CaptureDependencies & Pick<Services, 'captureQueue' | 'device'>;

export interface BurstRequest extends CaptureTarget {
  session: CameraSession;
  frameCount: number;
  /** For a retake: the photo to move to the trash once a new one is committed. */
  replacedFileId?: string | null;
  /** Aborting skips the frames that have not started. */
  signal?: AbortSignal;
  /** `frameNumber` starts at 1. */
  onFrameStart?: (frameNumber: number) => void;
  /** Called when the camera is free for the next burst, while encryption may still be running. */
  onFramesCaptured?: () => void;
  onPhotoStored?: (file: FileEntry) => void;
}

const IMAGE_EXTENSIONS: Record<ImageFormat, string> = { jpeg: '.jpg', png: '.png' };

/** Checks the volume of the frames and that of `location`. */
async function assertFreeSpace(
  dependencies: Dependencies,
  location: StorageLocation,
): Promise<void> {
  const path = getLocationPath(dependencies.storagePaths, location);
  const freeBytes = await getWritableBytes(dependencies, path);
  if (freeBytes < MIN_FREE_BYTES) {
    throw new AppError('lowStorage', `freeBytes=${freeBytes} is below ${MIN_FREE_BYTES}`);
  }
}

async function saveFrame(
  { fileStore, plaintextStore }: Dependencies,
  frame: CameraFrame,
  outputPath: string,
  { imageFormat, jpegQuality, aspectRatio }: Settings,
): Promise<void> {
  try {
    await fileStore.createDirectory(getParentPath(outputPath));
    const crop = getFrameCrop(frame, aspectRatio);
    const transform = { outputPath, format: imageFormat, quality: jpegQuality, crop };
    // Android can freeze the encoder until the purge job runs, which deletes its output.
    const savedSize = await ignoreErrorCodes(frame.saveImage(transform), 'fileNotFound');
    if (plaintextStore.hasTimedOut()) await ignoreFailure(plaintextStore.schedulePurge());
    if (!savedSize) await frame.saveImage(transform);
  } finally {
    frame.releaseBitmap();
  }
}

/** Queues one job for each frame, and returns the files of the jobs that succeeded. */
async function capturePhotos(
  dependencies: Dependencies,
  request: BurstRequest,
): Promise<FileEntry[]> {
  const { captureQueue, clock, cryptoProvider, settingsStore } = dependencies;
  const { session, frameCount, signal } = request;
  const settings = settingsStore.getSettings();
  const results: Promise<FileEntry | null>[] = [];

  async function queueFrame(burstIndex: number, frameCaptured: Promise<CameraFrame>) {
    const job = createCaptureJob(dependencies, request, {
      id: cryptoProvider.createUuid(),
      extension: IMAGE_EXTENSIONS[settings.imageFormat],
      burstIndex,
      capturedAtMs: clock.getTimeMs(),
    });
    const file = await captureQueue.addJob(
      job,
      frameCaptured.then((frame) => saveFrame(dependencies, frame, job.tempPath, settings)),
    );
    if (file) request.onPhotoStored?.(file);
    return file;
  }

  for (let burstIndex = 0; burstIndex < frameCount; burstIndex += 1) {
    await captureQueue.waitForBitmapCapacity();
    if (signal?.aborted) break;
    request.onFrameStart?.(burstIndex + 1);
    const intervalElapsed = burstIndex + 1 < frameCount ? waitForFrameInterval(signal) : null;
    const frameCaptured = captureFrameWithTimeout(session);
    results.push(queueFrame(burstIndex, frameCaptured));
    await Promise.allSettled([frameCaptured, intervalElapsed]);
  }
  request.onFramesCaptured?.();
  return (await Promise.all(results)).filter((file) => file !== null);
}

async function trashReplacedPhoto(dependencies: Dependencies, fileId: string): Promise<void> {
  const { captureJobStore } = dependencies;
  await trashFile(dependencies, fileId, { noteIds: new Set(), plaintextPaths: new Set() });
  await captureJobStore.removeJobs(
    captureJobStore.getJobs().filter((job) => job.fileId === fileId),
  );
}

/**
 * Takes `frameCount` photos and returns those that were committed. `captureJobStore` holds the cause
 * of each failed frame. Photos that were committed unsigned are signed afterwards, with one prompt.
 */
export async function captureBurst(
  dependencies: Dependencies,
  request: BurstRequest,
): Promise<FileEntry[]> {
  const { captureQueue, device, keyService, settingsStore } = dependencies;
  // Held between the frames too, because a prompt would pause the camera.
  const resumePrompts = keyService.suspendPrompts();
  try {
    await assertFreeSpace(dependencies, request.directory.location);
    const files = await capturePhotos(dependencies, request);
    if (files.length === 0) return files;
    // A device without a vibrator must not turn stored photos into an error.
    if (settingsStore.getSettings().vibrate) await ignoreFailure(device.vibrateOnce());
    if (request.replacedFileId) await trashReplacedPhoto(dependencies, request.replacedFileId);
    return files;
  } finally {
    resumePrompts();
    void captureQueue.signPendingPhotos(1);
  }
}

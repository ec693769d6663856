import { useEffect, useEffectEvent } from 'react';

import type { FileStore } from '@/types/fileStore';
import type {
  Camera,
  CameraFrame,
  CameraPreviewProps,
  CameraSession,
  ImageSize,
  ImageTransform,
  PermissionStatus,
} from '@/types/imaging';
import { AppError } from '@/utils/errors';
import { FakePermission } from '@dev/fakes/FakePermission';
import { computeImageGeometry } from '@dev/fakes/imageGeometry';

import { createTestImage } from './testImages';

/** Bytes are written verbatim by every `saveImage` call that does not downscale. */
type FrameResult = 'success' | 'failure' | 'noResponse' | Uint8Array;

interface FrameRecord {
  savedImages: { transform: ImageTransform; bytes: Uint8Array }[];
  isReleased: boolean;
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakePreview({ isTorchEnabled, onReady, onError }: CameraPreviewProps) {
    const startCamera = useEffectEvent(() =>
      camera.previewError ? onError(camera.previewError) : onReady(camera),
    );
    useEffect(() => {
      startCamera();
    }, []);
    useEffect(() => {
      camera.isTorchEnabled = isTorchEnabled;
    }, [isTorchEnabled]);
    return null;
  };
}

/** It is its own `CameraSession`, so a service test needs no rendered preview. */
export class FakeCamera implements Camera, CameraSession {
  readonly permission = new FakePermission('granted');
  readonly Preview: Camera['Preview'] = createPreview(this);
  readonly frames: FrameRecord[] = [];
  frameSize: ImageSize = { width: 1200, height: 1600 };
  /** When set, the preview reports it instead of becoming ready. */
  previewError: Error | null = null;
  isTorchEnabled = false;
  private readonly fileStore: FileStore;
  private readonly resultQueue: FrameResult[] = [];

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  /** Sets the results of the next captures. With an empty queue, a capture succeeds. */
  queueFrames(...results: FrameResult[]): void {
    this.resultQueue.push(...results);
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.status;
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.permission.requestPermission();
  }

  async captureFrame(): Promise<CameraFrame> {
    const result = this.resultQueue.shift() ?? 'success';
    if (result === 'failure') throw new AppError('cameraFailed', 'The queued result is "failure"');
    if (result === 'noResponse') return new Promise(() => undefined);

    const { frameSize, fileStore } = this;
    const record: FrameRecord = { savedImages: [], isReleased: false };
    this.frames.push(record);
    return {
      ...frameSize,
      async saveImage(transform) {
        const { outputPath, format } = transform;
        if (record.isReleased) throw new Error(`The bitmap is released (outputPath=${outputPath})`);
        const { crop, outputSize } = computeImageGeometry(frameSize, transform);
        const isGenerated = result === 'success' || outputSize.width < crop.width;
        const bytes = isGenerated ? createTestImage({ ...outputSize, format }) : result;
        await fileStore.writeBytes(outputPath, bytes);
        record.savedImages.push({ transform, bytes });
        return outputSize;
      },
      releaseBitmap() {
        record.isReleased = true;
      },
    };
  }
}

import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { Camera, CameraFrame, CameraPreviewProps } from '@/types/imaging';
import { AppError } from '@/utils/errors';
import type { FakePermission } from '@dev/fakes/FakePermission';
import { fetchSampleBytes, SAMPLE_IMAGES } from '@dev/samples';

import { decodeImage, type CanvasImageProcessor } from './CanvasImageProcessor';

interface SampleCamera extends Camera {
  permission: FakePermission;
  faults: Set<'start' | 'capture'>;
}

const IMAGE_SEQUENCE = Object.values(SAMPLE_IMAGES);
const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const useFrameCount = create(() => 0);

function getSampleImage(frameCount: number) {
  return IMAGE_SEQUENCE[frameCount % IMAGE_SEQUENCE.length] ?? SAMPLE_IMAGES.lease;
}

/** Returns a camera that points at the next sample document after each capture. */
export function createSampleCamera(
  imageProcessor: CanvasImageProcessor,
  permission: FakePermission,
): SampleCamera {
  const faults: SampleCamera['faults'] = new Set();

  async function captureFrame(): Promise<CameraFrame> {
    if (faults.has('capture')) throw new AppError('cameraFailed', 'Injected fault=capture');
    const frameCount = useFrameCount.getState();
    useFrameCount.setState(frameCount + 1);
    const bitmap = await decodeImage(await fetchSampleBytes(getSampleImage(frameCount)));
    return {
      width: bitmap.width,
      height: bitmap.height,
      saveImage: (transform) => imageProcessor.saveBitmap(bitmap, transform),
      releaseBitmap: () => bitmap.close(),
    };
  }

  function SamplePreview({ isTorchEnabled, onReady, onError }: CameraPreviewProps) {
    const { uri } = getSampleImage(useFrameCount());
    const reportStart = useEffectEvent(() =>
      faults.has('start') ? onError(new Error('Injected fault=start')) : onReady({ captureFrame }),
    );
    useEffect(() => {
      reportStart();
    }, []);
    const filter = isTorchEnabled ? 'brightness(1.2)' : 'none';
    return <img alt="" src={uri} style={{ ...PREVIEW_STYLE, filter }} />;
  }

  return {
    permission,
    faults,
    getPermission: async () => permission.status,
    requestPermission: () => permission.requestPermission(),
    Preview: SamplePreview,
  };
}

import { Camera as ExpoCamera, CameraView, type PictureRef } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraFrame, CameraPreviewProps } from '@/types/imaging';
import { AppError } from '@/utils/errors';

import { saveTransformedImage } from './imageTransform';
import { mapNativeErrors } from './nativeErrors';
import { convertPermissionResponse } from './permissions';

async function captureFrame(cameraView: CameraView): Promise<CameraFrame> {
  // `pictureRef` gives an upright bitmap and writes no file. Adding `exif` would leave the pixels
  // unrotated, and adding `skipProcessing` would write a file and never resolve.
  const picture = await mapNativeErrors<PictureRef | undefined>(
    () => cameraView.takePictureAsync({ pictureRef: true, shutterSound: false }),
    'cameraFailed',
  );
  if (!picture)
    throw new AppError('cameraFailed', 'captureFrame was called after cameraView unmounted');
  return {
    width: picture.width,
    height: picture.height,
    saveImage: (transform) => saveTransformedImage(picture, transform),
    releaseBitmap: () => picture.release(),
  };
}

function CameraPreview({ isTorchEnabled, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);

  function handleCameraReady() {
    const cameraView = cameraViewRef.current;
    if (cameraView) onReady({ captureFrame: () => captureFrame(cameraView) });
  }

  // No `ratio`: CameraX defaults to 4:3, and the prop would letterbox the preview.
  // No `autofocus`: "on" focuses once, on a corner, while the default is continuous.
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchEnabled}
      // The animation turns the whole window white, which strobes during a burst.
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new AppError('cameraFailed', message))}
    />
  );
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () =>
    ExpoCamera.requestCameraPermissionsAsync().then(convertPermissionResponse),
  Preview: CameraPreview,
};

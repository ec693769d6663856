import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PrivateImage } from '@/components/primitives/PrivateImage';
import { PHOTO_BACKGROUND } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { rotateSize, type CropBounds, type PhotoEdit } from '@/services/editing/photoEdit';
import type { ImageSize } from '@/types/imaging';

import { CropFrame } from './CropFrame';

// Keeps the handles clear of Android's Back gesture at the edges of the screen.
const IMAGE_MARGIN = SPACING.xxl;

interface EditCanvasProps {
  uri: string;
  edit: PhotoEdit;
  onCropChange: (crop: CropBounds) => void;
  onDecodeFailure: () => void;
}

function fitImage({ width, height }: ImageSize, canvasSize: ImageSize): ImageSize {
  // The canvas has no size while the lock screen hides it.
  return fitContainer(width / height, {
    width: Math.max(1, canvasSize.width - 2 * IMAGE_MARGIN),
    height: Math.max(1, canvasSize.height - 2 * IMAGE_MARGIN),
  });
}

/** Previews `edit` with view transforms. No pixel changes until the copy is saved. */
export function EditCanvas({ uri, edit, onCropChange, onDecodeFailure }: EditCanvasProps) {
  const { rotationDegrees, crop } = edit;
  const [canvasSize, setCanvasSize] = useState<ImageSize>();
  const [decodedSize, setDecodedSize] = useState<ImageSize>();
  const imageSize =
    canvasSize && decodedSize && fitImage(rotateSize(decodedSize, rotationDegrees), canvasSize);

  return (
    <View onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)} style={styles.canvas}>
      <View
        style={[
          styles.image,
          imageSize ? rotateSize(imageSize, rotationDegrees) : StyleSheet.absoluteFill,
          { transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      >
        <PrivateImage
          testID="editor-photo"
          uri={uri}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, imageSize && PHOTO_BACKGROUND]}
          // A resize decodes again, and its rounded size must not cause another resize.
          onLoad={({ source }) => setDecodedSize((size) => size ?? source)}
          onError={onDecodeFailure}
        />
      </View>
      {imageSize && <CropFrame crop={crop} imageSize={imageSize} onChange={onCropChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});

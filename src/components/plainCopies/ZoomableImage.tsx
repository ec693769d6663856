import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { PrivateImage } from '@/components/primitives/PrivateImage';
import { PHOTO_BACKGROUND } from '@/constants/colors';
import type { ImageSize } from '@/types/imaging';

const MAX_SCALE = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [containerSize, setContainerSize] = useState<ImageSize>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      style={styles.container}
    >
      <ResumableZoom maxScale={MAX_SCALE}>
        {/* On Android only `fill` decodes more pixels than the view has, which zooming needs. */}
        <PrivateImage
          uri={uri}
          contentFit="fill"
          style={[PHOTO_BACKGROUND, { width, height, opacity: aspectRatio ? 1 : 0 }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PrivateImage } from '@/components/primitives/PrivateImage';
import { Spinner } from '@/components/primitives/Spinner';
import { PHOTO_BACKGROUND } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useThumbnailUri } from '@/hooks/files/useThumbnailUri';
import type { LoadResult } from '@/services/viewer/ContentLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import type { ImageSize } from '@/types/imaging';

interface PhotoPageProps {
  file: FileEntry;
  result: LoadResult | undefined;
  containerSize: ImageSize;
  isZoomed: boolean;
  onDecodeFailure: (content: ViewerContent) => void;
}

/** One photo, with its thumbnail as the placeholder until it is decrypted and decoded. */
export function PhotoPage({
  file,
  result,
  containerSize,
  isZoomed,
  onDecodeFailure,
}: PhotoPageProps) {
  const styles = useStyles();
  const { fileStore } = useServices();
  const thumbnailUri = useThumbnailUri(file);
  const [decodedImage, setDecodedImage] = useState<{ uri: string; aspectRatio: number }>();
  const content = result?.status === 'loaded' ? result : null;
  const uri = content && fileStore.getImageUri(content.plaintextPath ?? file.path);
  const hasPlaceholder = decodedImage?.uri !== uri && file.sigStatus !== 'invalid';
  // The gallery limits panning to this view, so it must have the shape of the image.
  const size = decodedImage ? fitContainer(decodedImage.aspectRatio, containerSize) : containerSize;
  const hasBackground = decodedImage && content?.contentType.mimeType !== 'image/jpeg';

  return (
    <View aria-hidden style={[styles.page, size]}>
      {hasPlaceholder && thumbnailUri && (
        <PrivateImage
          testID="viewer-placeholder"
          uri={thumbnailUri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {content?.file.kind === 'photo' && uri && (
        <PrivateImage
          testID="viewer-photo"
          uri={uri}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, hasBackground && PHOTO_BACKGROUND]}
          onLoad={({ source }) =>
            setDecodedImage({ uri, aspectRatio: source.width / source.height })
          }
          onError={() => onDecodeFailure(content)}
        />
      )}
      {/* On Android `contain` decodes at the view's size, and `fill` up to the bitmap limit. */}
      {isZoomed && uri && decodedImage && (
        <PrivateImage uri={uri} contentFit="fill" style={StyleSheet.absoluteFill} />
      )}
      {!result && (
        <View style={styles.spinner}>
          <Spinner label="Decrypting" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: SPACING.md, borderRadius: RADII.full, backgroundColor: colors.imageOverlay },
}));

import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PrivateImage } from '@/components/primitives/PrivateImage';
import { Spinner } from '@/components/primitives/Spinner';
import { PHOTO_BACKGROUND } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import type { PageResult } from '@/services/viewer/PdfPageLoader';

import type { PageLayout } from './ZoomPager';

interface PdfPageProps extends PageLayout {
  result: PageResult | undefined;
}

export function PdfPage({ result, containerSize, isZoomed }: PdfPageProps) {
  const { fileStore } = useServices();
  if (!result) return <Spinner size="xxl" label="Loading page" />;
  if (result.status === 'failed') return null;

  const imageProps = { uri: fileStore.getImageUri(result.path), style: StyleSheet.absoluteFill };
  return (
    <View aria-hidden style={[PHOTO_BACKGROUND, fitContainer(result.aspectRatio, containerSize)]}>
      <PrivateImage {...imageProps} testID="viewer-page" contentFit="contain" />
      {/* On Android only `fill` decodes more pixels than the view has. */}
      {isZoomed && <PrivateImage {...imageProps} contentFit="fill" />}
    </View>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { SPACING } from '@/constants/layout';
import { useGalleryRange } from '@/hooks/viewer/useGalleryRange';
import type { LoadResult } from '@/services/viewer/ContentLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import { getFileAtIndex } from '@/services/viewer/ViewerCursor';
import { getDisplayName } from '@/utils/attachmentNames';

import { getPagingActionProps, type PagingProps } from './pagingActions';
import { PhotoPage } from './PhotoPage';

const MAX_SCALE = 4;

interface PhotoPagerProps extends PagingProps {
  resultsByFileId: ReadonlyMap<string, LoadResult>;
  onDecodeFailure: (content: ViewerContent) => void;
}

export function PhotoPager({
  position,
  resultsByFileId,
  onMoveToIndex,
  onDecodeFailure,
}: PhotoPagerProps) {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const { galleryRef, rangeKey, indexes, initialIndex, handleIndexChange } = useGalleryRange(
    position,
    onMoveToIndex,
  );

  function renderPage(index: number) {
    const file = getFileAtIndex(position, index);
    if (!file) return <View />;
    return (
      <PhotoPage
        key={file.id}
        file={file}
        result={resultsByFileId.get(file.id)}
        containerSize={containerSize}
        isZoomed={isZoomed && index === position.index}
        onDecodeFailure={onDecodeFailure}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={getDisplayName(position.file.name)}
      aria-busy={!resultsByFileId.has(position.file.id)}
      {...getPagingActionProps({ position, onMoveToIndex })}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      <Gallery
        key={rangeKey}
        ref={galleryRef}
        data={indexes}
        initialIndex={initialIndex}
        renderItem={renderPage}
        windowSize={3}
        gap={SPACING.lg}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={handleIndexChange}
        onZoomBegin={() => setIsZoomed(true)}
        onZoomEnd={() => setIsZoomed(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

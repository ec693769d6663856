import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGalleryRange } from '@/hooks/viewer/useGalleryRange';
import type { LoadResult } from '@/services/viewer/ContentLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import { getFileAtIndex } from '@/services/viewer/ViewerCursor';
import { getDisplayName } from '@/utils/attachmentNames';

import { getPagingActionProps, type PagingProps } from './pagingActions';
import { PhotoPage } from './PhotoPage';
import { StableGallery } from './StableGallery';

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
  const { rangeKey, firstIndex, galleryProps } = useGalleryRange(position, onMoveToIndex);

  function renderPage(galleryIndex: number) {
    const file = getFileAtIndex(position, firstIndex + galleryIndex);
    if (!file) return null;
    return (
      <PhotoPage
        key={file.id}
        file={file}
        result={resultsByFileId.get(file.id)}
        containerSize={containerSize}
        isZoomed={isZoomed && file === position.file}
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
      <StableGallery
        key={rangeKey}
        {...galleryProps}
        renderPage={renderPage}
        onZoomChange={setIsZoomed}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

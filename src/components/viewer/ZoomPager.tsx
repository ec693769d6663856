import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGalleryRange } from '@/hooks/viewer/useGalleryRange';
import type { ImageSize } from '@/types/imaging';

import { getPagingActionProps, type Paging } from './pagingActions';
import { StableGallery } from './StableGallery';

export interface PageLayout {
  containerSize: ImageSize;
  isZoomed: boolean;
}

interface ZoomPagerProps {
  paging: Paging;
  isLoading: boolean;
  renderPage: (index: number, layout: PageLayout) => ReactNode;
}

/** Shows one page at a time, with swiping, pinch zoom and double-tap zoom. */
export function ZoomPager({ paging, isLoading, renderPage }: ZoomPagerProps) {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const { index, itemCount, onMoveToIndex } = paging;
  const { rangeKey, firstIndex, galleryProps } = useGalleryRange(index, itemCount, onMoveToIndex);

  function renderGalleryPage(galleryIndex: number) {
    const pageIndex = firstIndex + galleryIndex;
    return renderPage(pageIndex, { containerSize, isZoomed: isZoomed && pageIndex === index });
  }

  return (
    <View
      role="img"
      aria-busy={isLoading}
      {...getPagingActionProps(paging)}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      <StableGallery
        key={rangeKey}
        {...galleryProps}
        renderPage={renderGalleryPage}
        onZoomChange={setIsZoomed}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

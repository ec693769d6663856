import { useCallback, useEffect, useRef, useState } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { ViewerPosition } from '@/services/viewer/ViewerCursor';

const RANGE_RADIUS = 100;

/**
 * Connects `Gallery` to `position`. `Gallery` iterates over all its data on each render, so it gets
 * a bounded range of indexes and must be remounted, by `rangeKey`, when the position reaches an end.
 */
export function useGalleryRange(
  { index, fileCount }: ViewerPosition,
  onMoveToIndex: (index: number) => void,
) {
  const [centerIndex, setCenterIndex] = useState(index);
  if (Math.abs(index - centerIndex) >= RANGE_RADIUS) setCenterIndex(index);
  const firstIndex = Math.max(0, centerIndex - RANGE_RADIUS);
  const pageCount = Math.min(fileCount, centerIndex + RANGE_RADIUS + 1) - firstIndex;
  const galleryRef = useRef<GalleryRefType>(null);
  const visibleIndexRef = useRef(index);

  useEffect(() => {
    // After a swipe the gallery is there already, and setting it would interrupt the next gesture.
    if (visibleIndexRef.current !== index) galleryRef.current?.setIndex(index - firstIndex);
    visibleIndexRef.current = index;
  }, [index, firstIndex]);

  const onIndexChange = useCallback(
    (galleryIndex: number) => {
      if (visibleIndexRef.current === firstIndex + galleryIndex) return;
      visibleIndexRef.current = firstIndex + galleryIndex;
      onMoveToIndex(visibleIndexRef.current);
    },
    [firstIndex, onMoveToIndex],
  );

  const initialIndex = centerIndex - firstIndex;
  return {
    rangeKey: centerIndex,
    firstIndex,
    galleryProps: { galleryRef, pageCount, initialIndex, onIndexChange },
  };
}

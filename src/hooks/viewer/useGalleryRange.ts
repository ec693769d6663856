import { useCallback, useEffect, useRef, useState } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

const RANGE_RADIUS = 100;

/**
 * Connects `Gallery` to `index`. `Gallery` iterates over all its data on each render, so it gets
 * a bounded range of indexes and must be remounted, by `rangeKey`, when `index` reaches an end.
 */
export function useGalleryRange(
  index: number,
  itemCount: number,
  onMoveToIndex: (index: number) => void,
) {
  const [centerIndex, setCenterIndex] = useState(index);
  if (Math.abs(index - centerIndex) >= RANGE_RADIUS) setCenterIndex(index);
  const firstIndex = Math.max(0, centerIndex - RANGE_RADIUS);
  const pageCount = Math.min(itemCount, centerIndex + RANGE_RADIUS + 1) - firstIndex;
  const galleryRef = useRef<GalleryRefType>(null);
  const visibleIndexRef = useRef(index);
  /** Indexes that the user has swiped to and that `index` has yet to reach. */
  const pendingIndexesRef = useRef<number[]>([]);

  useEffect(() => {
    const pendingIndexes = pendingIndexesRef.current;
    if (pendingIndexes.includes(index)) {
      // The gallery is there or beyond, and setting its index would interrupt the next gesture.
      pendingIndexesRef.current = pendingIndexes.slice(pendingIndexes.indexOf(index) + 1);
      return;
    }
    pendingIndexesRef.current = [];
    if (visibleIndexRef.current === index) return;
    visibleIndexRef.current = index;
    galleryRef.current?.setIndex(index - firstIndex);
  }, [index, firstIndex]);

  const onIndexChange = useCallback(
    (galleryIndex: number) => {
      if (visibleIndexRef.current === firstIndex + galleryIndex) return;
      visibleIndexRef.current = firstIndex + galleryIndex;
      pendingIndexesRef.current.push(visibleIndexRef.current);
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

import { useState } from 'react';

const PAGE_SIZE = 30;

/** Bounds the rows that a dialog or a sheet mounts at once. */
export function useVisibleItems<Item>(items: Item[], initialCount = PAGE_SIZE) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    nextPageSize: Math.min(PAGE_SIZE, Math.max(0, items.length - visibleCount)),
    showNextPage: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}

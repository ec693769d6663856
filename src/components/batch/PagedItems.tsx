import { useState, type ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';

interface PagedItemsProps<Item> {
  items: Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

const PAGE_SIZE = 30;

/** Bounds the rows that a dialog or a sheet mounts at once. */
export function PagedItems<Item>({ items, renderItems }: PagedItemsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const showNextPage = () => setVisibleCount(visibleCount + PAGE_SIZE);
  return (
    <>
      {renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button label="Show more" variant="text" onPress={showNextPage} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { useVisibleItems } from '@/hooks/useVisibleItems';

interface PagedItemsProps<Item> {
  items: Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

export function PagedItems<Item>({ items, renderItems }: PagedItemsProps<Item>) {
  const { visibleItems, nextPageSize, showNextPage } = useVisibleItems(items);
  return (
    <>
      {renderItems(visibleItems)}
      {nextPageSize > 0 && <Button label="Show more" variant="text" onPress={showNextPage} />}
    </>
  );
}

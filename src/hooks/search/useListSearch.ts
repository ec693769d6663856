import { useState } from 'react';

import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { useSelectionStore } from '@/store/selectionStore';

import { useSearchInput } from './useSearchInput';

export type ListSearch = ReturnType<typeof useListSearch>;

/** A search that the user opens above a list. Back closes it, after ending any selection. */
export function useListSearch() {
  const input = useSearchInput();
  const [isOpen, setIsOpen] = useState(false);
  const isBackEnabled = useSelectionStore(({ isActive }) => isOpen && !isActive);

  function toggleSearch(): void {
    input.setText('');
    input.setFilter('all');
    setIsOpen(!isOpen);
  }
  useScreenBackHandler(toggleSearch, isBackEnabled);

  const isFiltering = input.query !== '' || input.filter !== 'all';
  return { ...input, isOpen, isFiltering, toggleSearch };
}

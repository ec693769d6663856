import { useEffect, useMemo, useState } from 'react';

import { useFileListing } from '@/hooks/files/useFileListing';
import { endSelection } from '@/store/selectionStore';
import type { SearchFilter, SearchScope } from '@/types/files';

import { useSearchText } from './useSearchText';

export function useSearch() {
  const { text, setText, query } = useSearchText();
  const [filter, setFilter] = useState<SearchFilter>('all');
  const scope = useMemo<SearchScope>(() => ({ type: 'search', query, filter }), [query, filter]);

  // After "Select all", the selection would otherwise extend to the new results.
  useEffect(endSelection, [filter]);

  return { text, setText, setFilter, scope, listing: useFileListing(scope) };
}

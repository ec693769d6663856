import { useEffect, useMemo, useState } from 'react';

import { useFileListing } from '@/hooks/files/useFileListing';
import { endSelection } from '@/store/selectionStore';
import type { SearchFilter, SearchScope } from '@/types/files';

// Shorter than a pause in typing, so that a fast typist does not queue a scan for each letter.
const DEBOUNCE_DELAY_MS = 120;

export function useSearch() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const scope = useMemo<SearchScope>(() => ({ type: 'search', query, filter }), [query, filter]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  // After "Select all", the selection would otherwise extend to the new results.
  useEffect(endSelection, [scope]);

  return { text, setText, setFilter, scope, listing: useFileListing(scope) };
}

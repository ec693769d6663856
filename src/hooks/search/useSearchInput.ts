import { useEffect, useState } from 'react';

import { endSelection } from '@/store/selectionStore';
import type { SearchFilter } from '@/types/files';

// Shorter than a pause in typing, so that a fast typist does not queue a scan for each letter.
const DEBOUNCE_DELAY_MS = 120;

/** The `text` and `filter` of the controls above a file list, and the debounced `query`. */
export function useSearchInput() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  // A selection belongs to the results in which it was made.
  useEffect(endSelection, [query, filter]);

  return { text, setText, query, filter, setFilter };
}

import { useEffect, useState } from 'react';

import { endSelection } from '@/store/selectionStore';

// Shorter than a pause in typing, so that a fast typist does not queue a scan for each letter.
const DEBOUNCE_DELAY_MS = 120;

/** The `text` of a search field above a file list, and the debounced `query` for that list. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  // After "Select all", the selection would otherwise extend to the new results.
  useEffect(endSelection, [query]);

  return { text, setText, query };
}

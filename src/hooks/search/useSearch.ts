import { useMemo } from 'react';

import { useFileListing } from '@/hooks/files/useFileListing';
import type { SearchScope } from '@/types/files';

import { useSearchInput } from './useSearchInput';

export function useSearch() {
  const { query, filter, ...input } = useSearchInput();
  const scope = useMemo<SearchScope>(() => ({ type: 'search', query, filter }), [query, filter]);
  return { ...input, scope, listing: useFileListing(scope) };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Database } from '@/database/Database';
import { getScopeTotals, listScopeDirectories } from '@/database/files/filePages';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { useSetting } from '@/hooks/useSetting';
import type { FileScope } from '@/types/files';
import { sortDirectories } from '@/utils/sortDirectories';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { useFilePages } from './useFilePages';
import { useListLayout } from './useListLayout';

export type FileListing = ReturnType<typeof useFileListing>;

function useScopeQuery<Result>(
  name: string,
  scope: FileScope,
  queryScope: (database: Database, scope: FileScope) => Promise<Result>,
  isEnabled = true,
) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [INDEX_QUERY_KEY, name, scope],
    queryFn: () => queryScope(database, scope),
    placeholderData: keepPreviousData,
    enabled: isFocused && isEnabled,
  });
}

/** The directories of `scope` and its files around those that are visible. */
export function useFileListing(scope: FileScope) {
  const [sort] = useSetting('sort');
  const [layout] = useListLayout(scope.type);
  const { query: pagesQuery, ...pages } = useFilePages(scope, sort, layout);
  const { files, offset, hasUnloadedFiles } = pages;
  const directoriesQuery = useScopeQuery('scopeDirectories', scope, listScopeDirectories);
  // Totals can visit every file of the scope, so they are read only if the pages do not tell them.
  const totalsQuery = useScopeQuery('scopeTotals', scope, getScopeTotals, hasUnloadedFiles);

  const hasQueriedTotals = totalsQuery.isSuccess && !totalsQuery.isPlaceholderData;

  const loadedTotals = useMemo(
    () => ({ fileCount: files.length, sizeBytes: sumSizeBytes(files) }),
    [files],
  );
  const directories = useMemo(
    () => sortDirectories(directoriesQuery.data ?? [], sort),
    [directoriesQuery.data, sort],
  );

  return {
    ...pages,
    scope,
    sort,
    layout,
    directories,
    totals: (hasUnloadedFiles && totalsQuery.data) || loadedTotals,
    isLoading: !pagesQuery.data || !directoriesQuery.data,
    isEmpty: offset + files.length + directories.length === 0,
    error: pagesQuery.error ?? directoriesQuery.error ?? totalsQuery.error,
    areTotalsExact: !pagesQuery.isPlaceholderData && (!hasUnloadedFiles || hasQueriedTotals),
    retryQueries: () =>
      Promise.all([pagesQuery.refetch(), directoriesQuery.refetch(), totalsQuery.refetch()]),
  };
}

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused, usePathname } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Database } from '@/database/Database';
import {
  getScopeTotals,
  listFilePage,
  listScopeDirectories,
  type FilePageRequest,
} from '@/database/files/filePages';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { useSetting } from '@/hooks/useSetting';
import type { FileScope, FileSort } from '@/types/files';
import { sortDirectories } from '@/utils/sortDirectories';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { useListLayout } from './useListLayout';

// A multiple of every column count, so that a page ends with a full row.
const PAGE_SIZE = 120;
const FIRST_PAGE: Pick<FilePageRequest, 'after'> = {};

export type FileListing = ReturnType<typeof useFileListing>;

function useFilePages(scope: FileScope, sort: FileSort) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  const isViewerOpen = usePathname() === '/viewer';
  return useInfiniteQuery({
    queryKey: [INDEX_QUERY_KEY, 'filePages', scope, sort],
    queryFn: ({ pageParam }) =>
      listFilePage(database, { ...pageParam, scope, sort, limit: PAGE_SIZE }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? { after: page.at(-1) } : null),
    placeholderData: keepPreviousData,
    // A covered list does not read its pages again after each commit, but once when it returns.
    // Under Viewer a single page stays current, so that a file deleted there does not reappear.
    enabled: ({ state }) => isFocused || (isViewerOpen && state.data?.pages.length === 1),
  });
}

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

/** The directories of `scope` and the pages of its files that were scrolled to. */
export function useFileListing(scope: FileScope) {
  const [sort] = useSetting('sort');
  const [layout] = useListLayout(scope.type);
  const pagesQuery = useFilePages(scope, sort);
  const pages = pagesQuery.data?.pages;
  const directoriesQuery = useScopeQuery('scopeDirectories', scope, listScopeDirectories);
  // Totals can visit every file of the scope, so they are read only after a page that is not the last.
  const totalsQuery = useScopeQuery('scopeTotals', scope, getScopeTotals, pagesQuery.hasNextPage);

  const hasQueriedTotals = totalsQuery.isSuccess && !totalsQuery.isPlaceholderData;

  const files = useMemo(() => pages?.flat() ?? [], [pages]);
  const loadedTotals = useMemo(
    () => ({ fileCount: files.length, sizeBytes: sumSizeBytes(files) }),
    [files],
  );
  const directories = useMemo(
    () => sortDirectories(directoriesQuery.data ?? [], sort),
    [directoriesQuery.data, sort],
  );

  async function loadNextPage(): Promise<void> {
    if (!pagesQuery.hasNextPage) return;
    // Canceling a running refetch would leave the earlier pages stale, so this waits for it.
    if (pagesQuery.isRefetching) await pagesQuery.refetch({ cancelRefetch: false });
    await pagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  return {
    scope,
    sort,
    layout,
    files,
    directories,
    totals: (pagesQuery.hasNextPage && totalsQuery.data) || loadedTotals,
    isLoading: !pages || !directoriesQuery.data,
    isEmpty: files.length + directories.length === 0,
    error: pagesQuery.error ?? directoriesQuery.error ?? totalsQuery.error,
    areTotalsExact: !pagesQuery.isPlaceholderData && (!pagesQuery.hasNextPage || hasQueriedTotals),
    hasNextPage: pagesQuery.hasNextPage,
    loadNextPage,
    retryQueries: () =>
      Promise.all([pagesQuery.refetch(), directoriesQuery.refetch(), totalsQuery.refetch()]),
  };
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  getScopeTotals,
  listFilePage,
  listScopeDirectories,
  type FilePageRequest,
} from '@/database/files/filePages';
import { INDEX_QUERY_KEY, useIndexQuery } from '@/hooks/useIndexQuery';
import { useSetting } from '@/hooks/useSetting';
import type { FileScope, FileSort } from '@/types/files';
import { sortDirectories } from '@/utils/sortDirectories';

// A multiple of every column count, so that a page ends with a full row.
const PAGE_SIZE = 120;
const FIRST_PAGE: Pick<FilePageRequest, 'after'> = {};

export type FileListing = ReturnType<typeof useFileListing>;

function useFilePages(scope: FileScope, sort: FileSort) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: [INDEX_QUERY_KEY, 'filePages', scope, sort],
    queryFn: ({ pageParam }) =>
      listFilePage(database, { ...pageParam, scope, sort, limit: PAGE_SIZE }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? { after: page.at(-1) } : null),
    placeholderData: keepPreviousData,
    // A covered list does not read its pages again after each commit, but once when it returns.
    enabled: isFocused,
  });
}

/** The directories of `scope` and the pages of its files that were scrolled to. */
export function useFileListing(scope: FileScope) {
  const [sort] = useSetting('sort');
  const pagesQuery = useFilePages(scope, sort);
  const summaryQuery = useIndexQuery(['scopeSummary', scope], async ({ database }) => ({
    directories: await listScopeDirectories(database, scope),
    totals: await getScopeTotals(database, scope),
  }));

  const pages = pagesQuery.data?.pages;
  const summary = summaryQuery.data;
  const files = useMemo(() => pages?.flat() ?? [], [pages]);
  const directories = useMemo(
    () => sortDirectories(summary?.directories ?? [], sort),
    [summary?.directories, sort],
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
    files,
    directories,
    totals: summary?.totals ?? { fileCount: 0, sizeBytes: 0 },
    isLoading: !pages || !summary,
    isEmpty: files.length + directories.length === 0,
    error: pagesQuery.error ?? summaryQuery.error,
    hasNextPage: pagesQuery.hasNextPage,
    loadNextPage,
    retryQueries: () => Promise.all([pagesQuery.refetch(), summaryQuery.refetch()]),
  };
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { FIRST_PAGE_CURSOR, LIST_PAGE_SIZE, readListPage } from '@/database/files/listPages';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { useSelectionStore } from '@/store/selectionStore';
import type { FileScope, FileSort } from '@/types/files';

import type { ListLayout } from './useListLayout';

const MAX_PAGE_COUNT = 5;

/** Holds the pages around the visible files, so a commit costs the same however far a list is scrolled. */
export function useFilePages(scope: FileScope, sort: FileSort, layout: ListLayout) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  const isViewerOpen = usePathname() === '/viewer';
  const isSelecting = useSelectionStore(({ isActive }) => isActive);
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);

  const query = useInfiniteQuery({
    // In another layout the list starts at the top, so its pages start there too.
    queryKey: [INDEX_QUERY_KEY, 'filePages', scope, sort, layout],
    queryFn: ({ pageParam }) => readListPage(database, scope, sort, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    getPreviousPageParam: ({ previousCursor }) => previousCursor,
    // A selection is resolved against the loaded files, so none is dropped until it ends.
    maxPages: isSelecting ? undefined : MAX_PAGE_COUNT,
    placeholderData: keepPreviousData,
    // A covered list does not read its pages again after each commit, but once when it returns.
    // Under Viewer a single page stays current, so that a file deleted there does not reappear.
    enabled: ({ state }) => isFocused || (isViewerOpen && state.data?.pages.length === 1),
  });
  const { data, hasNextPage, hasPreviousPage, fetchPreviousPage } = query;
  const pages = data?.pages;
  const files = useMemo(() => pages?.flatMap((page) => page.files) ?? [], [pages]);
  const offset = pages?.[0]?.offset ?? 0;

  const isNearOffset = (visiblePageIndex - 1) * LIST_PAGE_SIZE < offset || files.length === 0;
  const needsPreviousPage =
    isFocused && hasPreviousPage && isNearOffset && query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (needsPreviousPage) void fetchPreviousPage({ cancelRefetch: false });
  }, [needsPreviousPage, offset, fetchPreviousPage]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // Canceling a running refetch would leave the earlier pages stale, so this waits for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    query,
    files,
    offset,
    hasUnloadedFiles: hasNextPage || hasPreviousPage,
    loadNextPage,
    setVisibleFileIndex: (index: number) => setVisiblePageIndex(Math.floor(index / LIST_PAGE_SIZE)),
  };
}

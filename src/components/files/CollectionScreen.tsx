import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ComponentProps, type ReactNode } from 'react';

import { IconButton } from '@/components/primitives/IconButton';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { ListSearchBar } from '@/components/search/ListSearchBar';
import { NoResults } from '@/components/search/NoResults';
import { useFileListing } from '@/hooks/files/useFileListing';
import { useListSearch } from '@/hooks/search/useListSearch';
import type { CollectionScope } from '@/types/files';

import { FileListScreen } from './FileListScreen';
import { ListControls } from './list/ListControls';

interface CollectionScreenProps extends Pick<
  ComponentProps<typeof FileListScreen>,
  'actionSet' | 'emptyState' | 'scan'
> {
  type: CollectionScope['type'];
  title: string;
  subtitle: string;
  /** Acts on the whole collection, so it is hidden while a search hides some entries. */
  bulkControl?: ReactNode;
}

/** Favorites or Trash: a file list whose entries come from any directory, with a name search. */
export function CollectionScreen({
  type,
  title,
  subtitle,
  bulkControl,
  emptyState,
  ...listProps
}: CollectionScreenProps) {
  const search = useListSearch();
  const { isOpen: isSearching, query, filter, toggleSearch } = search;
  const listing = useFileListing(useMemo(() => ({ type, query, filter }), [type, query, filter]));

  const actions = (isSearching || !listing.isEmpty) && (
    <>
      <IconButton
        icon={isSearching ? SearchX : Search}
        label={isSearching ? 'Close search' : `Find in ${title}`}
        onPress={toggleSearch}
      />
      <ListControls isCompact />
    </>
  );
  return (
    <FileListScreen
      {...listProps}
      listing={listing}
      scopeName={title}
      header={<LargeHeader title={title} subtitle={subtitle} actions={actions} />}
      toolbar={<ListSearchBar search={search} hasFilters={type === 'favorites'} />}
      listHeader={!listing.isEmpty && !isSearching && bulkControl}
      emptyState={search.isFiltering ? <NoResults filter={filter} /> : emptyState}
    />
  );
}

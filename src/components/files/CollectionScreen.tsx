import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/primitives/EmptyState';
import { IconButton } from '@/components/primitives/IconButton';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { SearchField } from '@/components/search/SearchField';
import { SPACING } from '@/constants/layout';
import { useFileListing } from '@/hooks/files/useFileListing';
import { useSearchText } from '@/hooks/search/useSearchText';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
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
  const [isSearching, setIsSearching] = useState(false);
  const { text, setText, query } = useSearchText();
  const listing = useFileListing(useMemo(() => ({ type, query }), [type, query]));

  function toggleSearch() {
    setText('');
    setIsSearching(!isSearching);
  }
  useScreenBackHandler(toggleSearch, isSearching);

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
      toolbar={
        isSearching && (
          <View style={styles.field}>
            <SearchField label="File or folder name" text={text} onChangeText={setText} />
          </View>
        )
      }
      listHeader={!listing.isEmpty && !isSearching && bulkControl}
      emptyState={
        query === '' ? (
          emptyState
        ) : (
          <EmptyState
            icon={SearchX}
            title="No results"
            message="Check the spelling, or try fewer letters."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});

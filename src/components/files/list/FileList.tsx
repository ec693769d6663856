import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FileActionSet } from '@/components/files/actions/FileActionSet';
import type { PressHandler } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import { useIsHidden } from '@/contexts/HiddenContext';
import type { FileListing } from '@/hooks/files/useFileListing';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';
import { startSelection } from '@/store/selectionStore';
import { formatCount } from '@/utils/format';

import { CellContainer } from './CellContainer';
import { ListCell } from './ListCell';
import { buildListItems, CELL_MARGIN, type ListItem } from './listItems';

// Six columns hold two directories, three tiles or two large tiles. A wide window has twice as many.
const COLUMN_COUNT = 6;
const COLUMN_SPANS = { directory: 3, tile: 2, largeTile: 3 };
const MIN_DIRECTORY_PAIR_WIDTH = 300;
const WIDE_WINDOW_WIDTH = 680;
// By default no item is reported during a fling.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type ListSlot =
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl';

interface FileListProps extends Pick<FlashListProps<ListItem>, ListSlot> {
  listing: FileListing;
  actionSet: FileActionSet;
  isSelecting: boolean;
  onNewDirectory?: PressHandler;
}

/** Returns null to leave the section out. A directory keeps it for the hint in its footer. */
function getFilesTitle({ scope, files, totals, areTotalsExact }: FileListing): string | null {
  if (files.length === 0 && (scope.type !== 'directory' || scope.query)) return null;
  if (scope.type !== 'search') return 'Files';
  return areTotalsExact ? formatCount(totals.fileCount, 'result') : 'Results';
}

export function FileList({
  listing,
  actionSet,
  isSelecting,
  onNewDirectory,
  ...slots
}: FileListProps) {
  const { scope, sort, layout, directories, files, offset, isLoading, loadNextPage } = listing;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const filesTitle = getFilesTitle(listing);
  const { tabBarClearance } = useBottomSpacing();
  // A hidden list can measure its rows as empty, and would then load every page.
  const isHidden = useIsHidden();
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= WIDE_WINDOW_WIDTH ? 2 * COLUMN_COUNT : COLUMN_COUNT;
  // A directory needs a whole row for large text, and for its longer caption outside its parent.
  const hasDirectoryPairs =
    scope.type === 'directory' && width / fontScale >= MIN_DIRECTORY_PAIR_WIDTH;
  const columnSpans = {
    directory: hasDirectoryPairs ? COLUMN_SPANS.directory : COLUMN_COUNT,
    file: layout === 'largeGrid' ? COLUMN_SPANS.largeTile : COLUMN_SPANS.tile,
  };

  const items = useMemo(
    () =>
      buildListItems(directories, files, {
        offset,
        directoriesAction: onNewDirectory && { label: 'New folder', onPress: onNewDirectory },
        filesTitle,
        filesAction: { label: 'Select', onPress: startSelection },
      }),
    [directories, files, offset, filesTitle, onNewDirectory],
  );
  const firstFileIndex = items.length - files.length - offset;

  return (
    <FlashList
      {...slots}
      ref={listRef}
      // Another scope, layout or order starts at the top, with new measurements.
      key={`${JSON.stringify(scope)} ${layout} ${sort.field} ${sort.isDescending}`}
      testID="file-list"
      data={isLoading ? [] : items}
      keyExtractor={({ id }) => id}
      CellRendererComponent={CellContainer}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) => (
        <ListCell
          item={item}
          scope={scope}
          actionSet={actionSet}
          layout={layout}
          isSelecting={isSelecting}
          placeholderHeight={
            item.type === 'file' && !item.file
              ? listRef.current?.getLayout(index)?.height
              : undefined
          }
        />
      )}
      numColumns={layout === 'list' ? 1 : columnCount}
      overrideItemLayout={(itemLayout, { type }) => {
        itemLayout.span = type === 'section' ? columnCount : columnSpans[type];
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={isFocused && !isHidden ? loadNextPage : undefined}
      onEndReachedThreshold={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (firstItem)
          listing.setVisibleFileIndex(Math.max(0, (firstItem.index ?? 0) - firstFileIndex));
      }}
      // Otherwise a new directory or file would be inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarClearance }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen - CELL_MARGIN },
  header: { gap: SPACING.sm, marginHorizontal: CELL_MARGIN },
});

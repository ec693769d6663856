import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FileActionSet } from '@/components/files/actions/FileActionSet';
import type { PressHandler } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import type { FileListing } from '@/hooks/files/useFileListing';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';
import { useSetting } from '@/hooks/useSetting';
import { startSelection } from '@/store/selectionStore';

import { ListCell } from './ListCell';
import { buildListItems, CELL_MARGIN, type ListItem } from './listItems';

// Six columns hold two directories or three files. A wide window has twice as many.
const COLUMN_COUNT = 6;
const COLUMN_SPANS = { directory: 3, file: 2 };
const WIDE_WINDOW_WIDTH = 680;

type ListSlot =
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl';

interface FileListProps extends Pick<FlashListProps<ListItem>, ListSlot> {
  listing: FileListing;
  actionSet: FileActionSet;
  isSelecting: boolean;
  onNewDirectory?: PressHandler;
}

export function FileList({
  listing,
  actionSet,
  isSelecting,
  onNewDirectory,
  ...slots
}: FileListProps) {
  const { scope, sort, directories, files, isLoading, loadNextPage } = listing;
  const [layout] = useSetting('layout');
  const { tabBarClearance } = useBottomSpacing();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const columnCount = isWide ? 2 * COLUMN_COUNT : COLUMN_COUNT;

  const items = useMemo(
    () =>
      buildListItems(directories, files, {
        directoriesAction: onNewDirectory && { label: 'New folder', onPress: onNewDirectory },
        filesAction: { label: 'Select', onPress: startSelection },
      }),
    [directories, files, onNewDirectory],
  );

  return (
    <FlashList
      {...slots}
      // Another layout or order starts at the top, with new measurements.
      key={`${layout} ${sort.field} ${sort.isDescending}`}
      testID="file-list"
      data={isLoading ? [] : items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <ListCell
          item={item}
          scope={scope}
          actionSet={actionSet}
          layout={layout}
          isSelecting={isSelecting}
        />
      )}
      numColumns={layout === 'grid' ? columnCount : 1}
      overrideItemLayout={(itemLayout, { type }) => {
        itemLayout.span = type === 'section' ? columnCount : COLUMN_SPANS[type];
      }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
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

import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { ErrorState } from '@/components/primitives/ErrorState';
import { Screen } from '@/components/primitives/Screen';
import type { PressHandler } from '@/components/primitives/types';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { FileListing } from '@/hooks/files/useFileListing';
import type { Scan } from '@/hooks/files/useScan';
import { useSelectionMode } from '@/hooks/files/useSelection';

import type { FileActionSet } from './actions/FileActionSet';
import { FileList } from './list/FileList';
import { ListSkeleton } from './list/ListSkeleton';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeader } from './selection/SelectionHeader';

const FAILURE_TITLE = 'Could not read the files';

interface FileListScreenProps {
  listing: FileListing;
  /** The name of the scope in the selection header. */
  scopeName: string;
  actionSet: FileActionSet;
  /** The selection header replaces it in selection mode. */
  header: ReactNode;
  /** Stays below the header, also in selection mode. */
  toolbar?: ReactNode;
  emptyState: ReactElement;
  /** Scrolls with the list, above its entries. */
  listHeader?: ReactNode;
  listFooter?: ReactElement | null;
  /** Adds pull to refresh, and delays `emptyState` until the first scan has finished. */
  scan?: Scan;
  onNewDirectory?: PressHandler;
}

/** A file list with its selection mode and its loading, error and empty states. */
export function FileListScreen({
  listing,
  scopeName,
  actionSet,
  header,
  toolbar,
  emptyState,
  listHeader,
  listFooter,
  scan,
  onNewDirectory,
}: FileListScreenProps) {
  const { colors } = useTheme();
  const isSelecting = useSelectionMode();
  const error = listing.error ?? scan?.error;
  const hasEntries = !listing.isLoading && !listing.isEmpty;
  const reloadFiles = () => Promise.all([listing.retryQueries(), scan?.forceScan()]);

  function renderPlaceholder() {
    if (error) return <ErrorState title={FAILURE_TITLE} error={error} onRetry={reloadFiles} />;
    return listing.isLoading || scan?.isFirstScanRunning ? (
      <ListSkeleton layout={listing.layout} />
    ) : (
      emptyState
    );
  }

  return (
    <Screen
      hasTabBar
      isPadded={false}
      header={
        <View style={styles.header}>
          {isSelecting ? <SelectionHeader listing={listing} scopeName={scopeName} /> : header}
        </View>
      }
      bottomBar={isSelecting && <SelectionBar listing={listing} actionSet={actionSet} />}
    >
      {toolbar}
      <FileList
        listing={listing}
        actionSet={actionSet}
        isSelecting={isSelecting}
        onNewDirectory={onNewDirectory}
        ListHeaderComponent={
          <>
            {error && hasEntries && (
              <ErrorNotice title={FAILURE_TITLE} error={error} onRetry={reloadFiles} />
            )}
            {listHeader}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={hasEntries ? listFooter : null}
        refreshControl={
          scan && (
            <RefreshControl
              refreshing={scan.isRefreshing}
              onRefresh={scan.forceScan}
              colors={[colors.primaryText]}
              progressBackgroundColor={colors.surface}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the list from moving when `header` loads.
  header: { minHeight: SIZES.header },
});

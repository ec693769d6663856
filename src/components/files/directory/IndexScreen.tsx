import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';

import { CaptureNotice } from '@/components/camera/CaptureNotice';
import { promptNewDirectory } from '@/components/directories/promptNewDirectory';
import { FILE_ACTIONS } from '@/components/files/actions/fileActions';
import { FileListScreen } from '@/components/files/FileListScreen';
import { ListSkeleton } from '@/components/files/list/ListSkeleton';
import { DraftNotice } from '@/components/notes/DraftNotice';
import { PlainCopiesRow } from '@/components/plainCopies/PlainCopiesRow';
import { EmptyState } from '@/components/primitives/EmptyState';
import { ListSearchBar } from '@/components/search/ListSearchBar';
import { useServices } from '@/contexts/ServicesContext';
import { useDirectoryIndex } from '@/hooks/files/useDirectoryIndex';

import { DirectoryHeader } from './DirectoryHeader';
import { EmptyDirectory, NoFilesFooter } from './EmptyDirectory';
import { MissingDirectoryScreen } from './MissingDirectoryScreen';
import { SummaryCard } from './SummaryCard';

/** Lists the root of a location or one of its subdirectories. */
export function IndexScreen({ directoryId }: { directoryId: string }) {
  const services = useServices();
  const { details, isMissing, listing, scan, search } = useDirectoryIndex(directoryId);
  const isRoot = details?.directory.parentId === null;
  const addDirectory = useCallback(
    () => promptNewDirectory(services, directoryId),
    [services, directoryId],
  );

  function renderFooter() {
    if (listing.files.length > 0 || scan.error || search.isFiltering) return null;
    return scan.isFirstScanRunning ? <ListSkeleton layout={listing.layout} /> : <NoFilesFooter />;
  }

  // A root keeps its header, so that the user can switch to another location.
  if (isMissing && !isRoot) return <MissingDirectoryScreen />;
  return (
    <FileListScreen
      listing={listing}
      scan={scan}
      scopeName={details?.directory.name ?? ''}
      actionSet={FILE_ACTIONS}
      header={
        details && (
          <DirectoryHeader
            directory={details.directory}
            fileCount={details.totals.fileCount}
            isEmpty={listing.isEmpty}
            search={search}
          />
        )
      }
      toolbar={<ListSearchBar search={search} />}
      listHeader={
        <>
          <CaptureNotice />
          {/* It would repeat the list's storage error. It reads again when it mounts. */}
          {!listing.error && !scan.error && <DraftNotice />}
          {isRoot && details.totals.fileCount > 0 && (
            <SummaryCard location={details.directory.location} totals={details.totals} />
          )}
          {directoryId === 'private' && <PlainCopiesRow />}
        </>
      }
      listFooter={renderFooter()}
      emptyState={
        search.isFiltering ? (
          <EmptyState
            icon={SearchX}
            title="No results in this folder"
            message="The Search tab also looks in the folders inside it."
          />
        ) : (
          <EmptyDirectory directoryId={directoryId} />
        )
      }
      onNewDirectory={addDirectory}
    />
  );
}

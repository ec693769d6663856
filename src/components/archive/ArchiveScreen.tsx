import PackageOpen from 'lucide-react-native/icons/package-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { infoAction } from '@/components/files/actions/infoAction';
import { noteAction } from '@/components/files/actions/noteAction';
import { openDirectory } from '@/components/files/openFile';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { IconButton } from '@/components/primitives/IconButton';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { SkeletonRows } from '@/components/primitives/SkeletonRows';
import { OpenFailure } from '@/components/viewer/OpenFailure';
import { UnusableFileBar } from '@/components/viewer/UnusableFileBar';
import { useServices } from '@/contexts/ServicesContext';
import { useArchive } from '@/hooks/archive/useArchive';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ArchiveEntry } from '@/services/archive/openArchive';
import type { FileEntry } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { getUserMessage } from '@/utils/errors';
import { formatByteSize, formatCount } from '@/utils/format';
import { selectFile } from '@/utils/selection';

import { ArchiveContents } from './ArchiveContents';
import { isArchiveFault } from './isArchiveFault';
import { unzipFiles } from './unzipFiles';

function formatSubtitle(file: FileEntry, entries: ArchiveEntry[] | undefined): string {
  const fileCount = entries?.filter(({ isDirectory }) => !isDirectory).length;
  const contents = fileCount === undefined ? 'ZIP' : formatCount(fileCount, 'file');
  return `${contents} · ${formatByteSize(file.sizeBytes)}`;
}

function ArchiveHeader({ file, entries }: { file?: FileEntry; entries?: ArchiveEntry[] }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  if (!file) return <ScreenHeader title="ZIP" onBack={closeScreen} />;
  return (
    <ScreenHeader
      title={getDisplayName(file.name)}
      subtitle={formatSubtitle(file, entries)}
      onBack={closeScreen}
      actions={[noteAction, infoAction].map((action) => (
        <IconButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          onPress={() => action.runAction(services, selectFile(file))}
        />
      ))}
    />
  );
}

export function ArchiveScreen({ fileId }: { fileId: string }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { file, entries, error, openOptions, retryListing } = useArchive(fileId);

  async function unzipAndShowFiles(archive: FileEntry) {
    const directory = await unzipFiles(services, [archive], openOptions);
    if (!directory) return;
    closeScreen();
    if (directory.id !== archive.directoryId) openDirectory(directory.id);
  }

  function renderBody() {
    if (!error) {
      return file && entries ? (
        <ArchiveContents file={file} entries={entries} />
      ) : (
        <SkeletonRows label="Opening ZIP" />
      );
    }
    if (file && !isArchiveFault(error)) {
      return <OpenFailure file={file} error={error} onRetry={retryListing} />;
    }
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="This ZIP did not open"
        message={getUserMessage(error)}
      />
    );
  }

  const canUnzip =
    !error && file?.sigStatus !== 'invalid' && entries?.some(({ errorCode }) => errorCode === null);
  const footer = file && canUnzip && (
    <Button label="Unzip" icon={PackageOpen} onPress={() => unzipAndShowFiles(file)} />
  );
  const isUnusable = Boolean(error ?? entries) && !canUnzip;
  return (
    <Screen
      header={<ArchiveHeader file={file} entries={entries} />}
      footer={footer}
      bottomBar={file && isUnusable && <UnusableFileBar file={file} />}
    >
      {renderBody()}
    </Screen>
  );
}

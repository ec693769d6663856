import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';

import { pickDirectory } from '@/components/directories/pickDirectory';
import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Sheet } from '@/components/primitives/Sheet';
import { Skeleton } from '@/components/primitives/Skeleton';
import { RADII, SIZES } from '@/constants/layout';
import { LOCATION_NAMES } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenDirectoryId } from '@/hooks/directories/useOpenDirectoryId';
import { useTargetDirectory } from '@/hooks/directories/useTargetDirectory';
import { useIncomingFiles } from '@/hooks/receive/useIncomingFiles';
import {
  removePendingFiles,
  setIncomingDirectoryId,
  useIncomingFileStore,
} from '@/store/incomingFileStore';
import type { ExternalFile } from '@/types/documents';
import type { DirectoryEntry } from '@/types/files';
import { formatCount } from '@/utils/format';

import { IncomingFileList } from './IncomingFileList';
import { receiveFiles } from './receiveFiles';

interface TargetRowProps {
  directory: DirectoryEntry;
  onChange: (directoryId: string) => void;
}

function TargetRow({ directory: { id, name, location, parentId }, onChange }: TargetRowProps) {
  async function changeTarget() {
    const labels = { title: 'Copy into', confirmLabel: 'Choose this folder' };
    const target = await pickDirectory({ ...labels, initialDirectoryId: id });
    if (target) onChange(target.id);
  }

  return (
    <RowGroup>
      <ListRow
        icon={Folder}
        title={name}
        subtitle={parentId === null ? undefined : LOCATION_NAMES[location]}
        accessibilityLabel={`Copy into ${name}. Change folder`}
        onPress={changeTarget}
      />
    </RowGroup>
  );
}

function ConfirmationSheet({ files }: { files: ExternalFile[] }) {
  const services = useServices();
  const chosenDirectoryId = useIncomingFileStore(({ directoryId }) => directoryId);
  const openDirectoryId = useOpenDirectoryId();
  const directory = useTargetDirectory(chosenDirectoryId ?? openDirectoryId);
  const discardFiles = () => removePendingFiles(files);

  return (
    <Sheet
      title={`Copy in ${formatCount(files.length, 'file')}`}
      subtitle="Anything not yet encrypted is encrypted on the way in. Originals stay where they are."
      onClose={discardFiles}
      footer={
        <>
          <Button
            label="Copy in"
            icon={Download}
            isDisabled={!directory}
            onPress={() => directory && receiveFiles(services, files, directory.id)}
          />
          <Button label="Cancel" variant="text" onPress={discardFiles} />
        </>
      }
    >
      <SectionHeader title="Copy into" />
      {directory ? (
        <TargetRow directory={directory} onChange={setIncomingDirectoryId} />
      ) : (
        <Skeleton height={SIZES.row} borderRadius={RADII.card} />
      )}
      <SectionHeader title="Received" />
      <IncomingFileList files={files} />
    </Sheet>
  );
}

/** Opens whenever another app has sent files with "Open with" or "Share". */
export function ReceiveSheet() {
  const files = useIncomingFiles();
  return files.length > 0 ? <ConfirmationSheet files={files} /> : null;
}

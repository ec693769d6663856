import Trash2 from 'lucide-react-native/icons/trash-2';

import { TRASH_ACTIONS } from '@/components/files/actions/fileActions';
import { FileListScreen } from '@/components/files/FileListScreen';
import { ListControls } from '@/components/files/list/ListControls';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { TRASH_RETENTION_DAYS } from '@/constants/trash';
import { useServices } from '@/contexts/ServicesContext';
import { useFileListing } from '@/hooks/files/useFileListing';
import { useScan } from '@/hooks/files/useScan';
import { scanTrash } from '@/services/trash/scanTrash';

import { emptyTrash } from './emptyTrash';

const SCOPE = { type: 'trash' } as const;

export function TrashScreen() {
  const services = useServices();
  const listing = useFileListing(SCOPE);
  const scan = useScan('trash', () => scanTrash(services, { isForced: true }));
  return (
    <FileListScreen
      listing={listing}
      scan={scan}
      scopeName="Trash"
      actionSet={TRASH_ACTIONS}
      header={
        <LargeHeader
          title="Trash"
          subtitle={`Deleted forever after ${TRASH_RETENTION_DAYS} days`}
          actions={!listing.isEmpty && <ListControls />}
        />
      }
      listHeader={
        !listing.isEmpty && (
          <Button
            label="Empty trash"
            icon={Trash2}
            variant="neutral"
            onPress={() => emptyTrash(services)}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={Trash2}
          title="Trash is empty"
          message={`Encrypted files that you delete stay here for ${TRASH_RETENTION_DAYS} days, so you can restore them.`}
        />
      }
    />
  );
}

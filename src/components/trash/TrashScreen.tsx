import Trash2 from 'lucide-react-native/icons/trash-2';

import { TRASH_ACTIONS } from '@/components/files/actions/fileActions';
import { CollectionScreen } from '@/components/files/CollectionScreen';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { TRASH_RETENTION_DAYS } from '@/constants/trash';
import { useServices } from '@/contexts/ServicesContext';
import { useScan } from '@/hooks/files/useScan';
import { scanTrash } from '@/services/trash/scanTrash';
import { useSelectionStore } from '@/store/selectionStore';

import { emptyTrash } from './emptyTrash';

export function TrashScreen() {
  const services = useServices();
  const scan = useScan('trash', () => scanTrash(services, { isForced: true }));
  const isSelecting = useSelectionStore(({ isActive }) => isActive);
  return (
    <CollectionScreen
      type="trash"
      title="Trash"
      subtitle={`Deleted forever after ${TRASH_RETENTION_DAYS} days`}
      scan={scan}
      actionSet={TRASH_ACTIONS}
      bulkControl={
        <Button
          label="Empty trash"
          icon={Trash2}
          variant="neutral"
          isDisabled={isSelecting}
          onPress={() => emptyTrash(services)}
        />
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

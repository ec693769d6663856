import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';

import { IconButton } from '@/components/primitives/IconButton';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import type { FileListing } from '@/hooks/files/useFileListing';
import { useSelection } from '@/hooks/files/useSelection';
import { endSelection, startSelection } from '@/store/selectionStore';
import { formatByteSize } from '@/utils/format';

interface SelectionHeaderProps {
  listing: FileListing;
  scopeName: string;
}

export function SelectionHeader({ listing, scopeName }: SelectionHeaderProps) {
  const { entryCount, sizeBytes, areAllSelected, selectAll } = useSelection(listing);
  return (
    <ScreenHeader
      title={`${entryCount.toLocaleString()} selected`}
      subtitle={entryCount > 0 ? `${formatByteSize(sizeBytes)} · ${scopeName}` : scopeName}
      closeLabel="Cancel selection"
      onClose={endSelection}
      actions={
        areAllSelected ? (
          <IconButton icon={ListX} label="Deselect all" onPress={startSelection} />
        ) : (
          <IconButton
            icon={ListChecks}
            label="Select all"
            isDisabled={!listing.areTotalsExact}
            onPress={selectAll}
          />
        )
      }
    />
  );
}

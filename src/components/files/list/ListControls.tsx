import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';

import { IconButton } from '@/components/primitives/IconButton';
import { useListLayout } from '@/hooks/files/useListLayout';
import { showOverlay } from '@/store/overlayStore';
import type { FileScope } from '@/types/files';

import { SortSheet } from './SortSheet';

interface ListControlsProps {
  /** Omits the layout toggle, which leaves more room for the title. The sort sheet has every layout. */
  isCompact?: boolean;
  scopeType?: FileScope['type'];
}

/** The sort and layout buttons of a header. */
export function ListControls({ isCompact = false, scopeType = 'directory' }: ListControlsProps) {
  const [layout, setLayout] = useListLayout(scopeType);
  const otherLayout = layout === 'list' ? 'grid' : 'list';
  const showSortSheet = () =>
    showOverlay((close) => <SortSheet scopeType={scopeType} onClose={() => close(null)} />);

  return (
    <>
      <IconButton icon={ArrowDownUp} label="Sort" onPress={showSortSheet} />
      {!isCompact && (
        <IconButton
          icon={otherLayout === 'list' ? List : LayoutGrid}
          label={`Show as ${otherLayout}`}
          onPress={() => setLayout(otherLayout)}
        />
      )}
    </>
  );
}

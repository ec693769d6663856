import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';

import { IconButton } from '@/components/primitives/IconButton';
import { useSetting } from '@/hooks/useSetting';
import { showOverlay } from '@/store/overlayStore';

import { SortSheet } from './SortSheet';

interface ListControlsProps {
  /** Moves the layout toggle into the sort sheet, which leaves more room for the title. */
  isCompact?: boolean;
}

/** The sort and layout buttons of a header. Every file list shares both settings. */
export function ListControls({ isCompact = false }: ListControlsProps) {
  const [layout, setLayout] = useSetting('layout');
  const otherLayout = layout === 'grid' ? 'list' : 'grid';
  const showSortSheet = () =>
    showOverlay((close) => <SortSheet hasLayoutControl={isCompact} onClose={() => close(null)} />);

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

import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';

import { IconButton } from '@/components/primitives/IconButton';
import { useSetting } from '@/hooks/useSetting';

import { pickSort } from './pickSort';

/** The sort and layout buttons of a header. Every file list shares both settings. */
export function ListControls() {
  const [sort, setSort] = useSetting('sort');
  const [layout, setLayout] = useSetting('layout');
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  async function changeSort() {
    const newSort = await pickSort(sort);
    if (newSort) await setSort(newSort);
  }

  return (
    <>
      <IconButton icon={ArrowDownUp} label="Sort" onPress={changeSort} />
      <IconButton
        icon={otherLayout === 'list' ? List : LayoutGrid}
        label={`Show as ${otherLayout}`}
        onPress={() => setLayout(otherLayout)}
      />
    </>
  );
}

import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowDownZA from 'lucide-react-native/icons/arrow-down-z-a';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';

import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { Sheet } from '@/components/primitives/Sheet';
import { SheetRow } from '@/components/primitives/SheetRow';
import { useListLayout } from '@/hooks/files/useListLayout';
import { useSetting } from '@/hooks/useSetting';
import type { FileScope } from '@/types/files';

const SORT_OPTIONS = [
  { label: 'Newest first', icon: CalendarArrowDown, value: { field: 'date', isDescending: true } },
  { label: 'Oldest first', icon: CalendarArrowUp, value: { field: 'date', isDescending: false } },
  { label: 'Name, A to Z', icon: ArrowDownAZ, value: { field: 'name', isDescending: false } },
  { label: 'Name, Z to A', icon: ArrowDownZA, value: { field: 'name', isDescending: true } },
  {
    label: 'Largest first',
    icon: ArrowDownWideNarrow,
    value: { field: 'size', isDescending: true },
  },
  {
    label: 'Smallest first',
    icon: ArrowDownNarrowWide,
    value: { field: 'size', isDescending: false },
  },
] as const;

const LAYOUT_OPTIONS = [
  { label: 'Grid', value: 'grid' },
  { label: 'Large grid', value: 'largeGrid' },
  { label: 'List', value: 'list' },
] as const;

interface SortSheetProps {
  scopeType: FileScope['type'];
  onClose: () => void;
}

export function SortSheet({ scopeType, onClose }: SortSheetProps) {
  const [sort, setSort] = useSetting('sort');
  const [layout, setLayout] = useListLayout(scopeType);
  const footer = (
    <SegmentedControl
      isFullWidth
      label="Layout"
      options={LAYOUT_OPTIONS}
      value={layout}
      onChange={(value) => {
        onClose();
        return setLayout(value);
      }}
    />
  );
  return (
    <Sheet title="Sort by" footer={footer} onClose={onClose}>
      {SORT_OPTIONS.map(({ label, icon, value }) => (
        <SheetRow
          key={label}
          label={label}
          icon={icon}
          isSelected={value.field === sort.field && value.isDescending === sort.isDescending}
          onPress={() => setSort(value).then(onClose)}
        />
      ))}
    </Sheet>
  );
}

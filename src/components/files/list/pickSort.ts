import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowDownZA from 'lucide-react-native/icons/arrow-down-z-a';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';

import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import type { FileSort } from '@/types/files';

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

export function pickSort({ field, isDescending }: FileSort): Promise<FileSort | null> {
  const currentOption = SORT_OPTIONS.find(
    ({ value }) => value.field === field && value.isDescending === isDescending,
  );
  return showOptionSheet<FileSort>({
    title: 'Sort by',
    options: SORT_OPTIONS,
    selectedValue: currentOption?.value,
  });
}

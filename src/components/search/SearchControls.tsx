import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/primitives/Chip';
import { FILE_KIND_OPTIONS } from '@/constants/fileKinds';
import { SPACING } from '@/constants/layout';
import type { SearchFilter } from '@/types/files';

import { SearchField } from './SearchField';

const FILTER_OPTIONS: { label: string; value: SearchFilter }[] = [
  { label: 'All', value: 'all' },
  ...FILE_KIND_OPTIONS,
  { label: 'Needs attention', value: 'needsAttention' },
];

interface SearchControlsProps {
  text: string;
  filter: SearchFilter;
  onChangeText: (text: string) => void;
  onChangeFilter: (filter: SearchFilter) => void;
}

export function SearchControls({
  text,
  filter,
  onChangeText,
  onChangeFilter,
}: SearchControlsProps) {
  const scrollRef = useRef<ScrollView>(null);

  function selectFilter(value: SearchFilter) {
    onChangeFilter(value);
    // The edge of the screen cuts off the last chip.
    if (value === FILTER_OPTIONS.at(-1)?.value) scrollRef.current?.scrollToEnd();
  }

  return (
    <View>
      <View style={styles.field}>
        <SearchField label="Search files" text={text} onChangeText={onChangeText} />
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label="Filter"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {FILTER_OPTIONS.map(({ label, value }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={value === filter ? Check : undefined}
            isSelected={value === filter}
            onPress={() => selectFilter(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
  // The vertical padding holds the touch targets of the chips, which the scroll view would clip.
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});

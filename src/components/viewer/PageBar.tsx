import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Slider } from '@/components/primitives/Slider';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';

import type { Paging } from './pagingActions';

export function formatPageLabel(pageIndex: number, pageCount: number): string {
  return `Page ${(pageIndex + 1).toLocaleString()} of ${pageCount.toLocaleString()}`;
}

export function PageBar({ index, itemCount, onMoveToIndex }: Paging) {
  const [dragIndex, setDragIndex] = useState<number | null>(null);
  const formatIndex = (pageIndex: number) => formatPageLabel(pageIndex, itemCount);

  function commitIndex(pageIndex: number) {
    setDragIndex(null);
    onMoveToIndex(pageIndex);
  }

  return (
    <View style={styles.bar}>
      <Text variant="label" aria-live="polite" style={styles.label}>
        {formatIndex(dragIndex ?? index)}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={index === 0}
        onPress={() => onMoveToIndex(index - 1)}
      />
      <View style={styles.slider}>
        <Slider
          label="Page"
          value={index}
          min={0}
          max={itemCount - 1}
          step={1}
          formatValue={formatIndex}
          onDrag={setDragIndex}
          onChange={commitIndex}
        />
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={index === itemCount - 1}
        onPress={() => onMoveToIndex(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.xxs,
  },
  // Its width must not follow its text, or the slider would move during a drag.
  label: { flex: 1 },
  slider: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});

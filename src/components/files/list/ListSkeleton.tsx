import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/primitives/Skeleton';
import { SIZES, SPACING } from '@/constants/layout';
import type { ListLayout } from '@/hooks/files/useListLayout';

import { CELL_MARGIN } from './listItems';

const CELL_COUNT = 9;
const CELL_WIDTHS = { grid: '33.33%', largeGrid: '50%', list: '100%' } as const;

export function ListSkeleton({ layout }: { layout: ListLayout }) {
  const isGrid = layout !== 'list';
  return (
    <View accessible role="progressbar" aria-label="Loading files" style={styles.cells}>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width: CELL_WIDTHS[layout] }]}>
          <Skeleton style={isGrid ? styles.tile : styles.row} />
          {isGrid && <Skeleton width="70%" height={SPACING.md} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, paddingTop: SPACING.sm },
  cell: { gap: SPACING.sm, paddingHorizontal: CELL_MARGIN },
  tile: { aspectRatio: 1 },
  row: { height: SIZES.rowThumbnail },
});

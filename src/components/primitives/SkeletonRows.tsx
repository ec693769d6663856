import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';

import { Skeleton } from './Skeleton';

const ROW_COUNT = 5;

/** Fills a screen whose list is loading. Screen readers announce `label`. */
export function SkeletonRows({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={SIZES.row} borderRadius={RADII.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });

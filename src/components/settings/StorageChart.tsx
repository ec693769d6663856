import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Text } from '@/components/primitives/Text';
import { FILE_KIND_OPTIONS } from '@/constants/fileKinds';
import { ROW_PADDING, SPACING } from '@/constants/layout';
import type { FileKind, FileTotals } from '@/types/files';
import { formatByteSize, formatCount } from '@/utils/format';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

interface StorageChartProps {
  totals: Record<FileKind, Pick<FileTotals, 'fileCount' | 'sizeBytes'>>;
}

/** One bar for each kind, as its share of the bytes of all files. */
export function StorageChart({ totals }: StorageChartProps) {
  const bars = FILE_KIND_OPTIONS.map(({ label, value }) => ({ label, ...totals[value] }));
  const totalBytes = sumSizeBytes(bars);
  const totalCount = bars.reduce((sum, { fileCount }) => sum + fileCount, 0);
  return (
    <View style={styles.chart}>
      <View accessible>
        <Text variant="title">{formatByteSize(totalBytes)}</Text>
        <Text variant="caption" tone="muted">
          {formatCount(totalCount, 'file')} in all locations
        </Text>
      </View>
      {bars.map(({ label, fileCount, sizeBytes }) => (
        <View key={label} style={styles.bar}>
          <View accessible style={styles.legend}>
            <Text variant="label">{label}</Text>
            <Text variant="caption" tone="muted">
              {formatCount(fileCount, 'file')} · {formatByteSize(sizeBytes)}
            </Text>
          </View>
          <ProgressBar label={label} value={sizeBytes} max={totalBytes} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md, padding: ROW_PADDING.horizontal, paddingBottom: SPACING.lg },
  bar: { gap: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { Text } from '@/components/primitives/Text';
import { TYPOGRAPHY } from '@/constants/typography';
import type { FileTotals } from '@/types/files';
import { formatByteSize, formatCount } from '@/utils/format';

export function SummaryCard({ totals }: { totals: FileTotals }) {
  const { fileCount, encryptedCount, sizeBytes } = totals;
  const otherCount = fileCount - encryptedCount;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <Text variant="rowTitle" style={styles.countLine}>
          <Text variant="title">{encryptedCount.toLocaleString()}</Text>
          {encryptedCount === 1 ? ' encrypted file' : ' encrypted files'}
        </Text>
        <Text variant="caption" tone="muted">
          {formatByteSize(sizeBytes)}
          {otherCount > 0 && ` · ${formatCount(otherCount, 'other file')}`}
        </Text>
      </View>
      <IconTile icon={LockKeyhole} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  countLine: { lineHeight: TYPOGRAPHY.title.lineHeight },
});

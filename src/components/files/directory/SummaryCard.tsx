import { StyleSheet, View } from 'react-native';

import { openBackupScreenAndStart } from '@/components/backup/startBackup';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupTotals } from '@/hooks/backup/useBackupStatus';
import type { BackupTotals } from '@/types/backup';
import type { FileTotals, StorageLocation } from '@/types/files';
import { formatByteSize, formatCount } from '@/utils/format';

function describeTotals(totals: FileTotals, backupTotals: BackupTotals): string {
  const otherCount = totals.fileCount - totals.encryptedCount;
  const { fileCount, pendingCount } = backupTotals;
  const parts = [formatByteSize(totals.sizeBytes)];
  if (otherCount > 0) parts.push(formatCount(otherCount, 'other file'));
  if (pendingCount > 0 && pendingCount === fileCount) parts.push('no\u00a0backup');
  else if (pendingCount > 0) parts.push(`${pendingCount.toLocaleString()} not backed up yet`);
  else if (fileCount === totals.fileCount) parts.push('all backed up');
  else if (fileCount > 0) parts.push('encrypted files backed up');
  return parts.join(' · ');
}

/** Summarizes `location`, whose root has `totals`. */
export function SummaryCard({
  location,
  totals,
}: {
  location: StorageLocation;
  totals: FileTotals;
}) {
  const services = useServices();
  const backupTotals = useBackupTotals(location);
  const { encryptedCount } = totals;
  const { fileCount, pendingCount } = backupTotals;
  return (
    <Card>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <Text variant="rowTitle" style={styles.countLine}>
            <Text variant="title">{encryptedCount.toLocaleString()}</Text>
            {` encrypted\u00a0${encryptedCount === 1 ? 'file' : 'files'}`}
          </Text>
          <Text variant="caption" tone="muted">
            {describeTotals(totals, backupTotals)}
          </Text>
        </View>
        <Button
          isCompact
          variant="tonal"
          label="Back up"
          onPress={() => openBackupScreenAndStart(services)}
        />
      </View>
      <ProgressBar label="Files backed up" value={fileCount - pendingCount} max={fileCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  countLine: { lineHeight: TYPOGRAPHY.title.lineHeight },
});

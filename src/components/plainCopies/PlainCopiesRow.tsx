import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SPACING } from '@/constants/layout';
import { usePlainCopyQuery } from '@/hooks/plainCopies/usePlainCopyQuery';
import { listPlainCopyIds } from '@/services/fileCryptography/plainCopies';
import { formatCount } from '@/utils/format';

/** Leads from the root of the private location to the plain copies. */
export function PlainCopiesRow() {
  const copyCount = usePlainCopyQuery(['ids'], listPlainCopyIds).data?.length ?? 0;
  const hasCopies = copyCount > 0;
  return (
    <RowGroup style={styles.card}>
      <ListRow
        icon={LockOpen}
        iconTone={hasCopies ? 'warning' : 'muted'}
        title="Plain copies"
        subtitle={
          hasCopies ? formatCount(copyCount, 'decrypted file') : 'Files you decrypt appear here'
        }
        onPress={() => router.navigate('/plain-copies')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });

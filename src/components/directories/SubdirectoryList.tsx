import Folder from 'lucide-react-native/icons/folder';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { DirectorySummary } from '@/types/files';
import { formatCount } from '@/utils/format';

interface SubdirectoryListProps {
  directories: DirectorySummary[];
  onOpen: (directoryId: string) => void;
}

export function SubdirectoryList({ directories, onOpen }: SubdirectoryListProps) {
  return (
    <FlatList
      data={directories}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, fileCount } }) => (
        <Card isPadded={false} style={styles.row}>
          <ListRow
            icon={Folder}
            title={name}
            subtitle={formatCount(fileCount, 'file')}
            numberOfLines={1}
            onPress={() => onOpen(id)}
          />
        </Card>
      )}
      ListEmptyComponent={
        <Text tone="muted" align="center" style={styles.emptyText}>
          No other folders here.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  emptyText: { paddingVertical: SPACING.xxl },
});

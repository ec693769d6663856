import Folder from 'lucide-react-native/icons/folder';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { DirectorySummary } from '@/types/files';
import { formatCount } from '@/utils/format';
import { isPathWithin } from '@/utils/paths';

interface SubdirectoryListProps {
  directories: DirectorySummary[];
  excludedPaths: string[];
  isSearchResult?: boolean;
  onOpen: (directoryId: string) => void;
}

export function SubdirectoryList({
  directories,
  excludedPaths,
  isSearchResult,
  onOpen,
}: SubdirectoryListProps) {
  const isListed = ({ path }: DirectorySummary) =>
    !excludedPaths.some((excludedPath) => isPathWithin(path, excludedPath));
  return (
    <FlatList
      data={directories.filter(isListed)}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, parentName, fileCount } }) => (
        <Card isPadded={false} style={styles.row}>
          <ListRow
            icon={Folder}
            title={name}
            subtitle={isSearchResult ? `In ${parentName}` : formatCount(fileCount, 'file')}
            numberOfLines={1}
            onPress={() => onOpen(id)}
          />
        </Card>
      )}
      ListEmptyComponent={
        <Text tone="muted" align="center" style={styles.emptyText}>
          {isSearchResult ? 'No folder has this name.' : 'No other folders here.'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  emptyText: { paddingVertical: SPACING.xxl },
});

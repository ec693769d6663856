import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/primitives/EmptyState';
import { ErrorState } from '@/components/primitives/ErrorState';
import { Notice } from '@/components/primitives/Notice';
import { SkeletonRows } from '@/components/primitives/SkeletonRows';
import { ROW_PADDING, SPACING } from '@/constants/layout';
import { useIsHidden } from '@/contexts/HiddenContext';
import { useGroupFiles } from '@/hooks/health/useHealthQueries';
import type { GroupTotals, HealthGroup } from '@/types/health';

import { describeGroup, GROUP_DESCRIPTIONS } from './groupDescriptions';
import { HealthFileRow } from './HealthFileRow';

export function GroupFileList({ group, totals }: { group: HealthGroup; totals?: GroupTotals }) {
  const { data: files, error, fetchNextPage, hasNextPage, refetch } = useGroupFiles(group);
  const { emptyTitle, emptyMessage } = GROUP_DESCRIPTIONS[group];
  // A hidden list can measure its rows as empty, and would then load every page.
  const isHidden = useIsHidden();

  if (error) return <ErrorState title="Could not read the files" error={error} onRetry={refetch} />;
  if (!files) return <SkeletonRows label="Loading files" />;
  if (files.length === 0) {
    return (
      <EmptyState icon={BadgeCheck} tone="success" title={emptyTitle} message={emptyMessage} />
    );
  }

  return (
    <FlatList
      data={files}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HealthFileRow file={item} group={group} />}
      onEndReached={() => hasNextPage && !isHidden && fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        totals && <Notice message={describeGroup(totals)} style={styles.notice} />
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // Rows have their own padding, which replaces that of the screen.
  list: { marginHorizontal: -ROW_PADDING.horizontal },
  notice: { marginHorizontal: ROW_PADDING.horizontal, marginBottom: SPACING.sm },
});

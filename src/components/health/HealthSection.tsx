import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { Text } from '@/components/primitives/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import { useHealthSummary } from '@/hooks/health/useHealthQueries';
import type { HealthSummary } from '@/services/health/healthSummary';
import { formatRelativeDay } from '@/utils/formatRelativeDay';

import { describeUncoveredFiles } from './describeUncoveredFiles';
import { GroupRow } from './GroupRow';
import { getCheckAction } from './startIntegrityCheck';
import { UnreadableDirectoriesRow } from './UnreadableDirectoriesRow';

function getTitle(summary: HealthSummary | undefined, timeMs: number): string {
  if (!summary) return 'Last check';
  if (summary.canResumeCheck) return 'Last check · not finished';
  const { lastCheck } = summary;
  return `Last check · ${lastCheck ? formatRelativeDay(lastCheck.finishedAt, timeMs) : 'never'}`;
}

function SummaryRows({ summary }: { summary: HealthSummary }) {
  const { groups, canResumeRotation, lastCheck } = summary;
  const unreadableCount = lastCheck?.unreadableDirectoryCount ?? 0;
  return (
    <RowGroup>
      {groups.length === 0 && (
        <ListRow
          icon={ShieldCheck}
          iconTone="muted"
          title="No files yet"
          subtitle="A check finds damaged and missing files"
        />
      )}
      {groups.map((totals) => (
        <GroupRow key={totals.group} totals={totals} canResumeRotation={canResumeRotation} />
      ))}
      {unreadableCount > 0 && <UnreadableDirectoriesRow directoryCount={unreadableCount} />}
    </RowGroup>
  );
}

interface HealthSectionProps {
  /** The number of files that a backup covers, which the screen's header shows. */
  coveredFileCount: number | undefined;
}

/** The result of the integrity check, with one row for each group that has files. */
export function HealthSection({ coveredFileCount }: HealthSectionProps) {
  const services = useServices();
  const { data: summary, error, isPending, refetch } = useHealthSummary();
  const isMaintenanceRunning = useIsMaintenanceRunning();
  const footnote =
    summary && coveredFileCount !== undefined
      ? describeUncoveredFiles(summary, coveredFileCount)
      : null;

  return (
    <View>
      <SectionHeader
        title={getTitle(summary, services.clock.getTimeMs())}
        action={summary && !isMaintenanceRunning ? getCheckAction(services, summary) : undefined}
      />
      {isPending && <Skeleton height={SIZES.row} borderRadius={RADII.card} />}
      {error ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        summary && <SummaryRows summary={summary} />
      )}
      {footnote !== null && (
        <Text variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: SPACING.sm },
});

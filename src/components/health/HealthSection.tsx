import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { RADII, SIZES } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import { useHealthSummary } from '@/hooks/health/useHealthQueries';
import type { HealthSummary } from '@/services/health/healthSummary';
import { formatRelativeDay } from '@/utils/formatRelativeDay';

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

/** The result of the integrity check, with one row for each group that has files. */
export function HealthSection() {
  const services = useServices();
  const { data: summary, error, isPending, refetch } = useHealthSummary();
  const isMaintenanceRunning = useIsMaintenanceRunning();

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
    </View>
  );
}

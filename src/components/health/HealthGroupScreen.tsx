import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';

import { MaintenanceCard } from '@/components/backup/MaintenanceCard';
import { Button, type ButtonProps } from '@/components/primitives/Button';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import { useGroupFiles, useHealthSummary } from '@/hooks/health/useHealthQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { HealthSummary } from '@/services/health/healthSummary';
import type { Services } from '@/services/Services';
import { HEALTH_GROUPS, type GroupTotals } from '@/types/health';
import { formatCount } from '@/utils/format';

import { GROUP_DESCRIPTIONS, isRepairableGroup } from './groupDescriptions';
import { GroupFileList } from './GroupFileList';
import { confirmDismissal, startRepair } from './repairActions';
import { startRotation } from './rotationActions';
import { getCheckAction } from './startIntegrityCheck';

const PARAMS_SCHEMA = z.object({ group: z.enum(HEALTH_GROUPS).catch('intact') });

function listActions(
  services: Services,
  summary: HealthSummary,
  { group, fileCount, repairableCount }: GroupTotals,
): ButtonProps[] {
  const actions: ButtonProps[] = [];
  if (isRepairableGroup(group) && repairableCount > 0) {
    const label = `Repair ${formatCount(repairableCount, 'file')}`;
    actions.push({ label, onPress: () => startRepair(services, group) });
  }
  if (group === 'missing' && fileCount > 1) {
    const label = 'Stop listing all';
    actions.push({ label, variant: 'neutral', onPress: () => confirmDismissal(services) });
  }
  if (group === 'oldKey') {
    const label = summary.canResumeRotation ? 'Resume the move' : 'Move to my current key';
    actions.push({ label, onPress: () => startRotation(services) });
  }
  if (group === 'unchecked' || group === 'unknownSigner') {
    actions.push(getCheckAction(services, summary));
  }
  return actions;
}

/** Names the files of one group and offers what resolves it. */
export function HealthGroupScreen() {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { group } = PARAMS_SCHEMA.parse(useLocalSearchParams());
  const isMaintenanceRunning = useIsMaintenanceRunning();
  const { data: summary } = useHealthSummary();
  const { isError } = useGroupFiles(group);
  const totals = summary?.groups.find((row) => row.group === group);
  const actions = summary && totals && !isError ? listActions(services, summary, totals) : [];
  const buttons = actions.map((action) => <Button key={action.label} {...action} />);

  return (
    <Screen
      header={
        <ScreenHeader
          title={GROUP_DESCRIPTIONS[group].title}
          subtitle={totals && formatCount(totals.fileCount, 'file')}
          onBack={closeScreen}
        />
      }
      footer={isMaintenanceRunning ? <MaintenanceCard /> : buttons.length > 0 && buttons}
    >
      <GroupFileList group={group} totals={totals} />
    </Screen>
  );
}

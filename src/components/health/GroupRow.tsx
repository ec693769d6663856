import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { ROW_PADDING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';
import type { GroupTotals } from '@/types/health';

import {
  describeCount,
  describeNextStep,
  GROUP_DESCRIPTIONS,
  isRepairableGroup,
} from './groupDescriptions';
import { openHealthGroup } from './openHealthGroup';
import { startRepair } from './repairActions';

interface GroupRowProps {
  totals: GroupTotals;
  canResumeRotation: boolean;
}

export function GroupRow({ totals, canResumeRotation }: GroupRowProps) {
  const services = useServices();
  const isMaintenanceRunning = useIsMaintenanceRunning();
  const { group, repairableCount } = totals;
  const { icon, tone } = GROUP_DESCRIPTIONS[group];
  const isInterrupted = group === 'oldKey' && canResumeRotation && !isMaintenanceRunning;

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          icon={icon}
          iconTone={tone}
          title={describeCount(totals)}
          subtitle={
            isInterrupted ? 'Resume the move to your current key' : describeNextStep(totals)
          }
          hasChevron={repairableCount === 0}
          onPress={() => openHealthGroup(group)}
        />
      </View>
      {isRepairableGroup(group) && repairableCount > 0 && (
        <View style={styles.button}>
          <Button
            isCompact
            variant="tonal"
            label="Repair"
            accessibilityLabel={`Repair ${group} files`}
            isDisabled={isMaintenanceRunning}
            onPress={() => startRepair(services, group)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  button: { marginRight: ROW_PADDING.horizontal },
});

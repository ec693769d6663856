import { listGroupFiles } from '@/database/health/healthGroups';
import { getHealthSummary, listFormerSubkeyIds } from '@/services/health/healthSummary';
import type { Services } from '@/services/Services';
import type { HealthEntry, HealthGroup } from '@/types/health';

export async function listGroup(services: Services, group: HealthGroup): Promise<HealthEntry[]> {
  const filter = { group, formerSubkeyIds: await listFormerSubkeyIds(services) };
  return listGroupFiles(services.database, filter, { limit: 100 });
}

/** Maps each group that has files to their names. */
export async function getGroupNames(services: Services): Promise<Record<string, string[]>> {
  const namesByGroup: Record<string, string[]> = {};
  for (const { group } of (await getHealthSummary(services)).groups) {
    namesByGroup[group] = (await listGroup(services, group)).map(({ name }) => name);
  }
  return namesByGroup;
}

/** Calls `callback` once, when a task has processed `completedCount` files. */
export function onTaskProgress(
  { maintenanceRunner }: Services,
  completedCount: number,
  callback: () => unknown,
): void {
  const unsubscribe = maintenanceRunner.state.subscribe(({ task }) => {
    if (!task?.totalCount || task.completedCount !== completedCount) return;
    unsubscribe();
    callback();
  });
}

export function stopTaskAfter(services: Services, completedCount: number): void {
  onTaskProgress(services, completedCount, () => services.maintenanceRunner.stopTask());
}

import type { LabeledAction } from '@/components/primitives/types';
import { getHealthSummary, type HealthSummary } from '@/services/health/healthSummary';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import { formatList } from '@/utils/format';

import { describeCount, isRepairableGroup } from './groupDescriptions';

/** Starts or resumes the check. It outlives the screen, so a toast tells the result. */
export async function startIntegrityCheck(services: Services): Promise<void> {
  await runIntegrityCheck(services);
  const { groups } = await getHealthSummary(services);
  const problems = groups.filter(({ group }) => isRepairableGroup(group)).map(describeCount);
  showToast(
    problems.length > 0
      ? { message: `Check finished: ${formatList(problems)}`, tone: 'warning' }
      : { message: 'Check finished', tone: 'success' },
  );
}

export function getCheckAction(
  services: Services,
  { canResumeCheck }: HealthSummary,
): LabeledAction {
  const label = canResumeCheck ? 'Resume check' : 'Check now';
  return { label, onPress: () => startIntegrityCheck(services) };
}

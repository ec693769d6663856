import { router } from 'expo-router';

import type { HealthGroup } from '@/types/health';

export function openHealthGroup(group: HealthGroup): void {
  router.navigate({ pathname: '/health/[group]', params: { group } });
}

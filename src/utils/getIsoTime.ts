import type { Clock } from '@/types/adapters';

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

import { TRASH_RETENTION_DAYS } from '@/constants/trash';

import type { ClockHistory } from './clockHistory';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the latest deletion time that has expired. Dates that the clock skipped do not count. */
export function getExpiryCutoffMs({ timeMs, jumps }: ClockHistory): number {
  let cutoffMs = timeMs - TRASH_RETENTION_DAYS * DAY_MS;
  for (const { startMs, endMs } of jumps) {
    if (endMs > cutoffMs) cutoffMs -= endMs - startMs;
  }
  return cutoffMs;
}

/** A day that has begun counts, so the result is 0 only for an expired item. */
export function countDaysLeft(
  trashedAt: string,
  { timeMs, jumps }: Pick<ClockHistory, 'timeMs' | 'jumps'>,
): number {
  const trashedAtMs = Date.parse(trashedAt);
  let elapsedMs = timeMs - trashedAtMs;
  for (const { startMs, endMs } of jumps) {
    if (endMs > trashedAtMs) elapsedMs -= endMs - Math.max(startMs, trashedAtMs);
  }
  return Math.max(0, TRASH_RETENTION_DAYS - Math.floor(Math.max(0, elapsedMs) / DAY_MS));
}

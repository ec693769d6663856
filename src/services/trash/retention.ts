import { TRASH_RETENTION_DAYS } from '@/constants/trash';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the latest deletion time, in ISO 8601, that has expired at `timeMs`. */
export function getExpiryCutoff(timeMs: number): string {
  return new Date(timeMs - TRASH_RETENTION_DAYS * DAY_MS).toISOString();
}

/** A day that has begun counts, so the result is 0 only for an expired item. */
export function countDaysLeft(trashedAt: string, timeMs: number): number {
  const elapsedDays = Math.floor(Math.max(0, timeMs - Date.parse(trashedAt)) / DAY_MS);
  return Math.max(0, TRASH_RETENTION_DAYS - elapsedDays);
}

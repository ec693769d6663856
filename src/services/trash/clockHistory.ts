import { z } from 'zod/v3';

import { parseJson } from '@/utils/json';

import type { Services } from '../Services';

const STORAGE_KEY = 'clockHistory';
const HOUR_MS = 60 * 60 * 1000;
/** Smaller differences between the date and the uptime are drift. */
const MIN_JUMP_MS = HOUR_MS;
/** No uptime covers the time before a reboot. The date is trusted for this much of it. */
const MAX_UNMEASURED_MS = 72 * HOUR_MS;

const clockHistorySchema = z.object({
  timeMs: z.number(),
  bootCount: z.number(),
  uptimeMs: z.number(),
  /** The ranges of dates that the clock skipped, latest first. They end by `timeMs` and do not overlap. */
  jumps: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
});

/** A reading of the date and the uptime, and the jumps of the date that led to it. */
export type ClockHistory = z.infer<typeof clockHistorySchema>;

type Dependencies = Pick<Services, 'clock' | 'preferenceStore'>;

/** Compares the date and the uptime with the saved ones, to tell a changed date from elapsed time. */
export async function readClockHistory({
  clock,
  preferenceStore,
}: Dependencies): Promise<ClockHistory> {
  const storedValue = parseJson((await preferenceStore.getItem(STORAGE_KEY)) ?? '');
  const previous = clockHistorySchema.safeParse(storedValue).data;
  const { bootCount, uptimeMs } = await clock.getUptime();
  const timeMs = clock.getTimeMs();
  if (!previous) return { timeMs, bootCount, uptimeMs, jumps: [] };

  const elapsedMs =
    bootCount === previous.bootCount && uptimeMs >= previous.uptimeMs
      ? uptimeMs - previous.uptimeMs
      : uptimeMs + MAX_UNMEASURED_MS;
  const jumps = [{ startMs: previous.timeMs + elapsedMs, endMs: timeMs }, ...previous.jumps]
    // A clock that was set back passes through the later dates after all.
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, timeMs) }))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_JUMP_MS);
  return { timeMs, bootCount, uptimeMs, jumps };
}

/** Saves `history` without the jumps that ended before `cutoffMs`. */
export function saveClockHistory(
  { preferenceStore }: Dependencies,
  history: ClockHistory,
  cutoffMs: number,
): Promise<void> {
  const jumps = history.jumps.filter(({ endMs }) => endMs >= cutoffMs);
  return preferenceStore.setItem(STORAGE_KEY, JSON.stringify({ ...history, jumps }));
}

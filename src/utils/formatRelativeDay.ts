import { formatDate } from './format';

/** Returns "today", "yesterday" or the date. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeDay(timestamp: string, currentTimeMs: number): string {
  const date = formatDate(timestamp);
  if (date === formatDate(currentTimeMs)) return 'today';
  const previousDay = new Date(currentTimeMs);
  previousDay.setDate(previousDay.getDate() - 1);
  return date === formatDate(previousDay) ? 'yesterday' : date;
}

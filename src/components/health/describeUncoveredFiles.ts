import type { HealthSummary } from '@/services/health/healthSummary';
import { formatCount, formatList } from '@/utils/format';

/** Names the files that the groups count and a backup does not cover. Returns null without any. */
export function describeUncoveredFiles(
  { storedFileCount, trashedFileCount }: HealthSummary,
  coveredFileCount: number,
): string | null {
  const otherCount = storedFileCount - trashedFileCount - coveredFileCount;
  const parts: string[] = [];
  if (trashedFileCount > 0) parts.push(`${formatCount(trashedFileCount, 'file')} in Trash`);
  if (otherCount > 0) parts.push(`${formatCount(otherCount, 'file')} that backups leave out`);
  return parts.length > 0 ? `The check also counts ${formatList(parts)}.` : null;
}

import type { ChangeOutcome } from '@/services/fileCryptography/reencryptFile';
import { formatCount } from '@/utils/format';

/** Returns, for example, "2 files signed, 1 file already signed, 1 file skipped". */
export function describeOutcomes(outcomes: ChangeOutcome[], pastParticiple: string): string {
  const phrases: Record<ChangeOutcome, string> = {
    changed: pastParticiple,
    unchanged: `already ${pastParticiple}`,
    declined: 'skipped',
  };
  return Object.entries(phrases)
    .flatMap(([outcome, phrase]) => {
      const fileCount = outcomes.filter((candidate) => candidate === outcome).length;
      return fileCount > 0 ? [`${formatCount(fileCount, 'file')} ${phrase}`] : [];
    })
    .join(', ');
}

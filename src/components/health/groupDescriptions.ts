import type { LucideIcon } from 'lucide-react-native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { GroupTotals, HealthGroup, RepairableGroup } from '@/types/health';
import { formatCount } from '@/utils/format';

type SingularAndPlural = [singular: string, plural: string];

interface GroupDescription {
  icon: LucideIcon;
  tone: 'success' | 'warning' | 'error' | 'muted';
  title: string;
  /** Follows the count in the group's row. */
  countSuffixes: SingularAndPlural;
  /** For a repairable group, they apply when the backup holds none of its files. */
  subtitles: SingularAndPlural;
  /** Shown above the list of files. */
  explanations: SingularAndPlural;
  /** They replace `explanations` when the backup holds any of the group's files. */
  repairExplanations?: SingularAndPlural;
  emptyTitle: string;
  emptyMessage?: string;
}

export const GROUP_DESCRIPTIONS: Record<HealthGroup, GroupDescription> = {
  intact: {
    icon: BadgeCheck,
    tone: 'success',
    title: 'Intact',
    countSuffixes: ['file is intact', 'files are intact'],
    subtitles: ['It opens with your key', 'They open with your key'],
    explanations: [
      'When it was checked, this file opened and had not been changed.',
      'When they were checked, these files opened and had not been changed.',
    ],
    emptyTitle: 'No file has passed a check yet',
  },
  oldKey: {
    icon: KeyRound,
    tone: 'warning',
    title: 'Old key',
    countSuffixes: ['file uses your old key', 'files use your old key'],
    subtitles: ['Move it to your current key', 'Move them to your current key'],
    explanations: [
      'The file is encrypted for your current key, and replaced only once that copy opens. Recipients and dates stay the same.',
      'Each file is encrypted for your current key, and replaced only once that copy opens. Recipients and dates stay the same.',
    ],
    emptyTitle: 'No file uses your old key',
    emptyMessage:
      'Keep it in OpenKeychain for files inside ZIPs, earlier backups and copies that you sent.',
  },
  damaged: {
    icon: TriangleAlert,
    tone: 'error',
    title: 'Damaged',
    countSuffixes: ['file is damaged', 'files are damaged'],
    subtitles: ['No good copy is backed up', 'No good copies are backed up'],
    explanations: [
      'No good copy is backed up, so this file cannot be repaired. If you have it elsewhere, add it with Copy in.',
      'No good copies are backed up, so these files cannot be repaired. If you have them elsewhere, add them with Copy in.',
    ],
    repairExplanations: [
      'Repair brings back the good copy from your backup. A changed version that still opens is kept beside it.',
      'Repair brings back each good copy from your backup. A changed version that still opens is kept beside it.',
    ],
    emptyTitle: 'No damaged files',
  },
  missing: {
    icon: FileX,
    tone: 'error',
    title: 'Missing',
    countSuffixes: ['file is missing', 'files are missing'],
    subtitles: ['No copy is backed up', 'No copies are backed up'],
    explanations: [
      'Something outside Sealfolio removed this file, and no copy is backed up. If you have it elsewhere, add it with Copy in.',
      'Something outside Sealfolio removed these files, and no copies are backed up. If you have them elsewhere, add them with Copy in.',
    ],
    repairExplanations: [
      'Something outside Sealfolio removed this file. Repair puts it back from your backup.',
      'Something outside Sealfolio removed these files. Repair puts back those that your backup has.',
    ],
    emptyTitle: 'No missing files',
  },
  unknownSigner: {
    icon: CircleQuestionMark,
    tone: 'warning',
    title: 'Unknown signer',
    countSuffixes: ['file has an unknown signer', 'files have an unknown signer'],
    subtitles: ['Add the signer’s key to check it', 'Add the signers’ keys to check them'],
    explanations: [
      'This file opens, but OpenKeychain does not have the key that signed it. Add the sender’s public key, then check again.',
      'These files open, but OpenKeychain does not have the keys that signed them. Add each sender’s public key, then check again.',
    ],
    emptyTitle: 'No unknown signers',
  },
  signerWarning: {
    icon: BadgeAlert,
    tone: 'warning',
    title: 'Signature warning',
    countSuffixes: ['file has a signature warning', 'files have a signature warning'],
    subtitles: ['The key is expired, revoked or weak', 'The keys are expired, revoked or weak'],
    explanations: [
      'This file opens and matches its signature, but the signing key can no longer be relied on.',
      'These files open and match their signatures, but the signing keys can no longer be relied on.',
    ],
    emptyTitle: 'No signature warnings',
  },
  uncheckable: {
    icon: FileQuestionMark,
    tone: 'warning',
    title: 'Could not be checked',
    countSuffixes: ['file could not be checked', 'files could not be checked'],
    subtitles: ['Sealfolio cannot open it', 'Sealfolio cannot open them'],
    explanations: [
      'Sealfolio could not open this file, so it cannot tell whether it is intact.',
      'Sealfolio could not open these files, so it cannot tell whether they are intact.',
    ],
    emptyTitle: 'No file was left out',
  },
  unchecked: {
    icon: Clock,
    tone: 'muted',
    title: 'Not checked yet',
    countSuffixes: ['file is not checked yet', 'files are not checked yet'],
    subtitles: ['A check shows whether it still opens', 'A check shows whether they still open'],
    explanations: [
      'No check has reached this file since it was added or changed.',
      'No check has reached these files since they were added or changed.',
    ],
    emptyTitle: 'No file is waiting for a check',
  },
};

export function isRepairableGroup(group: HealthGroup): group is RepairableGroup {
  return group === 'damaged' || group === 'missing';
}

export function describeCount({ group, fileCount }: GroupTotals): string {
  return formatCount(fileCount, ...GROUP_DESCRIPTIONS[group].countSuffixes);
}

export function describeGroup({ group, fileCount, repairableCount }: GroupTotals): string {
  const { explanations, repairExplanations = explanations } = GROUP_DESCRIPTIONS[group];
  return (repairableCount > 0 ? repairExplanations : explanations)[fileCount === 1 ? 0 : 1];
}

export function describeNextStep({ group, fileCount, repairableCount }: GroupTotals): string {
  if (repairableCount === 0) return GROUP_DESCRIPTIONS[group].subtitles[fileCount === 1 ? 0 : 1];
  if (fileCount === 1) return 'Your backup has a good copy';
  return `Your backup has ${formatCount(repairableCount, 'good copy', 'good copies')}`;
}

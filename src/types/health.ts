import type { ErrorCode } from '@/constants/errorMessages';

import type { FileEntry } from './files';

/** A file is in one group, except that a file with a problem can be in `oldKey` as well. */
export const HEALTH_GROUPS = [
  'intact',
  'oldKey',
  'damaged',
  'missing',
  'unknownSigner',
  'signerWarning',
  'uncheckable',
  'unchecked',
] as const;
export type HealthGroup = (typeof HEALTH_GROUPS)[number];

export type RepairableGroup = Extract<HealthGroup, 'damaged' | 'missing'>;

export interface GroupTotals {
  group: HealthGroup;
  fileCount: number;
  /** The files whose recorded version the backup holds and the phone does not. */
  repairableCount: number;
}

export interface HealthEntry extends FileEntry {
  /** Why the check failed or, in `oldKey`, why the rotation did. */
  errorCode: ErrorCode | null;
  isRepairable: boolean;
}

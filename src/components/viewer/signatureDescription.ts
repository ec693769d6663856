import type { LucideIcon } from 'lucide-react-native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import PenLine from 'lucide-react-native/icons/pen-line';
import PenOff from 'lucide-react-native/icons/pen-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/constants/colors';
import type { FileKeys } from '@/services/viewer/fileDetails';
import type { FileEntry } from '@/types/files';
import type { SignatureStatus } from '@/types/keys';
import { formatCount, formatList } from '@/utils/format';
import { getKeyName, getSignerName } from '@/utils/keyNames';

export interface SignatureDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** What the status means and what to do. Absent when nothing needs the user's attention. */
  message?: string;
}

export const SIGNATURE_DESCRIPTIONS: Record<SignatureStatus | 'changed', SignatureDescription> = {
  valid: { icon: BadgeCheck, tone: 'success', title: 'Valid signature' },
  none: { icon: PenOff, tone: 'muted', title: 'Unsigned' },
  unchecked: { icon: PenLine, tone: 'muted', title: 'Not checked yet' },
  invalid: {
    icon: TriangleAlert,
    tone: 'error',
    title: 'Invalid signature',
    message:
      'The content is not what was signed, so do not rely on it. Restore it from a backup or ask for a new copy.',
  },
  changed: {
    icon: TriangleAlert,
    tone: 'error',
    title: 'Changed after it was saved',
    message:
      'Something outside Sealfolio changed or replaced this file. Accept this version only if you expected that.',
  },
  unknownKey: {
    icon: CircleQuestionMark,
    tone: 'warning',
    title: 'Unknown key',
    message:
      'OpenKeychain does not have the key that signed this, so the signature cannot be checked. Ask the sender for their public key and add it to OpenKeychain.',
  },
  expiredKey: {
    icon: BadgeAlert,
    tone: 'warning',
    title: 'Signed with an expired key',
    message:
      'The content matches the signature, but the key has expired. Ask the signer for their current public key.',
  },
  revokedKey: {
    icon: BadgeAlert,
    tone: 'warning',
    title: 'Signed with a revoked key',
    message:
      'The content matches the signature, but the key was withdrawn and someone else may have it. Confirm the file with the signer.',
  },
  weakKey: {
    icon: BadgeAlert,
    tone: 'warning',
    title: 'Signed with a weak key',
    message:
      'The content matches the signature, but a signature by this key could be forged. Confirm the file with the signer.',
  },
};

function describeSigner({ signerKeyId }: FileEntry, { signer }: FileKeys): string | null {
  return signerKeyId && `signed by ${getSignerName(signerKeyId, signer)}`;
}

function describeRecipients(
  file: FileEntry,
  { ownerKeyIds, recipients, unknownKeyIds }: FileKeys,
): string | null {
  if (!file.encrypted) return 'opens for anyone';
  const names = recipients.map(getKeyName);
  if (ownerKeyIds.length > 0) names.unshift('you');
  if (unknownKeyIds.length > 0) names.push(formatCount(unknownKeyIds.length, 'other key'));
  return names.length > 0 ? `opens for ${formatList(names)}` : null;
}

/** Returns, for example, "Signed by you · opens for you and Accountant". */
export function describeKeys(file: FileEntry, keys: FileKeys): string {
  const clauses = [describeSigner(file, keys), describeRecipients(file, keys)];
  const text = clauses.filter((clause) => clause !== null).join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

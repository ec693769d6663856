import type { LucideIcon } from 'lucide-react-native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/constants/colors';
import type { FileEntry } from '@/types/files';
import type { SignatureStatus } from '@/types/keys';
import { getDisplayName } from '@/utils/attachmentNames';

export interface FileBadge {
  label: string;
  /** Without it the badge shows `label`. */
  icon?: LucideIcon;
  tone: Tone;
}

export const NOTE_BADGE = { label: 'Note attached', icon: StickyNote, tone: 'warning' } as const;
export const FAVORITE_BADGE = { label: 'Favorite', icon: Star, tone: 'primary' } as const;

const SIGNATURE_BADGES: Record<SignatureStatus, FileBadge | null> = {
  none: null,
  unchecked: { label: 'Signed', icon: PenLine, tone: 'default' },
  valid: { label: 'Verified', icon: BadgeCheck, tone: 'success' },
  invalid: { label: 'Invalid', icon: TriangleAlert, tone: 'error' },
  unknownKey: { label: 'Unknown key', icon: CircleQuestionMark, tone: 'warning' },
  expiredKey: { label: 'Expired key', icon: BadgeAlert, tone: 'warning' },
  revokedKey: { label: 'Revoked key', icon: BadgeAlert, tone: 'warning' },
  weakKey: { label: 'Weak key', icon: BadgeAlert, tone: 'warning' },
};

function getSignatureBadge({ signed, sigStatus }: FileEntry): FileBadge | null {
  // Ciphertext from elsewhere is `unchecked` before it is known to have a signature.
  return sigStatus === 'unchecked' && !signed ? null : SIGNATURE_BADGES[sigStatus];
}

/** A saved mail has plaintext around its encrypted message. */
export function getPlaintextLabel({ encrypted }: FileEntry): string {
  return encrypted ? 'Partly encrypted' : 'Not encrypted';
}

export function getFileBadges(file: FileEntry): FileBadge[] {
  const badges: FileBadge[] = [];
  const signatureBadge = getSignatureBadge(file);
  if (file.containsPlaintext) {
    badges.push({ label: getPlaintextLabel(file), icon: LockOpen, tone: 'warning' });
  } else if (file.encrypted) {
    badges.push({ label: 'Encrypted', icon: Lock, tone: 'default' });
  }
  if (signatureBadge) badges.push(signatureBadge);
  if (file.hasNote || file.noteTargetId !== null) badges.push(NOTE_BADGE);
  if (file.kind === 'zip') badges.push({ label: 'ZIP', tone: 'default' });
  if (file.isFavorite) badges.push(FAVORITE_BADGE);
  return badges;
}

/** Returns the display name followed by the badges: `Receipt, Encrypted, Verified`. */
export function getFileAccessibleName(file: FileEntry): string {
  return [getDisplayName(file.name), ...getFileBadges(file).map(({ label }) => label)].join(', ');
}

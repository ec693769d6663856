import type { KeyRef } from '@/types/keys';

import { formatFingerprint } from './format';
import { foldCase } from './text';

export const OWNER_NAME = 'You';

const MAX_USER_ID_LENGTH = 256;
// Control characters, zero-width spaces and bidirectional overrides, which can disguise a name.
const INVISIBLE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u200b\u2028-\u202e\u2060-\u2069\ufeff]/g;
/** Matches a trailing `<address>`, or a user ID that is a bare address. */
const EMAIL_PATTERN = /<([^<>\s@]+@[^<>\s@]+)>$|^([^<>\s@]+@[^<>\s@]+)$/;

/** Returns the user ID as one line of bounded length. Whoever creates a key chooses its user ID. */
export function getDisplayUserId({ userId }: Pick<KeyRef, 'userId'>): string {
  return userId.slice(0, MAX_USER_ID_LENGTH).replace(INVISIBLE_CHARACTERS, ' ').trim();
}

export function getKeyEmail(keyRef: Pick<KeyRef, 'userId'>): string | undefined {
  const match = EMAIL_PATTERN.exec(getDisplayUserId(keyRef));
  return match?.[1] ?? match?.[2];
}

/** Returns "You" for an own key; otherwise the name, else the email address, else the key ID. */
export function getKeyName(keyRef: Pick<KeyRef, 'keyId' | 'userId' | 'isOwn'>): string {
  if (keyRef.isOwn) return OWNER_NAME;
  const name = getDisplayUserId(keyRef).replace(EMAIL_PATTERN, '').trim();
  // Another person's key that is named "You" must not read as the owner's.
  if (name && foldCase(name) !== foldCase(OWNER_NAME)) return name;
  return getKeyEmail(keyRef) ?? `Key ${formatFingerprint(keyRef.keyId)}`;
}

/** Names a signer within a sentence. `keyRef` is null if the key manager lacks the key. */
export function getSignerName(
  keyId: string,
  keyRef: Pick<KeyRef, 'isOwn' | 'keyId' | 'userId'> | null,
  ownKeyName = 'you',
): string {
  if (!keyRef) return `key ${formatFingerprint(keyId)}`;
  return keyRef.isOwn ? ownKeyName : getKeyName(keyRef);
}

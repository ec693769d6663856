import type { Recipient } from '@/services/keys/recipients';
import { getKeyName } from '@/utils/keyNames';

/** Names a recipient besides the owner, so an own key is a former one. */
export function getRecipientName({ keyRef }: Recipient): string {
  if (!keyRef) return 'Unknown key';
  return keyRef.isOwn ? 'Your old key' : getKeyName(keyRef);
}

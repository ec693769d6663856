import type { KeyRef } from '@/types/keys';

/** True if a message or its index row names any subkey of the key. */
export function isRecipient(
  { subkeyIds }: Pick<KeyRef, 'subkeyIds'>,
  { recipientKeyIds }: { recipientKeyIds: string[] },
): boolean {
  return subkeyIds.some((id) => recipientKeyIds.includes(id));
}

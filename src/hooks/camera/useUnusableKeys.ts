import { useRecipients } from '@/hooks/recipients/useRecipients';
import { useSetting } from '@/hooks/useSetting';
import type { Recipient } from '@/services/keys/recipients';

/** Returns those of `keyIds` that the key manager is known to refuse. */
export function useUnusableKeys(keyIds: string[]): Recipient[] {
  const { data: recipients = [] } = useRecipients(keyIds);
  return recipients.filter(({ usability }) => usability !== 'usable');
}

export function useIsOwnerKeyUnusable(): boolean {
  const [ownKeyId] = useSetting('ownKeyId');
  return useUnusableKeys([ownKeyId]).length > 0;
}

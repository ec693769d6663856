import { useRecipients } from '@/hooks/recipients/useRecipients';
import { formatCount, formatList } from '@/utils/format';
import { OWNER_NAME } from '@/utils/keyNames';

import { getRecipientName } from './getRecipientName';

const MAX_NAME_COUNT = 2;

/** Describes the owner and `keyIds` in one line: "Only you", "You and Accountant". */
export function useRecipientSummary(keyIds: readonly string[]) {
  const { data: recipients } = useRecipients(keyIds);
  const names =
    recipients && recipients.length <= MAX_NAME_COUNT
      ? recipients.map(getRecipientName)
      : [formatCount(keyIds.length, 'other')];
  return {
    summary: keyIds.length === 0 ? 'Only you' : formatList([OWNER_NAME, ...names]),
    hasUnusableKey: recipients?.some(({ usability }) => usability !== 'usable') ?? false,
  };
}

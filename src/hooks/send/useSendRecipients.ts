import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import { loadRecipientCandidates } from '@/services/keys/recipients';

const MAX_SUGGESTION_COUNT = 5;

export type SendRecipientsState = ReturnType<typeof useSendRecipients>;

/** Starts with nobody selected, so that nothing goes to the previous recipient by mistake. */
export function useSendRecipients() {
  const services = useServices();
  const [ownKeyId] = useSetting('ownKeyId');
  const [keyIds, setKeyIds] = useState<string[]>([]);
  // Separate from `keyIds`, so that toggling a chip neither reloads nor reorders the chips.
  const [pickedKeyIds, setPickedKeyIds] = useState<string[]>([]);

  const query = useQuery({
    queryKey: ['sendRecipients', pickedKeyIds],
    queryFn: () => loadRecipientCandidates(services, pickedKeyIds),
    placeholderData: keepPreviousData,
  });
  const candidates = (query.data ?? []).filter(({ keyId }) => keyId !== ownKeyId);
  const usableKeyIds = candidates
    .filter(({ usability }) => usability === 'usable')
    .map(({ keyId }) => keyId);
  const listedKeyIds = [...keyIds, ...usableKeyIds.slice(0, MAX_SUGGESTION_COUNT)];

  function toggleKey(keyId: string) {
    setKeyIds((currentKeyIds) =>
      currentKeyIds.includes(keyId)
        ? currentKeyIds.filter((id) => id !== keyId)
        : [...currentKeyIds, keyId],
    );
  }

  function replaceKeys(nextKeyIds: string[]) {
    setKeyIds(nextKeyIds);
    setPickedKeyIds(nextKeyIds);
  }

  return {
    keyIds,
    listedRecipients: candidates.filter(({ keyId }) => listedKeyIds.includes(keyId)),
    areKeysUsable: keyIds.every((keyId) => usableKeyIds.includes(keyId)),
    isLoading: query.isPending,
    error: query.error,
    toggleKey,
    replaceKeys,
    reloadKeys: () => query.refetch(),
  };
}

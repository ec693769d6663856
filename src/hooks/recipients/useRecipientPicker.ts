import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import {
  loadRecipientCandidates,
  saveRecipientSelection,
  selectRecipientKeys,
} from '@/services/keys/recipients';

export type RecipientPickerState = ReturnType<typeof useRecipientPicker>;

/** Holds a selection of recipients that is stored only by `saveSelection`. */
export function useRecipientPicker(initialKeyIds: readonly string[]) {
  const services = useServices();
  const [ownKeyId] = useSetting('ownKeyId');
  const normalizeKeyIds = (keyIds: readonly string[]) =>
    [...new Set(keyIds)].filter((keyId) => keyId !== ownKeyId);

  const originalKeyIds = normalizeKeyIds(initialKeyIds);
  const [selectedKeyIds, setSelectedKeyIds] = useState(originalKeyIds);
  // A removed key stays listed, so that one press adds it again.
  const [listedKeyIds, setListedKeyIds] = useState(originalKeyIds);
  const [isDefault, setIsDefault] = useState(false);

  const query = useQuery({
    queryKey: ['recipientCandidates', ownKeyId, listedKeyIds],
    queryFn: () => loadRecipientCandidates(services, [ownKeyId, ...listedKeyIds]),
    placeholderData: keepPreviousData,
  });
  const [owner, ...candidates] = query.data ?? [];
  const selectedRecipients = candidates.filter(({ keyId }) => selectedKeyIds.includes(keyId));
  const unusableRecipients = selectedRecipients.filter(({ usability }) => usability !== 'usable');
  const isChecked = query.isSuccess && !query.isPlaceholderData;

  function addKeys(keyIds: string[]) {
    setSelectedKeyIds((currentKeyIds) => normalizeKeyIds([...currentKeyIds, ...keyIds]));
  }

  function removeKey(keyId: string) {
    setSelectedKeyIds((currentKeyIds) => currentKeyIds.filter((id) => id !== keyId));
  }

  async function addFromKeyManager() {
    const keyIds = await selectRecipientKeys(services);
    setListedKeyIds((currentKeyIds) => normalizeKeyIds([...currentKeyIds, ...keyIds]));
    addKeys(keyIds);
  }

  async function saveSelection(): Promise<string[]> {
    await saveRecipientSelection(services, { keyIds: selectedKeyIds, isDefault });
    return selectedKeyIds;
  }

  return {
    owner,
    selectedRecipients,
    unusableRecipients,
    recentRecipients: candidates.filter(({ keyId }) => !selectedKeyIds.includes(keyId)),
    /** Includes the owner key. */
    keyCount: selectedKeyIds.length + 1,
    error: query.error,
    canConfirm: isChecked && owner?.usability === 'usable' && unusableRecipients.length === 0,
    hasChanges:
      isDefault ||
      selectedKeyIds.length !== originalKeyIds.length ||
      selectedKeyIds.some((keyId) => !originalKeyIds.includes(keyId)),
    isDefault,
    setIsDefault,
    addKeys,
    removeKey,
    addFromKeyManager,
    saveSelection,
    reloadKeys: () => query.refetch(),
  };
}

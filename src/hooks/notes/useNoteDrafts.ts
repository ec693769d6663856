import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/contexts/ServicesContext';
import { deleteDraft, listDrafts } from '@/services/notes/drafts';

/** Lists the names of unsaved notes each time the screen gains focus. It retains no note text. */
export function useNoteDrafts() {
  const services = useServices();
  const isFocused = useIsFocused();
  const {
    data: drafts = [],
    error,
    refetch,
  } = useQuery({
    // `isFocused` is in the key so that a draft saved meanwhile is not shown during the refetch.
    queryKey: ['noteDrafts', isFocused],
    queryFn: async () =>
      (await listDrafts(services)).map(({ id, displayName }) => ({ id, displayName })),
    enabled: isFocused,
  });

  async function discardDraft(draftId: string) {
    await deleteDraft(services, draftId);
    await refetch();
  }

  return { drafts, error, refetch, discardDraft };
}

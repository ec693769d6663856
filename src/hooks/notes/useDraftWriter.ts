import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { DraftWriter } from '@/services/notes/DraftWriter';

/** Also flushes when the app pauses, because JS timers stop there, and when the screen unmounts. */
export function useDraftWriter(draftId: string) {
  const services = useServices();
  const [draftError, setDraftError] = useState<unknown>(null);
  const [draftWriter] = useState(() => new DraftWriter(services, draftId, setDraftError));

  useEffect(() => {
    const flushDraft = () => void draftWriter.flushUpdate();
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [draftWriter]);

  return { draftWriter, draftError };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { ContentLoader } from '@/services/viewer/ContentLoader';
import type { ViewerPosition } from '@/services/viewer/ViewerCursor';
import { showErrorToast } from '@/store/toastStore';

/** Keeps the files of `position` decrypted for as long as the screen has focus. */
export function useContentLoader({ file, nextFile, previousFile }: ViewerPosition) {
  const services = useServices();
  const [loader] = useState(() => new ContentLoader(services));
  const nextFileId = nextFile?.id;
  const previousFileId = previousFile?.id;

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = loader.subscribeToChanges();
      return () => {
        unsubscribe();
        loader.releaseFiles().catch(showErrorToast);
      };
    }, [loader]),
  );

  useFocusEffect(
    useCallback(() => {
      loader.requestFiles([file.id, nextFileId, previousFileId].filter((id) => id !== undefined));
    }, [loader, file.id, nextFileId, previousFileId]),
  );

  return { loader, resultsByFileId: useStore(loader.state, (state) => state.resultsByFileId) };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { PdfPageLoader } from '@/services/viewer/PdfPageLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';

/** Keeps the pages around `pageIndex` rendered for as long as the screen has focus. */
export function usePdfPageLoader(content: ViewerContent, pageIndex: number) {
  const services = useServices();
  const loader = useMemo(() => new PdfPageLoader(services, content), [services, content]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = loader.subscribeToChanges();
      return () => {
        unsubscribe();
        void loader.releasePages();
      };
    }, [loader]),
  );

  useFocusEffect(useCallback(() => loader.requestPage(pageIndex), [loader, pageIndex]));

  return { loader, resultsByIndex: useStore(loader.state, (state) => state.resultsByIndex) };
}

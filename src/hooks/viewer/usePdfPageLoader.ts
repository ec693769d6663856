import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { PdfPageLoader, type PdfSource } from '@/services/viewer/PdfPageLoader';

/** Keeps the pages around `pageIndex` rendered for as long as the screen has focus. */
export function usePdfPageLoader({ path, pageCount, file }: PdfSource, pageIndex: number) {
  const services = useServices();
  const loader = useMemo(
    () => new PdfPageLoader(services, { path, pageCount, file }),
    [services, path, pageCount, file],
  );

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

import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

export function useIsLocked(): boolean {
  return useStore(useServices().plaintextStore.state, ({ isLocked }) => isLocked);
}

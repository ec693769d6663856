import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';

export function useIsLockEnabled(): boolean {
  const hasScreenLock = useStore(useServices().appLock.state, (state) => state.hasScreenLock);
  const [isLockRequested] = useSetting('appLock');
  return isLockRequested && hasScreenLock;
}

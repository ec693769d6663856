import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { useSetting } from './useSetting';

export function useSetupStatus() {
  const status = useStore(useServices().setupCheck.state);
  const [hasFinishedSetup] = useSetting('hasFinishedSetup');
  return { ...status, isReady: hasFinishedSetup && status.ownerKey !== null };
}

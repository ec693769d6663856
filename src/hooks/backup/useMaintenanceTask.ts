import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { MaintenanceTask } from '@/services/batch/MaintenanceRunner';

export function useMaintenanceTask(): MaintenanceTask | null {
  return useStore(useServices().maintenanceRunner.state, ({ task }) => task);
}

/** Unlike `useMaintenanceTask`, it causes no render when the progress changes. */
export function useIsMaintenanceRunning(): boolean {
  return useStore(useServices().maintenanceRunner.state, ({ task }) => task !== null);
}

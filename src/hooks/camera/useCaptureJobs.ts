import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { CaptureJob } from '@/types/capture';

export function useCaptureJobs(): CaptureJob[] {
  return useStore(useServices().captureJobStore.state, ({ jobs }) => jobs);
}

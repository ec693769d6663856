import type { PurgeScheduler } from '@/types/adapters';

import { purgeModule } from '../../modules/app-storage';
import { mapNativeErrors } from './nativeErrors';

export const purgeScheduler: PurgeScheduler = {
  schedulePurge: (directoryPaths, delayMs) =>
    mapNativeErrors(() => purgeModule.schedulePurge(directoryPaths, delayMs), 'unexpected'),
  cancelPurge: () => mapNativeErrors(() => purgeModule.cancelPurge(), 'unexpected'),
};

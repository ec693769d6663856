import type { Clock } from '@/types/adapters';

import { clockModule } from '../../modules/app-storage';
import { mapNativeErrors } from './nativeErrors';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getUptime: () => mapNativeErrors(() => clockModule.getUptime(), 'unexpected'),
};

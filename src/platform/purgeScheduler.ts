import type { PurgeScheduler } from '@/types/adapters';

import { purgeModule } from '../../modules/app-storage';
import { mapNativeErrors, mapStorageErrors } from './nativeErrors';

export const purgeScheduler: PurgeScheduler = {
  schedulePurge: ({ directoryPaths, frameDirectory, encryptedDirectory, delayMs }) =>
    mapNativeErrors(
      () => purgeModule.schedulePurge(directoryPaths, frameDirectory, encryptedDirectory, delayMs),
      'unexpected',
    ),
  cancelPurge: () => mapNativeErrors(() => purgeModule.cancelPurge(), 'unexpected'),
  encryptFrame: (framePath, encryptedPath) =>
    mapStorageErrors(() => purgeModule.encryptFrame(framePath, encryptedPath)),
  decryptFrame: (encryptedPath, framePath) =>
    mapStorageErrors(() => purgeModule.decryptFrame(encryptedPath, framePath)),
};

import pLimit from 'p-limit';

import { openDatabase } from '@/database/openDatabase';
import { CacheCipher } from '@/security/CacheCipher';
import type { KeyService } from '@/security/KeyService';
import { OpenKeychainKeyService } from '@/security/openKeychain/OpenKeychainKeyService';
import { PlaintextStore } from '@/security/PlaintextStore';
import type { Adapters } from '@/types/adapters';
import { ignoreFailure } from '@/utils/errors';

import { MaintenanceRunner } from './batch/MaintenanceRunner';
import { EncryptedCache } from './cache/EncryptedCache';
import { ThumbnailCache } from './cache/ThumbnailCache';
import { CaptureJobStore } from './capture/CaptureJobStore';
import { CaptureQueue } from './capture/CaptureQueue';
import { recoverCaptureJobs } from './capture/recoverCaptureJobs';
import { prepareLocationRoots } from './directories/locationRoots';
import { recoverMoves } from './files/moveJournal';
import { recoverReplacements } from './files/replaceFile';
import { getStagingDirectory } from './files/staging';
import { AppLock } from './lock/AppLock';
import { deferExternalScreens } from './lock/deferExternalScreens';
import type { Services } from './Services';
import { SettingsStore } from './settings/SettingsStore';
import { SetupCheck } from './setup/SetupCheck';
import { ImageCache } from './viewer/ImageCache';
import { watchRetainedCopies } from './viewer/retainedCopies';

/** Builds the services and cleans up after the previous process. It does no work per file. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const plaintextStore = new PlaintextStore(adapters);
  await plaintextStore.handleStartup();
  await adapters.fileStore.deletePath(getStagingDirectory(adapters));

  const database = await openDatabase(adapters.sqlConnection);
  const settingsStore = await SettingsStore.loadSettings(adapters.preferenceStore);
  const keyService: KeyService = new OpenKeychainKeyService({
    ...adapters,
    onUnavailable: () => void setupCheck.reportUnavailable(),
  });
  const setupCheck = new SetupCheck({ database, keyService, settingsStore });
  const cacheCipher = new CacheCipher(adapters, 'cacheKey');
  const encryptedCache = new EncryptedCache({ ...adapters, cacheCipher, database });
  const thumbnailCache = new ThumbnailCache({
    ...adapters,
    encryptedCache,
    plaintextStore,
    settingsStore,
  });
  const appLock = new AppLock({
    ...adapters,
    keyService,
    plaintextStore,
    settingsStore,
    thumbnailCache,
  });
  await appLock.handleStartup();

  const dependencies = {
    ...adapters,
    ...deferExternalScreens(adapters, plaintextStore),
    appLock,
    cacheCipher,
    captureJobStore: await CaptureJobStore.loadJobs(database),
    database,
    draftCipher: new CacheCipher(adapters, 'draftKey'),
    encryptedCache,
    imageCache: new ImageCache({ ...adapters, database }),
    keyService,
    maintenanceRunner: new MaintenanceRunner(),
    plaintextStore,
    settingsStore,
    setupCheck,
    thumbnailCache,
    withStorageLock: pLimit(1),
  };
  const services: Services = { ...dependencies, captureQueue: new CaptureQueue(dependencies) };
  await prepareLocationRoots(services);
  await services.withStorageLock(() => recoverMoves(services));
  // Opening a file repeats this, so a full disk does not have to keep the app from starting.
  await ignoreFailure(recoverReplacements(services));
  await recoverCaptureJobs(services);
  watchRetainedCopies(services);
  return services;
}

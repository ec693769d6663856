import type { Database } from '@/database/Database';
import type { CacheCipher } from '@/security/CacheCipher';
import type { KeyService } from '@/security/KeyService';
import type { PlaintextStore } from '@/security/PlaintextStore';
import type { Adapters } from '@/types/adapters';

import type { MaintenanceRunner } from './batch/MaintenanceRunner';
import type { EncryptedCache } from './cache/EncryptedCache';
import type { ThumbnailCache } from './cache/ThumbnailCache';
import type { CaptureJobStore } from './capture/CaptureJobStore';
import type { CaptureQueue } from './capture/CaptureQueue';
import type { AppLock } from './lock/AppLock';
import type { SettingsStore } from './settings/SettingsStore';
import type { SetupCheck } from './setup/SetupCheck';
import type { ImageCache } from './viewer/ImageCache';

/** The adapters and the objects that hold state. A use case picks the ones that it needs. */
export interface Services extends Omit<Adapters, 'openKeychain' | 'sqlConnection'> {
  appLock: AppLock;
  cacheCipher: CacheCipher;
  captureJobStore: CaptureJobStore;
  captureQueue: CaptureQueue;
  database: Database;
  /** Has its own key, because "Clear caches" replaces the key of `cacheCipher`. */
  draftCipher: CacheCipher;
  encryptedCache: EncryptedCache;
  imageCache: ImageCache;
  keyService: KeyService;
  maintenanceRunner: MaintenanceRunner;
  plaintextStore: PlaintextStore;
  settingsStore: SettingsStore;
  setupCheck: SetupCheck;
  thumbnailCache: ThumbnailCache;
  /**
   * Serializes the steps that change a location and its index rows together. It is not reentrant,
   * and is never held during a key manager call.
   */
  withStorageLock: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

/** What changing files and directories needs. */
export type StorageDependencies = Pick<
  Services,
  | 'clock'
  | 'cryptoProvider'
  | 'database'
  | 'encryptedCache'
  | 'fileStore'
  | 'storagePaths'
  | 'withStorageLock'
>;

/** What encrypting and decrypting stored files needs. */
export type CryptoDependencies = StorageDependencies &
  Pick<Services, 'keyService' | 'plaintextStore' | 'settingsStore' | 'thumbnailCache'>;

/** What running a capture job needs. */
export type CaptureDependencies = CryptoDependencies & Pick<Services, 'captureJobStore'>;

import type { Adapters } from '@/types/adapters';

import { authenticator } from './authenticator';
import { camera } from './camera';
import { clock } from './clock';
import { cryptoProvider } from './cryptoProvider';
import { device } from './device';
import { documentStore } from './documentStore';
import { fileStore } from './fileStore';
import { imageProcessor } from './imageProcessor';
import { incomingFileSource } from './incomingFileSource';
import { openKeychain, openKeychainLauncher } from './openKeychain';
import { pdfRenderer } from './pdfRenderer';
import { preferenceStore } from './preferenceStore';
import { purgeScheduler } from './purgeScheduler';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { openSqlConnection } from './sqlConnection';
import { getStoragePaths } from './storagePaths';
import { systemPicker } from './systemPicker';

export async function createAndroidAdapters(): Promise<Adapters> {
  const [sqlConnection, storagePaths] = await Promise.all([openSqlConnection(), getStoragePaths()]);
  return {
    authenticator,
    camera,
    clock,
    cryptoProvider,
    device,
    documentStore,
    fileStore,
    imageProcessor,
    incomingFileSource,
    openKeychain,
    openKeychainLauncher,
    pdfRenderer,
    preferenceStore,
    purgeScheduler,
    secretStore,
    shareSheet,
    sqlConnection,
    storagePaths,
    systemPicker,
  };
}

import '@dev/fakes/idleCallbackGlobal';

import initSqlJs from 'sql.js';

import type { Adapters } from '@/types/adapters';
import type { FileStore } from '@/types/fileStore';
import { FakeAuthenticator } from '@dev/fakes/FakeAuthenticator';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import { FakeDocumentStore } from '@dev/fakes/FakeDocumentStore';
import { FakeIncomingFileSource } from '@dev/fakes/FakeIncomingFileSource';
import { FakePurgeScheduler } from '@dev/fakes/FakePurgeScheduler';
import { FakeShareSheet } from '@dev/fakes/FakeShareSheet';
import { FakeSystemPicker } from '@dev/fakes/FakeSystemPicker';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '@dev/fakes/MemoryKeyValueStore';
import { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import { SqlJsConnection } from '@dev/fakes/SqlJsConnection';
import { createStorageDirectories, PROVIDER_STORAGE_PATH } from '@dev/fakes/storagePaths';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';
import { addSampleKeys } from '@dev/scenarios/sampleKeys';

import { FakeCamera } from './FakeCamera';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakePdfRenderer } from './FakePdfRenderer';
import { NodeFileStore } from './NodeFileStore';

export interface TestAdapterOptions<Store extends FileStore = MemoryFileStore> {
  /** API 29 or lower, where `storagePaths.legacyDirectories` is set. */
  isOlderDevice?: boolean;
  /** The default is a new `MemoryFileStore`. */
  fileStore?: Store;
  /** The prefix of every path. A store on the host's file system requires it. */
  storageRoot?: string;
}

export type TestAdapters<Store extends FileStore = MemoryFileStore> = Awaited<
  ReturnType<typeof createTestAdapters<Store>>
>;

/** Noon in any time zone, and weeks away from a change of daylight saving time. */
const START_TIME_MS = new Date(2027, 0, 9, 12).getTime();

/** Returns a device whose key manager holds the test keys and has not granted the app access. */
export async function createTestAdapters<Store extends FileStore = MemoryFileStore>(
  options: TestAdapterOptions<Store> = {},
) {
  const clock = new FakeClock();
  clock.setTimeMs(START_TIME_MS);
  const { storageRoot = '' } = options;
  const fileStore: Store | MemoryFileStore = options.fileStore ?? new MemoryFileStore({ clock });
  if (storageRoot === '' && fileStore instanceof NodeFileStore) {
    throw new Error('storageRoot is required when fileStore is a NodeFileStore');
  }
  const documentStore = new FakeDocumentStore(fileStore, storageRoot + PROVIDER_STORAGE_PATH);
  const openKeychain = new FakeOpenKeychain(fileStore);
  await addSampleKeys(openKeychain);
  const { Database } = await initSqlJs();

  return {
    authenticator: new FakeAuthenticator(),
    camera: new FakeCamera(fileStore),
    clock,
    cryptoProvider: new WebCryptoProvider(),
    device: new FakeDevice(),
    documentStore,
    fileStore,
    imageProcessor: new FakeImageProcessor(fileStore),
    incomingFileSource: new FakeIncomingFileSource(),
    openKeychain,
    openKeychainLauncher: openKeychain,
    pdfRenderer: new FakePdfRenderer(fileStore),
    preferenceStore: new MemoryKeyValueStore(),
    purgeScheduler: new FakePurgeScheduler(fileStore),
    secretStore: new MemoryKeyValueStore(),
    shareSheet: new FakeShareSheet(fileStore),
    sqlConnection: new SqlJsConnection(new Database()),
    storagePaths: await createStorageDirectories(fileStore, options),
    systemPicker: new FakeSystemPicker(documentStore),
  } satisfies Adapters;
}

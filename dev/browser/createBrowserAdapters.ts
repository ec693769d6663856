import type { Adapters } from '@/types/adapters';
import { getBaseName } from '@/utils/paths';
import { FakeAuthenticator } from '@dev/fakes/FakeAuthenticator';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import { FakeIncomingFileSource } from '@dev/fakes/FakeIncomingFileSource';
import { FakePermission } from '@dev/fakes/FakePermission';
import { FakePurgeScheduler } from '@dev/fakes/FakePurgeScheduler';
import { createStorageDirectories } from '@dev/fakes/storagePaths';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';
import type { Scenario } from '@dev/scenarios/scenarios';

import { BrowserDocumentStore } from './BrowserDocumentStore';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserOpenKeychain } from './BrowserOpenKeychain';
import { BrowserSqlConnection } from './BrowserSqlConnection';
import { CanvasImageProcessor } from './CanvasImageProcessor';
import { createSampleCamera } from './createSampleCamera';
import { downloadFile } from './fileTransfer';
import { PdfiumRenderer } from './PdfiumRenderer';
import { createKeyValueStore } from './persistence';

export type BrowserAdapters = Awaited<ReturnType<typeof createBrowserAdapters>>;

/** Returns a fake device whose state is loaded from IndexedDB and saved there on every change. */
export async function createBrowserAdapters({ isCameraDenied, isOlderDevice }: Scenario) {
  const fileStore = await BrowserFileStore.openStore();
  const documentStore = await BrowserDocumentStore.openStore(fileStore);
  const openKeychain = await BrowserOpenKeychain.loadState(fileStore);
  const imageProcessor = new CanvasImageProcessor(fileStore);
  const cameraPermission = new FakePermission(isCameraDenied ? 'blocked' : 'granted');

  async function downloadPath(path: string): Promise<void> {
    downloadFile(getBaseName(path), await fileStore.readBytes(path));
  }

  return {
    authenticator: new FakeAuthenticator(),
    camera: createSampleCamera(imageProcessor, cameraPermission),
    clock: {
      getTimeMs: () => Date.now(),
      getUptime: async () => ({ bootCount: 0, uptimeMs: Date.now() }),
    },
    cryptoProvider: new WebCryptoProvider(),
    device: new FakeDevice(),
    documentStore,
    fileStore,
    imageProcessor,
    incomingFileSource: new FakeIncomingFileSource(),
    openKeychain,
    openKeychainLauncher: openKeychain,
    pdfRenderer: new PdfiumRenderer(fileStore, imageProcessor),
    preferenceStore: createKeyValueStore('preferences'),
    purgeScheduler: new FakePurgeScheduler(fileStore),
    secretStore: createKeyValueStore('secrets'),
    shareSheet: { shareFile: downloadPath, openInOtherApp: downloadPath },
    sqlConnection: await BrowserSqlConnection.openConnection(),
    storagePaths: await createStorageDirectories(fileStore, { isOlderDevice }),
    systemPicker: documentStore,
  } satisfies Adapters;
}

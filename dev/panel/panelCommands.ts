import { Buffer } from 'buffer';

import type { BrowserAdapters } from '@dev/browser/createBrowserAdapters';
import { downloadFile } from '@dev/browser/fileTransfer';

/** A message from the dev panel to the app in its iframe. */
export type PanelCommand = { type: 'downloadSecretKey' } | { type: 'shareFiles'; files: File[] };

/** The app's message to the dev panel when it starts to accept commands. */
export const READY_MESSAGE = 'ready';

function downloadSecretKeys({ openKeychain }: BrowserAdapters): void {
  const secretKeys = openKeychain.listKeys().filter((key) => key.hasSecretKey);
  const armoredKeys = secretKeys.map((key) => openKeychain.exportSecretKey(key.keyId));
  downloadFile('sealfolio-test-secret-key.asc', Buffer.from(armoredKeys.join('\n')));
}

export function listenForPanelCommands(adapters: BrowserAdapters): void {
  window.addEventListener('message', async ({ origin, data }: MessageEvent<PanelCommand>) => {
    if (origin !== window.location.origin) return;
    if (data.type === 'downloadSecretKey') downloadSecretKeys(adapters);
    if (data.type === 'shareFiles') {
      const files = await adapters.documentStore.addBrowserFiles(data.files);
      adapters.incomingFileSource.sendFiles(files);
    }
  });
  window.parent.postMessage(READY_MESSAGE, window.location.origin);
}

import type { Settings } from '@/services/settings/settingsSchema';
import { ContentLoader } from '@/services/viewer/ContentLoader';
import { waitForState } from '@/utils/waitForState';

import { createTestServices } from './createTestServices';
import { addTestFile } from './testFiles';

/** Returns a running loader, on services that hold two photos without thumbnails. */
export async function createTestLoader(settings: Partial<Settings> = {}) {
  const context = await createTestServices({ settings: { thumbCache: false, ...settings } });
  const { services, openKeychain } = context;
  const loader = new ContentLoader(services);
  loader.subscribeToChanges();
  const firstFile = await addTestFile(services, 'First.jpg');
  const secondFile = await addTestFile(services, 'Second.jpg');

  async function waitForResult(fileId: string) {
    await waitForState(loader.state, ({ resultsByFileId }) => resultsByFileId.has(fileId));
    return loader.state.getState().resultsByFileId.get(fileId);
  }

  async function viewFile(fileId: string) {
    loader.requestFiles([fileId]);
    const result = await waitForResult(fileId);
    await loader.releaseFiles();
    return result;
  }

  const listDecryptedPaths = () =>
    openKeychain.requestLog
      .filter(({ action }) => action === 'DECRYPT_VERIFY')
      .flatMap(({ inputPath }) => inputPath ?? []);

  return { ...context, loader, firstFile, secondFile, waitForResult, viewFile, listDecryptedPaths };
}

/** Lets listeners finish: the in-memory file store and database need only microtasks. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

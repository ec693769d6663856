import { listDrafts } from '@/services/notes/drafts';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { addTestFile, listPathsBelow } from '@test/support/testFiles';
import { addTestDraft, STANDALONE_ADDRESS } from '@test/support/testNotes';

import { getCacheSizes } from '../cacheSizes';
import { clearCaches, setCacheEnabled } from '../clearCaches';

const CONTENT = Buffer.from('content');

async function createFilledCaches() {
  const context = await createTestServices();
  const { encryptedCache, fileStore, plaintextStore } = context.services;
  const { id } = await addTestFile(context.services, 'Lease.jpg');
  await encryptedCache.writeEntry('thumbnail', id, CONTENT);
  await encryptedCache.writeEntry('note', id, CONTENT);
  for (const area of ['imageCache', 'plainCopies'] as const) {
    await plaintextStore.withWorkingFile(async (path) => {
      await fileStore.writeBytes(path, CONTENT);
      await plaintextStore.retainFile(path, area, `${id}/Lease.jpg`);
    });
  }
  return context;
}

test.each(['thumbCache', 'noteCache', 'imageCache'] as const)(
  'turning %s off empties that cache and no other',
  async (setting) => {
    const { services } = await createFilledCaches();
    const initialSizes = await getCacheSizes(services);

    await setCacheEnabled(services, setting, false);

    expect(initialSizes[setting]).toBeGreaterThan(0);
    expect(await getCacheSizes(services)).toEqual({ ...initialSizes, [setting]: 0 });
    expect(services.settingsStore.getSettings()[setting]).toBe(false);
  },
);

describe('clearCaches', () => {
  test('deletes every cache entry and plain copy', async () => {
    const { services, fileStore, storagePaths } = await createFilledCaches();

    await clearCaches(services);

    expect(await listPathsBelow(fileStore, storagePaths.cacheDirectory)).toEqual([]);
    expect(await listPathsBelow(fileStore, storagePaths.filesDirectory)).toEqual([]);
    expect(Object.values(await getCacheSizes(services))).toEqual([0, 0, 0, 0]);
  });

  test('replaces the cache key', async () => {
    const { services } = await createTestServices();
    const ciphertext = await services.cacheCipher.encryptBytes(CONTENT);

    await clearCaches(services);

    expect(await services.cacheCipher.decryptBytes(ciphertext)).toBeNull();
  });

  test('keeps a draft readable', async () => {
    const { services, adapters } = await createTestServices();
    await addTestDraft(services, STANDALONE_ADDRESS, { body: 'Policy #A12' });

    await clearCaches(services);

    const restarted = await startTestServices(adapters);
    expect(await listDrafts(restarted.services)).toMatchObject([
      { fields: { body: 'Policy #A12' } },
    ]);
  });
});

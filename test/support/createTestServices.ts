import { createServices } from '@/services/createServices';
import type { Settings } from '@/services/settings/settingsSchema';
import type { FileStore } from '@/types/fileStore';
import type { MemoryFileStore } from '@dev/fakes/MemoryFileStore';

import {
  createTestAdapters,
  type TestAdapterOptions,
  type TestAdapters,
} from './createTestAdapters';
import { getTestKeys } from './testKeys';

export interface TestServiceOptions<
  Store extends FileStore = MemoryFileStore,
> extends TestAdapterOptions<Store> {
  settings?: Partial<Settings>;
}

export type TestContext<Store extends FileStore = MemoryFileStore> = Awaited<
  ReturnType<typeof startTestServices<Store>>
>;

/** Starts the services on `adapters`. On the adapters of an earlier context it models a restart. */
export async function startTestServices<Store extends FileStore>(adapters: TestAdapters<Store>) {
  const services = await createServices(adapters);
  await services.setupCheck.refreshStatus();
  return { ...adapters, adapters, services, keys: await getTestKeys() };
}

/** Returns the services of an app that is set up with the owner key, and the fakes below them. */
export async function createTestServices<Store extends FileStore = MemoryFileStore>({
  settings,
  ...adapterOptions
}: TestServiceOptions<Store> = {}): Promise<TestContext<Store>> {
  const adapters = await createTestAdapters(adapterOptions);
  const { owner } = await getTestKeys();
  adapters.openKeychain.grantAccess(owner.keyId);
  await adapters.preferenceStore.setItem(
    'settings',
    JSON.stringify({ ownKeyId: owner.keyId, hasFinishedSetup: true, appLock: false, ...settings }),
  );
  return startTestServices(adapters);
}

/** Models a restart after the database file was deleted. */
export async function restartWithoutDatabase({ adapters }: TestContext): Promise<TestContext> {
  const { sqlConnection } = await createTestAdapters();
  return startTestServices({ ...adapters, sqlConnection });
}

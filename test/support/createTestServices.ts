import initSqlJs from 'sql.js';

import { openDatabase } from '@/database/openDatabase';
import { createServices } from '@/services/createServices';
import type { Settings } from '@/services/settings/settingsSchema';
import type { FileStore } from '@/types/fileStore';
import type { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { SqlJsConnection } from '@dev/fakes/SqlJsConnection';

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

let migratedDatabaseBytes: Uint8Array | undefined;

/** The migrations run once per test file, and each caller gets a copy of their result. */
async function createMigratedConnection(): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  if (!migratedDatabaseBytes) {
    const database = new Database();
    await openDatabase(new SqlJsConnection(database));
    migratedDatabaseBytes = database.export();
  }
  return new SqlJsConnection(new Database(migratedDatabaseBytes.slice()));
}

/** Returns a device on which the app is set up with the owner key but not running. */
export async function createConfiguredAdapters<Store extends FileStore = MemoryFileStore>({
  settings,
  ...adapterOptions
}: TestServiceOptions<Store> = {}): Promise<TestAdapters<Store>> {
  const adapters = await createTestAdapters(adapterOptions);
  const { owner } = await getTestKeys();
  adapters.openKeychain.grantAccess(owner.keyId);
  await adapters.preferenceStore.setItem(
    'settings',
    JSON.stringify({ ownKeyId: owner.keyId, hasFinishedSetup: true, appLock: false, ...settings }),
  );
  return { ...adapters, sqlConnection: await createMigratedConnection() };
}

/** Returns the services of an app that is set up with the owner key, and the fakes below them. */
export async function createTestServices<Store extends FileStore = MemoryFileStore>(
  options?: TestServiceOptions<Store>,
): Promise<TestContext<Store>> {
  return startTestServices(await createConfiguredAdapters(options));
}

/** Models a restart after the database file was deleted. */
export async function restartWithoutDatabase({ adapters }: TestContext): Promise<TestContext> {
  const { sqlConnection } = await createTestAdapters();
  return startTestServices({ ...adapters, sqlConnection });
}

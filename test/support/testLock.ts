import type { Settings } from '@/services/settings/settingsSchema';

import { createTestServices, type TestContext } from './createTestServices';

/** Returns the services as they are at launch with the app lock on. */
export function createLockedServices(settings?: Partial<Settings>): Promise<TestContext> {
  return createTestServices({ settings: { appLock: true, ...settings } });
}

/** Returns the services with the app lock on, after one successful prompt. */
export async function createUnlockedServices(settings?: Partial<Settings>): Promise<TestContext> {
  const context = await createLockedServices(settings);
  await context.services.appLock.requestUnlock();
  return context;
}

import type { Services } from './Services';

type Dependencies = Pick<Services, 'appLock' | 'plaintextStore' | 'setupCheck' | 'thumbnailCache'>;

/** Android reports this for every pause, also while a passphrase prompt or a picker is open. */
export async function enterBackground({
  appLock,
  plaintextStore,
  thumbnailCache,
}: Dependencies): Promise<void> {
  appLock.handleBackground();
  thumbnailCache.clearMemory();
  await plaintextStore.handleBackground();
}

export async function enterForeground({
  appLock,
  plaintextStore,
  setupCheck,
}: Dependencies): Promise<void> {
  await Promise.all([
    appLock.handleForeground(),
    plaintextStore.handleForeground(),
    setupCheck.refreshStatus(),
  ]);
}

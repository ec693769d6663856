import type { Services } from './Services';

type Dependencies = Pick<Services, 'plaintextStore' | 'setupCheck' | 'thumbnailCache'>;

/** Android reports this for every pause, also while a passphrase prompt or a picker is open. */
export async function enterBackground({
  plaintextStore,
  thumbnailCache,
}: Dependencies): Promise<void> {
  thumbnailCache.clearMemory();
  await plaintextStore.handleBackground();
}

export async function enterForeground({ plaintextStore, setupCheck }: Dependencies): Promise<void> {
  await Promise.all([plaintextStore.handleForeground(), setupCheck.refreshStatus()]);
}

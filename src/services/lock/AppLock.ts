import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult } from '@/types/adapters';
import { ignoreFailure } from '@/utils/errors';
import { waitForState } from '@/utils/waitForState';

import type { Services } from '../Services';

const PROMPT_MESSAGE = 'Unlock Sealfolio';

interface AppLockState {
  hasScreenLock: boolean;
  /** True in the background, where it is not yet known whether the app will resume locked. */
  isCovered: boolean;
  /** False after "Lock now", which face recognition would otherwise undo at once. */
  isAutomaticLock: boolean;
}

type Dependencies = Pick<
  Services,
  'authenticator' | 'clock' | 'keyService' | 'plaintextStore' | 'settingsStore' | 'thumbnailCache'
>;

/** The only writer of `isLocked` in `plaintextStore.state`. */
export class AppLock {
  readonly state = createStore<AppLockState>(() => ({
    hasScreenLock: false,
    isCovered: false,
    isAutomaticLock: false,
  }));

  private purgeSettled: Promise<unknown> = Promise.resolve();
  private resumePrompts?: () => void;

  constructor(private readonly dependencies: Dependencies) {}

  /** Locks synchronously if the lock is enabled, and resolves when the plaintext is deleted. */
  async lockApp({ isAutomaticLock = false } = {}): Promise<void> {
    const { keyService, plaintextStore, thumbnailCache } = this.dependencies;
    if (!this.isEnabled() || plaintextStore.state.getState().isLocked) return;
    this.resumePrompts = keyService.suspendPrompts();
    this.state.setState({ isAutomaticLock });
    plaintextStore.state.setState({ isLocked: true });
    thumbnailCache.clearMemory();
    const purge = plaintextStore.purgePlaintext();
    this.purgeSettled = ignoreFailure(purge);
    await purge;
  }

  /** Shows the system's prompt and unlocks if it succeeds, or if the screen lock was removed. */
  async requestUnlock(): Promise<AuthenticationResult> {
    const { authenticator, clock, plaintextStore } = this.dependencies;
    if (!(await this.refreshScreenLock())) return 'success';
    const result = await authenticator.authenticateUser(PROMPT_MESSAGE);
    if (result !== 'success') return result;

    // The PIN screen pauses the app, and its result can arrive before the resume event, which
    // would lock again after a slow entry. The result expires if the user does not return.
    const authenticatedAtMs = clock.getTimeMs();
    await waitForState(plaintextStore.state, ({ backgroundSinceMs }) => backgroundSinceMs === null);
    if (plaintextStore.hasTimedOutSince(authenticatedAtMs)) return 'canceled';
    await this.unlockApp();
    return 'success';
  }

  async handleStartup(): Promise<void> {
    await this.refreshScreenLock();
    await this.lockApp({ isAutomaticLock: true });
  }

  handleBackground(): void {
    this.state.setState({ isCovered: this.isEnabled() });
  }

  /** JS timers stop in the background, so the timeout is applied here, before the cover goes. */
  async handleForeground(): Promise<void> {
    const hasTimedOut = this.dependencies.plaintextStore.hasTimedOut();
    const locking = hasTimedOut ? this.lockApp({ isAutomaticLock: true }) : undefined;
    this.state.setState({ isCovered: false });
    await Promise.all([locking, this.refreshScreenLock()]);
  }

  private isEnabled(): boolean {
    const { appLock, hasFinishedSetup } = this.dependencies.settingsStore.getSettings();
    return appLock && hasFinishedSetup && this.state.getState().hasScreenLock;
  }

  /** Returns whether the device has a screen lock. Without one no prompt can succeed, so it unlocks. */
  private async refreshScreenLock(): Promise<boolean> {
    const hasScreenLock = await this.dependencies.authenticator.hasScreenLock();
    this.state.setState({ hasScreenLock });
    if (!hasScreenLock) await this.unlockApp();
    return hasScreenLock;
  }

  private async unlockApp(): Promise<void> {
    const { plaintextStore } = this.dependencies;
    if (!plaintextStore.state.getState().isLocked) return;
    // A running purge would delete the working files of the operations that resume.
    await this.purgeSettled;
    plaintextStore.state.setState({ isLocked: false });
    this.resumePrompts?.();
  }
}
